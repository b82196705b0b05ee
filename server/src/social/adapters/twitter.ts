import { hash } from 'node:crypto';
import { z } from 'zod';
import {
  ask,
  bearer,
  offeredEmail,
  providerId,
  tokenReply,
  withQuery,
  type Adapter,
} from './adapter';

const userReply = z.object({ data: z.object({ id: providerId, confirmed_email: offeredEmail }) });

export const twitter: Adapter = {
  consentQuery: ({ code_verifier }) => ({
    scope: 'tweet.read users.read users.email',
    code_challenge: hash('sha256', code_verifier, 'base64url'),
    code_challenge_method: 'S256',
  }),

  async identify({ endpoints, keys, redirect_uri, code_verifier }, code) {
    const grant = { grant_type: 'authorization_code', code, redirect_uri, code_verifier };
    const exchange = {
      method: 'POST',
      headers: { Authorization: `Basic ${btoa(`${keys.client_id}:${keys.client_secret}`)}` },
      body: new URLSearchParams(grant),
    };
    const { access_token } = await ask(endpoints.token, exchange, tokenReply);

    const userUrl = withQuery(endpoints.user, { 'user.fields': 'confirmed_email' });
    const { data } = await ask(userUrl, bearer(access_token), userReply);
    const email = data.confirmed_email;
    return { subject: data.id, alias: null, email, email_confirmed: email !== null };
  },
};
