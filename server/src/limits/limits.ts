import { createHmac } from 'node:crypto';
import { rates, type RateName } from '@tarima/contract';
import type { Pool } from 'pg';
import { RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible';
import { Refusal } from '../refusal';
import type { Settings } from '../settings';

/** Counts calls in PostgreSQL, so that all servers share one allowance. */
export interface Limits {
  /** Refuses with 429 once `subject` (an account, an e-mail or network address) is past the rate. */
  spend(rate: RateName, subject: string): Promise<void>;
  reset(rate: RateName, subject: string): Promise<void>;
}

export function createLimits(pool: Pool, { SECRET_KEY }: Settings): Limits {
  const limiters = new Map<RateName, RateLimiterPostgres>();

  function limiterOf(rate: RateName): RateLimiterPostgres {
    const limiter =
      limiters.get(rate) ??
      new RateLimiterPostgres({
        storeClient: pool,
        storeType: 'pool',
        tableName: 'rate_limits',
        tableCreated: true,
        keyPrefix: rate,
        points: rates[rate].calls,
        duration: rates[rate].seconds,
      });
    limiters.set(rate, limiter);
    return limiter;
  }

  // Subjects are personal data, so the table holds only their keyed hash.
  const keyOf = (subject: string): string =>
    createHmac('sha256', SECRET_KEY).update(subject).digest('base64url');

  return {
    async spend(rate, subject) {
      try {
        await limiterOf(rate).consume(keyOf(subject));
      } catch (outcome) {
        if (!(outcome instanceof RateLimiterRes)) throw outcome;
        const retryAfterSeconds = Math.ceil(outcome.msBeforeNext / 1000);
        throw new Refusal('too_fast', { retryAfterSeconds });
      }
    },
    async reset(rate, subject) {
      await limiterOf(rate).delete(keyOf(subject));
    },
  };
}
