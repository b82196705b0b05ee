import { z } from 'zod';
import { declareRoutes, languageSchema } from '../core';
import { profileSchema } from '../profiles';
import { aboutSchema, appPlatformSchema } from './about';
import { emailSchema, mailedCodeSchema, newPasswordSchema, passwordSchema } from './credentials';
import { sessionSchema, userSchema } from './user';

const meSchema = z
  .object({ user: userSchema, profiles: z.array(profileSchema) })
  .meta({ id: 'Me' });
export type Me = z.infer<typeof meSchema>;

export const accountRoutes = declareRoutes({
  getAbout: {
    method: 'GET',
    path: '/about',
    access: 'public',
    summary: 'Gives the support address, the sign-in providers on offer and the map tiles',
    query: z.object({ platform: appPlatformSchema.default('web') }),
    output: aboutSchema,
  },
  register: {
    method: 'POST',
    path: '/auth/register',
    access: 'public',
    summary: 'Makes an account, records acceptance of the terms and mails a confirmation code',
    body: z.object({
      email: emailSchema,
      password: newPasswordSchema,
      language: languageSchema.default('en'),
    }),
    output: sessionSchema,
    rate: 'sign_up',
  },
  signIn: {
    method: 'POST',
    path: '/auth/login',
    access: 'public',
    summary: 'Signs in with an e-mail address and a password',
    body: z.object({ email: emailSchema, password: passwordSchema }),
    output: sessionSchema,
    rate: 'sign_in',
  },
  signOut: {
    method: 'POST',
    path: '/auth/logout',
    access: 'account',
    summary: 'Signs this device out',
  },
  signOutEverywhere: {
    method: 'POST',
    path: '/auth/logout/everywhere',
    access: 'account',
    summary: 'Signs every device out, this one included',
  },
  requestReset: {
    method: 'POST',
    path: '/auth/reset',
    access: 'public',
    summary: 'Mails a code for a new password, if the address has an account',
    body: z.object({ email: emailSchema }),
    rate: 'sign_in',
  },
  confirmReset: {
    method: 'POST',
    path: '/auth/reset/confirm',
    access: 'public',
    summary: 'Sets a new password with the mailed code, and signs every other device out',
    body: z.object({ email: emailSchema, code: mailedCodeSchema, password: newPasswordSchema }),
    output: sessionSchema,
    rate: 'sign_in',
  },
  getMe: {
    method: 'GET',
    path: '/me',
    access: 'member',
    summary: 'Gives the account and its profiles, oldest first',
    output: meSchema,
  },
  setLanguage: {
    method: 'PUT',
    path: '/me/language',
    access: 'member',
    summary: 'Sets the language of the mail that the account gets',
    body: z.object({ language: languageSchema }),
    output: userSchema,
    rate: 'account_write',
  },
  changePassword: {
    method: 'PUT',
    path: '/me/password',
    access: 'member',
    summary: 'Changes the password or sets a first one, and signs every other device out',
    body: z.object({ current_password: passwordSchema.optional(), password: newPasswordSchema }),
    output: userSchema,
    rate: 'account_write',
  },
  changeEmail: {
    method: 'PUT',
    path: '/me/email/pending',
    access: 'member',
    summary: 'Mails a code to a new address, which takes over once it is confirmed',
    body: z.object({ email: emailSchema, password: passwordSchema.optional() }),
    output: userSchema,
    rate: 'account_write',
  },
  cancelEmailChange: {
    method: 'DELETE',
    path: '/me/email/pending',
    access: 'member',
    summary: 'Keeps the present address',
    output: userSchema,
    rate: 'account_write',
  },
  resendEmailCode: {
    method: 'POST',
    path: '/me/email/code',
    access: 'member',
    summary: 'Mails a new code to the address that awaits confirmation',
    rate: 'account_write',
  },
  confirmEmail: {
    method: 'POST',
    path: '/me/email/confirm',
    access: 'member',
    summary: 'Confirms the pending address or, without one, the present address',
    body: z.object({ code: mailedCodeSchema }),
    output: userSchema,
    rate: 'account_write',
  },
});
