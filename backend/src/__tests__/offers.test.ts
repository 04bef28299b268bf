import { addDays, HOUR, istDay, istInstant, later, MINUTE } from '@rel/domain/rules/ist';
import { sql } from 'kysely';
import { addBuyer, addLockedLead, addProject, addVisit, slotIn } from '../testing/fixtures';
import { eventually, refusal } from '../testing/harness';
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

const send = (agent, verb, { id }, body = {}) =>
  agent.api(`POST /offers/{id}/${verb}`, { params: { id }, body });
const reread = (agent, { id }) => agent.api('GET /offers/{id}', { params: { id } });

const MONDAY_MORNING = istInstant('2027-01-11', '09:30');

/** Two agents, of whom the first holds an offer. */
async function offerToFirst() {
  const [first, second] = await addQueuedAgents(service, 2);
  const lead = await queue.visit();
  return { first, second, lead, offer: await queue.offerOf(first) };
}

async function miss(times) {
  for (let count = 0; count < times; count++) await queue.visit().then(() => queue.wait(61));
}

describe('a new offer', () => {
  test('reaches the socket and the phone with what the sheet shows, and names no buyer', async () => {
    const agent = await addQueuedAgent(service, kmAway(5.1));
    await agent.api('PUT /me/push-token', { body: { token: 'a-device-token', platform: 'android' } });
    const socket = await agent.listen();
    const buyer = await addBuyer(service, { first_name: 'Zubeida' });

    const lead = await addVisit(service, { buyer });

    const offer = await socket.next('offer.new');
    expect(offer).toMatchObject({
      lead_id: lead.id,
      expires_at: later(offer.sent_at, MINUTE),
      project: { name: 'Sample Heights', verified: true },
      config_wanted: '2 BHK',
      budget_max: 9_500_000,
      est_earning: 119_000,
      earning_basis: { price_min: 8_000_000, price_max: 9_000_000, commission_pct: 2, agent_share_pct: 70 },
      late_risk: null,
    });
    expect(await queue.offerOf(agent)).toEqual(offer);
    const push = await eventually(() => service.pushes.find(({ data }) => data.id === offer.id));
    expect(push).toMatchObject({ title: 'Site visit: earn ₹1,19,000', ttl_seconds: 60 });
    expect(push.body).toContain('approx. 13 min away');
    const seen = JSON.stringify([offer, push, await agent.api('GET /me/turns')]);
    for (const secret of [buyer.first_name, buyer.id, buyer.masked_ref, buyer.phone.slice(3)])
      expect(seen).not.toContain(secret);
  });

  test("lists the agent's other visits that day, and warns of a drive that does not fit", async () => {
    await service.clock.freeze(MONDAY_MORNING);
    const agent = await addQueuedAgent(service);
    const slotAt = (days, clock) => async () => {
      const visit_slot_start = istInstant(addDays(istDay(await service.clock.now()), days), clock);
      return { visit_slot_start, visit_slot_end: later(visit_slot_start, HOUR) };
    };
    const project = await addProject(service, { name: 'Sample Gardens', ...kmAway(19.9) });
    const before = await slotAt(1, '00:00')();
    await addLockedLead(service, agent, { project, ...before });
    await addLockedLead(service, agent, await slotAt(2, '00:00')());

    await queue.visit({ slot: await slotAt(1, '01:30')() });

    expect(await queue.offerOf(agent)).toMatchObject({
      other_visits: [{ project_name: 'Sample Gardens', ...before }],
      late_risk: { leg: 'from_visit', minutes_short: 1, project_name: 'Sample Gardens' },
    });
  });

  test('warns when the slot starts before the agent could arrive', async () => {
    await service.clock.freeze(MONDAY_MORNING);
    const agent = await addQueuedAgent(service, kmAway(19.9));

    await queue.visit({ slot: await slotIn(service, 30 * MINUTE) });

    expect((await queue.offerOf(agent)).late_risk).toEqual({
      leg: 'from_here',
      minutes_short: 29,
      project_name: null,
    });
  });

  test('keeps the time at which it was first shown', async () => {
    const { first, lead, offer } = await offerToFirst();

    for (let count = 0; count < 2; count++) await queue.wait(2).then(() => send(first, 'shown', offer));

    expect((await queue.trail(lead)).offers).toMatchObject([{ shown_at: later(offer.sent_at, 2000) }]);
  });

  test('is acknowledged by its notification, and then by its sheet for good', async () => {
    const { first, lead, offer } = await offerToFirst();
    const report = async (how) => {
      await first.api('POST /offers/{id}/shown', { params: { id: offer.id }, body: { how } });
      await queue.wait(1);
      const [{ shown_at, shown_how }] = (await queue.trail(lead)).offers;
      return [shown_at, shown_how];
    };

    expect(await report('notification')).toEqual([offer.sent_at, 'notification']);
    expect(await report('sheet')).toEqual([offer.sent_at, 'sheet']);
    expect(await report('notification')).toEqual([offer.sent_at, 'sheet']);
  });

  test('comes with the reply to a location, for as long as it is pending', async () => {
    const { first, second, offer } = await offerToFirst();
    const carried = async (agent) => (await agent.api('PUT /me/location', { body: kmAway(1) })).offer;

    expect(await carried(first)).toEqual({ ...offer, test: false });
    expect(await carried(second)).toBeNull();
    await queue.wait(61);
    expect(await carried(first)).toBeNull();
  });

  test('is 404 to another agent', async () => {
    const { second, offer } = await offerToFirst();

    const calls = [
      reread(second, offer),
      ...['accept', 'decline', 'shown'].map((verb) => send(second, verb, offer)),
    ];

    expect((await Promise.all(calls.map(refusal))).map(({ status }) => status)).toEqual([404, 404, 404, 404]);
  });
});

