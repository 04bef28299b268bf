import { DAY, HOUR, istDay, istInstant, later, MINUTE } from '@rel/domain/rules/ist';
import fc from 'fast-check';
import { sql } from 'kysely';
import { transact } from '../database';
import { viewQueue } from '../models/queue/passes';
import { writeLocation } from '../models/queue/positions';
import { forgetOldSkips } from '../services/queue/expiry';
import { addAgent, addBuyer, addLockedLead, addProject, slotIn, WHITEFIELD } from '../testing/fixtures';
import { refusal } from '../testing/harness';
import {
  addQueuedAgent,
  addQueuedAgents,
  kmAway,
  switchOff,
  switchOn,
  withQueueService,
} from '../testing/queueFixtures';

let service, queue;
withQueueService((...given) => ([service, queue] = given));

const positions = (agents) => Promise.all(agents.map(async (agent) => (await queue.status(agent)).position));
const moveTo = (agent, body) => agent.api('PUT /me/location', { body });
const turnsOf = async (agent) => (await agent.api('GET /me/turns')).items;

test('only the device that switched on, or last sent a location on purpose, goes on reporting', async () => {
  const phone = await addQueuedAgent(service);
  const tablet = await service.signedIn(phone.phone);
  const [home, road] = [
    { lat: 13.1, lng: 77.6 },
    { lat: 12.9, lng: 77.7 },
  ];
  const refused = { status: 409, code: 'NOT_REPORTING' };

  await moveTo(phone, { ...road, routine: true });
  await expect(moveTo(tablet, { ...home, routine: true })).rejects.toMatchObject(refused);
  expect(await queue.status(phone)).toMatchObject({ located_here: true, last_location: road });
  expect(await queue.status(tablet)).toMatchObject({ located_here: false, last_location: road });

  await moveTo(tablet, home);
  await expect(moveTo(phone, { ...road, routine: true })).rejects.toMatchObject(refused);
  const revoked = { taking_leads: false, reason: 'location_revoked' };
  await expect(phone.api('PUT /me/taking-leads', { body: revoked })).rejects.toMatchObject(refused);
  expect(await queue.status(tablet)).toMatchObject({ located_here: true, last_location: home });

  await switchOff(phone);
  expect(await queue.status(tablet)).toMatchObject({ taking_leads: false, located_here: false });
});

describe('places', () => {
  test('follow the order of joining, from 1, also within one millisecond', async () => {
    const agents = await addQueuedAgents(service, 4);
    await switchOff(agents[1]);

    expect(await positions(agents)).toEqual([1, null, 2, 3]);
    expect(await queue.status(agents[1])).toMatchObject({ size: 3, off_reason: 'by_agent' });
  });

  test('go by id where the times are equal', async () => {
    const agents = (await addQueuedAgents(service, 3)).sort((a, b) => (a.id < b.id ? -1 : 1));
    await sql`update agents set queue_joined_at = '2027-01-01' where taking_leads`.execute(service.db);

    expect(await positions(agents)).toEqual([1, 2, 3]);
    expect(await queue.holder(await queue.visit())).toBe(agents[0].id);
  });

  test("and offers stay within the agent's city", async () => {
    await sql`insert into cities values ('Mysuru', 12.2958, 76.6394, '29', true)`.execute(service.db);
    const elsewhere = await addQueuedAgent(service, WHITEFIELD, { city: 'Mysuru' });
    const local = await addQueuedAgent(service);

    expect(await positions([elsewhere, local])).toEqual([1, 1]);
    expect(await queue.holder(await queue.visit())).toBe(local.id);
  });

  test('survive switching on again, but not off and on', async () => {
    const [first, second] = await addQueuedAgents(service, 2);

    expect(await first.api('PUT /me/taking-leads', { body: { taking_leads: true } })).toMatchObject({
      position: 1,
    });
    await switchOff(first);
    await switchOn(first);
    expect(await positions([first, second])).toEqual([2, 1]);
  });

  test('go round in turn, whether an agent accepts, declines or lets the offer run out', async () => {
    const [first, second, third, fourth] = await addQueuedAgents(service, 4);
    await queue.visit();

    await queue.decline(first);
    await queue.wait(61);
    await queue.accept(third);

    expect(await positions([fourth, first, second, third])).toEqual([1, 2, 3, 4]);
  });

  test('match the order in the database after any changes, whoever wrote them', async () => {
    const agents = await addQueuedAgents(service, 6);
    const change = fc.tuple(fc.constantFrom(...agents.map(({ id }) => id)), fc.option(fc.nat(4)));

    const holds = async (changes) => {
      for (const [id, micros] of changes)
        await sql`update agents set taking_leads = ${micros !== null},
          queue_joined_at = timestamptz '2027-01-01' + ${micros}::int * interval '1 microsecond'
          where id = ${id}`.execute(service.db);
      const { rows } =
        await sql`select id from agents where taking_leads order by queue_joined_at, id`.execute(service.db);

      expect(await Promise.all(agents.map(queue.status))).toMatchObject(
        agents.map((agent) => ({
          position: rows.findIndex(({ id }) => id === agent.id) + 1 || null,
          size: rows.length,
        })),
      );
    };
    await fc.assert(fc.asyncProperty(fc.array(change), holds), { seed: 20270107, numRuns: 25 });
  });

  test('reach an open socket without polling', async () => {
    const [first, second] = await addQueuedAgents(service, 2);
    const socket = await second.listen();

    await switchOff(first);

    expect(await socket.next('queue.changed', ({ position }) => position === 1)).toMatchObject({ size: 1 });
  });
});

