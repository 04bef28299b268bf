import { randomUUID } from 'node:crypto';
import { jest } from '@jest/globals';
import { createClient } from '@rel/domain/client/http';
import { DAY, later, MINUTE } from '@rel/domain/rules/ist';
import { sql } from 'kysely';
import request from 'supertest';
import { pruneIdempotencyKeys } from '../models/accounts/idempotencyKeys';
import { addAgent, addLockedLead, addProject, freshPhone } from '../testing/fixtures';
import { refusal, startTestService } from '../testing/harness';
import { CALL_SETTINGS, note, on } from '../testing/leads';
import { registerCsv } from '../testing/projects';

const ORIGIN = 'http://localhost:8081';

let service, agent, api, lead, params;
beforeAll(async () => {
  service = await startTestService({ env: { ...CALL_SETTINGS, CORS_ORIGINS: ORIGIN } });
});
beforeEach(async () => {
  agent = await addAgent(service);
  api = clientOf(agent);
  params = { id: (await addLockedLead(service, agent)).id };
  lead = on(agent, params);
});
afterEach(() => jest.restoreAllMocks());
afterAll(() => service.stop());

/** The client as the app has it, which chooses its own keys. */
const clientOf = ({ tokens }) => createClient(service.url, { read: tokens }).api;
const stored = () => service.db.selectFrom('idempotency_keys').selectAll().execute();
const calls = async () => (await lead('GET /calls')).items.map(({ outcome }) => outcome);
const keyed = (user, idempotencyKey, route, input) => clientOf(user)(route, input, { idempotencyKey });

/** The server acts, and its reply never arrives. */
async function loseReply(call) {
  const { fetch } = globalThis;
  jest.spyOn(globalThis, 'fetch').mockImplementationOnce(async (...given) => {
    await (await fetch(...given)).text();
    throw new TypeError('Network request failed');
  });
  expect((await refusal(call())).code).toBe('UNREACHABLE');
}

/** Makes the database refuse to store a reply, which leaves what a crash at that moment leaves. */
async function withoutStoring(call) {
  await sql`alter table idempotency_keys add constraint broken check (reply_sealed is null) not valid`.execute(
    service.db,
  );
  await call();
  await sql`alter table idempotency_keys drop constraint broken`.execute(service.db);
  await sql`update idempotency_keys set running_until = now()`.execute(service.db);
}

describe('through the shared client', () => {
  test('a retried registration is not its own duplicate, and a deliberate second one is', async () => {
    const body = {
      buyer_name: 'Sample Client',
      buyer_phone: freshPhone(),
      project_id: (await addProject(service)).id,
      expected_visit: later(await service.clock.now(), 2 * DAY).slice(0, 10),
    };
    const register = () => api('POST /registrations', { body });
    await loseReply(register);
    const first = await register();
    expect((await agent.api('GET /registrations')).items.map(({ id }) => id)).toEqual([first.id]);
    expect([first.state, (await register()).state]).toEqual(['pending', 'rejected_duplicate']);
  });

  test('two taps on Call write one log, also when the reply comes between them', async () => {
    const tap = () => api('POST /leads/{id}/call', { params });
    const start = Date.now();
    const clock = jest.spyOn(Date, 'now').mockReturnValue(start);
    await Promise.all([tap(), tap()]);
    clock.mockReturnValue(start + 300);
    await tap();
    expect(await calls()).toEqual([null]);
    clock.mockReturnValue(start + 2000);
    await tap();
    expect(await calls()).toHaveLength(2);
  });

  test('Call long after a lost reply gets a fresh dial target', async () => {
    await loseReply(() => api('POST /leads/{id}/call', { params }));
    const clock = jest.spyOn(Date, 'now').mockReturnValue(Date.now() + 2 * MINUTE);
    const again = api('POST /leads/{id}/call', { params });
    clock.mockRestore();
    await again;
    expect(await calls()).toHaveLength(2);
  });

  test('a retried bank change says that it was saved, whatever was sent in the background', async () => {
    await api('POST /auth/otp', { body: { phone: agent.phone } });
    const body = { bank_account: '009988776655', code: service.lastCode(agent.phone) };
    await loseReply(() => api('PATCH /me', { body }));
    await api('POST /leads/{id}/notes', { params, body: note('Sample') });
    expect((await api('PATCH /me', { body })).bank_account).toBe('••••••6655');
  });

  test('a change that was undone in between is a new action', async () => {
    const rename = (name) => api('PATCH /me', { body: { name } });
    await loseReply(() => rename('Sample One'));
    await rename('Sample Two');
    await rename('Sample One');
    expect((await agent.api('GET /me')).name).toBe('Sample One');
  });

  test('a retried sign-in gets its tokens, which are stored sealed', async () => {
    const [phone, anyone] = [freshPhone(), clientOf(service.anyone)];
    await anyone('POST /auth/otp', { body: { phone } });
    const verify = () => anyone('POST /auth/verify', { body: { phone, code: service.lastCode(phone) } });
    await loseReply(verify);
    expect(JSON.stringify(await stored())).not.toContain((await verify()).refresh_token);
  });

  test('after a crash before the reply is stored, a retry does not act again', async () => {
    const call = () => api('POST /leads/{id}/call', { params });
    await withoutStoring(() => loseReply(call));
    expect((await refusal(call())).code).toBe('OUTCOME_UNKNOWN');
    expect(await calls()).toEqual([null]);
    await call();
    expect(await calls()).toHaveLength(2);
  });
});

