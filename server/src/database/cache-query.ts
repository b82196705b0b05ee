import type { Pool } from 'pg';
import QuickLRU from 'quick-lru';

type Query<Keys extends readonly (string | number)[], Result> = (
  pool: Pool,
  ...keys: Keys
) => Promise<Result>;

/**
 * Memoizes `query` for each pool, keeping the `maxSize` most recently used results for `maxAge`
 * milliseconds. Concurrent callers share one query, and a failure is not cached.
 */
export function cacheQuery<Keys extends readonly (string | number)[], Result>(
  limits: { readonly maxSize: number; readonly maxAge?: number },
  query: Query<Keys, Result>,
): Query<Keys, Result> {
  const caches = new WeakMap<Pool, QuickLRU<string, Promise<Result>>>();
  return (pool, ...keys) => {
    const cache = caches.get(pool) ?? new QuickLRU(limits);
    caches.set(pool, cache);

    const cacheKey = JSON.stringify(keys);
    const cached = cache.get(cacheKey);
    if (cached) return cached;

    const result = query(pool, ...keys);
    cache.set(cacheKey, result);
    result.catch(() => cache.delete(cacheKey));
    return result;
  };
}
