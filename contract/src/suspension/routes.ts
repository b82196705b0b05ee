import { z } from 'zod';
import { userSchema } from '../accounts';
import { declareRoutes, idParams } from '../core';
import { verdictReason } from '../review';

const suspension = {
  path: '/admin/users/:id/suspension',
  access: 'admin',
  params: idParams,
  output: userSchema.pick({ id: true, status: true }),
  rate: 'verdict',
} as const;

export const suspensionRoutes = declareRoutes({
  suspendUser: {
    ...suspension,
    method: 'PUT',
    summary: 'Suspends another account, which hides its profiles, posts and files',
    body: z.object({ reason: verdictReason }),
  },
  restoreUser: {
    ...suspension,
    method: 'DELETE',
    summary: 'Ends a suspension, which brings back all that it hid',
    body: z.object({ reason: verdictReason.optional() }),
  },
});
