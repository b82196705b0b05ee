import { isDeadlock, isMissingReference, isOutage } from './database/failures';
import type { Log } from './log';
import { Refusal } from './refusal';

/** Express and its body parsers mark the caller's mistakes with a 4xx `status`. */
function statusOf(error: unknown): number {
  return error instanceof Error && 'status' in error ? Number(error.status) : 500;
}

/** What the caller is told of anything thrown. Faults are logged and never shown. */
export function toRefusal(error: unknown, log: Log): Refusal {
  if (error instanceof Refusal) return error;
  if (isMissingReference(error)) return new Refusal('not_found');

  const status = statusOf(error);
  if (status === 404) return new Refusal('not_found');
  if (status === 413) return new Refusal('too_large');
  if (status < 500) return new Refusal('malformed');

  log.error({ err: error }, 'request failed');
  return new Refusal(isOutage(error) || isDeadlock(error) ? 'unavailable' : 'internal');
}
