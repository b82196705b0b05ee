import { z } from 'zod';
import {
  declareRoutes,
  id,
  idParams,
  PAGE_SIZE,
  pageOf,
  pageQuery,
  queryFlag,
  timestamp,
} from '../core';
import { postSchema } from '../posts';
import { adminActionSchema } from './admin-action';
import { seenRevision, verdictReason } from './verdict';

/** A concert that starts within so many hours cannot wait for its turn in the queue. */
export const CONCERT_SOON_HOURS = 72;
export const MAX_BATCH_APPROVAL = PAGE_SIZE.max;

const queueSummarySchema = z.object({
  count: z.int(),
  /** When the post that has waited longest was sent. */
  oldest_at: timestamp.nullable(),
  concerts_soon: z.int(),
});
export type QueueSummary = z.infer<typeof queueSummarySchema>;

export const reviewRoutes = declareRoutes({
  listQueue: {
    method: 'GET',
    path: '/admin/queue',
    access: 'admin',
    summary: 'Posts that wait for review, oldest first',
    query: pageQuery.extend({ concerts_soon: queryFlag.optional() }),
    output: pageOf(postSchema),
  },
  getQueueSummary: {
    method: 'GET',
    path: '/admin/queue/summary',
    access: 'admin',
    summary: 'How many posts wait, and since when',
    output: queueSummarySchema,
  },
  approvePosts: {
    method: 'POST',
    path: '/admin/queue/approve',
    access: 'admin',
    summary:
      'Approves several posts, and skips those edited, refused or deleted since they were seen',
    body: z.object({
      posts: z
        .array(z.object({ id, revision: seenRevision }))
        .min(1)
        .max(MAX_BATCH_APPROVAL),
    }),
    output: z.object({ approved: z.array(id), skipped: z.array(id) }),
    rate: 'verdict',
  },
  getPostAsAdmin: {
    method: 'GET',
    path: '/admin/posts/:id',
    access: 'admin',
    summary: 'Any post, whatever its status',
    params: idParams,
    output: postSchema,
  },
  approvePost: {
    method: 'POST',
    path: '/admin/posts/:id/approve',
    access: 'admin',
    summary: 'Approves the revision that was seen',
    params: idParams,
    body: z.object({ revision: seenRevision }),
    output: postSchema,
    rate: 'verdict',
  },
  rejectPost: {
    method: 'POST',
    path: '/admin/posts/:id/reject',
    access: 'admin',
    summary: 'Rejects the revision that was seen. Its author may mend it and send it again',
    params: idParams,
    body: z.object({ revision: seenRevision, reason: verdictReason }),
    output: postSchema,
    rate: 'verdict',
  },
  removePost: {
    method: 'POST',
    path: '/admin/posts/:id/remove',
    access: 'admin',
    summary: 'Takes down a post that was once approved, for good',
    params: idParams,
    body: z.object({ reason: verdictReason }),
    output: postSchema,
    rate: 'verdict',
  },
  listAdminActions: {
    method: 'GET',
    path: '/admin/actions',
    access: 'admin',
    summary: 'Who decided what, newest first',
    query: pageQuery.extend({ target_id: id.optional() }),
    output: pageOf(adminActionSchema),
  },
});
