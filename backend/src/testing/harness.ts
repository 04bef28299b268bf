import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import { Writable } from 'node:stream';
import { setTimeout as sleep } from 'node:timers/promises';
import { EVENTS, ROUTES } from '@rel/domain/api/contract';
import { SOCKET_PATH } from '@rel/domain/api/paths';
import { createClient } from '@rel/domain/client/http';
import { sql } from 'kysely';
import winston from 'winston';
import { WebSocket } from 'ws';
import { readSettings } from '../config/settings';
import { publish, readClock, signal } from '../database';
import { insertSession } from '../models/accounts/sessions';
import { startService } from '../server';
import { issueTokens } from '../services/accounts/tokens';
import { createPostgresDatabase, inMemoryEngine, POSTGRES_URL } from './databases';

export const ADMIN_PHONE = '+919000000001';
export const TEST_SECRETS = {
  TOKEN_SECRET: 'a token secret that only tests ever use',
  DATA_KEY: 'a data key that only the tests ever use',
};

/** Waits until `check` stops throwing and returns anything but false, null or undefined. */
export async function eventually(check, timeoutMs = 20_000) {
  for (const deadline = Date.now() + timeoutMs; ; await sleep(15)) {
    try {
      const result = await check();
      assert.ok(result !== false && result !== null && result !== undefined, `Never true: ${check}`);
      return result;
    } catch (error) {
      if (Date.now() > deadline) throw error;
    }
  }
}

/** The `Failure` that a call is refused with. */
export function refusal(call) {
  return call.then(
    (reply) => assert.fail(`Expected a refusal, got ${JSON.stringify(reply)}`),
    (error) => error,
  );
}

/** Fails on a field that the contract lacks too, since that is how data leaks. */
function assertDeclared(schema, data, name) {
  const plain = (value) => JSON.parse(JSON.stringify(value));
  assert.deepEqual(plain(data), plain(schema.parse(data)), `${name} differs from its declaration`);
}

async function openSocket(url, token) {
  const socket = new WebSocket(url.replace('http', 'ws') + SOCKET_PATH);
  const frames = [];
  const taken = new Set();
  socket.on('message', (raw) => frames.push(JSON.parse(String(raw))));
  const closed = new Promise((resolve) => socket.on('close', resolve));
  await once(socket, 'open');
  socket.on('error', () => undefined).send(JSON.stringify({ type: 'auth', token }));

  /** The data of the oldest event of this type that no earlier call has returned. */
  async function next(type, matches = (_data) => true) {
    const frame = await eventually(() =>
      frames.find((one) => one.type === type && !taken.has(one) && matches(one.data)),
    );
    taken.add(frame);
    if (EVENTS[type]) assertDeclared(EVENTS[type], frame.data, type);
    return frame.data;
  }

  await next('ready');
  return { frames, next, closed, close: () => socket.close() };
}

/** The real client, which renews its tokens, with every reply held against the contract. */
export function userAt(url, initialTokens = null) {
  let tokens = initialTokens;
  const client = createClient(url, {
    read: () => tokens,
    write: (fresh) => void (tokens = fresh),
    refused: () => undefined,
  });
  const api = async (key, input = {}) => {
    // Each call is an action of its own, so that two alike can race.
    const data = await client.api(key, input, { timeoutMs: 60_000, idempotencyKey: randomUUID() });
    if (ROUTES[key]) assertDeclared(ROUTES[key].reply, data, key);
    return data;
  };
  return {
    api,
    tokens: () => tokens,
    listen: async () => api('GET /auth/session').then(() => openSocket(url, tokens.access_token)),
  };
}

function movableClock(db) {
  const change = async (assignments) => {
    await sql`update clock set ${assignments}`.execute(db);
    await publish(db, [signal('clock.moved')]);
  };
  const span = (ms) => sql`${ms}::float8 * interval '1 millisecond'`;
  return {
    now: () => readClock(db),
    advance: (ms) => change(sql`shift = shift + ${span(ms)}, frozen_at = frozen_at + ${span(ms)}`),
    /** Stops the clock, at `time` if one is given. `advance` still moves it. */
    freeze: (time = null) => change(sql`frozen_at = coalesce(${time}::timestamptz, app_now())`),
    /** Lets it run from `time`. */
    set: (time) =>
      change(
        sql`frozen_at = null, shift = make_interval(secs => extract(epoch from ${time}::timestamptz - clock_timestamp()))`,
      ),
  };
}

/**
 * The whole service on a fresh database and a free loopback port. SMS, pushes and log lines are
 * collected. `env` adds settings; anything else goes to `startService`.
 */
export async function startTestService({ env = {}, gateways = {}, ...assembly } = {}) {
  const dataDir = fs.mkdtempSync(path.join(os.tmpdir(), 'rel-test-'));
  const postgres =
    POSTGRES_URL && !env.DATABASE_URL && !assembly.engine ? await createPostgresDatabase() : null;
  const settings = readSettings({
    ...TEST_SECRETS,
    ADMIN_PHONE,
    PORT: '0',
    USER_REQUESTS_PER_MINUTE: '100000000',
    DATA_DIR: dataDir,
    DATABASE_URL: postgres?.url,
    ...env,
  });
  const [sms, pushes, logLines] = [[], [], []];
  const stream = new Writable({
    write(line, _encoding, done) {
      logLines.push(String(line));
      if (JSON.parse(line).level === 'error' && process.env.TEST_LOG) process.stderr.write(line);
      done();
    },
  });
  const service = await startService({
    settings,
    engine: settings.DATABASE_URL || assembly.engine ? undefined : await inMemoryEngine(),
    log: winston.createLogger({ level: 'http', transports: [new winston.transports.Stream({ stream })] }),
    gateways: {
      sms: { send: async (to, text, terms) => void sms.push({ to, text, ...terms }) },
      ...(!settings.PUSH_URL && { push: { send: async (push) => void pushes.push(push) } }),
      ...gateways,
    },
    ...assembly,
  });
  const { ctx, url } = service;
  // No admin has finance until it is granted.
  await sql`update staff set roles = roles || '{finance}' where phone = ${ADMIN_PHONE} and 'finance' <> all(roles)`.execute(
    ctx.db,
  );

  /** Another signed-in device of this phone, without the code. */
  const signedIn = async (phone) => ({
    phone,
    ...userAt(url, issueTokens(ctx, await insertSession(ctx.db, phone))),
  });

  return {
    ctx,
    url,
    db: ctx.db,
    sms,
    pushes,
    logLines,
    clock: movableClock(ctx.db),
    anyone: userAt(url),
    admin: await signedIn(ADMIN_PHONE),
    signedIn,
    lastCode: (phone) => sms.findLast(({ to, kind }) => to === phone && kind === 'code').text.slice(0, 6),
    async stop() {
      await service.stop();
      await postgres?.drop();
      fs.rmSync(dataDir, { recursive: true, force: true });
    },
  };
}
