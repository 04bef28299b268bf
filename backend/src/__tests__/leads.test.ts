import { randomUUID } from 'node:crypto';
import { DAY, HOUR, later, MINUTE } from '@rel/domain/rules/ist';
import { LEAD_STAGES } from '@rel/domain/rules/stages';
import { sql } from 'kysely';
import { addAgent, addBuyer, addLockedLead, addProject, slotIn } from '../testing/fixtures';
import { eventually, refusal, startTestService } from '../testing/harness';
import { doneWithCode, note, on, textsTo } from '../testing/leads';
import { sendReminders } from '../services/leads/reminders';

let service, agent;
beforeAll(async () => (service = await startTestService()));
beforeEach(async () => (agent = await addAgent(service)));
afterAll(() => service.stop());

const namesIn = async (query) =>
  (await agent.api('GET /leads', { query })).items.map(({ buyer }) => buyer.first_name);
const leadFor = async (first_name, { source = 'platform', ...columns } = {}) =>
  addLockedLead(service, agent, { buyer: await addBuyer(service, { first_name, source }), ...columns });
const inFuture = async (ms) => later(await service.clock.now(), ms);

describe('lists', () => {
  test('Active holds open platform leads, Own clients open own ones, and Closed booked and lost', async () => {
    expect(await agent.api('GET /leads')).toEqual({ items: [], next_cursor: null });
    for (const stage of ['locked', 'visit_done', 'follow_up', 'booked', 'lost']) {
      await leadFor(stage, { stage });
      await leadFor(`own ${stage}`, { stage, source: 'agent_own' });
    }
    await addLockedLead(service, await addAgent(service));
    expect(await namesIn({})).toEqual(['locked', 'follow_up', 'visit_done']);
    expect(await namesIn({ tab: 'own' })).toEqual(['own locked', 'own follow_up', 'own visit_done']);
    expect(await namesIn({ tab: 'closed' })).toEqual(['own lost', 'lost', 'own booked', 'booked']);

    const first = await agent.api('GET /leads/open', { query: { limit: 4 } });
    const rest = await agent.api('GET /leads/open', { query: { cursor: first.next_cursor } });
    expect(new Set([...first.items, ...rest.items].map(({ lead }) => lead.id)).size).toBe(6);
  });

  test('search takes buyer or project, in any case and script, and wildcards as plain text', async () => {
    await leadFor('ಕಾವ್ಯ');
    await leadFor('Meera', { project: await addProject(service, { name: 'Sample 100% Lakeside' }) });
    expect(await namesIn({ q: 'ಕಾವ' })).toEqual(['ಕಾವ್ಯ']);
    for (const q of [' mEE ', 'LAKES', '%']) expect(await namesIn({ q })).toEqual(['Meera']);
    for (const q of ['_', "' or 1=1"]) expect(await namesIn({ q })).toEqual([]);
  });

  test("staff find a lead by its buyer's name, reference or phone, or its project", async () => {
    const lead = await leadFor('Zubin', { project: await addProject(service, { name: 'Sample Orchard' }) });
    const found = async (q) => (await service.admin.api('GET /ops/leads', { query: { q } })).items;
    for (const q of ['zub', lead.buyer.masked_ref.toLowerCase(), `0${lead.buyer.phone.slice(3)}`, 'orchard'])
      expect(await found(q)).toMatchObject([{ id: lead.id, agent_name: agent.name }]);
    expect(await found('%')).not.toContainEqual(expect.objectContaining({ id: lead.id }));
    expect((await found(''))[0].id).toBe(lead.id);

    const body = { first_name: 'Yusuf', budget_max: 9_000_000, config_wanted: '2 BHK' };
    await service.admin.api('PUT /ops/buyers/{id}', { params: { id: lead.buyer_id }, body });
    expect([await found('zub'), await found('yus')]).toMatchObject([[], [{ id: lead.id }]]);
  });

  test('a name that thousands of leads share is paged newest first too', async () => {
    const { id } = await leadFor('Common');
    await sql`insert into leads (buyer_id, project_id, phone_digest, source, visit_slot_start, visit_slot_end,
        est_earning, earning_basis, stage, created_at)
      select buyer_id, project_id, phone_digest, source, visit_slot_start, visit_slot_end, n, earning_basis, 'lost',
        created_at - n * interval '1 hour'
      from leads, generate_series(1, 2100) as n where id = ${id}`.execute(service.db);
    const page = (cursor) => service.admin.api('GET /ops/leads', { query: { q: 'comm', limit: 2, cursor } });
    const first = await page();
    expect([...first.items, ...(await page(first.next_cursor)).items]).toMatchObject([
      { id },
      ...[1, 2, 3].map((est_earning) => ({ est_earning })),
    ]);
  });

  test.each([1, 50])('staff page through the leads of %i matching projects without a gap', async (count) => {
    const [q, projects, ids] = [`of ${count} towers`, [], []];
    while (projects.length < count) projects.push(await addProject(service, { name: `Sample ${q}` }));
    while (ids.length < 5)
      ids.push((await addLockedLead(service, agent, { project: projects[ids.length % count] })).id);
    const page = (cursor) => service.admin.api('GET /ops/leads', { query: { q, limit: 2, cursor } });
    const pages = [await page()];
    while (pages.at(-1).next_cursor) pages.push(await page(pages.at(-1).next_cursor));
    expect(pages.flatMap(({ items }) => items.map(({ id }) => id))).toEqual(ids.toReversed());
    expect((await refusal(page(Buffer.from('[0,["x","y"]]').toString('base64url')))).status).toBe(400);
  });
});

