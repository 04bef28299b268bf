import { Router } from 'express';
import type { Context } from '../context';

/** Notes when an answer to an offer arrived, before it waits for anything. */
export function timeAnswers({ answers }: Context): Router {
  return Router().post(['/offers/:id/accept', '/offers/:id/decline'], (request, response, next) => {
    const receivedAt = (response.locals.receivedAt = performance.now());
    response.once('close', answers.begin(String(request.params.id).toLowerCase(), receivedAt));
    next();
  });
}
