import { randomUUID } from 'node:crypto';
import { createClient } from '@rel/domain/client/http';
import { HOUR, later } from '@rel/domain/rules/ist';
import { addAgent, addBuyer, addLockedLead, addProject, slotIn } from '../testing/fixtures';
import { refusal } from '../testing/harness';
import {
  addQueuedAgent,
  addQueuedAgents,
  kmAway,
  switchOff,
  switchOn,
  withQueueService,
} from '../testing/queueFixtures';
import { doneWithCode } from '../testing/leads';
import { advanceLead } from '../workflows/advanceLead';

let service, queue;
withQueueService((...given) => ([service, queue] = given));

const asStaff = (route, { id }, body = {}) => service.admin.api(route, { params: { id }, body });
const refusedCode = async (...call) => (await refusal(queue.ops(...call))).code;

test('the board shows the queue in order, pending offers and waiting leads, and says when it changes', async () => {
  const socket = await service.admin.listen();
  const [first, second] = await addQueuedAgents(service, 2);
  const since = await service.clock.now();
  const waiting = await queue.visit({ project: await addProject(service, kmAway(40)) });
  const offered = await queue.visit();

  expect(await service.admin.api('GET /ops/board')).toMatchObject({
    queue: [
      { id: first.id, position: 1, has_offer: true },
      { id: second.id, position: 2, has_offer: false },
    ],
    offers: [{ lead_id: offered.id, agent_id: first.id, shown_at: null }],
    waiting: [{ lead_id: waiting.id, since, reasons: ['too_far'] }],
    queue_size: 2,
    offer_count: 1,
    waiting_count: 1,
  });
  await socket.next('data.stale', ({ routes }) => routes.includes('GET /ops/board'));
});

test('a withdrawn lead pauses until it is offered again, and its agent keeps their place', async () => {
  const [first, second] = await addQueuedAgents(service, 2);
  const lead = await queue.visit();

  await queue.ops('withdraw', lead);
  expect(await queue.trail(lead)).toMatchObject({
    dispatch: { state: 'withdrawn' },
    offers: [{ state: 'withdrawn' }],
  });

  await queue.ops('offer-again', lead);
  await queue.ops('offer-again', lead);
  expect((await queue.trail(lead)).offers).toMatchObject([{}, { agent_id: second.id, state: 'pending' }]);
  expect(await queue.status(first)).toMatchObject({ position: 1 });

  await queue.ops('withdraw', lead);
  await queue.ops('new-slot', lead, await slotIn(service, 5 * HOUR));
  expect((await queue.trail(lead)).dispatch.state).toBe('withdrawn');
});

test('a new round includes those who missed it, but not those who declined', async () => {
  const [decliner, sleeper] = await addQueuedAgents(service, 2);
  const lead = await queue.visit();
  await queue.decline(decliner);
  await queue.wait(61);
  expect(await queue.holder(lead)).toBeNull();

  await queue.ops('new-round', lead);

  expect(await queue.holder(lead)).toBe(sleeper.id);
});

test('a new slot replaces a pending offer, so that nobody accepts the old time', async () => {
  const [first] = await addQueuedAgents(service, 2);
  const lead = await queue.visit();
  const slot = await slotIn(service, 5 * HOUR);

  await queue.ops('new-slot', lead, slot);

  expect(await queue.offerOf(first)).toMatchObject(slot);
  expect((await queue.trail(lead)).offers).toMatchObject([{ state: 'withdrawn' }, { state: 'pending' }]);
});

test('a slot in the past or one that ends first is refused, and the offer stands', async () => {
  const agent = await addQueuedAgent(service);
  const lead = await queue.visit();
  const { visit_slot_start } = await slotIn(service);

  const past = await refusal(queue.ops('new-slot', lead, await slotIn(service, -HOUR)));
  const backwards = await refusal(
    queue.ops('new-slot', lead, { visit_slot_start, visit_slot_end: later(visit_slot_start, -1) }),
  );

  expect([past, backwards].map(({ details }) => details[0].field)).toEqual([
    'visit_slot_start',
    'visit_slot_end',
  ]);
  expect((await queue.trail(lead)).offers).toMatchObject([{ agent_id: agent.id, state: 'pending' }]);
});

