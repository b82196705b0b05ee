import { check, type Route } from '@tarima/contract';
import express, { Router, type Request, type RequestHandler, type Response } from 'express';
import { admit, type Caller } from '../accounts/caller';
import type { Context } from '../context';
import type { Feature } from '../feature';
import { Refusal, valid } from '../refusal';
import { getClientNetwork } from './client-network';
import { createOnce } from './create-once';
import { requireConnection } from './require-connection';

const BODY_LIMIT = '256kb';
const readJson = express.json({ limit: BODY_LIMIT });
const readForm = express.urlencoded({ limit: BODY_LIMIT });

type AnyHandler = (call: object) => unknown;

async function admitRequest(
  { pool, limits }: Context,
  { access, rate }: Route,
  request: Request,
): Promise<Caller | undefined> {
  const credentials = {
    token: /^Bearer (\S+)$/i.exec(request.get('Authorization') ?? '')?.[1],
    profileId: request.get('X-Profile-Id'),
  };
  const caller = access === 'public' ? undefined : await admit(pool, access, credentials);
  if (rate) await limits.spend(rate, caller?.user_id ?? getClientNetwork(request));
  return caller;
}

function readBody(route: Route, request: Request, response: Response): Promise<unknown> {
  requireConnection(request);
  const read = route.consumes ? readForm : readJson;
  return new Promise((resolve, reject) => {
    read(request, response, (error?: Error) =>
      error ? reject(error) : resolve(request.body ?? {}),
    );
  });
}

async function readInput(route: Route, request: Request, response: Response): Promise<object> {
  const params = route.params && check(route.params, request.params);
  // An id that cannot exist is as missing as one that does not.
  if (params && !params.ok) throw new Refusal('not_found');
  return {
    params: params?.value,
    query: route.query && valid(check(route.query, request.query)),
    body: route.body && valid(check(route.body, await readBody(route, request, response))),
  };
}

function serve(context: Context, route: Route, handler: AnyHandler): RequestHandler {
  return async (request, response) => {
    const caller = await admitRequest(context, route, request);
    const input = await readInput(route, request, response);
    const once = route.creates && createOnce(context.db, request, caller);
    const output = await handler({ ...input, caller, once, request, response });

    if (route.produces) return;
    response.setHeader('Cache-Control', 'no-store');
    if (route.output) response.status(route.creates ? 201 : 200).json(output);
    else response.status(204).end();
  };
}

/** Serves each declared route: access, rate and input are settled before its handler runs. */
export function apiRouter(context: Context, features: readonly Feature[]): Router {
  const router = Router();
  for (const feature of features) {
    const handlers = feature.handlers(context);
    for (const [name, route] of Object.entries(feature.routes)) {
      const method = route.method.toLowerCase() as Lowercase<Route['method']>;
      router[method](route.path, serve(context, route, handlers[name] as AnyHandler));
    }
  }
  return router;
}
