import { z } from 'zod';

// A query string carries only text, while the typed client passes real values. These take both.

export const id = z.uuid().toLowerCase();
export const idParams = z.object({ id });
export const timestamp = z.iso.datetime({ offset: true });

export function queryNumber(rule: z.ZodNumber): z.ZodType<number, number | string> {
  return z.preprocess(
    (value: number | string) => (typeof value === 'string' && value.trim() ? Number(value) : value),
    rule,
  );
}

export const queryFlag = z.union([z.boolean(), z.stringbool()]);

/** Values joined by commas: `genres=rock,jazz`. */
export function queryList<Item extends string>(
  item: z.ZodType<Item, string>,
  max: number,
): z.ZodType<Item[], readonly Item[] | string> {
  return z.preprocess(
    (value: readonly Item[] | string) => (typeof value === 'string' ? value.split(',') : value),
    z.array(item).max(max),
  );
}
