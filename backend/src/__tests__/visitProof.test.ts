import { ROUTES } from '@rel/domain/api/contract';
import { DAY, HOUR, later, MINUTE } from '@rel/domain/rules/ist';
import { fillInSettings, PLATFORM } from '../testing/bookings';
import { addAgent, addBuyer, addLockedLead, addProject, slotIn, WHITEFIELD } from '../testing/fixtures';
import { refusal, startTestService } from '../testing/harness';
import { asStaff, codeFrom, buyerOf, codeOf, doneWithCode, on, textOf } from '../testing/leads';
import { kmAway } from '../testing/queueFixtures';
import { send } from '../testing/sampleCalls';

let service, agent, row, lead;
beforeAll(async () => (service = await startTestService()));
beforeEach(async () => {
  agent = await addAgent(service, { name: 'Ravi Sample' });
  row = await addLockedLead(service, agent);
  lead = on(agent, row);
});
afterAll(() => service.stop());

const listed = async (show) =>
  (await service.admin.api('GET /ops/leads', { query: { show, q: row.buyer.masked_ref } })).items;

test("the buyer's text and page hold the code, which confirms the visit at any time", async () => {
  const { visit_code } = await (await buyerOf(service, row)).api('GET /buyer/visit');
  expect(visit_code).toMatch(/^\d{4}$/);
  expect((await textOf(service, row, 'visit')).text).toContain(`code is ${visit_code} for`);
  const done = await lead('POST /stage', { stage: 'visit_done', visit_code, location: kmAway(2) });
  expect(done).toMatchObject({ stage: 'visit_done', visit_confirmed: true, visit_pending: false });
  expect(done.visit_distance_m / 1000).toBeCloseTo(2, 1);
  expect(await listed('unconfirmed')).toEqual([]);
});

test('no reply to an agent holds the code', async () => {
  await service.db.updateTable('leads').set({ visit_code: 'secret-code' }).where('id', '=', row.id).execute();
  const input = { params: { id: row.id }, bearer: agent.tokens().access_token };
  const reads = Object.keys(ROUTES).filter((key) => key.startsWith('GET /leads'));
  const replies = await Promise.all(reads.map((key) => send(service.url, key, input)));
  expect(replies.map(({ status }) => status)).toEqual(reads.map(() => 200));
  const slip = await (await fetch((await lead('GET /slip')).url)).text();
  expect(JSON.stringify(replies) + slip).not.toContain('secret-code');
});

test('five wrong tries end the guessing, also when they come at once', async () => {
  const right = await codeOf(service, row);
  const guess = (visit_code) => codeFrom(lead('POST /stage', { stage: 'visit_done', visit_code }));
  expect(await guess('12')).toBe('INVALID_INPUT');
  const codes = await Promise.all(Array.from({ length: 8 }, () => guess(right === '0000' ? '0001' : '0000')));
  expect(codes.sort()).toEqual([...Array(3).fill('CODE_LOCKED'), ...Array(5).fill('WRONG_CODE')]);
  await lead('PUT /slot', await slotIn(service, 10 * MINUTE));
  expect(await guess(right)).toBe('CODE_LOCKED');
  expect(await lead('POST /stage', { stage: 'visit_done' })).toMatchObject({
    visit_confirmed: false,
    code_tries_left: 0,
  });
});

test('without a code, it counts from 30 minutes before the slot, and staff see it as unconfirmed', async () => {
  await service.clock.freeze(later(row.visit_slot_start, -30 * MINUTE - 1));
  expect(await refusal(lead('POST /stage', { stage: 'visit_done' }))).toMatchObject({
    status: 409,
    code: 'VISIT_NOT_DUE',
  });
  expect(await codeFrom(asStaff(service, 'confirm-visit', row))).toBe('VISIT_NOT_DUE');
  await service.clock.advance(1);
  await lead('POST /stage', { stage: 'visit_done' });
  expect((await agent.api('GET /leaderboard')).me.points).toBe(10);
  expect(await listed('unconfirmed')).toMatchObject([{ id: row.id, visit_distance_m: null }]);
  await service.clock.set(await service.clock.now());
});

test("a visit that the agent added needs the code or staff's word", async () => {
  const added = async (ms) =>
    lead('POST /another-project', {
      project_id: (await addProject(service)).id,
      ...(await slotIn(service, ms)),
    });
  const [soon, next] = [await added(10 * MINUTE), await added(3 * HOUR)];
  expect(await codeFrom(on(agent, soon)('POST /stage', { stage: 'visit_done' }))).toBe('CODE_REQUIRED');
  expect(await asStaff(service, 'confirm-visit', soon)).toMatchObject({
    stage: 'visit_done',
    visit_confirmed: true,
  });
  await on(agent, next)('POST /stage', await doneWithCode(service, next));
  expect((await agent.api('GET /leaderboard')).me.points).toBe(20);
});

test.each([
  { stage: 'follow_up' },
  { stage: 'booked', unit_value: 8_000_000 },
  { stage: 'lost', reason: 'Went quiet' },
])('staff confirm a visit that was done without a code, at $stage, for no more points', async (move) => {
  row = await addLockedLead(service, agent, await slotIn(service, -10 * MINUTE));
  await on(agent, row)('POST /stage', { stage: 'visit_done' });
  const { visited_at } = await on(agent, row)('POST /stage', move);
  const { points } = (await agent.api('GET /leaderboard')).me;
  expect(await asStaff(service, 'confirm-visit', row)).toMatchObject({
    stage: move.stage,
    visited_at,
    visit_confirmed: true,
  });
  expect(await listed('unconfirmed')).toEqual([]);
  expect((await agent.api('GET /leaderboard')).me.points).toBe(points);
  expect(await codeFrom(asStaff(service, 'confirm-visit', row))).toBe('WRONG_STAGE');
});

test("the slip is for the lead's agent and staff, and keeps names as text", async () => {
  await fillInSettings(service);
  const buyer = await addBuyer(service, { first_name: '<b>ಕಾವ್ಯ</b>' });
  const visit = await addLockedLead(service, agent, { buyer });
  const open = async ({ url }) => (await fetch(url)).text();
  const link = await on(agent, visit)('GET /slip');
  expect(await open(link)).toContain('Not confirmed');
  await on(agent, visit)('POST /stage', await doneWithCode(service, visit));
  const slip = await open(await service.admin.api('GET /ops/leads/{id}/slip', { params: { id: visit.id } }));
  for (const part of [
    '&#60;b&#62;ಕಾವ್ಯ',
    buyer.masked_ref,
    'Sample Heights',
    'Confirmed on',
    PLATFORM.legal_name,
    PLATFORM.regulator_agent_id,
  ])
    expect(slip).toContain(part);
  expect(slip).not.toContain(buyer.phone.slice(3));
  expect((await refusal(on(await addAgent(service), visit)('GET /slip'))).status).toBe(404);
  await service.clock.advance(DAY);
  expect((await fetch(link.url)).status).toBe(401);
});

test("a value far from the project's prices is booked only once it is confirmed", async () => {
  await lead('POST /stage', { ...(await doneWithCode(service, row)), location: WHITEFIELD });
  const book = (unit_value, more) => lead('POST /stage', { stage: 'booked', unit_value, ...more });
  for (const value of [3_999_999, 28_000_001]) expect(await codeFrom(book(value))).toBe('UNUSUAL_VALUE');
  expect(await lead('GET')).toMatchObject({ stage: 'visit_done', booking: null });
  expect((await book(30_000_000, { confirm_value: true, unit_number: 'B-1204' })).booking).toMatchObject({
    unit_number: 'B-1204',
    commission: 420_000,
  });
});
