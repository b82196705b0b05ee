import { z } from 'zod';
import { declareRoutes } from './route';

const output = z.object({ status: z.literal('ok') });

export const healthRoutes = declareRoutes({
  getHealth: {
    method: 'GET',
    path: '/health',
    access: 'public',
    summary: 'Answers while the process runs',
    output,
  },
  getReadiness: {
    method: 'GET',
    path: '/ready',
    access: 'public',
    summary: 'Answers while the process can reach its database',
    output,
  },
});
