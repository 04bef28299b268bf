import fs from 'node:fs/promises';
import type { PathParams, Reply, RouteKey, Routes } from '@rel/domain/api/contract';
import { takesIdempotencyKey } from '@rel/domain/api/idempotency';
import { paramsSchema } from '@rel/domain/api/inputs';
import { PATH_PARAMETER, splitRoute } from '@rel/domain/api/paths';
import type { RouteSpec } from '@rel/domain/api/spec';
import { HOUR } from '@rel/domain/rules/ist';
import { type Request, type RequestHandler, type Response, Router } from 'express';
import type { z } from 'zod';
import type { Context } from '../context';
import { type Caller, GUARDS, type StaffCaller, userOf } from '../middleware/access';
import { readIdempotencyKey } from '../middleware/idempotency';
import { readBody, readUpload, type Upload, validate } from '../middleware/input';
import { limitPerAddress } from '../middleware/limits';
import { forBrowsers, sendJson } from '../middleware/replies';
import { actOnce, limitPerUser, type Throttle } from '../services/accounts';

type Parsed<Key extends RouteKey, Part extends string> =
  Routes[Key] extends Record<Part, infer Schema> ? z.output<Schema> : undefined;

interface Call<Key extends RouteKey> {
  ctx: Context;
  caller: Caller<Routes[Key]['access']>;
  params: PathParams<Key>;
  query: Parsed<Key, 'query'>;
  body: Parsed<Key, 'body'>;
  file: Routes[Key] extends { uploadMb: number } ? Upload : undefined;
  request: Request;
  /** Only a `raw` route writes to it. */
  response: Response;
}

type Result<Key extends RouteKey> = Reply<Key> extends null ? void : Reply<Key>;

/** One handler for each route of a table: the compiler refuses a missing one. */
export type Handlers<Table> = {
  [Key in keyof Table & RouteKey]: (call: Call<Key>) => Result<Key> | Promise<Result<Key>>;
};

type AnyHandler = (call: Record<keyof Call<RouteKey>, unknown>) => unknown;

/** The router tries routes one by one, so there is one for each of these, such as `/leads` and `/ops/leads`. */
const sectionOf = (path: string): string => /^(\/ops)?\/[^/]*/.exec(path)?.[0] ?? '';

const unthrottled: Throttle = async (step) => step();

function serve(
  ctx: Context,
  key: string,
  spec: RouteSpec,
  handler: AnyHandler,
  admit: ReturnType<typeof limitPerUser>,
): RequestHandler {
  const paramsShape = paramsSchema(splitRoute(key).path);

  return async (request, response) => {
    response.locals.route = key;
    if (spec.reply === 'raw') response.setHeader('Cache-Control', 'no-store');
    const sender = userOf(ctx, spec.access, request);
    const throttle = sender ? await admit(sender) : unthrottled;
    // The caller is checked first, so that strangers cannot make the service read bodies or files.
    const caller = await throttle<unknown>(() => GUARDS[spec.access](ctx, request, spec));
    const params = validate(paramsShape, request.params);
    const query = spec.query && validate(spec.query, request.query);
    const body = spec.body && validate(spec.body, await readBody(request, response));
    const file = spec.uploadMb ? await readUpload(request, response, spec.uploadMb) : undefined;
    const staff = ['staff', 'admin'].includes(spec.access) && (caller as StaffCaller).staff;
    const staffRequest = staff && {
      staff_id: staff.id,
      staff_name: staff.name,
      action: spec.summary,
      path: request.path,
    };
    const call = {
      ctx: staffRequest ? { ...ctx, staffRequest } : ctx,
      caller,
      params,
      query,
      body,
      file,
      request,
      response,
    };
    const act = async (): Promise<unknown> => (await handler(call)) ?? null;
    try {
      const keyed = takesIdempotencyKey(key) && (await readIdempotencyKey(call));
      // A second step, so that a slow upload holds none of its user's slots.
      await throttle(async () => {
        const data = await (keyed ? actOnce(ctx, keyed, !caller, act) : act());
        if (spec.reply !== 'raw') sendJson(response, spec.status ?? 200, { success: true, data });
      });
    } finally {
      if (file) await fs.rm(file.path, { force: true });
    }
  };
}

export function mountRoutes<Table extends Record<string, RouteSpec>>(
  ctx: Context,
  table: Table,
  handlers: Handlers<Table>,
): RequestHandler {
  const admit = limitPerUser(ctx.settings.USER_REQUESTS_PER_MINUTE);
  const routers = new Map<string, Router>();
  // Fixed paths first, so that /projects/map is not read as /projects/{id}.
  const entries = Object.entries(table).sort(([a], [b]) => a.split('{').length - b.split('{').length);
  for (const [key, spec] of entries) {
    const { method, path } = splitRoute(key);
    const limits = spec.hourlyLimit ? [limitPerAddress(spec.hourlyLimit, HOUR)] : [];
    const handler = handlers[key as keyof Handlers<Table>] as AnyHandler;
    const router = routers.get(sectionOf(path)) ?? Router();
    routers.set(sectionOf(path), router);
    router[method.toLowerCase() as 'get'](
      path.replace(PATH_PARAMETER, ':$1'),
      ...limits,
      ...(spec.reply === 'raw' ? forBrowsers(ctx) : []),
      serve(ctx, key, spec, handler, admit),
    );
  }
  return (request, response, next) => {
    const router = routers.get(sectionOf(request.path));
    return router ? router(request, response, next) : next();
  };
}
