import { z } from 'zod';
import { queryNumber } from './query';

export const PAGE_SIZE = { usual: 20, max: 50 } as const;

export const pageQuery = z.object({
  cursor: z.string().max(1000).optional(),
  limit: queryNumber(z.number().int().min(1).max(PAGE_SIZE.max)).default(PAGE_SIZE.usual),
});
export type PageQuery = z.output<typeof pageQuery>;

export interface Page<Item> {
  items: Item[];
  next_cursor: string | null;
}

export function pageOf<Item extends z.ZodType>(
  item: Item,
): z.ZodObject<{ items: z.ZodArray<Item>; next_cursor: z.ZodNullable<z.ZodString> }> {
  return z.object({ items: z.array(item), next_cursor: z.string().nullable() });
}
