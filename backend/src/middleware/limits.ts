import { TooManyRequests } from '@rel/domain/failure';
import { SECOND } from '@rel/domain/rules/ist';
import type { RequestHandler } from 'express';
import { type AugmentedRequest, rateLimit } from 'express-rate-limit';

export function limitPerAddress(limit: number, windowMs: number): RequestHandler {
  return rateLimit({
    windowMs,
    limit,
    legacyHeaders: false,
    // Forwarding headers are ignored on purpose unless TRUST_PROXY is set.
    validate: false,
    handler(request, _response, next): void {
      const resetAt = (request as AugmentedRequest).rateLimit?.resetTime?.getTime() ?? Date.now() + windowMs;
      next(
        new TooManyRequests(
          'Too many requests from this address. Try again later',
          Math.ceil((resetAt - Date.now()) / SECOND),
        ),
      );
    },
  });
}
