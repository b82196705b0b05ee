import { z } from 'zod';
import { userSchema } from '../accounts';
import { id, timestamp } from '../core';
import { pictureSchema } from '../media';
import { postSchema } from '../posts';
import { ownRatingSchema, profileSummarySchema } from '../profiles';
import { verdictReason } from '../review';

const REPORT_TARGETS = ['post', 'comment', 'profile', 'message', 'rating'] as const;
export type ReportTarget = (typeof REPORT_TARGETS)[number];

export const reportInputSchema = z.object({
  target_type: z.enum(REPORT_TARGETS),
  target_id: id,
  /** One of `PRESET_REASONS`, or the reporter's own words. */
  reason: verdictReason,
});
export type ReportInput = z.infer<typeof reportInputSchema>;

export const reportSchema = reportInputSchema
  .extend({ id, reporter_id: id, status: z.enum(['open', 'closed']) })
  .meta({ id: 'Report' });
export type Report = z.infer<typeof reportSchema>;

/** What was reported, as it now is. A message comes alone, without its conversation. */
const reportedContentSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('post'), post: postSchema }),
  z.object({ type: z.literal('comment'), body: z.string(), post_id: id }),
  z.object({ type: z.literal('profile'), bio: z.string(), cover: pictureSchema.nullable() }),
  z.object({
    type: z.literal('message'),
    body: z.string().nullable(),
    image: pictureSchema.nullable(),
  }),
  ownRatingSchema.extend({ type: z.literal('rating'), rated_profile_id: id }),
]);
export type ReportedContent = z.infer<typeof reportedContentSchema>;

/** All open reports of one target. */
export const reportCaseSchema = z
  .object({
    id,
    target_id: id,
    content: reportedContentSchema,
    member: userSchema.pick({ id: true, status: true }),
    /** Null for a message whose sender has removed that profile or the account. */
    author: profileSummarySchema.nullable(),
    report_count: z.int(),
    /** The few reasons that were given most. */
    reasons: z.array(z.object({ reason: z.string(), count: z.int() })),
    created_at: timestamp,
  })
  .meta({ id: 'ReportCase' });
export type ReportCase = z.infer<typeof reportCaseSchema>;

export const resolutionSchema = z.discriminatedUnion('outcome', [
  z.object({ outcome: z.literal('dismiss') }),
  z.object({ outcome: z.enum(['remove', 'suspend']), reason: verdictReason }),
]);
export type Resolution = z.infer<typeof resolutionSchema>;
