import { expect, test, vi } from 'vitest';
import { cacheQuery } from '../../server/src/database/cache-query';

const pool = {};

test('equal keys share one query', async () => {
  const query = vi.fn(async (_pool, key) => key);
  const findCached = cacheQuery({ maxSize: 10 }, query);
  const results = await Promise.all(['a', 'b', 'a'].map((key) => findCached(pool, key)));
  expect(results).toEqual(['a', 'b', 'a']);
  expect(query).toHaveBeenCalledTimes(2);
});

test('pools do not share results', async () => {
  const findCached = cacheQuery({ maxSize: 10 }, async ({ name }) => name);
  await findCached({ name: 'first' });
  expect(await findCached({ name: 'second' })).toBe('second');
});

test('a failed query is run again', async () => {
  const query = vi.fn().mockRejectedValueOnce(new Error('outage')).mockResolvedValue('row');
  const findCached = cacheQuery({ maxSize: 1 }, query);
  await expect(findCached(pool)).rejects.toThrow('outage');
  expect(await findCached(pool)).toBe('row');
});
