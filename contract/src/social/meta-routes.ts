import { z } from 'zod';
import { declareRoutes } from '../core';

const metaCallback = {
  method: 'POST',
  access: 'public',
  params: z.object({ provider: z.enum(['facebook', 'instagram']) }),
  consumes: 'application/x-www-form-urlencoded',
  body: z.object({ signed_request: z.string().max(4000) }),
  rate: 'provider_callback',
} as const;

export const metaRoutes = declareRoutes({
  deauthorizeProvider: {
    ...metaCallback,
    path: '/auth/:provider/deauthorize',
    summary: 'Called by Meta when someone removes Tarima from their account',
  },
  deleteProviderData: {
    ...metaCallback,
    path: '/auth/:provider/deletions',
    summary: 'Called by Meta when someone asks for the data that it gave to be deleted',
    output: z.object({ url: z.string(), confirmation_code: z.string() }),
  },
  getProviderDeletion: {
    method: 'GET',
    path: '/auth/:provider/deletions/:code',
    access: 'public',
    summary: 'Shows how a deletion that Meta asked for stands',
    params: metaCallback.params.extend({ code: z.hex().max(64) }),
    produces: 'text/html',
  },
});