test('the database itself refuses a second pending offer, a second owner and a late accept', async () => {
  const { first, second, lead, offer } = await offerToFirst();
  const other = await addLockedLead(service, second);
  const insert = (leadId, agentId, state) =>
    sql`insert into offers (lead_id, agent_id, state, sent_at, expires_at, drive_minutes, drive_approx, visit_slot_start, visit_slot_end)
      values (${leadId}, ${agentId}, ${state}, now(), now(), 1, true, now(), now())`.execute(service.db);
  const acceptLate = () =>
    sql`update offers set state = 'accepted', ended_at = expires_at + interval '1 ms' where id = ${offer.id}`.execute(
      service.db,
    );

  await expect(insert(lead.id, second.id, 'pending')).rejects.toThrow('one_pending_offer_per_lead');
  await expect(insert(other.id, first.id, 'pending')).rejects.toThrow('one_pending_offer_per_agent');
  await expect(acceptLate()).rejects.toThrow('no_late_accept');
  await queue.accept(first);
  await expect(insert(lead.id, second.id, 'accepted')).rejects.toThrow('one_owner_per_lead');
});

describe('an accept', () => {
  test("at exactly the deadline locks the lead, and tells the agent's other devices", async () => {
    const { first, lead, offer } = await offerToFirst();
    const tablet = await (await service.signedIn(first.phone)).listen();
    await queue.wait(60);

    expect(await send(first, 'accept', offer)).toMatchObject({
      id: lead.id,
      stage: 'locked',
      agent_id: first.id,
    });
    expect(await tablet.next('offer.answered')).toEqual({
      id: offer.id,
      lead_id: lead.id,
      state: 'accepted',
    });
  });

  test.each(['accept', 'decline'])(
    'is refused a millisecond later, even before the sweep: %s',
    async (verb) => {
      const { first, second, lead, offer } = await offerToFirst();
      const socket = await first.listen();
      await sql`update clock set frozen_at = ${later(offer.expires_at, 1)}`.execute(service.db);

      expect(await refusal(send(first, verb, offer))).toMatchObject({
        status: 409,
        message: 'Offer expired',
      });

      expect(await socket.next('offer.expired')).toEqual({ id: offer.id });
      expect(await queue.trail(lead)).toMatchObject({
        agent_id: null,
        offers: [{ state: 'expired', missed: true }, { agent_id: second.id }],
      });
    },
  );

  test('can be repeated, at once or after the deadline, and counts once', async () => {
    const { first, second, offer } = await offerToFirst();

    const [lead, twin] = await Promise.all([send(first, 'accept', offer), send(first, 'accept', offer)]);
    await switchOff(second).then(() => switchOn(second));
    await queue.wait(300);

    expect([twin, await send(first, 'accept', offer)]).toEqual([lead, lead]);
    expect(await queue.status(first)).toMatchObject({ position: 1 });
    expect(await refusal(send(first, 'decline', offer))).toMatchObject({ code: 'OFFER_ACCEPTED' });
  });

  test('of a withdrawn offer is refused', async () => {
    const { first, lead, offer } = await offerToFirst();
    const socket = await first.listen();

    await queue.ops('withdraw', lead);

    expect(await socket.next('offer.withdrawn')).toEqual({ id: offer.id });
    expect(await refusal(send(first, 'accept', offer))).toMatchObject({
      status: 409,
      message: 'Offer withdrawn',
    });
  });
});

