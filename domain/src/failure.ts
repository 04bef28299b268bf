export interface FieldProblem {
  field: string;
  message: string;
}

/** A refusal as the API states it. The backend throws it and the clients rebuild it from the reply. */
export class Failure extends Error {
  constructor(
    /** The HTTP status, or 0 when no reply came. */
    readonly status: number,
    readonly code: string,
    message: string,
    readonly details: FieldProblem[] = [],
  ) {
    super(message);
  }

  /** True when the same request may succeed later, so nothing should be given up. */
  get retryable(): boolean {
    return this.status === 0 || this.status === 429 || this.status >= 500;
  }
}

export function invalid(field: string, message: string): Failure {
  return new Failure(400, 'INVALID_INPUT', message, [{ field, message }]);
}

export function unauthorized(message = 'Sign in to continue'): Failure {
  return new Failure(401, 'UNAUTHORIZED', message);
}

export function forbidden(message: string): Failure {
  return new Failure(403, 'FORBIDDEN', message);
}

export function notFound(subject: string): Failure {
  return new Failure(404, 'NOT_FOUND', `${subject} not found`);
}

export function conflict(code: string, message: string, details?: FieldProblem[]): Failure {
  return new Failure(409, code, message, details);
}

export function unavailable(code: string, message: string): Failure {
  return new Failure(503, code, message);
}

export class TooManyRequests extends Failure {
  constructor(
    message: string,
    readonly retryAfterSeconds: number,
  ) {
    super(429, 'TOO_MANY_REQUESTS', message);
  }
}

export function orNotFound<Found>(found: Found | undefined, subject: string): Found {
  if (found === undefined) throw notFound(subject);
  return found;
}