test('a released lead takes its notes and chat along, and its former agent keeps only their points', async () => {
  const former = await addQueuedAgent(service);
  const lead = await queue.visit();
  const params = { id: lead.id };
  const offer = await queue.offerOf(former);
  await queue.accept(former);
  await former.api('POST /leads/{id}/notes', {
    params,
    body: { id: randomUUID(), kind: 'visit', text: 'Wants a park view' },
  });
  await former.api('POST /leads/{id}/messages', {
    params,
    body: { id: randomUUID(), text: 'See you at the gate' },
  });
  await former.api('POST /leads/{id}/stage', { params, body: await doneWithCode(service, params) });
  const slot = await slotIn(service, 50 * HOUR);

  const body = { first_name: 'Sample', budget_max: 9_000_000, config_wanted: '3 BHK' };
  await service.admin.api('PUT /ops/buyers/{id}', { params: { id: lead.buyer_id }, body });
  await queue.ops('release', lead, slot);
  await queue.ops('new-round', lead);

  expect(await queue.holder(lead)).toBeNull();
  expect(await refusal(former.api('GET /leads/{id}', { params }))).toMatchObject({ status: 404 });
  expect(await refusal(former.api('POST /offers/{id}/accept', { params: { id: offer.id } }))).toMatchObject({
    code: 'LEAD_RELEASED',
  });
  expect((await former.api('GET /me/turns')).items).toMatchObject([{ outcome: 'accepted', lead_id: null }]);
  expect((await former.api('GET /me/notices')).items).toMatchObject([{ kind: 'lead', lead_id: null }]);
  expect((await former.api('GET /leaderboard')).items[0]).toMatchObject({ agent_id: former.id, points: 10 });

  const next = await addQueuedAgent(service);
  expect(await queue.offerOf(next)).toMatchObject({ config_wanted: '2 BHK', est_earning: offer.est_earning });
  expect(await queue.accept(next)).toMatchObject({ id: lead.id, ...slot });
  expect(JSON.stringify(await next.api('GET /leads/{id}/notes', { params }))).toContain('Wants a park view');
  expect(JSON.stringify(await next.api('GET /leads/{id}/messages', { params }))).toContain(
    'See you at the gate',
  );
});

test('closing a lead withdraws its offer and ends it', async () => {
  await addQueuedAgents(service, 2);
  const lead = await queue.visit();

  await queue.ops('close', lead, { reason: 'Buyer cancelled' });

  expect(await queue.trail(lead)).toMatchObject({
    stage: 'lost',
    lost_reason: 'Buyer cancelled',
    dispatch: null,
    offers: [{ state: 'withdrawn' }],
  });
  expect(await refusedCode('offer-again', lead)).toBe('LEAD_CLOSED');
});

test('an action that does not fit the lead says why', async () => {
  const agent = await addAgent(service);
  const slot = await slotIn(service);
  const own = await addLockedLead(service, agent, {
    buyer: await addBuyer(service, { source: 'agent_own' }),
  });

  expect(await refusedCode('withdraw', await addLockedLead(service, agent))).toBe('LEAD_TAKEN');
  expect(await refusedCode('release', own, slot)).toBe('OWN_CLIENT');
  expect(await refusedCode('release', await queue.visit(), slot)).toBe('LEAD_UNASSIGNED');
  expect(await refusedCode('withdraw', { id: randomUUID() })).toBe('NOT_FOUND');
});

test('taking a verification back pauses the leads on offer, until operations offers them again', async () => {
  const [, second] = await addQueuedAgents(service, 2);
  const lead = await queue.visit();

  await asStaff('POST /ops/projects/{id}/unverify', lead.project, { reason: 'Registration lapsed' });

  expect(await queue.trail(lead)).toMatchObject({
    dispatch: { state: 'unverified' },
    offers: [{ state: 'withdrawn' }],
  });
  expect(await refusedCode('offer-again', lead)).toBe('PROJECT_NOT_VERIFIED');
  await asStaff('POST /ops/projects/{id}/verify', lead.project, { checked_with_regulator: true });
  expect(await queue.holder(lead)).toBeNull();
  await queue.ops('offer-again', lead);
  expect(await queue.holder(lead)).toBe(second.id);
});

test('suspension ends tokens and sockets, and a restored agent signs in and starts at the back', async () => {
  const [agent] = await addQueuedAgents(service, 2);
  const socket = await agent.listen();

  const suspended = await asStaff('POST /ops/agents/{id}/suspend', agent, { reason: 'Complaint' });
  expect(suspended).toMatchObject({ status: 'suspended', suspended_reason: 'Complaint', located_at: null });
  await socket.closed;
  expect(await asStaff('POST /ops/agents/{id}/restore', agent)).toMatchObject({
    status: 'active',
    suspended_reason: null,
  });

  expect(await refusal(queue.status(agent))).toMatchObject({ status: 401 });
  const device = await service.signedIn(agent.phone);
  expect(await queue.status(device)).toMatchObject({ taking_leads: false, off_reason: 'suspended' });
  expect(await switchOn(device)).toMatchObject({ position: 2 });
});

test('agents are found by part of a name or by a number as people type it', async () => {
  const agent = await addAgent(service, { name: 'Sample 100% Rao', phone: '+918123456789' });
  const found = async (query) =>
    (await service.admin.api('GET /ops/agents', { query })).items.map(({ id }) => id);

  for (const q of ['rao', '%', '081234 56789', '+91 81234-56789', '34567'])
    expect(await found({ q })).toEqual([agent.id]);
  expect(await found({ q: 'rao', show: 'taking_leads' })).toEqual([]);
  expect(await found({ q: 'rao', show: 'suspended' })).toEqual([]);
});

