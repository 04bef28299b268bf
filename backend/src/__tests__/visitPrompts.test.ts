import { addDays, HOUR, istDay, istInstant, later, MINUTE } from '@rel/domain/rules/ist';
import { alertBuyers, endFurtherVisits, promptVisits } from '../services/leads/prompts';
import { addAgent, addLockedLead, addProject } from '../testing/fixtures';
import { refusal, startTestService } from '../testing/harness';
import { buyerOf, doneWithCode, message, on, textOf } from '../testing/leads';

let service, agent, today;
beforeAll(async () => (service = await startTestService()));
beforeEach(async () => {
  today = addDays(istDay(await service.clock.now()), 1);
  await service.clock.freeze(istInstant(today, '09:00'));
  agent = await addAgent(service);
});
afterAll(() => service.stop());

function visitAt(days, clock, more) {
  const visit_slot_start = istInstant(addDays(today, days), clock);
  return addLockedLead(service, agent, {
    visit_slot_start,
    visit_slot_end: later(visit_slot_start, HOUR),
    ...more,
  });
}

async function noticesAt(days, clock) {
  await service.clock.freeze(istInstant(addDays(today, days), clock));
  await Promise.all([promptVisits(service.ctx), promptVisits(service.ctx)]);
  return (await agent.api('GET /me/notices')).items.map(({ title }) => title);
}

const countTexts = async ({ id }, kind) =>
  (
    await service.db
      .selectFrom('texts')
      .select('id')
      .where('lead_id', '=', id)
      .where('kind', '=', kind)
      .execute()
  ).length;
const listed = async (show, { buyer }) =>
  (await service.admin.api('GET /ops/leads', { query: { show, q: buyer.masked_ref } })).items;
const [SOON, OVER] = ['A visit is coming up', 'How did the visit go?'];

test('both sides are reminded once, and a visit with no outcome is asked about and listed', async () => {
  const row = await visitAt(0, '15:00');
  expect(await noticesAt(0, '12:59')).toEqual([]);
  expect(await noticesAt(0, '13:00')).toEqual([SOON]);
  expect((await textOf(service, row, 'reminder')).text).toContain('at 3 pm');
  expect([await noticesAt(0, '15:59'), await listed('overdue', row)]).toEqual([[SOON], []]);
  expect(await noticesAt(0, '16:00')).toEqual([OVER, SOON]);
  expect(await noticesAt(0, '18:00')).toEqual([OVER, SOON]);
  expect(await listed('overdue', row)).toMatchObject([{ id: row.id }]);
  expect(await countTexts(row, 'reminder')).toBe(1);
});

test("a suspended agent's visit gets no reminder, and is listed for staff until they are restored", async () => {
  const row = await visitAt(0, '15:00');
  const params = { id: agent.id };
  await service.admin.api('POST /ops/agents/{id}/suspend', { params, body: { reason: 'Sample reason' } });
  expect(await listed('overdue', row)).toMatchObject([{ id: row.id }]);
  await service.clock.freeze(istInstant(today, '13:00'));
  await promptVisits(service.ctx);
  expect(await countTexts(row, 'reminder')).toBe(0);

  await service.admin.api('POST /ops/agents/{id}/restore', { params });
  await promptVisits(service.ctx);
  await textOf(service, row, 'reminder');
  expect(await listed('overdue', row)).toEqual([]);
});

test("an early visit's reminder goes the evening before, and nothing goes at night", async () => {
  await visitAt(1, '06:00');
  expect(await noticesAt(0, '19:59')).toEqual([]);
  expect(await noticesAt(0, '20:00')).toEqual([SOON]);
  expect(await noticesAt(1, '07:59')).toEqual([SOON]);
  expect(await noticesAt(1, '08:00')).toEqual([OVER, SOON]);
});

test('a visit that was only just settled needs no reminder, and a moved one gets its own', async () => {
  const row = await visitAt(0, '10:00');
  expect(await noticesAt(0, '09:30')).toEqual([]);
  await on(agent, row)('PUT /slot', {
    visit_slot_start: istInstant(today, '17:00'),
    visit_slot_end: istInstant(today, '18:00'),
  });
  expect(await noticesAt(0, '15:00')).toEqual([SOON]);
});

test("a buyer's request reaches the agent and staff once, and stands until the visit moves", async () => {
  const row = await visitAt(0, '15:00');
  const buyer = await buyerOf(service, row);
  const ask = (request) => buyer.api('POST /buyer/requests', { body: { request } });
  expect([await ask('another_day'), await ask('another_day')]).toMatchObject(
    Array(2).fill({ state: 'planned', buyer_request: 'another_day' }),
  );
  expect(await noticesAt(0, '14:00')).toEqual(['A buyer asks for another day']);
  expect(await listed('requests', row)).toMatchObject([{ buyer_request: 'another_day' }]);
  expect((await on(agent, row)('GET /timeline')).items[0]).toMatchObject({
    actor: { role: 'buyer' },
    event: { action: 'another_day' },
  });

  await on(agent, row)('PUT /slot', {
    visit_slot_start: istInstant(today, '19:00'),
    visit_slot_end: istInstant(today, '20:00'),
  });
  expect(await listed('requests', row)).toEqual([]);
  for (const request of ['cancel', 'running_late', 'cancel', 'running_late', 'cancel']) await ask(request);
  expect((await refusal(ask('running_late'))).status).toBe(429);
});

test("a further visit ends with its slot, and takes the buyer's request with it", async () => {
  const row = await visitAt(0, '10:00');
  const buyer = await buyerOf(service, row);
  await on(agent, row)('POST /stage', await doneWithCode(service, row));
  await on(agent, row)('PUT /slot', {
    visit_slot_start: istInstant(today, '17:00'),
    visit_slot_end: istInstant(today, '18:00'),
  });
  expect(await buyer.api('POST /buyer/requests', { body: { request: 'running_late' } })).toMatchObject({
    state: 'planned',
    visit_code: null,
  });
  expect(await noticesAt(0, '18:00')).toEqual(['A buyer is running late']);
  await endFurtherVisits(service.ctx);
  expect(await buyer.api('GET /buyer/visit')).toMatchObject({ state: 'done', buyer_request: null });
});

test('an unread message is texted within minutes, three times a day at most', async () => {
  const row = await visitAt(3, '15:00');
  const buyer = await buyerOf(service, row);
  async function textsAfterMessage(meanwhile) {
    await on(agent, row)('POST /messages', message('Hello'));
    await meanwhile?.();
    await service.clock.advance(2 * MINUTE);
    await alertBuyers(service.ctx);
    return countTexts(row, 'message');
  }
  expect(await textsAfterMessage(() => buyer.api('GET /buyer/messages'))).toBe(0);
  for (const sent of [1, 2, 3, 3]) expect(await textsAfterMessage()).toBe(sent);
  await service.clock.advance(24 * HOUR);
  expect(await textsAfterMessage()).toBe(4);
});

test("the buyer's calendar file holds the visit, with the project's name as text", async () => {
  const project = await addProject(service, { name: 'Sample; Heights, Phase 2\nEND:VEVENT' });
  const row = await visitAt(1, '11:00', { project });
  const reply = await fetch((await (await buyerOf(service, row)).api('GET /buyer/visit')).calendar_url);
  expect(reply.headers.get('content-type')).toContain('text/calendar');
  expect((await reply.text()).split('\r\n')).toEqual(
    expect.arrayContaining([
      `DTSTART:${addDays(today, 1).replaceAll('-', '')}T053000Z`,
      'SUMMARY:Site visit: Sample\\; Heights\\, Phase 2 END:VEVENT',
    ]),
  );
});
