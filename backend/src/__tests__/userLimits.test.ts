import { once } from 'node:events';
import { jest } from '@jest/globals';
import request from 'supertest';
import { WebSocket } from 'ws';
import { limitPerUser } from '../services/accounts/rateLimits';
import { addAgent, addLockedLead } from '../testing/fixtures';
import { eventually, refusal, startTestService } from '../testing/harness';
import { buyerOf } from '../testing/leads';

const LIMIT = 30;

let service;
beforeAll(async () => {
  service = await startTestService({ env: { USER_REQUESTS_PER_MINUTE: String(LIMIT) } });
});
afterAll(() => service.stop());

const session = (user) =>
  request(service.url).get('/api/v1/auth/session').auth(user.tokens().access_token, { type: 'bearer' });
const served = async (count, call) =>
  (await Promise.allSettled(Array.from({ length: count }, call))).filter(({ value }) => value).length;

test("a user's devices share one allowance, and a flood is refused without the database", async () => {
  const [flooder, other] = [await addAgent(service), await addAgent(service)];
  // Onboarding took one.
  expect(await served(LIMIT + 5, () => flooder.api('GET /me'))).toBe(LIMIT - 1);
  const tablet = await service.signedIn(flooder.phone);
  const { db } = service.ctx;
  const queries = jest.spyOn(db.getExecutor(), 'executeQuery');
  const reply = await session(tablet);
  const lookups = () =>
    queries.mock.calls.filter(([{ sql }]) => sql.includes('sessions.id as session_id, sessions.phone'));
  expect([reply.status, Number(reply.headers['retry-after']) > 0, lookups().length]).toEqual([429, true, 0]);
  expect([(await session(other)).status, lookups().length]).toEqual([200, 1]);
  queries.mockRestore();
});

test("a signed-out token cannot spend its user's allowance", async () => {
  const agent = await addAgent(service);
  const lost = await service.signedIn(agent.phone);
  await lost.api('POST /auth/sign-out');
  for (let n = 0; n < LIMIT; n++) expect((await session(lost)).status).toBe(401);
  expect((await session(agent)).status).toBe(200);
});

test("a buyer's link is a user", async () => {
  const buyer = await buyerOf(service, await addLockedLead(service, await addAgent(service)));
  expect(await served(LIMIT + 5, () => buyer.api('GET /buyer/visit'))).toBe(LIMIT);
});

test('three requests of a user run at once, a hundred wait, and nobody else waits for them', async () => {
  const admit = limitPerUser(1200);
  const run = async (user, step) => (await admit({ user }))(step);
  let [started, release] = [0, null];
  const blocked = new Promise((resolve) => (release = resolve));
  const all = Array.from({ length: 103 }, () => run('busy', () => (started++, blocked)));
  expect((await refusal(run('busy', () => 'ran'))).status).toBe(429);
  expect([await run('other', () => 'ran'), started]).toEqual(['ran', 3]);
  release();
  await Promise.all(all);
  expect([started, await run('busy', () => 'ran')]).toEqual([103, 'ran']);
});

test('an eleventh socket closes the oldest of the device that has the most', async () => {
  const phone = await addAgent(service);
  const browser = await service.signedIn(phone.phone);
  const [sockets, closed] = [[await phone.listen()], []];
  for (let n = 0; n < 11; n++) sockets.push(await browser.listen());
  sockets.forEach((socket, index) => socket.closed.then((code) => closed.push(`${index}: ${code}`)));
  await eventually(() => closed.length === 2);
  expect(closed.sort()).toEqual(['1: 4429', '2: 4429']);
});

test('a socket that floods is dropped', async () => {
  const token = (await addAgent(service)).tokens().access_token;
  const socket = new WebSocket(`${service.url.replace('http', 'ws')}/api/v1/ws`).on('error', () => undefined);
  await once(socket, 'open');
  socket.send(JSON.stringify({ type: 'auth', token }));
  await once(socket, 'message');
  const closed = new Promise((resolve) => socket.on('close', resolve));
  for (let n = 0; n < 300; n++) socket.send('{"type":"ping"}');
  expect(await closed).toBe(1006);
});
