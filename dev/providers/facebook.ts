import { createHmac } from 'node:crypto';
import { idOf, scopesOf } from './grants';
import { graphError, graphNode, INVALID_TOKEN, META_DENIAL } from './meta';
import type { Protocol } from './protocol';

const SCOPES = ['email', 'public_profile'];

export const facebook: Protocol = {
  title: 'Facebook',
  color: '#0866ff',
  sharesEmail: true,
  codeSeconds: 600,
  tokenMethod: 'get',
  denial: META_DENIAL,
  fragment: '#_=_',

  objection: ({ scope }) =>
    scopesOf(scope).every((name) => SCOPES.includes(name)) ? null : 'Invalid scopes.',

  token({ fields, keys, grants }) {
    if (fields.client_id !== keys.client_id) return graphError(101, 'Invalid client_id.');
    if (fields.client_secret !== keys.client_secret) {
      return graphError(1, 'Error validating client secret.');
    }
    const grant = grants.redeemCode(fields.code, fields.redirect_uri);
    if (!grant) return graphError(100, 'Error validating verification code.');
    const access_token = grants.issueToken(grant);
    return [200, { access_token, token_type: 'bearer', expires_in: 5_184_000 }];
  },

  user({ fields, authorization = '', keys, grants }) {
    const grant = grants.ofBearer(authorization);
    if (!grant) return INVALID_TOKEN;
    // As for an app that has "Require app secret" turned on.
    const proof = createHmac('sha256', keys.client_secret).update(
      authorization.replace('Bearer ', ''),
    );
    if (fields.appsecret_proof !== proof.digest('hex')) {
      return graphError(100, 'Invalid appsecret_proof provided in the API argument.');
    }
    const email = grant.scopes.includes('email') ? grant.email : undefined;
    return graphNode({ id: idOf(grant, 'facebook'), name: grant.name, email }, fields.fields);
  },
};
