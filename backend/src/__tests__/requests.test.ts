import { once } from 'node:events';
import { ROUTES } from '@rel/domain/api/contract';
import request from 'supertest';
import { WebSocket } from 'ws';
import { buildApp } from '../app';
import { demoRouter } from '../demo/routes';
import { addAgent, ONBOARDING } from '../testing/fixtures';
import { eventually, startTestService } from '../testing/harness';

const METRICS_TOKEN = 'a metrics token that only tests ever use';

let service;
beforeAll(async () => void (service = await startTestService({ env: { METRICS_TOKEN } })));
afterAll(() => service.stop());

const as = (user, method, path) =>
  request(service.url)[method](`/api/v1${path}`).auth(user.tokens().access_token, { type: 'bearer' });

describe('a bad request gets a 4xx that names the cause, and saves nothing', () => {
  test.each([
    ['malformed JSON', '{"name": ', 400, 'not valid JSON'],
    [
      'an oversized body',
      JSON.stringify({ ...ONBOARDING, name: 'x'.repeat(200_000) }),
      413,
      'larger than 100 KB',
    ],
    ['a bad field', JSON.stringify({ ...ONBOARDING, pan: 'nope' }), 400, 'pan: A PAN has'],
    ['a missing field', JSON.stringify({ ...ONBOARDING, name: undefined }), 400, 'name: This is required'],
    ['a NUL byte', JSON.stringify({ ...ONBOARDING, name: 'a\0b' }), 400, 'name: This holds a character'],
  ])('%s', async (_name, body, status, message) => {
    const newcomer = await service.signedIn('+919845099999');
    const reply = await as(newcomer, 'post', '/me').type('json').send(body);
    expect([reply.status, reply.body.success, reply.body.error.message]).toEqual([
      status,
      false,
      expect.stringContaining(message),
    ]);
    expect((await newcomer.api('GET /auth/session')).agent_id).toBeNull();
  });

  test.each([
    ['/leads/42', 400, 'id: This is not a valid id'],
    ['/leads/%E0%A4%A', 400, 'malformed'],
    ['/nowhere', 404, 'Route not found'],
  ])('GET %s', async (path, status, message) => {
    const reply = await as(await addAgent(service), 'get', path);
    expect([reply.status, reply.body.error.message]).toEqual([status, expect.stringContaining(message)]);
  });
});

test.each([
  ['a bad token', JSON.stringify({ type: 'auth', token: 'forged' }), 4401],
  ['something other than auth first', '{"type":"ping"}', 1008],
  ['a frame that is not JSON', 'hello', 1008],
  ['an oversized frame', 'x'.repeat(5000), expect.any(Number)],
])('the socket closes on %s', async (_name, frame, code) => {
  const socket = new WebSocket(`${service.url.replace('http', 'ws')}/api/v1/ws`);
  await once(socket, 'open');
  const received = [];
  socket.on('message', (data) => received.push(data)).send(frame);
  expect([(await once(socket, 'close'))[0], received]).toEqual([code, []]);
});

test('the reference describes every route', async () => {
  const { body } = await request(service.url).get('/api/docs/openapi.json');
  const described = Object.entries(body.paths).flatMap(([path, methods]) =>
    Object.keys(methods).map((method) => `${method.toUpperCase()} ${path}`),
  );
  expect(described.sort()).toEqual(Object.keys(ROUTES).sort());
  expect((await request(service.url).get('/api/docs').redirects(1)).text).toContain('swagger-ui');
});

test('metrics need their token', async () => {
  expect((await request(service.url).get('/metrics')).status).toBe(401);
  const { text } = await request(service.url).get('/metrics').auth(METRICS_TOKEN, { type: 'bearer' });
  for (const name of ['offer_latency_seconds_count', 'waiting_leads', 'outbox_age_seconds'])
    expect(text).toMatch(new RegExp(`^${name} 0$`, 'm'));
});

