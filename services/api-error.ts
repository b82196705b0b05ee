import type { ErrorCode, FieldProblems } from '@tarima/contract';

/** The server's refusals, and `unreachable` for a call that it never answered. */
export type FailureCode = ErrorCode | 'unreachable';

export class ApiError extends Error {
  constructor(
    readonly code: FailureCode,
    readonly fields: FieldProblems = {},
  ) {
    super(code);
  }
}

export function failedWith(error: unknown, ...codes: FailureCode[]): error is ApiError {
  return error instanceof ApiError && codes.includes(error.code);
}

/** Whether the very same call could succeed later. */
export function isPassing(error: unknown): boolean {
  return failedWith(
    error,
    'unreachable',
    'unavailable',
    'storage_unavailable',
    'internal',
    'too_fast',
  );
}
