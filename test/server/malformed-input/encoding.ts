import { parse } from 'node:querystring';
import { check } from '@tarima/contract';
import { writeCursor } from '../../../server/src/database/paging';

/** Like `encodeURIComponent`, but takes any value and sends a lone surrogate as invalid UTF-8. */
function encodeValue(value) {
  const text = typeof value === 'string' ? value : String(JSON.stringify(value));
  return encodeURIComponent(text.toWellFormed()).replaceAll('%EF%BF%BD', '%ED%A0%80');
}

/** An array becomes a repeated parameter. */
function encodeForm(fields) {
  return Object.entries(fields ?? {})
    .filter(([, value]) => value !== undefined)
    .flatMap(([name, value]) => [value].flat().map((item) => `${name}=${encodeValue(item)}`))
    .join('&');
}

/** Examples hold a cursor in decoded form, so that mutations reach its parts. */
function encodeQuery({ cursor, ...query } = {}) {
  const isEncoded = cursor === undefined || typeof cursor === 'string';
  return encodeForm({ ...query, cursor: isEncoded ? cursor : writeCursor(cursor) });
}

export function encodeRequest(route, { params, query, body }) {
  const path = route.path.replace(/:(\w+)/g, (_, name) => encodeValue(params[name]));
  return {
    target: `${path}?${encodeQuery(query)}`,
    body: Buffer.from(route.consumes ? encodeForm(body) : (JSON.stringify(body) ?? '')),
  };
}

/** Whether the contract accepts the request, which then reaches the route's handler. */
export function passesValidation(route, { params, query, body }) {
  const parts = { params, query: parse(encodeQuery(query)), body };
  return Object.entries(parts).every(
    ([part, value]) => !route[part] || check(route[part], value).ok,
  );
}
