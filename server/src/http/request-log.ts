import { randomUUID } from 'node:crypto';
import type { RequestHandler, Response } from 'express';
import type { Log } from '../log';

const HEADER = 'X-Request-Id';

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
      log.info({ request_id, method, path, status: response.statusCode, ms }, 'request');
    });
    next();
  };
}