describe('a decline', () => {
  test('passes the lead on, and takes its reason then or afterwards', async () => {
    const { first, second, lead, offer } = await offerToFirst();

    await queue.decline(first);
    await send(first, 'decline', offer, { reason: 'too_far' });
    await queue.decline(second, { reason: 'bad_time' });

    expect((await queue.trail(lead)).offers.map(({ decline_reason }) => decline_reason)).toEqual([
      'too_far',
      'bad_time',
    ]);
    expect(await refusal(send(first, 'accept', offer))).toMatchObject({ code: 'OFFER_DECLINED' });
    expect((await first.api('GET /offers')).items).toEqual([]);
    expect((await first.api('GET /offers', { query: { state: 'all' } })).items).toEqual([
      await reread(first, offer),
    ]);
  });

  test('is what switching off does to a pending offer', async () => {
    const { first, second, lead, offer } = await offerToFirst();

    await switchOff(first);

    expect(await reread(first, offer)).toMatchObject({ state: 'declined', decline_reason: 'switched_off' });
    expect(await queue.holder(lead)).toBe(second.id);
  });
});

describe('misses', () => {
  test('switch an agent off at the third in a row, with a notice', async () => {
    const agent = await addQueuedAgent(service);
    const socket = await agent.listen();

    await miss(2);
    expect(await queue.status(agent)).toMatchObject({ taking_leads: true, misses: 2 });
    await miss(1);

    expect(await queue.status(agent)).toMatchObject({
      taking_leads: false,
      off_reason: 'misses',
      last_location: null,
    });
    expect(await socket.next('notice.new')).toMatchObject({
      kind: 'queue',
      title: 'Taking leads was switched off',
    });
    expect(await socket.next('queue.changed', ({ taking_leads }) => !taking_leads)).toMatchObject({
      misses: 3,
    });
  });

  test.each([
    ['accepting', 0, (agent) => queue.accept(agent)],
    ['declining', 0, (agent) => queue.decline(agent)],
    ['switching on', 0, (agent) => switchOn(agent)],
    ['a withdrawal', 1, (_agent, lead) => queue.ops('withdraw', lead)],
    ['a sweep 5 s late', 2, () => queue.wait(65)],
    ['a sweep over 5 s late', 1, () => queue.wait(65.001)],
  ])('after one, and then %s, stand at %i', async (_what, misses, happen) => {
    const agent = await addQueuedAgent(service);
    await miss(1);

    await happen(agent, await queue.visit());

    expect(await queue.status(agent)).toMatchObject({ misses });
  });
});

describe('an agent leaves the queue, and their offer goes on,', () => {
  test.each([
    [
      'when suspended',
      ({ id }) =>
        service.admin.api('POST /ops/agents/{id}/suspend', { params: { id }, body: { reason: 'Complaint' } }),
    ],
    ['when deleted', (agent) => agent.api('DELETE /me')],
    [
      'when signed out on their last device',
      async (agent) => {
        await (await service.signedIn(agent.phone)).api('POST /auth/sign-out');
        expect(await queue.offerOf(agent)).toBeDefined();
        await agent.api('POST /auth/sign-out');
      },
    ],
  ])('%s', async (_when, leave) => {
    const { first, second, lead } = await offerToFirst();

    await leave(first);

    expect((await queue.trail(lead)).offers).toMatchObject([
      { state: 'withdrawn' },
      { state: 'pending', agent_id: second.id },
    ]);
    expect(await queue.status(second)).toMatchObject({ position: 1, size: 1 });
  });
});

test('history leaves out a project that lost its verification, except for an agent with a lead there', async () => {
  const [decliner, owner] = await addQueuedAgents(service, 2);
  const project = await addProject(service);
  await queue.visit({ project });
  const { id } = await queue.decline(decliner);
  const client = { buyer_name: 'Sample', buyer_phone: '8123456789', project_id: project.id };
  await decliner.api('POST /registrations', {
    body: { ...client, expected_visit: istDay(await service.clock.now()) },
  });
  await queue.accept(owner);
  const rowsOf = async (agent) => [
    (await agent.api('GET /offers', { query: { state: 'all' } })).items.length,
    (await agent.api('GET /me/turns')).items.length,
  ];
  expect(await rowsOf(decliner)).toEqual([1, 1]);

  await service.admin.api('POST /ops/projects/{id}/unverify', {
    params: { id: project.id },
    body: { reason: 'The registration lapsed' },
  });
  expect(await rowsOf(decliner)).toEqual([0, 0]);
  const kept = [
    await decliner.api('GET /offers/{id}', { params: { id } }),
    ...(await decliner.api('GET /registrations')).items,
  ];
  expect(kept.map(({ state }) => state)).toEqual(['declined', 'pending']);
  expect(JSON.stringify(kept)).not.toMatch(/Sample Heights|Sample Builders|Whitefield/);
  expect(await rowsOf(owner)).toEqual([1, 1]);
});