describe('stages', () => {
  test('a phone and a project have one open lead at a time', async () => {
    const { project, buyer, id } = await addLockedLead(service, agent);
    expect(await refusal(addLockedLead(service, agent, { project, buyer }))).toMatchObject({
      code: 'LEAD_EXISTS',
    });
    await on(agent, { id })('POST /stage', { stage: 'lost', reason: 'Moved away' });
    expect((await addLockedLead(service, agent, { project, buyer })).stage).toBe('locked');
  });

  test('a lead moves only forward, may pass over follow_up, and may be lost while open', async () => {
    const [allowed, project] = [[], await addProject(service)];
    for (const from of LEAD_STAGES.slice(1))
      for (const stage of LEAD_STAGES) {
        const lead = await addLockedLead(service, agent, { stage: from, project });
        await on(agent, lead)('POST /stage', {
          ...(await doneWithCode(service, lead)),
          stage,
          unit_value: 5_000_000,
          reason: 'Sample',
        }).then(
          (moved) => allowed.push(`${from} > ${moved.stage}`),
          (error) => expect(error).toMatchObject({ status: 409, code: 'WRONG_STAGE' }),
        );
      }
    expect(allowed).toEqual([
      'locked > visit_done',
      'locked > lost',
      'visit_done > follow_up',
      'visit_done > booked',
      'visit_done > lost',
      'follow_up > booked',
      'follow_up > lost',
    ]);
  });

  test('lost needs a reason and booked a unit value; a refusal changes nothing', async () => {
    const lead = on(agent, await addLockedLead(service, agent, { stage: 'visit_done' }));
    for (const [body, field] of [
      [{ stage: 'lost' }, 'reason'],
      [{ stage: 'lost', reason: '  ' }, 'reason'],
      [{ stage: 'booked' }, 'unit_value'],
      [{ stage: 'booked', unit_value: 0 }, 'unit_value'],
    ])
      expect(await refusal(lead('POST /stage', body))).toMatchObject({ status: 400, details: [{ field }] });
    expect((await lead('GET /timeline')).items).toHaveLength(1);
    expect(await lead('POST /stage', { stage: 'lost', reason: 'Too far' })).toMatchObject({
      lost_reason: 'Too far',
    });
  });

  test("a number in operations' reason for closing a lead does not reach its agent", async () => {
    const row = await addLockedLead(service, agent);
    await service.admin.api('POST /ops/leads/{id}/close', {
      params: { id: row.id },
      body: { reason: `No answer on ${row.buyer.phone}` },
    });
    expect((await on(agent, row)('GET')).lost_reason).toBe('No answer on [number hidden]');
  });

  test('booking twice at once makes one booking, and the points are earned once', async () => {
    const row = await addLockedLead(service, agent);
    const lead = on(agent, row);
    await lead('POST /stage', await doneWithCode(service, row));
    const book = () => lead('POST /stage', { stage: 'booked', unit_value: 5_000_000 });
    const tries = await Promise.allSettled([book(), book(), book()]);
    expect(tries.filter(({ status }) => status === 'fulfilled')).toHaveLength(1);
    expect((await agent.api('GET /bookings')).items).toMatchObject([
      { unit_value: 5_000_000, commission: 70_000 },
    ]);
    const ledger = service.db.selectFrom('points').select('points').where('agent_id', '=', agent.id);
    expect(await ledger.orderBy('points').execute()).toEqual([{ points: 10 }, { points: 100 }]);
  });
});

