import { transact } from '../database';
import { awardPoints } from '../services/leaderboard/points';
import { addAgent, addLockedLead } from '../testing/fixtures';
import { refusal, startTestService } from '../testing/harness';
import { doneWithCode } from '../testing/leads';

let service;
beforeEach(async () => {
  service = await startTestService();
  await service.clock.freeze('2027-01-31T18:29:59Z');
});
afterEach(() => service.stop());

const move = (agent, { id }, body) => agent.api('POST /leads/{id}/stage', { params: { id }, body });

async function visited(agent) {
  const lead = await addLockedLead(service, agent);
  return move(agent, lead, await doneWithCode(service, lead));
}

const booked = async (agent) => move(agent, await visited(agent), { stage: 'booked', unit_value: 5_000_000 });

async function board(agent, query = {}) {
  const { items, next_cursor } = await agent.api('GET /leaderboard', { query: { ...query, limit: 2 } });
  const rest = next_cursor ? await board(agent, { ...query, cursor: next_cursor }) : [];
  return [...items.map(({ rank, points, closings }) => [rank, points, closings]), ...rest];
}

test('every active agent is on the board, and equal points share a rank', async () => {
  const agents = [];
  for (let n = 0; n < 7; n++) agents.push(await addAgent(service));
  await booked(agents[0]);
  await visited(agents[1]);
  await visited(agents[2]);
  await booked(agents[6]);
  await service.admin.api('POST /ops/agents/{id}/suspend', {
    params: { id: agents[6].id },
    body: { reason: 'Sample' },
  });
  expect(await board(agents[3])).toEqual([
    [1, 110, 1],
    [2, 10, 0],
    [2, 10, 0],
    [null, 0, 0],
    [null, 0, 0],
    [null, 0, 0],
  ]);
  expect((await agents[3].api('GET /leaderboard', { query: { limit: 1 } })).me).toMatchObject({
    agent_id: agents[3].id,
    rank: null,
    month: '2027-01',
  });
});

test('February begins at 31 January 18:30 UTC, and a cancellation takes points from the month that earned them', async () => {
  const agent = await addAgent(service);
  await booked(agent);
  expect(await board(agent)).toEqual([[1, 110, 1]]);
  await service.clock.advance(1000);
  await addAgent(service);
  expect(await board(agent)).toEqual([
    [null, 0, 0],
    [null, 0, 0],
  ]);
  expect(await board(agent, { month: '2027-01' })).toEqual([[1, 110, 1]]);

  await visited(agent);
  const { id } = (await agent.api('GET /bookings')).items[0];
  await service.admin.api('POST /ops/bookings/{id}/cancel', { params: { id }, body: { reason: 'Sample' } });
  expect(await board(agent, { month: '2027-01' })).toEqual([[1, 10, 0]]);
  expect(await board(agent)).toEqual([
    [1, 10, 0],
    [null, 0, 0],
  ]);
});

test('a repeated stage change earns nothing twice, however they race', async () => {
  const agent = await addAgent(service);
  const lead = await addLockedLead(service, agent);
  const done = await doneWithCode(service, lead);
  await Promise.allSettled(Array.from({ length: 8 }, () => move(agent, lead, done)));
  await Promise.allSettled(
    Array.from({ length: 8 }, () => move(agent, lead, { stage: 'booked', unit_value: 5_000_000 })),
  );
  await transact(service.ctx, (trx) =>
    awardPoints(trx, { agent_id: agent.id, lead_id: lead.id, event: 'booked' }),
  );
  expect(await board(agent)).toEqual([[1, 110, 1]]);
});

test('milestones count closings over all time', async () => {
  const agent = await addAgent(service);
  const add = (closings_needed) =>
    service.admin.api('POST /ops/milestones', { body: { closings_needed, reward: 'Sample' } });
  const [, { id }] = [await add(3), await add(2)];
  await booked(agent);
  await service.clock.advance(1000);
  await booked(agent);
  const { items, closings } = await agent.api('GET /milestones');
  expect([closings, items.map(({ unlocked }) => unlocked)]).toEqual([2, [true, false]]);

  const other = await addAgent(service);
  for (let count = 0; count < 3; count++) await booked(other);
  const holders = (query) => service.admin.api('GET /ops/milestones/{id}', { params: { id }, query });
  const first = await holders({ limit: 1 });
  expect(first).toMatchObject({ closings_needed: 2, unlocked_by: [other.id], items: [{ closings: 3 }] });
  expect(await holders({ cursor: first.next_cursor })).toMatchObject({
    unlocked_by: [agent.id],
    next_cursor: null,
  });

  const [booking] = (await agent.api('GET /bookings')).items;
  await service.admin.api('POST /ops/bookings/{id}/cancel', {
    params: { id: booking.id },
    body: { reason: 'Sample' },
  });
  expect((await holders({})).unlocked_by).toEqual([other.id]);
  expect((await refusal(add(0))).status).toBe(400);
});

test('an agent has no rank in a month that ended before they joined', async () => {
  const inJanuary = await addAgent(service);
  await service.clock.advance(1000);
  const inFebruary = await addAgent(service);
  const ownRow = async (agent, month) => (await agent.api('GET /leaderboard', { query: { month } })).me;
  expect(await ownRow(inJanuary, '2027-01')).toMatchObject({ rank: null, points: 0 });
  expect(await ownRow(inFebruary, '2027-01')).toBeNull();
  expect(await ownRow(inFebruary, '2027-02')).toMatchObject({ rank: null, points: 0 });
});
