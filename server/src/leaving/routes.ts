import { leavingRoutes } from '@tarima/contract';
import { defineFeature } from '../feature';
import { deleteAccount } from './delete-account';
import { exportAccount } from './export-account';

export const leaving = defineFeature(leavingRoutes, {
  handlers: (context) => ({
    exportAccount: ({ caller }) => exportAccount(context, caller),
    deleteAccount: ({ caller, body }) => deleteAccount(context, caller, body.password),
  }),
});
