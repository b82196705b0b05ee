import { hash } from 'node:crypto';
import { idOf, scopesOf, usernameOf } from './grants';
import type { Protocol, Reply } from './protocol';

const READING_SCOPES = ['tweet.read', 'users.read'];
const SCOPES = [...READING_SCOPES, 'users.email'];

function invalidRequest(error_description: string): Reply {
  return [400, { error: 'invalid_request', error_description }];
}

function problem(status: number, title: string): Reply {
  return [status, { title, detail: title, type: 'about:blank', status }];
}

export const twitter: Protocol = {
  title: 'Twitter',
  color: '#0f1419',
  sharesEmail: true,
  codeSeconds: 30,
  tokenMethod: 'post',
  denial: { error: 'access_denied' },
  fragment: '',

  objection({ scope, state, code_challenge, code_challenge_method }) {
    if (!state) return 'A state is required.';
    if (!code_challenge || code_challenge_method !== 'S256') return 'A code challenge is required.';
    return scope && scopesOf(scope).every((name) => SCOPES.includes(name))
      ? null
      : 'Invalid scope.';
  },

  token({ fields, authorization, keys, grants }) {
    if (authorization !== `Basic ${btoa(`${keys.client_id}:${keys.client_secret}`)}`) {
      const error_description = 'Missing valid authorization header';
      return [401, { error: 'unauthorized_client', error_description }];
    }
    if (fields.grant_type !== 'authorization_code') return invalidRequest('Invalid grant_type.');
    const grant = grants.redeemCode(fields.code, fields.redirect_uri);
    if (!grant) return invalidRequest('Value passed for the authorization code was invalid.');
    if (hash('sha256', fields.code_verifier ?? '', 'base64url') !== grant.code_challenge) {
      return invalidRequest('Value passed for the code verifier did not match.');
    }
    const access_token = grants.issueToken(grant);
    return [200, { token_type: 'bearer', expires_in: 7200, access_token }];
  },

  user({ fields, authorization, grants }) {
    const grant = grants.ofBearer(authorization);
    if (!grant) return problem(401, 'Unauthorized');
    const { name, email, scopes } = grant;
    if (!READING_SCOPES.every((scope) => scopes.includes(scope))) return problem(403, 'Forbidden');

    const asksEmail = fields['user.fields']?.split(',').includes('confirmed_email');
    const confirmed_email = asksEmail && scopes.includes('users.email') ? email : undefined;
    const data = { id: idOf(grant, 'twitter'), name, username: usernameOf(grant), confirmed_email };
    return [200, { data }];
  },
};
