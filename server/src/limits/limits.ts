import { rates, type RateName } from '@tarima/contract';
import type { Pool } from 'pg';
import {
  RateLimiterMemory,
  RateLimiterPostgres,
  RateLimiterRes,
  type RateLimiterAbstract,
} from 'rate-limiter-flexible';
import { keyedHash } from '../accounts/tokens';
import { Refusal } from '../refusal';
import type { Settings } from '../settings';

/** A socket stays on one process, so that process counts its events and saves a query for each. */
const SOCKET_EVENT_RATES: readonly RateName[] = ['message', 'reading'];

/** Counts calls in PostgreSQL, so that all servers share one allowance, and socket events in memory. */
export interface Limits {
  /** Refuses with 429 once `subject` (an account, an e-mail or network address) is past the rate. */
  spend(rate: RateName, subject: string): Promise<void>;
  reset(rate: RateName, subject: string): Promise<void>;
}

function createLimiter(pool: Pool, rate: RateName): RateLimiterAbstract {
  const options = { keyPrefix: rate, points: rates[rate].calls, duration: rates[rate].seconds };
  if (SOCKET_EVENT_RATES.includes(rate)) return new RateLimiterMemory(options);
  return new RateLimiterPostgres({
    ...options,
    storeClient: pool,
    storeType: 'pool',
    tableName: 'rate_limits',
    tableCreated: true,
  });
}

export function createLimits(pool: Pool, { SECRET_KEY }: Settings): Limits {
  const limiters = new Map<RateName, RateLimiterAbstract>();

  function getLimiter(rate: RateName): RateLimiterAbstract {
    const limiter = limiters.get(rate) ?? createLimiter(pool, rate);
    limiters.set(rate, limiter);
    return limiter;
  }

  // Subjects are personal data, so the table holds only their keyed hash.
  const hashSubject = (subject: string): string =>
    keyedHash(SECRET_KEY, subject).toString('base64url');

  return {
    async spend(rate, subject) {
      try {
        await getLimiter(rate).consume(hashSubject(subject));
      } catch (outcome) {
        if (!(outcome instanceof RateLimiterRes)) throw outcome;
        const retryAfterSeconds = Math.ceil(outcome.msBeforeNext / 1000);
        throw new Refusal('too_fast', { retryAfterSeconds });
      }
    },
    async reset(rate, subject) {
      await getLimiter(rate).delete(hashSubject(subject));
    },
  };
}
