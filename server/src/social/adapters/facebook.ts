import { z } from 'zod';
import { keyedHash } from '../../accounts/tokens';
import {
  ask,
  bearer,
  offeredEmail,
  providerId,
  tokenReply,
  withQuery,
  type Adapter,
} from './adapter';

const userReply = z.object({ id: providerId, email: offeredEmail });

export const facebook: Adapter = {
  consentQuery: () => ({ scope: 'email' }),

  async identify({ endpoints, keys, redirect_uri }, code) {
    const grant = { grant_type: 'authorization_code', code, redirect_uri, ...keys };
    const { access_token } = await ask(withQuery(endpoints.token, grant), {}, tokenReply);

    const appsecret_proof = keyedHash(keys.client_secret, access_token).toString('hex');
    const userUrl = withQuery(endpoints.user, { fields: 'id,email', appsecret_proof });
    const { id, email } = await ask(userUrl, bearer(access_token), userReply);
    return { subject: id, alias: null, email, email_confirmed: false };
  },
};
