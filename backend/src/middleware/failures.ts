import { Failure, TooManyRequests, unavailable } from '@rel/domain/failure';
import type { ErrorRequestHandler } from 'express';
import { describeError, type Log } from '../config/log';
import { isLockConflict } from '../database';
import { DatabaseUnavailable } from '../database/postgres';
import { sendJson } from './replies';

function toFailure(error: unknown): Failure | null {
  if (error instanceof Failure) return error;
  if (error instanceof DatabaseUnavailable)
    return unavailable('DATABASE_UNAVAILABLE', 'The service is briefly unavailable. Try again');
  if (isLockConflict(error)) return unavailable('BUSY', 'Something else is changing this record. Try again');
  // Express's own refusals: a path that does not decode, a missing file, a bad range.
  const { status } = error as { status?: number };
  if (status === 404) return new Failure(404, 'NOT_FOUND', 'File not found');
  return status && status < 500
    ? new Failure(status, 'BAD_REQUEST', 'The address or headers of this request are malformed')
    : null;
}

export function answerFailures(log: Log): ErrorRequestHandler {
  return (error: unknown, _request, response, next) => {
    const known = toFailure(error);
    if (!known)
      log.error('request failed', { request_id: response.get('X-Request-Id'), ...describeError(error) });
    if (response.headersSent) return next(error);
    const failure = known ?? new Failure(500, 'INTERNAL', 'Something went wrong on our side. Try again');
    if (failure instanceof TooManyRequests) response.set('Retry-After', String(failure.retryAfterSeconds));
    const { code, message, details } = failure;
    sendJson(response, failure.status, {
      success: false,
      error: { code, message, ...(details.length && { details }) },
    });
  };
}
