import { z } from 'zod';
import { id, text } from '../core';
import { concertFields, type Concert } from './concert';
import type { PostInput } from './input';
import { MAX_POST_MEDIA, POST_BODY_LIMIT, postKindSchema } from './kinds';
import { lessonFields } from './lesson';
import { linkListInput, PLAYLIST_LINKS } from './link-item';
import { listingFields } from './listing';
import { offerInput } from './offer';
import type { Post } from './post';

/** What is left out stays as it is. The outcome must pass `postContentSchema`. */
export const postChangesSchema = z
  .strictObject({
    kind: postKindSchema,
    body: text(POST_BODY_LIMIT),
    media_ids: z.array(id).max(MAX_POST_MEDIA),
    links: linkListInput.max(PLAYLIST_LINKS.max),
    concert: concertFields.partial(),
    lesson: lessonFields.partial(),
    listing: listingFields.partial(),
    offer: offerInput.partial(),
  })
  .partial();
export type PostChanges = z.output<typeof postChangesSchema>;

function concertAsInput(concert: Concert): z.input<typeof concertFields> {
  const { local_starts_at, poster_media_id, cancelled, ...fields } = concert;
  return { ...fields, city: fields.city || undefined, starts_at: local_starts_at };
}

/** The input that would make this post again: where an edit, or a post like it, starts from. */
export function postAsInput(post: Post): PostInput {
  const { kind, body, media, links, concert, lesson, listing, offer } = post;
  return {
    kind,
    body,
    media_ids: media.map((file) => file.id),
    links: links.map(({ url, title }) => ({ url, title })),
    ...(concert && { concert: concertAsInput(concert) }),
    ...(lesson && { lesson }),
    ...(listing && { listing: { ...listing, state: undefined } }),
    ...(offer && { offer: { title: offer.title, valid_until: offer.valid_until } }),
  } as PostInput;
}
