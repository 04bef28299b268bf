import type { Tokens } from '../api/accounts';
import type { CallInput, Reply, RouteKey } from '../api/contract';
import { IDEMPOTENCY_HEADER, takesIdempotencyKey } from '../api/idempotency';
import { API_PREFIX, PATH_PARAMETER, splitRoute } from '../api/paths';
import { Failure, type FieldProblem, unauthorized } from '../failure';
import { randomId } from '../rules/randomId';
import { trackActions } from './actions';

const REPLY_TIMEOUT_MS = 10_000;
const UPLOAD_TIMEOUT_MS = 10 * 60_000;

export interface TokenStore {
  read(): Tokens | null | Promise<Tokens | null>;
  write(tokens: Tokens): void | Promise<void>;
  /** The server refused the refresh token: this sign-in is over. The code is SUSPENDED if that is why. */
  refused(failure: Failure): void | Promise<void>;
}

interface CallOptions {
  timeoutMs?: number;
  signal?: AbortSignal;
  /** For a caller that tells its actions apart by itself. */
  idempotencyKey?: string;
}

type CallArguments<Key extends RouteKey> =
  object extends CallInput<Key>
    ? [input?: CallInput<Key>, options?: CallOptions]
    : [input: CallInput<Key>, options?: CallOptions];

export type Api = <Key extends RouteKey>(key: Key, ...rest: CallArguments<Key>) => Promise<Reply<Key>>;

export interface AnyInput {
  params?: Record<string, string>;
  query?: Record<string, unknown>;
  body?: unknown;
  file?: Blob;
}

/** `Api` for generic code, whose own signature already ties the input to the route. */
export type UntypedApi = <Data>(key: string, input?: AnyInput, options?: CallOptions) => Promise<Data>;

type Envelope<Data> =
  | { success: true; data: Data }
  | { success: false; error: { code: string; message: string; details?: FieldProblem[] } };

export interface Client {
  api: Api;
  /** The access token, renewed first if it is the one that the server has just refused. */
  accessToken(refused?: string): Promise<string>;
}

export function routeUrl(origin: string, key: string, { params = {}, query = {} }: AnyInput = {}): string {
  const path = splitRoute(key).path.replace(PATH_PARAMETER, (_, name: string) =>
    encodeURIComponent(params[name] ?? ''),
  );
  const pairs = Object.entries(query).flatMap(([name, values]) =>
    [values]
      .flat()
      .filter((value) => value !== undefined && value !== null && value !== '')
      .map((value) => `${name}=${encodeURIComponent(String(value))}`),
  );
  return `${origin}${API_PREFIX}${path}${pairs.length ? `?${pairs.join('&')}` : ''}`;
}

function encode({ body, file }: AnyInput): { body?: string | FormData; headers?: Record<string, string> } {
  if (file) {
    const form = new FormData();
    form.append('file', file);
    return { body: form };
  }
  return body === undefined
    ? {}
    : { body: JSON.stringify(body), headers: { 'Content-Type': 'application/json' } };
}

/** One request with no renewal of tokens. Whatever goes wrong is thrown as a `Failure`. */
export async function request<Data>(
  origin: string,
  key: string,
  input: AnyInput,
  {
    bearer,
    signal,
    idempotencyKey,
    timeoutMs = input.file ? UPLOAD_TIMEOUT_MS : REPLY_TIMEOUT_MS,
  }: CallOptions & { bearer?: string },
): Promise<Data> {
  const controller = new AbortController();
  const timer = setTimeout(() => controller.abort(), timeoutMs);
  signal?.addEventListener('abort', () => controller.abort());
  const { body, headers } = encode(input);
  let status: number;
  let envelope: Envelope<Data>;
  try {
    const response = await fetch(routeUrl(origin, key, input), {
      method: splitRoute(key).method,
      headers: {
        ...headers,
        ...(bearer && { Authorization: `Bearer ${bearer}` }),
        ...(idempotencyKey && { [IDEMPOTENCY_HEADER]: idempotencyKey }),
      },
      body,
      signal: controller.signal,
    });
    status = response.status;
    envelope = (await response.json()) as Envelope<Data>;
    if (envelope.success) return envelope.data;
    if (!envelope.error.code) throw new TypeError('The reply came from something else, such as a proxy');
  } catch {
    throw controller.signal.aborted
      ? new Failure(0, 'TIMED_OUT', 'The server is taking too long to answer')
      : new Failure(0, 'UNREACHABLE', "Can't reach the server. Check your connection");
  } finally {
    clearTimeout(timer);
  }
  throw new Failure(status, envelope.error.code, envelope.error.message, envelope.error.details);
}

const isRefusal = (error: unknown): error is Failure => error instanceof Failure && error.status === 401;

/** Hermes has no `crypto`, so the app passes its own `random`. */
export function createClient(
  origin: string,
  store: TokenStore,
  random: Parameters<typeof randomId>[0] = crypto,
): Client {
  const runAction = trackActions(() => randomId(random));
  let renewal: Promise<string> | null = null;

  async function renew(refused: string): Promise<string> {
    const held = await store.read();
    if (!held) throw unauthorized();
    if (held.access_token !== refused) return held.access_token;
    // Someone may sign out, or in, while the reply is on its way; it must not touch their tokens.
    const stillHeld = async (): Promise<boolean> =>
      (await store.read())?.refresh_token === held.refresh_token;
    try {
      const body = { refresh_token: held.refresh_token };
      const fresh = await request<Tokens>(origin, 'POST /auth/refresh', { body }, {});
      if (await stillHeld()) await store.write(fresh);
      return fresh.access_token;
    } catch (error) {
      if (isRefusal(error) && (await stillHeld())) await store.refused(error);
      throw error;
    }
  }

  async function accessToken(refused = ''): Promise<string> {
    const held = await store.read();
    if (held && held.access_token !== refused) return held.access_token;
    renewal ??= renew(refused).finally(() => (renewal = null));
    return renewal;
  }

  const send: UntypedApi = async (key, input = {}, options = {}) => {
    const bearer = (await store.read())?.access_token;
    try {
      return await request(origin, key, input, { ...options, bearer });
    } catch (error) {
      if (!bearer || !isRefusal(error)) throw error;
      return request(origin, key, input, { ...options, bearer: await accessToken(bearer) });
    }
  };

  const call: UntypedApi = (key, input = {}, options = {}) =>
    takesIdempotencyKey(key) && !options.idempotencyKey
      ? runAction(key, input, (idempotencyKey) => send(key, input, { ...options, idempotencyKey }))
      : send(key, input, options);

  return { api: call as Api, accessToken };
}
