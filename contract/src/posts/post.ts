import { z } from 'zod';
import { id, timestamp } from '../core';
import { mediaSchema } from '../media';
import { profileSummarySchema } from '../profiles';
import { concertSchema } from './concert';
import { POST_STATUSES, postKindSchema } from './kinds';
import { lessonSchema } from './lesson';
import { linkItemSchema } from './link-item';
import { listingSchema } from './listing';
import { offerSchema } from './offer';

const [image, video, audio] = mediaSchema.options;
const order = z.int();

/** A file with its index in the post. */
const postMediaSchema = z
  .discriminatedUnion('type', [
    image.extend({ order }),
    video.extend({ order }),
    audio.extend({ order }),
  ])
  .meta({ id: 'PostMedia' });

const postFields = z.object({
  id,
  profile_id: id,
  author: profileSummarySchema,
  kind: postKindSchema,
  body: z.string(),
  media: z.array(postMediaSchema),
  links: z.array(linkItemSchema),
  concert: concertSchema.nullable(),
  lesson: lessonSchema.nullable(),
  listing: listingSchema.nullable(),
  offer: offerSchema.nullable(),

  status: z.enum(POST_STATUSES),
  /** Starts at 1 and rises with each edit. */
  revision: z.int(),
  /** Why it was rejected or removed: one of `PRESET_REASONS`, or the admin's own words. */
  reject_reason: z.string().nullable(),

  /** A repost is of kind `text`, and its `body` is the note, if any. */
  is_repost: z.boolean(),
  /** Null once the original is deleted. */
  repost_of: id.nullable(),

  like_count: z.int(),
  comment_count: z.int(),
  repost_count: z.int(),
  /** The acting profile likes it. */
  liked: z.boolean(),
  /** The acting profile has reposted it without a note. */
  reposted: z.boolean(),

  created_at: timestamp,
  /** When this revision was sent for review. */
  submitted_at: timestamp,
  reviewed_at: timestamp.nullable(),
  /** Its first approval, which sets its place in every list. */
  published_at: timestamp.nullable(),
});

export interface Post extends z.infer<typeof postFields> {
  /** What a repost shows. A repost that has none shows "Content unavailable". */
  original: Post | null;
}

export const postSchema: z.ZodType<Post> = postFields
  .extend({ original: z.lazy(() => postSchema).nullable() })
  .meta({ id: 'Post' });
