import compression from 'compression';
import cors from 'cors';
import express, { type ErrorRequestHandler, type Express } from 'express';
import type { Context } from '../context';
import type { Feature } from '../feature';
import type { Log } from '../log';
import { Refusal } from '../refusal';
import { toRefusal } from '../to-refusal';
import { apiRouter } from './api-router';
import { logOf, requestLog } from './request-log';
import { securityHeaders } from './security-headers';
import { webApp } from './web-app';

const WEB_BUILD = 'dist/web';

function answerErrors(log: Log): ErrorRequestHandler {
  return (error: unknown, _request, response, _next) => {
    const refusal = toRefusal(error, logOf(log, response));
    if (response.headersSent) {
      response.destroy();
      return;
    }
    const { retryAfterSeconds } = refusal.details;
    if (retryAfterSeconds) response.setHeader('Retry-After', retryAfterSeconds);
    response.setHeader('Cache-Control', 'no-store');
    response.status(refusal.status).type('json').json({ error: refusal });
  };
}

export function createApp(context: Context, features: readonly Feature[]): Express {
  const { settings, log } = context;
  const app = express().set('trust proxy', settings.TRUST_PROXY).disable('etag');

  app.use(requestLog(log), securityHeaders(settings), compression());
  if (settings.WEB_APP_URL) {
    const { origin } = new URL(settings.WEB_APP_URL);
    app.use(cors({ origin, maxAge: 7200, exposedHeaders: 'Retry-After' }));
  }
  app.use(apiRouter(context, features));
  app.use('/app', webApp(WEB_BUILD));
  app.use(() => {
    throw new Refusal('not_found');
  });
  return app.use(answerErrors(log));
}
