import type { Request, RequestHandler } from 'express';
import { type AugmentedRequest, ipKeyGenerator, rateLimit } from 'express-rate-limit';
import { tooManyRequests } from '../services/accounts';

export const addressOf = (request: Request): string => ipKeyGenerator(request.ip ?? '');

export function limitPerAddress(limit: number, windowMs: number): RequestHandler {
  return rateLimit({
    windowMs,
    limit,
    legacyHeaders: false,
    // Forwarding headers are ignored on purpose unless the proxy is trusted.
    validate: false,
    handler: (request, _response, next) =>
      next(tooManyRequests('address', (request as AugmentedRequest).rateLimit?.resetTime)),
  });
}
