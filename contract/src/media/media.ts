import { z } from 'zod';
import { id } from '../core';

/** What it takes to draw an image, before and after it has loaded. */
export const pictureSchema = z
  .object({
    id,
    url: z.string(),
    width: z.int(),
    height: z.int(),
    thumbhash: z.string(),
    /** The main colour, as `#rrggbb`. */
    color: z.string(),
  })
  .meta({ id: 'Picture' });
export type Picture = z.infer<typeof pictureSchema>;

export const PICTURE_SIZES = ['small', 'medium', 'full'] as const;
export type PictureSize = (typeof PICTURE_SIZES)[number];

/** The long edge, in pixels, of each size that the server keeps of an image. */
export const PICTURE_EDGES = { small: 320, medium: 1024, full: 2048 } as const;

/** A picture that has not been uploaded yet, as in a preview, has only one size. */
const LOCAL_URL = /^(blob|file):/;

export function pictureUrl({ url }: Pick<Picture, 'url'>, size: PictureSize): string {
  if (size === 'full' || LOCAL_URL.test(url)) return url;
  return `${url}${url.includes('?') ? '&' : '?'}size=${size}`;
}

const recording = { id, url: z.string(), size_bytes: z.int(), duration_s: z.int() };

/** An uploaded file. Unless it is public its `url` expires, so caches key on its `id`. */
export const mediaSchema = z
  .discriminatedUnion('type', [
    z.object({
      type: z.literal('image'),
      ...pictureSchema.shape,
      size_bytes: z.int(),
      duration_s: z.null(),
    }),
    z.object({ type: z.literal('video'), ...recording, width: z.int(), height: z.int() }),
    z.object({ type: z.literal('audio'), ...recording }),
  ])
  .meta({ id: 'Media' });
export type Media = z.infer<typeof mediaSchema>;

/** The id in a file's address, which stays the same while its signature changes. */
export function mediaIdOf(url: string): string | undefined {
  return id.safeParse(/\/media\/([^/?#]+)(?:[?#]|$)/.exec(url)?.[1]).data;
}
