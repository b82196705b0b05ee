import { idOf, scopesOf, usernameOf } from './grants';
import { graphNode, INVALID_TOKEN, META_DENIAL } from './meta';
import type { Protocol, Reply } from './protocol';

const SCOPE = 'instagram_business_basic';

function tokenError(error_message: string): Reply {
  return [400, { error_type: 'OAuthException', code: 400, error_message }];
}

export const instagram: Protocol = {
  title: 'Instagram',
  color: '#c13584',
  sharesEmail: false,
  codeSeconds: 3600,
  tokenMethod: 'post',
  denial: META_DENIAL,
  fragment: '#_',

  objection: ({ scope }) => (scopesOf(scope).join() === SCOPE ? null : 'Invalid scope.'),

  token({ fields, keys, grants }) {
    if (fields.client_id !== keys.client_id) return tokenError('Invalid platform app');
    if (fields.client_secret !== keys.client_secret) return tokenError('Invalid client secret');
    if (fields.grant_type !== 'authorization_code') return tokenError('Invalid grant_type');
    const grant = grants.redeemCode(fields.code, fields.redirect_uri);
    if (!grant) return tokenError('Matching code was not found or was already used');
    // A number, and so rounded: a client that relied on it would find the wrong person.
    const user_id = Number(idOf(grant, 'instagram'));
    return [
      200,
      { data: [{ access_token: grants.issueToken(grant), user_id, permissions: SCOPE }] },
    ];
  },

  user({ fields, authorization, grants }) {
    const grant = grants.ofBearer(authorization);
    if (!grant) return INVALID_TOKEN;
    const account = {
      id: idOf(grant, 'instagram'),
      user_id: idOf(grant, 'instagram professional'),
      username: usernameOf(grant),
      name: grant.name,
    };
    const [status, body] = graphNode(account, fields.fields);
    return [status, status === 200 ? { data: [body] } : body];
  },
};
