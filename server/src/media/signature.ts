import { createHmac } from 'node:crypto';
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
