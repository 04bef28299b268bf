import { ROUTES } from '@rel/domain/api/contract';
import { API_PREFIX } from '@rel/domain/api/paths';
import { notFound } from '@rel/domain/failure';
import { MINUTE } from '@rel/domain/rules/ist';
import cors from 'cors';
import express, { type Express, type RequestHandler } from 'express';
import { LOOPBACK } from './config/settings';
import type { Context } from './context';
import type { Loop } from './jobs/loop';
import { timeAnswers } from './middleware/answers';
import { answerFailures } from './middleware/failures';
import { limitPerAddress } from './middleware/limits';
import { observeRequests } from './middleware/observe';
import { forBrowsers } from './middleware/replies';
import { HANDLERS } from './routes';
import { mountRoutes } from './routes/handlers';
import { operatorRouter } from './routes/operator';
import { pagesRouter } from './routes/pages';
import { referenceRouter } from './routes/reference';

export function buildApp(ctx: Context, loops: Loop[], extraRoutes: RequestHandler[]): Express {
  const { HOST, TRUST_PROXY, CORS_ORIGINS } = ctx.settings;
  const app = express()
    // Only a program on this machine can reach a loopback port, so its forwarding headers are believed.
    .set('trust proxy', TRUST_PROXY ?? (LOOPBACK.test(HOST) && 'loopback'))
    .set('etag', false)
    .disable('x-powered-by');
  app.use(observeRequests(ctx));
  // It allows the headers that a browser asks for, Idempotency-Key among them.
  if (CORS_ORIGINS) app.use(cors({ origin: CORS_ORIGINS, exposedHeaders: ['Retry-After'] }));
  app.use(
    API_PREFIX,
    limitPerAddress(ctx.settings.REQUESTS_PER_MINUTE, MINUTE),
    timeAnswers(ctx),
    mountRoutes(ctx, ROUTES, HANDLERS),
    ...extraRoutes,
  );
  app.use(forBrowsers(ctx), operatorRouter(ctx, loops));
  app.use('/api/docs', referenceRouter());
  app.use(pagesRouter());
  app.use((_request, _response, next) => next(notFound('Route')));
  return app.use(answerFailures(ctx.log));
}
