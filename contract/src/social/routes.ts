import { z } from 'zod';
import {
  appPlatformSchema,
  mailedCodeSchema,
  passwordSchema,
  sessionSchema,
  SOCIAL_PROVIDERS,
  userSchema,
} from '../accounts';
import { declareRoutes, languageSchema, problem } from '../core';
import { socialOutcomeSchema } from './flow';

const providerParams = z.object({ provider: z.enum(SOCIAL_PROVIDERS) });
const ticket = z.string().max(128);
const handover = z.object({ code: z.string().max(128), verifier: z.string().min(32).max(128) });
const language = languageSchema.default('en');

export const socialRoutes = declareRoutes({
  startSocialSignIn: {
    method: 'GET',
    path: '/auth/:provider/start',
    access: 'public',
    summary: "Sends the browser to the provider's consent page",
    params: providerParams,
    query: z.object({
      /** The SHA-256, in hex, of a random verifier that the app keeps to itself. */
      challenge: z.hash('sha256'),
      /** A `tarima://` address, or one within the web app. */
      return_url: z.string().max(500),
      platform: appPlatformSchema,
    }),
    produces: 'text/html',
    rate: 'social_sign_in',
  },
  returnFromProvider: {
    method: 'GET',
    path: '/auth/:provider/callback',
    access: 'public',
    summary: 'Takes the browser back from the provider, and on to the app with a one-time code',
    params: providerParams,
    query: z.object({
      state: z.string().max(128).default(''),
      code: z.string().max(4000).optional(),
      error: z.string().max(200).optional(),
    }),
    produces: 'text/html',
  },
  finishSocialSignIn: {
    method: 'POST',
    path: '/auth/social',
    access: 'public',
    summary: 'Trades the one-time code for a session, or says what is needed first',
    body: handover.extend({ language }),
    output: socialOutcomeSchema,
    rate: 'social_sign_in',
  },
  signUpWithoutEmail: {
    method: 'POST',
    path: '/auth/social/register',
    access: 'public',
    summary: 'Makes an account for someone whose provider gave no e-mail address',
    body: z.object({ ticket, language }),
    output: sessionSchema,
    rate: 'sign_up',
  },
  requestLinkCode: {
    method: 'POST',
    path: '/auth/social/link/code',
    access: 'public',
    summary: 'Mails a code to the account whose address matched',
    body: z.object({ ticket }),
    rate: 'sign_in',
  },
  confirmLink: {
    method: 'POST',
    path: '/auth/social/link',
    access: 'public',
    summary: 'Links the provider to the matching account, given its password or the mailed code',
    body: z
      .object({ ticket, password: passwordSchema.optional(), code: mailedCodeSchema.optional() })
      .refine(({ password, code }) => password ?? code, { ...problem('required'), path: ['code'] }),
    output: sessionSchema,
    rate: 'sign_in',
  },
  linkProvider: {
    method: 'POST',
    path: '/me/providers',
    access: 'member',
    summary: 'Trades the one-time code for one more way to sign in to this account',
    body: handover,
    output: userSchema,
    rate: 'account_write',
  },
  unlinkProvider: {
    method: 'DELETE',
    path: '/me/providers/:provider',
    access: 'member',
    summary: 'Removes a way to sign in, unless it is the last',
    params: providerParams,
    output: userSchema,
    rate: 'account_write',
  },
});