describe('a location', () => {
  test('is needed to switch on', async () => {
    const agent = await addAgent(service);

    const refused = await refusal(agent.api('PUT /me/taking-leads', { body: { taking_leads: true } }));

    expect(refused).toMatchObject({ status: 400, details: [{ field: 'location' }] });
    expect(await queue.status(agent)).toMatchObject({ taking_leads: false, off_reason: null });
  });

  test('is neither kept nor taken while the switch is off', async () => {
    const agent = await addQueuedAgent(service);

    const body = { taking_leads: false, reason: 'location_revoked', location: WHITEFIELD };
    expect(await agent.api('PUT /me/taking-leads', { body })).toMatchObject({
      off_reason: 'location_revoked',
    });

    expect(await refusal(moveTo(agent, WHITEFIELD))).toMatchObject({ status: 409 });
    expect((await agent.api('GET /me')).last_location).toBeNull();
  });

  test("bears the server's time, shows its age, and still counts when old", async () => {
    const agent = await addQueuedAgent(service);
    const at = await service.clock.now();
    await moveTo(agent, { ...kmAway(1), at: '2020-01-01T00:00:00Z' });

    await service.clock.advance(3 * DAY);

    expect((await queue.status(agent)).last_location).toEqual({ ...kmAway(1), at });
    expect((await service.admin.api('GET /ops/board')).queue).toMatchObject([{ located_at: at }]);
    expect(await queue.holder(await queue.visit())).toBe(agent.id);
  });

  test('tells whether a verified project is within reach', async () => {
    await addProject(service, kmAway(-200));
    await addProject(service, { ...kmAway(-300), verified: false });

    expect(await switchOn(await addAgent(service), kmAway(-224))).toMatchObject({ project_in_reach: true });
    expect(await switchOn(await addAgent(service), kmAway(-300))).toMatchObject({ project_in_reach: false });
  });
});

describe('an agent is skipped, and keeps their place,', () => {
  test('at 61 minutes but not at 60', async () => {
    const far = await addQueuedAgent(service, kmAway(25.01));
    const near = await addQueuedAgent(service, kmAway(24.99));

    const lead = await queue.visit();

    expect(await queue.accept(near)).toMatchObject({ id: lead.id });
    expect(await positions([far, near])).toEqual([1, 2]);
    expect(await turnsOf(far)).toMatchObject([
      { outcome: 'skipped', skip_reason: 'too_far', drive_minutes: 61, drive_approx: true, lead_id: null },
    ]);
    expect(await turnsOf(near)).toMatchObject([{ outcome: 'accepted', drive_minutes: 60, lead_id: lead.id }]);
  });

  test('while they hold another offer', async () => {
    const [first, second] = await addQueuedAgents(service, 2);
    await queue.visit();

    const lead = await queue.visit();

    expect(await queue.trail(lead)).toMatchObject({
      offers: [{ agent_id: second.id }],
      skips: [{ agent_id: first.id, reason: 'busy' }],
    });
    expect(await positions([first, second])).toEqual([1, 2]);
  });

  test('when they were already offered this lead', async () => {
    const agent = await addQueuedAgent(service);
    const lead = await queue.visit();

    await queue.decline(agent);

    expect((await queue.trail(lead)).dispatch).toMatchObject({
      state: 'waiting',
      cause: 'Every agent in the queue was already offered it',
    });
  });

  test.each([
    ['a locked visit elsewhere overlaps', 59 * MINUTE, {}, true],
    ['but not when the slots only touch', HOUR, {}, false],
    ['but not for a visit at the same project', 0, { sameProject: true }, false],
    ['but not once that visit is done', 0, { stage: 'visit_done' }, false],
  ])('when %s', async (_case, shift, { sameProject = false, stage = 'locked' }, skipped) => {
    const agent = await addQueuedAgent(service);
    const held = await addLockedLead(service, agent, { stage });

    const lead = await queue.visit({
      slot: await slotIn(service, DAY + shift),
      project: sameProject ? held.project : null,
    });

    expect(await queue.holder(lead)).toBe(skipped ? null : agent.id);
    expect(await turnsOf(agent)).toMatchObject([{ skip_reason: skipped ? 'clash' : null }]);
  });

  test("but not for an own client's expected day", async () => {
    const agent = await addQueuedAgent(service);
    const dayStart = istInstant(istDay((await slotIn(service)).visit_slot_start));
    const buyer = await addBuyer(service, { source: 'agent_own' });
    await addLockedLead(service, agent, {
      buyer,
      all_day: true,
      visit_slot_start: dayStart,
      visit_slot_end: later(dayStart, DAY),
    });

    expect(await queue.holder(await queue.visit())).toBe(agent.id);
  });

  test('however many others are out of reach before the first who is not', async () => {
    await sql`insert into agents (phone, name, city, pan_sealed, bank_ifsc, bank_account_sealed, areas,
        taking_leads, queue_joined_at, last_lat, last_lng)
      select 'far ' || n, 'Far', 'Bengaluru', '', '', '', '{}', true, '2020-01-01', 14, 77 from generate_series(1, 400) n`.execute(
      service.db,
    );
    const agent = await addQueuedAgent(service);

    const { offers, skips } = await queue.trail(await queue.visit());

    expect(offers).toMatchObject([{ agent_id: agent.id }]);
    expect(skips).toHaveLength(100);
  });
});

