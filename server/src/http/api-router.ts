import { check, type Route } from '@tarima/contract';
import express, { Router, type Request, type RequestHandler, type Response } from 'express';
import { z } from 'zod';
import { admit, type Caller, type Credentials } from '../accounts/caller';
import type { Context } from '../context';
import type { Feature } from '../feature';
import { Refusal, valid } from '../refusal';
import { getClientNetwork } from './client-network';
import { createOnce } from './create-once';
import { createAdmitAndRead, type AdmitAndRead } from './overlap-admission';
import { requireConnection } from './require-connection';

const BODY_LIMIT = '256kb';
const readJson = express.json({ limit: BODY_LIMIT });
const readForm = express.urlencoded({ limit: BODY_LIMIT });

type AnyHandler = (call: object) => unknown;

function readCredentials(request: Request): Credentials {
  return {
    token: /^Bearer (\S+)$/i.exec(request.get('Authorization') ?? '')?.[1],
    profileId: request.get('X-Profile-Id'),
  };
}

async function admitRequest(
  { pool, limits }: Context,
  { access, rate }: Route,
  request: Request,
): Promise<Caller | undefined> {
  const caller =
    access === 'public' ? undefined : await admit(pool, access, readCredentials(request));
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

function serveRoute(
  context: Context,
  admitAndRead: AdmitAndRead,
  route: Route,
  handler: AnyHandler,
): RequestHandler {
  const hasSideEffects = route.method !== 'GET' || Boolean(route.rate ?? route.produces);
  return async (request, response) => {
    async function runHandler(caller: Caller | undefined): Promise<unknown> {
      const input = await readInput(route, request, response);
      const once = route.creates && createOnce(context.db, request, caller);
      return handler({ ...input, caller, once, request, response });
    }
    const output =
      hasSideEffects || route.access === 'public'
        ? await runHandler(await admitRequest(context, route, request))
        : await admitAndRead(route.access, readCredentials(request), runHandler);

    if (route.produces) return;
    response.setHeader('Cache-Control', 'no-store');
    if (route.output) response.status(route.creates ? 201 : 200).json(output);
    else response.status(204).end();
  };
}

/** Serves each declared route: access, rate and input are checked here, not in its handler. */
export function apiRouter(context: Context, features: readonly Feature[]): Router {
  const router = Router();
  const admitAndRead = createAdmitAndRead(context.pool);
  for (const feature of features) {
    const handlers = feature.handlers(context);
    for (const [name, route] of Object.entries(feature.routes)) {
      const method = route.method.toLowerCase() as Lowercase<Route['method']>;
      const handler = handlers[name] as AnyHandler;
      const compiledRoute = { ...route, query: route.query && z.compile(route.query) };
      router[method](route.path, serveRoute(context, admitAndRead, compiledRoute, handler));
    }
  }
  return router;
}
