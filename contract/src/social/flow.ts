import { z } from 'zod';
import { sessionSchema } from '../accounts';
import type { ErrorCode } from '../core';

/** The browser comes back to the app with `?code=…`, or with one of these as `?error=…`. */
export const socialFailureSchema = z.enum([
  'social_denied',
  'social_unavailable',
] as const satisfies ErrorCode[]);
export type SocialFailure = z.infer<typeof socialFailureSchema>;

export const socialOutcomeSchema = z
  .discriminatedUnion('outcome', [
    z.object({ outcome: z.literal('signed_in'), ...sessionSchema.shape }),
    /** An account has this address. `confirmLink` takes its password or a mailed code. */
    z.object({
      outcome: z.literal('email_matches'),
      ticket: z.string(),
      email: z.string(),
      has_password: z.boolean(),
    }),
    /** Someone new, with no address to match. `signUpWithoutEmail` goes on if they wish to. */
    z.object({ outcome: z.literal('email_missing'), ticket: z.string() }),
  ])
  .meta({ id: 'SocialOutcome' });
export type SocialOutcome = z.infer<typeof socialOutcomeSchema>;
