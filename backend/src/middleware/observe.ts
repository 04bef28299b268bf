import { randomUUID } from 'node:crypto';
import type { RequestHandler } from 'express';
import type { Context } from '../context';

/** Logs the route's pattern, never the address that was asked for: a query can hold personal data. */
export function observeRequests({ log, metrics }: Context): RequestHandler {
  return (_request, response, next) => {
    const request_id = randomUUID();
    const started = performance.now();
    response.setHeader('X-Request-Id', request_id).once('finish', () => {
      const ms = performance.now() - started;
      const labels = { route: String(response.locals.route ?? 'other'), status: response.statusCode };
      metrics.requests.observe(labels, ms / 1000);
      const level = labels.status >= 500 ? 'warn' : 'http';
      if (log.isLevelEnabled(level)) log.log(level, 'request', { request_id, ...labels, ms: Math.round(ms) });
    });
    next();
  };
}
