import { SECOND } from '@rel/domain/rules/ist';
import { sql } from 'kysely';
import { transact } from '../database';
import { lockQueue } from '../models/queue/dispatches';
import { timeToNextDeadline } from '../models/queue/offers';
import { dispatchLeads } from '../services/queue/dispatcher';
import { expireOffers } from '../services/queue/expiry';
import { hasDueHours } from '../models/queue/offerHours';
import { turnOfferHours } from '../services/queue/offerHours';
import { runTestOffers } from '../services/queue/testOffers';
import { addAgent, addVisit, WHITEFIELD } from './fixtures';
import { startTestService } from './harness';

/** A point this many straight-line kilometres north of Whitefield. At 25 km/h, 25 km is the hour. */
export function kmAway(km) {
  return { lat: WHITEFIELD.lat + (km / 6371) * (180 / Math.PI), lng: WHITEFIELD.lng };
}

export function switchOn(agent, location = WHITEFIELD) {
  return agent.api('PUT /me/taking-leads', { body: { taking_leads: true, location } });
}

export function switchOff(agent) {
  return agent.api('PUT /me/taking-leads', { body: { taking_leads: false } });
}

/** A new agent at the back of the queue. */
export async function addQueuedAgent(service, location = WHITEFIELD, form = {}) {
  const agent = await addAgent(service, form);
  await switchOn(agent, location);
  return agent;
}

/** Does all the work that the queue's jobs have due, so that a test can also see what did not happen. */
export async function settle({ ctx }) {
  while (await hasDueHours(ctx.db)) await turnOfferHours(ctx);
  await runTestOffers(ctx);
  // The service's own sweep may hold an overdue offer for a moment.
  while (((await timeToNextDeadline(ctx.db)) ?? 0) < 0) await expireOffers(ctx);
  await dispatchLeads(ctx);
  await dispatchLeads(ctx, 'all');
}

function emptyQueue({ ctx, clock }) {
  return transact(ctx, async (trx) => {
    await lockQueue(trx);
    await sql`update agents set taking_leads = false, queue_joined_at = null`.execute(trx);
    await sql`update offers set state = 'withdrawn' where state = 'pending'`.execute(trx);
    await sql`update leads set stage = 'lost' where stage = 'offered'`.execute(trx);
    await sql`delete from dispatches`.execute(trx);
  }).then(() => clock.freeze());
}

/** Short ways to drive the queue in a test. Each returns once the queue has settled. */
function queueDriver(service) {
  const trail = async (lead) => {
    await settle(service);
    return service.admin.api('GET /ops/leads/{id}', { params: { id: lead.id } });
  };
  const settled = async (call) => {
    const reply = await call;
    await settle(service);
    return reply;
  };
  const offerOf = async (agent) => {
    await settle(service);
    return (await agent.api('GET /offers')).items[0];
  };
  const answer =
    (verb) =>
    async (agent, body = {}) => {
      const { id } = await offerOf(agent);
      return settled(agent.api(`POST /offers/{id}/${verb}`, { params: { id }, body }));
    };
  return {
    trail,
    offerOf,
    accept: answer('accept'),
    decline: answer('decline'),
    visit: (options = {}) => settled(addVisit(service, options)),
    holder: async (lead) =>
      (await trail(lead)).offers.find(({ state }) => state === 'pending')?.agent_id ?? null,
    status: (agent) => agent.api('GET /me/queue'),
    wait: (seconds) => settled(service.clock.advance(seconds * SECOND)),
    ops: (action, lead, body = {}) =>
      settled(service.admin.api(`POST /ops/leads/{id}/${action}`, { params: { id: lead.id }, body })),
  };
}

/** Gives a test file one service, with an empty queue and a stopped clock at the start of each test. */
export function withQueueService(receive, options = () => ({})) {
  let service;
  beforeAll(async () => {
    service = await startTestService(await options());
    receive(service, queueDriver(service));
  });
  beforeEach(() => emptyQueue(service));
  afterAll(() => service.stop());
}

/** This many new agents in Whitefield, in queue order. */
export async function addQueuedAgents(service, count) {
  const agents = [];
  while (agents.length < count) agents.push(await addQueuedAgent(service));
  return agents;
}
