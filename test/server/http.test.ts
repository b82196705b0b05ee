import { expect, test } from 'vitest';
import { routes } from '@tarima/contract';
import { features } from '../../server/src/features';
import { testServer } from '../support/server';

const server = await testServer();

test('every declared route is served by exactly one feature', () => {
  const served = features.flatMap((feature) => Object.keys(feature.routes));
  expect(served.toSorted()).toEqual(Object.keys(routes).toSorted());
});

test('health and readiness answer with security headers and a request id', async () => {
  const { body, headers } = await server.guest.raw('getReadiness');
  expect(body).toEqual({ status: 'ok' });
  expect(headers.get('X-Content-Type-Options')).toBe('nosniff');
  expect(headers.get('Content-Security-Policy')).toContain("script-src 'self'");
  await expect
    .poll(() => server.logs)
    .toContainEqual(expect.objectContaining({ request_id: headers.get('X-Request-Id') }));
});

test('an unknown address gets the one error shape, and its query stays out of the log', async () => {
  const response = await fetch(`${server.url}/nowhere?lat=43.2627`);
  expect(response.status).toBe(404);
  expect(await response.json()).toEqual({
    error: { code: 'not_found', message: expect.any(String) },
  });
  await expect.poll(() => JSON.stringify(server.logs)).toContain('/nowhere');
  expect(JSON.stringify(server.logs)).not.toContain('43.2627');
});
