import { buildOpenApi } from '@rel/domain/api/openapi';
import { Router } from 'express';
import swagger from 'swagger-ui-express';

export function referenceRouter(): Router {
  let document: object | undefined;
  // Without `validatorUrl: null` the page would call an outside host.
  const swaggerOptions = { url: 'openapi.json', validatorUrl: null };
  return Router()
    .get('/openapi.json', (_request, response) => void response.json((document ??= buildOpenApi())))
    .use(swagger.serveFiles(undefined, { swaggerOptions }))
    .get('/', swagger.setup(undefined, { swaggerOptions, customSiteTitle: 'Real Estate Lead API' }));
}