test('a request is logged by its id and route, without what it asked for', async () => {
  const reply = await as(service.admin, 'get', '/auth/session?phone=9845012345');
  const line = await eventually(() =>
    service.logLines.find((logged) => logged.includes(reply.headers['x-request-id'])),
  );
  expect(JSON.parse(line)).toMatchObject({ route: 'GET /auth/session', status: 200 });
  expect(line).not.toContain('9845012345');
});

test('health fails, naming the job, for as long as a job does', async () => {
  let broken = true;
  const run = async () => (broken ? Promise.reject(new Error('Broken on purpose')) : undefined);
  const other = await startTestService({ jobs: [{ name: 'sample job', everyMs: 1000, run }] });
  const reply = await request(other.url).get('/health');
  expect([reply.status, reply.body.error.message]).toEqual([503, 'Failing: sample job']);
  broken = false;
  await eventually(async () => (await request(other.url).get('/health')).status === 200);
  await other.stop();
});

test.each([
  ['counts by default on loopback', {}, 200],
  ['is ignored from any but the listed proxies', { TRUST_PROXY: '10.0.0.1' }, 429],
  ['counts from a trusted proxy', { TRUST_PROXY: 'loopback' }, 200],
])('a forwarded address %s', async (_name, env, status) => {
  const other = await startTestService({ env: { ...env, REQUESTS_PER_MINUTE: '1' }, jobs: [] });
  const from = (address) => request(other.url).get('/api/v1/config').set('X-Forwarded-For', address);
  expect([(await from('203.0.113.1')).status, (await from('203.0.113.2')).status]).toEqual([200, status]);
  await other.stop();
});

test('no proxy is trusted by default when the service listens beyond loopback', () => {
  const settings = { ...service.ctx.settings, HOST: '0.0.0.0' };
  expect(buildApp({ ...service.ctx, settings }, [], []).get('trust proxy')).toBe(false);
});

test.each([
  [{}, '123456'],
  [{ Host: 'tunnel.example.com' }, null],
  [{ Host: 'tunnel.example.com', 'X-Forwarded-Host': 'localhost' }, null],
  [{ 'X-Forwarded-For': '203.0.113.1' }, null],
])('the demo shows a code on this machine only: %j', async (headers, code) => {
  const app = buildApp(service.ctx, [], [demoRouter(service.ctx, () => '123456')]);
  const server = app.listen(0, '127.0.0.1');
  await once(server, 'listening');
  const { body } = await request(server).get('/api/v1/demo/code?phone=9845012345').set(headers);
  server.close();
  expect(body.data).toEqual({ code });
});

test('a lock that cannot be had is a 503', async () => {
  const locked = (_request, _response, next) =>
    next(Object.assign(new Error('lock timeout'), { code: '55P03' }));
  const server = buildApp(service.ctx, [], [locked]).listen(0, '127.0.0.1');
  await once(server, 'listening');
  const { status, body } = await request(server).get('/api/v1/locked');
  server.close();
  expect([status, body.error.code]).toEqual([503, 'BUSY']);
});

test('JSON is never cached or sniffed, and all that a browser can show has a content policy', async () => {
  for (const path of ['/api/v1/me', '/api/v1/config', '/api/v1/nothing'])
    expect((await request(service.url).get(path)).headers).toMatchObject({
      'content-type': 'application/json; charset=utf-8',
      'cache-control': 'no-store',
      'x-content-type-options': 'nosniff',
    });
  for (const path of ['/api/v1/pdf-viewer/viewer.mjs', '/api/docs/', '/ops', '/']) {
    const { headers } = await request(service.url).get(path);
    expect(headers['content-security-policy']).toContain("script-src 'self'");
  }
});

test('a large reply is compressed', async () => {
  for (let count = 0; count < 5; count++) await addAgent(service);
  const large = await as(service.admin, 'get', '/ops/agents').set('Accept-Encoding', 'gzip');
  expect([large.headers['content-encoding'], large.body.success]).toEqual(['gzip', true]);
});
