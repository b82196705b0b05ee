import { expect, test } from 'vitest';
import { routes } from '@tarima/contract';
import { testServer } from '../support/server';

const server = await testServer();
const api = await server.guest.getOpenApi();
const operations = Object.entries(api.paths).flatMap(([path, methods]) =>
  Object.values(methods).map((operation) => ({ path, parameters: [], ...operation })),
);
const namesIn = (place, { parameters }) =>
  parameters.filter((parameter) => parameter.in === place).map(({ name }) => name);

test('every route is described once, with its path parameters and who may call it', () => {
  expect(api).toMatchObject({ openapi: '3.1.0', servers: [{ url: server.url }] });
  expect(operations.map(({ operationId }) => operationId).toSorted()).toEqual(
    Object.keys(routes).toSorted(),
  );
  for (const operation of operations) {
    const inPath = [...operation.path.matchAll(/\{(\w+)\}/g)].map(([, name]) => name);
    expect(namesIn('path', operation).toSorted()).toEqual(inPath.toSorted());
    expect(operation.security.length === 0).toBe(routes[operation.operationId].access === 'public');
  }
});

test('every reference leads to a component', () => {
  const references = [...JSON.stringify(api).matchAll(/"\$ref":"#\/([^"]+)"/g)];
  expect(references.length).toBeGreaterThan(operations.length);
  for (const [, pointer] of references) expect(api).toHaveProperty(pointer.split('/'));
});

test('bodies, queries and answers carry the rules of the contract', () => {
  const register = api.paths['/auth/register'].post.requestBody.content['application/json'].schema;
  expect(register.required).toEqual(['email', 'password']);

  const upload = api.paths['/media'].post;
  expect(upload.requestBody.content['multipart/form-data'].schema.required).toEqual(['file']);
  expect(namesIn('header', upload)).toContain('Idempotency-Key');
  expect(upload.responses[201].content['application/json'].schema).toEqual({
    $ref: '#/components/schemas/Media',
  });

  expect(api.paths['/media/{id}'].get.parameters).toContainEqual({
    in: 'query',
    name: 'size',
    schema: { type: 'string', default: 'full', enum: ['small', 'medium', 'full'] },
  });
});

test('no schema is an intersection, which two closed objects cannot satisfy', () => {
  expect(JSON.stringify(api)).not.toContain('"allOf":[{"$ref"');
});
