import { OpenApiGeneratorV31, type RouteConfig } from '@asteasolutions/zod-to-openapi';
import { z } from 'zod';
import { whoMayCall } from '../rules/roles';
import { EVENTS, ROUTES } from './contract';
import { takesIdempotencyKey } from './idempotency';
import { keyHeader, paramsSchema } from './inputs';
import { API_PREFIX, SOCKET_PATH, splitRoute } from './paths';
import type { RouteSpec } from './spec';

const failureSchema = z
  .object({
    success: z.literal(false),
    error: z.object({
      code: z.string(),
      message: z.string(),
      details: z.array(z.object({ field: z.string(), message: z.string() })).optional(),
    }),
  })
  .meta({ id: 'Failure' });

type Body = NonNullable<NonNullable<RouteConfig['request']>['body']>;

const json = (schema: z.ZodType): Body => ({ content: { 'application/json': { schema } } });

function describeBody({ body, uploadMb }: RouteSpec): Body | undefined {
  if (!uploadMb) return body && json(body);
  const file = { type: 'string', format: 'binary', description: `At most ${uploadMb} MB` } as const;
  return {
    content: {
      'multipart/form-data': { schema: { type: 'object', properties: { file }, required: ['file'] } },
    },
  };
}

function describeRoute(key: string, spec: RouteSpec): RouteConfig {
  const { method, path } = splitRoute(key);
  const success = spec.reply === 'raw' ? {} : json(z.object({ success: z.literal(true), data: spec.reply }));
  return {
    method: method.toLowerCase() as RouteConfig['method'],
    path,
    summary: spec.summary,
    description: spec.roles && `For ${whoMayCall(spec)}.`,
    tags: [spec.access],
    security: ['public', 'signed_link'].includes(spec.access) ? [] : [{ bearer: [] }],
    request: {
      params: paramsSchema(path),
      query: spec.query,
      headers: takesIdempotencyKey(key) ? keyHeader : undefined,
      body: describeBody(spec),
    },
    responses: {
      [spec.status ?? 200]: { description: 'Success', ...success },
      default: { description: 'Failure', ...json(failureSchema) },
    },
  };
}

export function buildOpenApi(): object {
  const generator = new OpenApiGeneratorV31([
    {
      type: 'component',
      componentType: 'securitySchemes',
      name: 'bearer',
      component: { type: 'http', scheme: 'bearer' },
    },
    ...Object.entries(EVENTS).map(([type, data]) => ({
      type: 'schema' as const,
      schema: z.object({ type: z.literal(type), data }).meta({ id: type }),
    })),
    ...Object.entries<RouteSpec>(ROUTES).map(([key, spec]) => ({
      type: 'route' as const,
      route: describeRoute(key, spec),
    })),
  ]);
  const description = `Routes are grouped by who may call them. The events of the socket at \`${SOCKET_PATH}\` are under Schemas.`;
  return generator.generateDocument({
    openapi: '3.1.0',
    info: { title: 'Real Estate Lead', version: '1', description },
    servers: [{ url: API_PREFIX }],
  });
}