describe('the visit and the needs', () => {
  test('moving the visit texts the buyer once, and refuses a slot that makes no sense', async () => {
    const row = await addLockedLead(service, agent);
    await eventually(() => textsTo(service, row).length);
    const move = (slot) => on(agent, row)('PUT /slot', slot);
    const slot = await slotIn(service, 3 * DAY);
    expect(await move(slot)).toMatchObject(slot);
    await move(slot);
    await eventually(() => textsTo(service, row).length === 2);

    for (const wrong of [
      await slotIn(service, -MINUTE),
      await slotIn(service, 400 * DAY),
      { ...slot, visit_slot_end: slot.visit_slot_start },
      { ...slot, visit_slot_end: later(slot.visit_slot_start, 13 * HOUR) },
    ])
      expect(await refusal(move(wrong))).toMatchObject({ status: 400 });
    for (const days of [4, 5, 6, 7]) await move(await slotIn(service, days * DAY));
    expect(await refusal(move(slot))).toMatchObject({
      status: 429,
      message: expect.stringContaining('Try again in 24 hours'),
    });
  });

  test("an own client's needs set the estimate; a platform buyer's cannot be changed", async () => {
    const own = on(agent, await leadFor('Own', { source: 'agent_own' }));
    const needs = { budget_max: 15_000_000, config_wanted: '3bhk' };
    expect(await own('PUT /needs', needs)).toMatchObject({
      est_earning: 182_000,
      buyer: { budget_max: 15_000_000, config_wanted: '3 BHK' },
    });
    expect(await refusal(own('PUT /needs', { ...needs, config_wanted: 'Villa' }))).toMatchObject({
      status: 400,
      message: 'This project has no Villa',
    });
    expect(await refusal(on(agent, await leadFor('Platform'))('PUT /needs', needs))).toMatchObject({
      status: 409,
    });
  });
});

describe('notes', () => {
  test('a note sent twice, also at once, is stored once and as first written', async () => {
    const lead = on(agent, await addLockedLead(service, agent));
    const draft = note('ಮನೆ ಇಷ್ಟವಾಯಿತು, घर पसंद आया 🏠 <b>"x"</b>', 'visit');
    const replies = await Promise.all([1, 2, 3].map(() => lead('POST /notes', draft)));
    replies.push(await lead('POST /notes', { ...draft, text: 'Changed' }));
    expect(replies).toEqual(Array(4).fill(replies[0]));
    expect((await lead('GET /notes')).items).toMatchObject([{ ...draft, author_id: agent.id }]);

    const other = on(agent, await addLockedLead(service, agent, { stage: 'lost' }));
    expect(await other('POST /notes', { ...draft, text: 'Same id' })).toMatchObject({ text: 'Same id' });
  });

  test('a note holds up to 5,000 characters, and the offline copy cuts it short', async () => {
    const lead = on(agent, await addLockedLead(service, agent));
    await lead('POST /notes', note('ಕ'.repeat(5000)));
    expect((await refusal(lead('POST /notes', note('x'.repeat(5001))))).message).toContain('at most 5,000');
    for (const text of [' ', 'a\0b'])
      expect((await refusal(lead('POST /notes', note(text)))).status).toBe(400);
    const [{ timeline }] = (await agent.api('GET /leads/open')).items;
    expect(timeline.map(({ event }) => event.text)).toEqual([`${'ಕ'.repeat(1000)}…`, undefined]);
  });

  test('the timeline keeps its order across kinds and pages, also within one millisecond', async () => {
    await service.clock.freeze();
    const { id } = await addLockedLead(service, agent);
    const lead = on(agent, { id });
    const followUp = await lead('POST /follow-ups', { due_at: await inFuture(DAY) });
    await lead('POST /notes', note('First'));
    await lead('POST /stage', await doneWithCode(service, { id }));
    await lead('PATCH /follow-ups/{follow_up_id}', { done: true }, { follow_up_id: followUp.id });
    await lead('POST /notes', note('Second'));
    const page = (cursor) =>
      service.admin.api('GET /ops/leads/{id}/timeline', { params: { id }, query: { limit: 3, cursor } });
    const first = await page();
    const entries = [...first.items, ...(await page(first.next_cursor)).items];
    expect(entries.map(({ event }) => event.text ?? event.stage ?? event.type)).toEqual([
      'Second',
      'follow_up',
      'visit_done',
      'First',
      'locked',
    ]);
    await service.clock.set(await service.clock.now());
  });
});

