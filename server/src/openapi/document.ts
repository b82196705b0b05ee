import { routes, type Route } from '@tarima/contract';
import { createDocument, type ZodOpenApiPathsObject } from 'zod-openapi';
import type { Settings } from '../settings';
import { operationOf } from './operation';

export function describeApi({ PUBLIC_URL }: Settings): object {
  const paths: ZodOpenApiPathsObject = {};
  for (const [name, route] of Object.entries<Route>(routes)) {
    const path = route.path.replace(/:(\w+)/g, '{$1}');
    paths[path] = { ...paths[path], [route.method.toLowerCase()]: operationOf(name, route) };
  }

  return createDocument({
    openapi: '3.1.0',
    info: {
      title: 'Tarima',
      version: '1.0.0',
      description: 'A social network and marketplace for musicians and music businesses.',
    },
    servers: [{ url: PUBLIC_URL }],
    paths,
    components: { securitySchemes: { token: { type: 'http', scheme: 'bearer' } } },
  });
}
