import { randomUUID } from 'node:crypto';
import type { RequestHandler, Response } from 'express';
import type { Log } from '../log';

const HEADER = 'X-Request-Id';
/** Logged, as by nginx, where the client disconnected before any response. */
const CLIENT_CLOSED_REQUEST = 499;

export function logOf(log: Log, response: Response): Log {
  return log.child({ request_id: response.getHeader(HEADER) });
}

/** One line for each request. Queries hold positions, codes and signatures, so they stay out. */
export function requestLog(log: Log): RequestHandler {
  return ({ method, path }, response, next) => {
    const started = performance.now();
    const request_id = randomUUID();
    response.setHeader(HEADER, request_id);
    response.once('close', () => {
      const ms = Math.round(performance.now() - started);
      const status = response.headersSent ? response.statusCode : CLIENT_CLOSED_REQUEST;
      log.info({ request_id, method, path, status, ms }, 'request');
    });
    next();
  };
}
