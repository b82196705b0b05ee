import { z } from 'zod';
import { passwordSchema, userSchema } from '../accounts';
import { declareRoutes, timestamp } from '../core';
import { mediaSchema } from '../media';
import { postSchema } from '../posts';
import { profileSchema } from '../profiles';

const accountExportSchema = z
  .object({
    exported_at: timestamp,
    user: userSchema,
    profiles: z.array(profileSchema),
    posts: z.array(postSchema),
    /** Addresses of files that are not public expire within two hours. */
    media: z.array(mediaSchema),
    /** All else that the member made or chose, as stored, by kind. */
    records: z.record(z.string(), z.array(z.unknown())),
  })
  .meta({ id: 'AccountExport' });
export type AccountExport = z.infer<typeof accountExportSchema>;

export const leavingRoutes = declareRoutes({
  exportAccount: {
    method: 'GET',
    path: '/me/export',
    access: 'account',
    summary: "Gives a copy of the account's data",
    output: accountExportSchema,
    rate: 'account_export',
  },
  deleteAccount: {
    method: 'DELETE',
    path: '/me',
    access: 'account',
    summary: 'Deletes the account for good. Its messages stay with their recipients, anonymised',
    body: z.object({ password: passwordSchema.optional() }),
    rate: 'account_write',
  },
});
