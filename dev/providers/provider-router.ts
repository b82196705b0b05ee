import express, { Router, type Request, type RequestHandler } from 'express';
import { z } from 'zod';
import { withQuery } from '../../server/src/social/adapters/adapter';
import type { ProviderEndpoints } from '../../server/src/social/endpoints';
import type { ClientKeys } from '../../server/src/social/offer';
import { consentPage } from './consent-page';
import { Grants, scopesOf } from './grants';
import type { Fields, Protocol } from './protocol';

/** The one app that a local provider knows. */
export interface RegisteredApp {
  readonly keys: ClientKeys;
  readonly redirect_uri: string;
}

const OUTAGE_CODE = 'outage';
const fieldsSchema = z.record(z.string(), z.string()).catch({});

const queryOf = (request: Request): Fields => fieldsSchema.parse({ ...request.query });
const formOf = (request: Request): Fields => fieldsSchema.parse({ ...request.body });

export function endpointsUnder(base: string): ProviderEndpoints {
  return { authorize: `${base}/authorize`, token: `${base}/token`, user: `${base}/user` };
}

/** The part of OAuth that the three providers share. */
export function providerRouter(protocol: Protocol, { keys, redirect_uri }: RegisteredApp): Router {
  const grants = new Grants();

  function objectionTo(query: Fields): string | null {
    if (query.client_id !== keys.client_id) return 'The app is unknown.';
    if (query.redirect_uri !== redirect_uri) return 'The redirect address is not registered.';
    if (query.response_type !== 'code') return 'The response type is not supported.';
    return protocol.objection(query);
  }

  function answerTo(query: Fields, { decision, name = '', email }: Fields): Record<string, string> {
    if (decision === 'outage') return { code: OUTAGE_CODE };
    if (decision !== 'allow') return protocol.denial;
    const grant = {
      name,
      email: email || undefined,
      scopes: scopesOf(query.scope),
      redirect_uri,
      code_challenge: query.code_challenge,
    };
    return { code: grants.issueCode(grant, protocol.codeSeconds) };
  }

  function serve(endpoint: 'token' | 'user'): RequestHandler {
    return (request, response) => {
      const fields = request.method === 'GET' ? queryOf(request) : formOf(request);
      if (fields.code === OUTAGE_CODE) {
        response.sendStatus(503);
        return;
      }
      const { authorization } = request.headers;
      const [status, body] = protocol[endpoint]({ fields, authorization, keys, grants });
      response.status(status).json(body);
    };
  }

  const paths = endpointsUnder('');
  const router = Router().use(express.urlencoded());
  router.use(paths.authorize, (request, response, next) => {
    const objection = objectionTo(queryOf(request));
    if (objection) response.status(400).send(consentPage({ ...protocol, refusal: objection }));
    else next();
  });
  router.get(paths.authorize, (_request, response) => {
    response.send(consentPage(protocol));
  });
  router.post(paths.authorize, (request, response) => {
    const query = queryOf(request);
    const answer = { ...answerTo(query, formOf(request)), state: query.state ?? '' };
    response.redirect(withQuery(redirect_uri, answer).href + protocol.fragment);
  });
  router[protocol.tokenMethod](paths.token, serve('token'));
  return router.get(paths.user, serve('user'));
}
