import { DatabaseError } from 'pg';
import { QueryFailedError, QueryRunnerAlreadyReleasedError } from 'typeorm';

function driverError(error: unknown): unknown {
  return error instanceof QueryFailedError ? error.driverError : error;
}

function codeOf(error: unknown): string {
  const cause = driverError(error);
  return cause instanceof Error && 'code' in cause ? String(cause.code) : '';
}

export function isDeadlock(error: unknown): boolean {
  return codeOf(error) === '40P01';
}

/** A write pointed at a record that someone deleted in the meantime. */
export function isMissingReference(error: unknown): boolean {
  return codeOf(error) === '23503';
}

export function violates(error: unknown, constraint: string): boolean {
  const cause = driverError(error);
  return cause instanceof DatabaseError && cause.constraint === constraint;
}

/** Socket errors, and PostgreSQL's codes for connections, resources, shutdown and a standby. */
const OUTAGE_CODE = /^(E(CONN|PIPE|TIMEDOUT|HOST|NET|NOTFOUND|AI_AGAIN)|08|53|57P|25006)/;
/** `pg` gives these no code. */
const OUTAGE_MESSAGE = /^(Connection terminated|timeout exceeded|Client has encountered a conn)/;

export function isOutage(error: unknown): boolean {
  if (error instanceof QueryRunnerAlreadyReleasedError) return true;
  return (
    OUTAGE_CODE.test(codeOf(error)) ||
    (error instanceof Error && OUTAGE_MESSAGE.test(error.message))
  );
}
