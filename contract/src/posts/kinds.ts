import { z } from 'zod';
import type { MediaType } from '../media';

export const POST_KINDS = [
  'photo',
  'video',
  'audio',
  'text',
  'link',
  'playlist',
  'offer',
  'concert',
  'lesson',
  'marketplace',
] as const;
export const postKindSchema = z.enum(POST_KINDS);
export type PostKind = z.infer<typeof postKindSchema>;

export const POST_STATUSES = ['pending', 'approved', 'rejected', 'removed'] as const;
export type PostStatus = (typeof POST_STATUSES)[number];

export const POST_BODY_LIMIT = { max: 2000 } as const;
export const MAX_POST_MEDIA = 10;

export interface MediaRule {
  readonly min: number;
  readonly max: number;
  /** Where `min` is above zero, one file must be of the first type. */
  readonly types: readonly MediaType[];
}

/** The files that each kind takes. Beside a recording or a link, a picture is its cover. */
export const POST_MEDIA: Readonly<Record<PostKind, MediaRule>> = {
  photo: { min: 1, max: MAX_POST_MEDIA, types: ['image'] },
  video: { min: 1, max: MAX_POST_MEDIA, types: ['video', 'image'] },
  audio: { min: 1, max: MAX_POST_MEDIA, types: ['audio', 'image'] },
  text: { min: 0, max: 0, types: [] },
  link: { min: 0, max: 1, types: ['image'] },
  playlist: { min: 0, max: 1, types: ['image'] },
  offer: { min: 0, max: MAX_POST_MEDIA, types: ['image'] },
  concert: { min: 1, max: 1, types: ['image'] },
  lesson: { min: 0, max: MAX_POST_MEDIA, types: ['image'] },
  marketplace: { min: 1, max: 8, types: ['image'] },
};
