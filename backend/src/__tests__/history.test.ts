import { DAY } from '@rel/domain/rules/ist';
import { sql } from 'kysely';
import { travelTo } from '../testing/bookings';
import { addAgent, addBuyer, addLockedLead, slotIn } from '../testing/fixtures';
import { doneWithCode, on } from '../testing/leads';
import { addQueuedAgent, addQueuedAgents, kmAway, withQueueService } from '../testing/queueFixtures';

let service, queue;
withQueueService((...given) => ([service, queue] = given));

const at = ({ id }) => ({ params: { id } });

test('a new slot leaves past turns and offers as they were', async () => {
  const [busy, decliner] = await addQueuedAgents(service, 2);
  const slot = await slotIn(service);
  await addLockedLead(service, busy, slot);
  const lead = await queue.visit({ slot });
  const { id } = await queue.decline(decliner);
  const newSlot = await slotIn(service, 2 * DAY);
  await queue.ops('new-slot', lead, newSlot);

  expect((await busy.api('GET /me/turns')).items).toMatchObject([
    { outcome: 'pending', ...newSlot },
    { skip_reason: 'clash', ...slot },
  ]);
  expect((await decliner.api('GET /me/turns')).items).toMatchObject([{ outcome: 'declined', ...slot }]);
  expect(await decliner.api('GET /offers/{id}', at({ id }))).toMatchObject(slot);
});

test("editing a buyer leaves the needs on an agent's lead", async () => {
  const [agent, buyer] = [await addQueuedAgent(service), await addBuyer(service)];
  const lead = await queue.visit({ buyer });
  await queue.accept(agent);
  const before = await on(agent, lead)('GET');
  await service.admin.api('PUT /ops/buyers/{id}', {
    ...at(buyer),
    body: { first_name: buyer.first_name, budget_max: 14_000_000, config_wanted: '3 BHK' },
  });
  expect(before.buyer).toMatchObject({ budget_max: 9_500_000, config_wanted: '2 BHK' });
  expect(await on(agent, lead)('GET')).toEqual(before);
});

test("a lead's trail stops growing, however many agents cannot reach it", async () => {
  const lead = await queue.visit();
  const skips = async () => {
    await queue.trail(lead);
    return (await service.db.selectFrom('skips').select('id').where('lead_id', '=', lead.id).execute())
      .length;
  };
  const arrive = (from) =>
    sql`with joined as (
        insert into agents (phone, name, city, pan_sealed, bank_ifsc, bank_account_sealed, areas,
          taking_leads, queue_joined_at, last_lat, last_lng, last_located_at)
        select '+9170000' || n, 'Sample Agent', 'Bengaluru', '', '', '', '{}', true, app_now(), ${kmAway(60).lat}, ${kmAway(60).lng}, app_now()
        from generate_series(${from}::int, ${from + 99}::int) n returning id)
      insert into rechecks (agent_id) select id from joined`.execute(service.db);
  await arrive(10_000);
  expect(await skips()).toBe(100);
  await arrive(20_000);
  expect(await skips()).toBe(100);
  const near = await addQueuedAgent(service);
  expect(await queue.holder(lead)).toBe(near.id);
});

test('a notice is stored as its template and details, and worded when it is read', async () => {
  const agent = await addAgent(service);
  const lead = await addLockedLead(service, agent);
  await queue.ops('close', lead, { reason: 'Bought elsewhere' });
  expect(
    await service.db.selectFrom('notices').selectAll().where('agent_id', '=', agent.id).execute(),
  ).toMatchObject([{ template: 'lead_closed', title: null, body: null, details: expect.any(Object) }]);
  expect((await agent.api('GET /me/notices')).items).toMatchObject([
    { title: expect.any(String), body: expect.stringContaining('Sample Heights') },
  ]);
});

test("suspending or deleting a month's winner later leaves that month's ranks", async () => {
  await travelTo(service, '2031-01-15T06:00:00.000Z');
  const [winner, second] = [await addAgent(service), await addAgent(service)];
  for (const agent of [winner, winner, second]) {
    const row = await addLockedLead(service, agent);
    const lead = on(agent, row);
    await lead('POST /stage', await doneWithCode(service, row));
    await lead('POST /stage', { stage: 'lost', reason: 'Bought elsewhere' });
  }

  await travelTo(service, '2031-02-15T06:00:00.000Z');
  const viewer = await service.signedIn(second.phone);
  const january = async () => {
    const { items, me } = await viewer.api('GET /leaderboard', { query: { month: '2031-01', limit: 2 } });
    return [...items, me].map(({ agent_id, rank }) => [agent_id, rank]);
  };
  const ranks = [
    [winner.id, 1],
    [second.id, 2],
    [second.id, 2],
  ];
  expect(await january()).toEqual(ranks);
  await service.admin.api('POST /ops/agents/{id}/suspend', { ...at(winner), body: { reason: 'Sample' } });
  expect(await january()).toEqual(ranks);
  await service.admin.api('DELETE /ops/agents/{id}', at(winner));
  expect(await january()).toEqual(ranks);
});
