import assert from 'node:assert/strict';
import { fillPath, routes } from '@tarima/contract';

/** Calls a declared route over HTTP, and holds a successful answer to the contract. */
async function send(url, route, { params, query = {}, body, headers } = {}) {
  const given = Object.entries(query).filter(([, value]) => value !== undefined);
  const isJson = body !== undefined && !route.consumes;
  const response = await fetch(
    `${url}${fillPath(route.path, params)}?${new URLSearchParams(given)}`,
    {
      method: route.method,
      headers: { ...(isJson && { 'Content-Type': 'application/json' }), ...headers },
      body: isJson ? JSON.stringify(body) : body,
      redirect: 'manual',
    },
  );
  const answersJson = response.headers.get('Content-Type')?.includes('json');
  const answer = answersJson ? await response.json() : await response.text();
  // Parsing drops undeclared fields, so a field that leaks makes the two differ.
  if (response.ok && route.output) assert.deepEqual(answer, route.output.parse(answer));
  return { status: response.status, headers: response.headers, body: answer };
}

/**
 * `client.getMe(input)` gives the answer, or rejects with `{status, code, message, fields}`.
 * `client.raw('getMe', input)` gives `{status, headers, body}` whatever the status.
 */
export function apiClient(url, { token, profileId } = {}) {
  const raw = (name, input = {}) =>
    send(url, routes[name], {
      ...input,
      headers: {
        ...(token && { Authorization: `Bearer ${token}` }),
        ...(profileId && { 'X-Profile-Id': profileId }),
        ...input.headers,
      },
    });
  const call = (name) => async (input) => {
    const { status, body } = await raw(name, input);
    if (status < 400) return body;
    const failure = new Error(undefined, { cause: `${name}: ${JSON.stringify(body)}` });
    throw Object.assign(failure, { status }, body.error);
  };
  return { raw, ...Object.fromEntries(Object.keys(routes).map((name) => [name, call(name)])) };
}