describe('follow-ups', () => {
  async function noticesAfter(ms) {
    await service.clock.advance(ms);
    await Promise.all([1, 2].map(() => sendReminders(service.ctx, 'follow_up')));
    return (await agent.api('GET /me/notices')).items;
  }

  test('a due follow-up sends one notice, and another once it is moved and due again', async () => {
    const row = await leadFor('Meera');
    const lead = on(agent, row);
    const { id, due_at } = await lead('POST /follow-ups', { due_at: await inFuture(HOUR) });
    const change = (body) => lead('PATCH /follow-ups/{follow_up_id}', body, { follow_up_id: id });
    expect((await lead('POST /follow-ups', { due_at })).id).toBe(id);
    expect((await lead('GET')).next_follow_up_at).toBe(due_at);
    expect(await noticesAfter(50 * MINUTE)).toEqual([]);
    expect(await noticesAfter(10 * MINUTE)).toMatchObject([
      { kind: 'follow_up', title: 'Follow-up due', body: 'Meera · Sample Heights', lead_id: row.id },
    ]);
    await change({ due_at: await inFuture(HOUR) });
    expect(await noticesAfter(HOUR)).toHaveLength(2);

    await change({ due_at: await inFuture(HOUR) });
    expect([await change({ done: true }), await change({ done: true })]).toMatchObject([
      { done: true },
      { done: true },
    ]);
    expect((await refusal(change({ due_at: await inFuture(HOUR) }))).status).toBe(409);
    expect(await noticesAfter(HOUR)).toHaveLength(2);
    expect((await lead('GET')).next_follow_up_at).toBeNull();
  });

  test('closing a lead drops its follow-ups and takes no more', async () => {
    const lead = on(agent, await addLockedLead(service, agent));
    await lead('POST /follow-ups', { due_at: await inFuture(HOUR) });
    await lead('POST /stage', { stage: 'lost', reason: 'Sample' });
    expect(await noticesAfter(HOUR)).toEqual([]);
    expect((await refusal(lead('POST /follow-ups', { due_at: await inFuture(HOUR) }))).status).toBe(409);
  });

  test("a past time, an empty change, another lead's follow-up and a 21st are refused", async () => {
    const [lead, other] = [on(agent, await leadFor('One')), on(agent, await leadFor('Two'))];
    const add = async (ms) => lead('POST /follow-ups', { due_at: await inFuture(ms) });
    const route = 'PATCH /follow-ups/{follow_up_id}';
    const params = { follow_up_id: (await add(DAY)).id };
    expect((await refusal(add(-MINUTE))).status).toBe(400);
    expect((await refusal(lead(route, {}, params))).status).toBe(400);
    expect((await refusal(other(route, { done: true }, params))).status).toBe(404);
    expect((await refusal(lead(route, { done: true }, { follow_up_id: randomUUID() }))).status).toBe(404);
    for (let days = 2; days <= 20; days++) await add(days * DAY);
    expect((await refusal(add(21 * DAY))).code).toBe('TOO_MANY_FOLLOW_UPS');
  });
});
