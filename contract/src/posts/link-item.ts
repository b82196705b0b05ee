import { z } from 'zod';
import { line } from '../core';
import { linkSchema } from '../links';

export const LINK_TITLE_LIMIT = { max: 120 } as const;
export const PLAYLIST_LINKS = { min: 1, max: 50 } as const;

export const linkItemInput = z.strictObject({
  url: linkSchema,
  title: line(LINK_TITLE_LIMIT).nullish(),
});

export const linkItemSchema = z
  .object({ url: z.string(), title: z.string().nullable() })
  .meta({ id: 'LinkItem' });
export type LinkItem = z.infer<typeof linkItemSchema>;