describe('a waiting lead', () => {
  test('is offered by the service itself as soon as someone moves within reach', async () => {
    const lead = await queue.visit();
    expect((await queue.trail(lead)).dispatch.cause).toBe('Nobody is taking leads');
    const agent = await addQueuedAgent(service, kmAway(40));
    expect((await queue.trail(lead)).dispatch.cause).toBe('Every agent in the queue is over 60 min away');
    const socket = await agent.listen();

    await moveTo(agent, kmAway(5.1));

    expect(await socket.next('offer.new')).toMatchObject({ lead_id: lead.id, drive_minutes: 13 });
  });

  test("is offered when an agent's clashing visit goes away", async () => {
    const agent = await addQueuedAgent(service);
    const held = await addLockedLead(service, agent);
    const lead = await queue.visit();

    await queue.ops('close', held, { reason: 'Buyer cancelled' });

    expect(await queue.holder(lead)).toBe(agent.id);
  });

  test("is offered when its project's position is corrected", async () => {
    const agent = await addQueuedAgent(service);
    const lead = await queue.visit({ project: await addProject(service, kmAway(40)) });

    await service.admin.api('PATCH /ops/projects/{id}', {
      params: { id: lead.project_id },
      body: WHITEFIELD,
    });

    expect(await queue.holder(lead)).toBe(agent.id);
  });

  test('is held only against the agent who moved', async () => {
    const mover = await addQueuedAgent(service, kmAway(40));
    await addQueuedAgent(service, kmAway(41));
    await queue.visit();

    const { agents } = await transact(service.ctx, async (trx) => {
      await writeLocation(trx, mover.id, { ...kmAway(39), session_id: mover.id }, false);
      return viewQueue(trx, 10, 'all');
    });

    expect(agents).toMatchObject([{ id: mover.id }]);
  });

  test('goes before those with a later slot', async () => {
    const late = await queue.visit({ slot: await slotIn(service, 2 * DAY) });
    const early = await queue.visit({ slot: await slotIn(service, DAY) });

    const agent = await addQueuedAgent(service);

    expect((await queue.decline(agent)).lead_id).toBe(early.id);
    expect(await queue.holder(late)).toBe(agent.id);
  });

  test('stops being offered when its slot begins, until it gets a new one', async () => {
    const lead = await queue.visit({ slot: await slotIn(service, HOUR) });
    await queue.wait(3600);
    const agent = await addQueuedAgent(service);

    expect(await queue.trail(lead)).toMatchObject({ offers: [], dispatch: { state: 'slot_begun' } });
    expect(await refusal(queue.ops('offer-again', lead))).toMatchObject({ code: 'SLOT_BEGUN' });
    await queue.ops('new-slot', lead, await slotIn(service));
    expect(await queue.holder(lead)).toBe(agent.id);
  });
});

test('turns come newest first and in pages, and skips are forgotten after 30 days', async () => {
  const agent = await addQueuedAgent(service);
  await queue.visit();
  await queue.visit({ project: await addProject(service, kmAway(31)) });
  await queue.decline(agent);

  const first = await agent.api('GET /me/turns', { query: { limit: 2 } });
  const second = await agent.api('GET /me/turns', { query: { cursor: first.next_cursor } });
  expect([...first.items, ...second.items].map((turn) => turn.skip_reason ?? turn.outcome)).toEqual([
    'too_far',
    'busy',
    'declined',
  ]);

  await service.clock.advance(30 * DAY);
  await forgetOldSkips(service.ctx);
  expect(await turnsOf(agent)).toHaveLength(3);
  await service.clock.advance(1);
  await forgetOldSkips(service.ctx);
  expect(await turnsOf(agent)).toMatchObject([{ outcome: 'declined' }]);
});