test('a search of agents pages by name past those whom the filter refuses, and follows a change of name', async () => {
  const agents = [];
  for (const initial of 'GFEDCBA') agents.push(await addAgent(service, { name: `${initial} Sample Élan` }));
  for (const agent of [agents[0], agents[1], agents[6]]) await switchOn(agent);
  const initials = async (query) => {
    const { items, next_cursor } = await service.admin.api('GET /ops/agents', {
      query: { ...query, limit: 1 },
    });
    return (
      items.map(({ name }) => name[0]).join('') +
      (next_cursor ? await initials({ ...query, cursor: next_cursor }) : '')
    );
  };
  expect(await initials({ q: 'élan sam' })).toBe('ABCDEFG');
  expect(await initials({ q: 'ÉLAN', show: 'taking_leads' })).toBe('AFG');

  await agents[6].api('PATCH /me', { body: { name: 'Z Sample Élan' } });
  await agents[5].api('PATCH /me', { body: { name: 'B Sample' } });
  await agents[4].api('DELETE /me');
  expect(await initials({ q: 'élan' })).toBe('DEFGZ');
});

describe('a new slot', () => {
  const giveSlot = async (lead, hours) => queue.ops('new-slot', lead, await slotIn(service, hours * HOUR));

  test('asks again those who declined or missed the old one, and its reply names who has it', async () => {
    const [first, second] = await addQueuedAgents(service, 2);
    const lead = await queue.visit();
    await queue.decline(first, { reason: 'bad_time' });
    await queue.wait(61);

    expect((await giveSlot(lead, 5)).offers.at(-1)).toMatchObject({ agent_id: first.id, state: 'pending' });
    await queue.decline(first);
    expect(await queue.holder(lead)).toBe(second.id);
    await queue.decline(second);
    // The same slot again is not a new question.
    expect((await giveSlot(lead, 5)).dispatch.cause).toBe('Every agent in the queue was already offered it');
  });

  test('never asks an agent from whom it was released', async () => {
    const [decliner, former] = await addQueuedAgents(service, 2);
    const lead = await queue.visit();
    await queue.decline(decliner);
    await queue.accept(former);

    await queue.ops('release', lead, await slotIn(service, 5 * HOUR));
    expect(await queue.holder(lead)).toBe(decliner.id);
    await switchOff(decliner);

    expect((await giveSlot(lead, 6)).dispatch).toMatchObject({
      state: 'waiting',
      reasons: ['already_offered'],
    });
  });
});

test('Your turns says what became of each accepted lead', async () => {
  const agent = await addQueuedAgent(service);
  const project = await addProject(service);
  const endings = [
    (lead) => queue.ops('close', lead, { reason: 'Duplicate' }),
    async (lead) => queue.ops('release', lead, await slotIn(service, 5 * HOUR)),
    ({ id }) =>
      advanceLead(service.ctx, { id, agent_id: agent.id }, { stage: 'lost', reason: 'Not interested' }),
    () => undefined,
  ];

  for (const end of endings)
    await queue
      .visit({ project })
      .then(() => queue.accept(agent))
      .then(end);

  const { items } = await agent.api('GET /me/turns');
  expect(items.map(({ lead_fate }) => lead_fate)).toEqual(['held', 'lost', 'released', 'closed']);
});

test('a suspension is told only to whoever held a live sign-in, and only while it lasts', async () => {
  const agent = await addQueuedAgent(service);
  const refresh = (refresh_token) => service.anyone.api('POST /auth/refresh', { body: { refresh_token } });
  const gone = await service.signedIn(agent.phone);
  await gone.api('POST /auth/sign-out');
  const spent = (await service.signedIn(agent.phone)).tokens().refresh_token;
  await refresh((await refresh(spent)).refresh_token);
  const refused = [];
  const { api } = createClient(service.url, {
    read: agent.tokens,
    write: () => undefined,
    refused: (failure) => void refused.push(failure),
  });

  await asStaff('POST /ops/agents/{id}/suspend', agent, { reason: 'Complaint' });

  await refusal(api('GET /me'));
  expect(refused).toMatchObject([
    { status: 401, code: 'SUSPENDED', message: 'This account is suspended. Contact operations' },
  ]);
  const { refresh_token } = agent.tokens();
  for (const token of [gone.tokens().refresh_token, spent, `${refresh_token}x`])
    expect(await refusal(refresh(token))).toMatchObject({ status: 401, code: 'UNAUTHORIZED' });
  const { phone } = agent;
  await service.anyone.api('POST /auth/otp', { body: { phone } });
  const verify = service.anyone.api('POST /auth/verify', { body: { phone, code: service.lastCode(phone) } });
  expect(await refusal(verify)).toMatchObject({ status: 403, code: 'SUSPENDED' });
  await asStaff('POST /ops/agents/{id}/restore', agent);
  expect(await refusal(refresh(refresh_token))).toMatchObject({ code: 'UNAUTHORIZED' });
});
