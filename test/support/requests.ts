import { expect } from 'vitest';

/** The input of a route about one record: `client.getPost(at(post))`. */
export const at = ({ id }, body) => ({ params: { id }, body });

export const idsOf = async (page) => (await page).items.map(({ id }) => id);

/** The code of each field's problem in a call that must be refused as invalid. */
export async function problems(call) {
  const refusal = await call.catch((error) => error);
  expect(refusal).toMatchObject({ status: 422 });
  return Object.fromEntries(Object.entries(refusal.fields).map(([path, { code }]) => [path, code]));
}

/** The ids of a whole list, read `limit` at a time. */
export async function allIds(list, input, limit, betweenPages = async () => {}) {
  const ids = [];
  let cursor;
  do {
    const page = await list({ ...input, query: { ...input.query, limit, cursor } });
    ids.push(...(await idsOf(page)));
    cursor = page.next_cursor;
    await betweenPages();
  } while (cursor);
  return ids;
}
