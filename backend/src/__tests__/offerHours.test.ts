import { HOUR, istInstant, later, MINUTE } from '@rel/domain/rules/ist';
import { sql } from 'kysely';
import { addAgent, addVisit, WHITEFIELD } from '../testing/fixtures';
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

const OFFICE = { days: [1, 2, 3, 4, 5], from: '09:00', to: '19:00' };
const monday = (clock) => istInstant('2027-01-11', clock);
const goTo = (time) => service.clock.freeze(time).then(() => queue.wait(0));
const setHours = (agent, offer_hours) => agent.api('PATCH /me', { body: { offer_hours } });
const slot = { visit_slot_start: monday('21:00'), visit_slot_end: monday('22:00') };

async function officeAgentAt(clock, location = WHITEFIELD) {
  await goTo(monday(clock));
  const agent = await addQueuedAgent(service, location);
  await setHours(agent, OFFICE);
  return agent;
}

test('hours are none at first, are kept through other edits, and can be cleared', async () => {
  const agent = await addAgent(service);
  expect((await agent.api('GET /me')).offer_hours).toBeNull();

  await setHours(agent, { ...OFFICE, days: [5, 1, 2, 3, 4, 1] });

  expect((await agent.api('PATCH /me', { body: { name: 'Sample' } })).offer_hours).toEqual(OFFICE);
  expect((await setHours(agent, null)).offer_hours).toBeNull();
});

test.each([
  [{ days: [] }, 'offer_hours.days'],
  [{ days: [7] }, 'offer_hours.days.0'],
  [{ from: '9:00' }, 'offer_hours.from'],
  [{ to: '24:00' }, 'offer_hours.to'],
  [{ to: '09:00' }, 'offer_hours.to'],
])('hours with %j are refused', async (change, field) => {
  const failure = await refusal(setHours(await addAgent(service), { ...OFFICE, ...change }));

  expect(failure).toMatchObject({ status: 400, details: [{ field }] });
});

test('outside their hours an agent is skipped, keeps their place and gets no miss', async () => {
  const resting = await officeAgentAt('18:58');
  const next = await addQueuedAgent(service);
  await goTo(monday('19:00'));

  const lead = await queue.visit({ slot });

  expect(await queue.trail(lead)).toMatchObject({
    skips: [{ agent_id: resting.id, reason: 'off_hours' }],
    offers: [{ agent_id: next.id }],
  });
  expect((await service.admin.api('GET /ops/board')).queue).toMatchObject([
    { off_hours: true },
    { off_hours: false },
  ]);
  await queue.wait(61);
  expect(await queue.status(resting)).toMatchObject({ position: 1, misses: 0 });
  expect((await resting.api('GET /me/turns')).items).toMatchObject([{ skip_reason: 'off_hours' }]);
});

test('an offer that runs out after the hours have ended is not a miss', async () => {
  const agent = await officeAgentAt('18:59');
  await queue.wait(30);
  await queue.visit({ slot });

  await queue.wait(61);

  expect(await queue.status(agent)).toMatchObject({ misses: 0 });
  expect((await agent.api('GET /me/turns')).items).toMatchObject([
    { outcome: 'expired', missed: false, after_hours: true },
  ]);
});

test("the service's own jobs offer a waiting lead when someone's hours begin", async () => {
  const agent = await officeAgentAt('08:58');
  const lead = await queue.visit({ slot });
  expect((await queue.trail(lead)).dispatch.cause).toBe(
    'Every agent in the queue is outside their offer hours',
  );
  const socket = await agent.listen();

  await service.clock.advance(2 * MINUTE);

  expect(await socket.next('offer.new')).toMatchObject({ lead_id: lead.id, sent_at: monday('09:00') });
});

describe('with a location that is hours old', () => {
  async function waitingSinceDawn() {
    const agent = await officeAgentAt('05:00', kmAway(19.9));
    await queue.visit({ slot });
    return agent;
  }

  test.each([
    ['their hours begin', () => goTo(monday('09:00'))],
    ['they clear their hours', (agent) => goTo(monday('08:00')).then(() => setHours(agent, null))],
  ])('the offer waits for a fresh one when %s', async (_case, begin) => {
    const agent = await waitingSinceDawn();
    await begin(agent);
    expect(await queue.offerOf(agent)).toBeUndefined();

    await agent.api('PUT /me/location', { body: kmAway(4.9) });

    expect(await queue.offerOf(agent)).toMatchObject({ drive_minutes: 12 });
  });

  test('the old one counts after two minutes', async () => {
    const agent = await waitingSinceDawn();
    await goTo(later(monday('09:02'), -1));
    expect(await queue.offerOf(agent)).toBeUndefined();

    await goTo(monday('09:02'));

    expect(await queue.offerOf(agent)).toMatchObject({ drive_minutes: 48 });
  });
});

test('hours that began or ended while the agent was switched off count at once', async () => {
  const agent = await officeAgentAt('08:00');
  await queue.visit({ slot });
  for (const [clock, offered] of [
    ['08:30', false],
    ['10:00', true],
  ]) {
    await switchOff(agent);
    await service.clock.freeze(monday(clock));
    await switchOn(agent);
    expect(Boolean(await queue.offerOf(agent))).toBe(offered);
  }
});

test('a crowd whose hours end together is passed, and only a few of it are named', async () => {
  const first = await officeAgentAt('18:00');
  await sql`insert into agents (phone, name, city, pan_sealed, bank_ifsc, bank_account_sealed, areas, taking_leads,
      queue_joined_at, last_lat, last_lng, last_located_at, offer_hours, hours_check_at)
    select 'crowd ' || n, name, city, '', '', '', areas, true, queue_joined_at, last_lat, last_lng, last_located_at, offer_hours, hours_check_at
    from agents, generate_series(1, 500) n where id = ${first.id}`.execute(service.db);
  const [last] = await addQueuedAgents(service, 1);
  await service.clock.advance(HOUR);

  const lead = await addVisit(service, { slot });

  const { offers, skips } = await queue.trail(lead);
  expect(offers).toMatchObject([{ agent_id: last.id }]);
  expect(skips).toHaveLength(10);
});
