import { setImmediate } from 'node:timers/promises';
import { isDeepStrictEqual } from 'node:util';
import type { Pool } from 'pg';
import QuickLRU from 'quick-lru';
import {
  admit,
  findRefusalCode,
  type Caller,
  type Credentials,
  type SignedInAccess,
} from '../accounts/caller';
import { hashToken } from '../accounts/tokens';

const REMEMBERED_SESSION_COUNT = 5000;

export type AdmitAndRead = <Output>(
  access: SignedInAccess,
  credentials: Credentials,
  read: (caller: Caller) => Promise<Output>,
) => Promise<Output>;

/**
 * Equivalent to `read(await admit(…))`, one round trip sooner. `read` starts with the caller that the
 * token had last time, and its outcome is used only if `admit` returns that same caller again.
 * `read` must have no side effects.
 */
export function createAdmitAndRead(pool: Pool): AdmitAndRead {
  const lastCallers = new QuickLRU<string, Caller>({ maxSize: REMEMBERED_SESSION_COUNT });

  return async (access, credentials, read) => {
    const tokenHash = hashToken(credentials.token ?? '').toString('base64');

    async function admitAndRemember(): Promise<Caller> {
      try {
        const caller = await admit(pool, access, credentials);
        lastCallers.set(tokenHash, caller);
        return caller;
      } catch (error) {
        lastCallers.delete(tokenHash);
        throw error;
      }
    }

    const expectedCaller = lastCallers.get(tokenHash);
    if (!expectedCaller || findRefusalCode(expectedCaller, access, credentials.profileId)) {
      return read(await admitAndRemember());
    }

    const earlyOutput = read(expectedCaller);
    // A rejection is either returned below or discarded, and must not count as unhandled meanwhile.
    earlyOutput.catch(() => undefined);
    // The read's query takes longer, so it is sent first.
    await setImmediate();
    const caller = await admitAndRemember();
    return isDeepStrictEqual(caller, expectedCaller) ? earlyOutput : read(caller);
  };
}
