import { z } from 'zod';
import { id, languageSchema, timestamp } from '../core';

export const SOCIAL_PROVIDERS = ['facebook', 'twitter', 'instagram'] as const;
export type SocialProvider = (typeof SOCIAL_PROVIDERS)[number];

export const userSchema = z
  .object({
    id,
    email: z.string().nullable(),
    email_confirmed: z.boolean(),
    /** A new address that waits for its code. */
    pending_email: z.string().nullable(),
    /** Holds `email` when the account has a password. */
    auth_providers: z.array(z.enum(['email', ...SOCIAL_PROVIDERS])),
    role: z.enum(['member', 'admin']),
    status: z.enum(['active', 'suspended', 'deleted']),
    /** The language of the mail that we send. */
    language: languageSchema,
    created_at: timestamp,
  })
  .meta({ id: 'User' });
export type User = z.infer<typeof userSchema>;

export const sessionSchema = z
  .object({ token: z.string(), user: userSchema })
  .meta({ id: 'Session' });
export type Session = z.infer<typeof sessionSchema>;
