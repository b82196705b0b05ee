import { z } from 'zod';
import { line } from '../core';
import { linkSchema } from '../links';

export const LINK_TITLE_LIMIT = { max: 120 } as const;
export const PLAYLIST_LINKS = { min: 1, max: 50 } as const;

export const linkItemInput = z.strictObject({
  url: linkSchema,
  title: line(LINK_TITLE_LIMIT).nullish(),
  /** By default, its index in the list. */
  position: z.int().min(0).optional(),
});
type LinkItemInput = z.output<typeof linkItemInput>;

/** After sorting, the order of the list replaces each link's `position`. */
function sortLinks(links: LinkItemInput[]): LinkItemInput[] {
  return links
    .map((link, index) => ({ ...link, position: link.position ?? index }))
    .sort((a, b) => a.position - b.position)
    .map(({ position, ...link }) => link);
}

export const linkListInput = z.array(linkItemInput).overwrite(sortLinks);

export const linkItemSchema = z
  .object({ url: z.string(), title: z.string().nullable(), position: z.int() })
  .meta({ id: 'LinkItem' });
export type LinkItem = z.infer<typeof linkItemSchema>;
