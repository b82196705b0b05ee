import { problemMessages, refusals, type ErrorCode } from '@tarima/contract';

// The API speaks English, so its own messages serve here.

export const problems = problemMessages;

const refusalMessages = Object.fromEntries(
  Object.entries(refusals).map(([code, [, message]]) => [code, message]),
) as Record<ErrorCode, string>;

export const failures = {
  ...refusalMessages,
  unreachable: 'Tarima cannot be reached. Check your connection',
  unexpected: 'Something went wrong',
} as const;
