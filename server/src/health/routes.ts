import { healthRoutes } from '@tarima/contract';
import { defineFeature } from '../feature';

const OK = { status: 'ok' } as const;

export const health = defineFeature(healthRoutes, {
  handlers: ({ db }) => ({
    getHealth: () => OK,
    getReadiness: async () => {
      await db.query('SELECT 1');
      return OK;
    },
  }),
});