describe('a key', () => {
  const call = (key, user = agent, input = { params }) => keyed(user, key, 'POST /leads/{id}/call', input);

  test('acts once for requests that arrive together, from any of the devices', async () => {
    const tablet = await service.signedIn(agent.phone);
    const replies = await Promise.all([agent, tablet, agent, tablet].map((user) => call('one', user)));
    expect(replies).toEqual(Array(4).fill({ dial_target: CALL_SETTINGS.CALL_NUMBERS }));
    expect(await calls()).toEqual([null]);
  });

  test("is refused with another request, and is not another caller's", async () => {
    await call('one');
    const other = await addAgent(service);
    expect((await refusal(call('one', other))).status).toBe(404);
    expect(await refusal(keyed(agent, 'one', 'PATCH /me', { body: { name: 'Sample' } }))).toMatchObject({
      status: 422,
      code: 'KEY_REUSED',
    });
    // The refusal left the other caller's key free.
    await keyed(other, 'one', 'PATCH /me', { body: { name: 'Sample' } });
  });

  test("covers an upload's content", async () => {
    const sheet = (id) =>
      new Blob([registerCsv([[`PRM/KA/RERA/1251/446/PR/010125/00000${id}`, 'APPROVED']])]);
    const upload = (id) => keyed(service.admin, 'upload', 'POST /ops/register/import', { file: sheet(id) });
    expect(await upload(1)).toEqual(await upload(1));
    expect((await refusal(upload(2))).code).toBe('KEY_REUSED');
  });

  test('that a stranger guesses gives no endless tries at the code', async () => {
    const phone = freshPhone();
    await service.anyone.api('POST /auth/otp', { body: { phone } });
    const verify = (code) => keyed(service.anyone, '1', 'POST /auth/verify', { body: { phone, code } });
    const code = service.lastCode(phone);
    await verify(code);
    expect((await refusal(verify(code === '000000' ? '000001' : '000000'))).code).toBe('KEY_REUSED');
    expect((await refusal(verify(code))).status).toBe(409);
  });

  test('stores nothing for a write that is safe to repeat', async () => {
    const before = await stored();
    await keyed(agent, randomUUID(), 'POST /leads/{id}/notes', { params, body: note('Sample') });
    expect(await stored()).toEqual(before);
  });

  test('is refused when it is too long', async () => {
    expect((await refusal(call('x'.repeat(256)))).details[0].field).toBe('Idempotency-Key');
  });

  test('is known to CORS and to the reference', async () => {
    const { headers } = await request(service.url).options('/api/v1/registrations').set({
      Origin: ORIGIN,
      'Access-Control-Request-Method': 'POST',
      'Access-Control-Request-Headers': 'idempotency-key',
    });
    expect(headers['access-control-allow-headers']).toBe('idempotency-key');
    const { paths } = (await request(service.url).get('/api/docs/openapi.json')).body;
    expect(paths['/registrations'].post.parameters).toMatchObject([
      { in: 'header', name: 'Idempotency-Key' },
    ]);
  });

  test("goes with its owner's account, as do the replies to staff but not to other agents", async () => {
    const other = await addAgent(service);
    const rename = (user) => keyed(user, 'one', 'PATCH /me', { body: { name: 'Sample' } });
    const restore = () =>
      keyed(service.admin, 'one', 'POST /ops/agents/{id}/restore', { params: { id: other.id } });
    const [kept] = [await rename(other), await restore()];
    await other.api('PATCH /me', { body: { name: 'Renamed' } });
    const leaver = await addAgent(service);
    await leaver.api('DELETE /me');
    expect(JSON.stringify(await stored())).not.toContain(service.ctx.vault.digest(leaver.phone));
    expect([await rename(other), (await refusal(restore())).code]).toEqual([kept, 'OUTCOME_UNKNOWN']);
  });

  test('lasts a day', async () => {
    await call('one');
    const after = async (ms) => {
      await service.clock.advance(ms);
      await pruneIdempotencyKeys(service.db);
      return (await stored()).length;
    };
    expect(await after(DAY - 10 * MINUTE)).toBeGreaterThan(0);
    expect(await after(11 * MINUTE)).toBe(0);
  });
});
