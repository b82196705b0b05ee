import { pino, type DestinationStream, type Logger } from 'pino';
import type { Settings } from './settings';

export type Log = Logger;

/** Database errors carry their query's parameters, so an error is logged by its headline alone. */
function describeError(error: unknown): object {
  if (!(error instanceof Error)) return { message: String(error) };
  return { type: error.name, message: error.message, stack: error.stack };
}

export function createLog(settings: Settings, destination?: DestinationStream): Log {
  return pino({ level: settings.LOG_LEVEL, serializers: { err: describeError } }, destination);
}
