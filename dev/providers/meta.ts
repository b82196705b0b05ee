import type { Reply } from './protocol';

export const META_DENIAL = { error: 'access_denied', error_reason: 'user_denied' };

export function graphError(code: number, message: string): Reply {
  return [400, { error: { message, type: 'OAuthException', code, fbtrace_id: 'local' } }];
}

export const INVALID_TOKEN = graphError(190, 'Invalid OAuth access token.');

/** The Graph API gives the fields that are asked for, and refuses any that the node lacks. */
export function graphNode(node: Record<string, string | undefined>, fields = 'id'): Reply {
  const asked = fields.split(',');
  const unknown = asked.find((field) => !(field in node));
  if (unknown) return graphError(100, `Tried accessing nonexisting field (${unknown})`);
  return [200, Object.fromEntries(asked.map((field) => [field, node[field]]))];
}
