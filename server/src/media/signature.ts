import { isSameHash, keyedHash } from '../accounts/tokens';
import type { Settings } from '../settings';

const WINDOW_SECONDS = 3600;

function createSignature({ SECRET_KEY }: Settings, id: string, expires: number): string {
  return keyedHash(SECRET_KEY, `media ${id} ${expires}`).toString('base64url');
}

/** Good for one to two hours. It changes only on the hour, so that what it fetches can be cached. */
export function signedQuery(settings: Settings, id: string): string {
  const expires = (Math.floor(Date.now() / 1000 / WINDOW_SECONDS) + 2) * WINDOW_SECONDS;
  return `expires=${expires}&signature=${createSignature(settings, id, expires)}`;
}

/** For how many more seconds a query opens a file: none if it has expired or is not ours. */
export function getRemainingSeconds(
  settings: Settings,
  id: string,
  { expires = 0, signature = '' }: { expires?: number; signature?: string },
): number {
  const expected = Buffer.from(createSignature(settings, id, expires));
  if (!isSameHash(Buffer.from(signature), expected)) return 0;
  return Math.max(0, Math.floor(expires - Date.now() / 1000));
}
