import type { z } from 'zod';
import { problem, type ProblemCode } from '../core';

/**
 * Puts the problem of a rule that spans fields on one of them. The rule is checked even while other
 * fields are wrong, so that a form shows all its problems at once.
 */
export function problemAt(
  path: string,
  code: ProblemCode,
  limit?: number,
): z.core.$ZodCustomParams {
  return {
    ...problem(code, limit),
    path: path.split('.'),
    when: ({ value }) => typeof value === 'object' && value !== null,
  };
}
