import { createHmac, timingSafeEqual } from 'node:crypto';
import type { Settings } from '../settings';

const WINDOW_SECONDS = 3600;

function signatureOf({ SECRET_KEY }: Settings, id: string, expires: number): string {
  return createHmac('sha256', SECRET_KEY).update(`media ${id} ${expires}`).digest('base64url');
}

/** Good for one to two hours. It changes only on the hour, so that what it fetches can be cached. */
export function signedQuery(settings: Settings, id: string): string {
  const expires = (Math.floor(Date.now() / 1000 / WINDOW_SECONDS) + 2) * WINDOW_SECONDS;
  return `expires=${expires}&signature=${signatureOf(settings, id, expires)}`;
}

/** For how many more seconds a query opens a file: none if it has expired or is not ours. */
export function secondsGranted(
  settings: Settings,
  id: string,
  { expires = 0, signature = '' }: { expires?: number; signature?: string },
): number {
  const expected = Buffer.from(signatureOf(settings, id, expires));
  const given = Buffer.from(signature);
  const isOurs = given.length === expected.length && timingSafeEqual(given, expected);
  return isOurs ? Math.max(0, Math.floor(expires - Date.now() / 1000)) : 0;
}
