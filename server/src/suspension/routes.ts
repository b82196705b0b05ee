import { suspensionRoutes } from '@tarima/contract';
import { defineFeature } from '../feature';
import { setStanding } from './standing';

export const suspension = defineFeature(suspensionRoutes, {
  handlers: (context) => ({
    suspendUser: ({ caller, params, body }) =>
      setStanding(context, caller.user_id, { ...params, ...body, status: 'suspended' }),
    restoreUser: ({ caller, params, body }) =>
      setStanding(context, caller.user_id, { ...params, ...body, status: 'active' }),
  }),
});
