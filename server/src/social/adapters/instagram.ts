import { z } from 'zod';
import { ask, bearer, providerId, tokenReply, withQuery, type Adapter } from './adapter';

const userReply = z.object({ id: providerId, user_id: providerId.nullable().catch(null) });

/** Instagram documents its replies as `{data: [reply]}`, while Meta's other APIs send them bare. */
function wrappedOrBare<Reply>(reply: z.ZodType<Reply>): z.ZodType<Reply> {
  const wrapped = z.object({ data: z.tuple([reply]) }).transform(({ data }) => data[0]);
  return z.union([wrapped, reply]);
}

export const instagram: Adapter = {
  consentQuery: () => ({ scope: 'instagram_business_basic' }),

  async identify({ endpoints, keys, redirect_uri }, returnedCode) {
    const code = returnedCode.replace(/#_$/, '');
    const grant = { grant_type: 'authorization_code', code, redirect_uri, ...keys };
    const exchange = { method: 'POST', body: new URLSearchParams(grant) };
    const { access_token } = await ask(endpoints.token, exchange, wrappedOrBare(tokenReply));

    const userUrl = withQuery(endpoints.user, { fields: 'id,user_id' });
    const { id, user_id } = await ask(userUrl, bearer(access_token), wrappedOrBare(userReply));
    return { subject: id, alias: user_id, email: null, email_confirmed: false };
  },
};
