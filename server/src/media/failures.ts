import type { ErrorCode } from '@tarima/contract';
import type { Log } from '../log';
import { Refusal } from '../refusal';

/** For `.catch`: a parser's complaint is the upload's fault, while a failed system call is ours. */
export function blameUpload(code: ErrorCode): (error: unknown) => never {
  return (error) => {
    const isSystemFailure = error instanceof Error && 'syscall' in error;
    throw error instanceof Refusal || isSystemFailure ? error : new Refusal(code);
  };
}

/** For `.catch`: the operator learns the cause, and the caller that it is worth trying again. */
export function blameStorage(log: Log): (error: unknown) => never {
  return (error) => {
    if (error instanceof Refusal) throw error;
    log.error({ err: error }, 'storage failed');
    throw new Refusal('storage_unavailable');
  };
}
