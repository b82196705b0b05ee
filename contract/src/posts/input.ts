import { z } from 'zod';
import { id, problem, text } from '../core';
import { concertFields, concertInput, concertStart, LAST_TIME_ZONE } from './concert';
import { POST_BODY_LIMIT, POST_MEDIA, type PostKind } from './kinds';
import { lessonInput } from './lesson';
import { linkListInput, PLAYLIST_LINKS, type linkItemInput } from './link-item';
import { listingInput } from './listing';
import { offerInput } from './offer';
import { problemAt } from './rule';

interface Count {
  readonly min: number;
  readonly max: number;
}

type ListOf<Item extends z.ZodType> = z.ZodPrefault<z.ZodArray<Item>>;

function mediaIds({ min, max }: Count): ListOf<typeof id> {
  return z
    .array(id)
    .min(min)
    .max(max)
    .refine((ids) => new Set(ids).size === ids.length, problem('repeated_file'))
    .prefault([]);
}

function links({ min, max }: Count): ListOf<typeof linkItemInput> {
  return linkListInput.min(min).max(max).prefault([]);
}

type CommonFields<Kind extends PostKind> = {
  kind: z.ZodLiteral<Kind>;
  body: z.ZodPrefault<z.ZodString>;
  media_ids: ListOf<typeof id>;
  links: ListOf<typeof linkItemInput>;
};

function ofKind<Kind extends PostKind>(
  kind: Kind,
): z.ZodObject<CommonFields<Kind>, z.core.$strict> {
  return z.strictObject({
    kind: z.literal(kind),
    body: text(POST_BODY_LIMIT).prefault(''),
    media_ids: mediaIds(POST_MEDIA[kind]),
    links: links({ min: 0, max: 0 }),
  });
}

const postersNamed = z.object({
  media_ids: z.array(id).catch([]),
  concert: z.object({ poster_media_id: id.optional() }).catch({}),
});

function countPosters(post: unknown): number {
  const { media_ids = [], concert } = postersNamed.safeParse(post).data ?? {};
  return new Set([...media_ids, concert?.poster_media_id].filter(Boolean)).size;
}

const concertPost = ofKind('concert')
  .extend({ media_ids: mediaIds({ min: 0, max: 1 }), concert: concertInput })
  .refine((post) => countPosters(post) > 0, problemAt('concert.poster_media_id', 'required'))
  .refine((post) => countPosters(post) < 2, problemAt('media_ids', 'too_many', 1));

/** The rules that hold for a post at all times. */
export const postContentSchema = z.discriminatedUnion('kind', [
  ofKind('photo'),
  ofKind('video'),
  ofKind('audio'),
  ofKind('text').extend({ body: text({ ...POST_BODY_LIMIT, min: 1 }) }),
  ofKind('link').extend({ links: links({ min: 1, max: 1 }) }),
  ofKind('playlist').extend({ links: links(PLAYLIST_LINKS) }),
  ofKind('offer').extend({ offer: offerInput }),
  concertPost,
  ofKind('lesson').extend({ lesson: lessonInput }),
  ofKind('marketplace').extend({ listing: listingInput }),
]);
export type PostInput = z.input<typeof postContentSchema>;
export type PostContent = z.output<typeof postContentSchema>;

const { starts_at, time_zone } = concertFields.shape;
const datedPost = z.object({ concert: z.object({ starts_at, time_zone }) });

function isStillToCome(post: unknown): boolean {
  const concert = datedPost.safeParse(post).data?.concert;
  const start = concert && concertStart(concert.starts_at, concert.time_zone ?? LAST_TIME_ZONE);
  return !start || start > new Date();
}

/**
 * For the form of a new post, whose concert must also lie in the future. The server checks that
 * later, once it has found the town's clock and knows that the request is no repeat.
 */
export const newPostSchema = postContentSchema.refine(
  isStillToCome,
  problemAt('concert.starts_at', 'date_in_past'),
);
