import { setTimeout as sleep } from 'node:timers/promises';
import { sql } from 'kysely';
import { AnswersUnderWay } from '../services/queue/answersUnderWay';
import { expireOffers } from '../services/queue/expiry';
import { eventually, refusal } from '../testing/harness';
import { addQueuedAgents, withQueueService } from '../testing/queueFixtures';

let service, queue;
withQueueService((...given) => ([service, queue] = given));

const ANSWERS = [
  ['accept', 'accepted'],
  ['decline', 'declined'],
];

/** An offer on a running clock, to the first of these agents, for whom a miss would be the third. */
async function offerAmong(count) {
  await service.clock.set(await service.clock.now());
  const agents = await addQueuedAgents(service, count);
  await sql`update agents set misses = 2 where id = ${agents[0].id}`.execute(service.db);
  const lead = await queue.visit();
  return { agents, agent: agents[0], lead, offer: await queue.offerOf(agents[0]) };
}

/** Moves the deadline to just after the answer's arrival, so that no test races a real one. */
async function passDeadline(db, { id }) {
  await eventually(() => service.ctx.answers.cameInTime(id, 0));
  await sleep(100);
  await sql`update offers set expires_at = app_now() where id = ${id}`.execute(db);
  await sleep(5);
}

/** Sends an answer while a transaction holds the agent's row, and runs `meanwhile` in it after the deadline. */
async function answerHeldUp(agent, offer, verb, meanwhile) {
  let answer;
  await service.db.transaction().execute(async (holder) => {
    await sql`select from agents where id = ${agent.id} for update`.execute(holder);
    answer = agent.api(`POST /offers/{id}/${verb}`, { params: { id: offer.id }, body: {} });
    await passDeadline(holder, offer);
    await meanwhile(holder);
  });
  return answer;
}

/** The holder is the sweep of another process, which knows nothing of this one's answers. */
async function sweepElsewhere(holder) {
  const db = Object.assign(holder, { transaction: () => ({ execute: (work) => work(holder) }) });
  expect(await expireOffers({ ...service.ctx, db, answers: new AnswersUnderWay() })).toBe(0);
}

test.each(ANSWERS)(
  '%s in time wins from behind a held row or the embedded connection',
  async (verb, state) => {
    const { agent, lead, offer } = await offerAmong(2);
    let sweep;
    await answerHeldUp(agent, offer, verb, () => void (sweep = expireOffers(service.ctx)));
    await sweep;
    expect((await queue.trail(lead)).offers[0]).toMatchObject({ state, missed: false });
    expect(await queue.status(agent)).toMatchObject({ taking_leads: true, misses: 0 });
  },
);

test.each(ANSWERS)('%s in time wins over the sweep of another process', async (verb, state) => {
  const { agent, lead, offer } = await offerAmong(1);
  await answerHeldUp(agent, offer, verb, sweepElsewhere);
  expect((await queue.trail(lead)).offers).toMatchObject([{ state, missed: false }]);
  expect((await queue.status(agent)).misses).toBe(0);
});

test.each(ANSWERS)('%s in time is no miss when the lead has gone to the next agent', async (verb) => {
  const { agents, agent, lead, offer } = await offerAmong(2);
  expect((await refusal(answerHeldUp(agent, offer, verb, sweepElsewhere))).code).toBe('OFFER_EXPIRED');
  expect((await queue.trail(lead)).offers).toMatchObject([
    { state: 'expired', missed: false },
    { state: 'pending', agent_id: agents[1].id },
  ]);
  expect((await queue.status(agent)).misses).toBe(0);
});

test.each(ANSWERS)(
  '%s after the deadline is refused and is a miss, though the lead still waits',
  async (verb) => {
    const { agent, lead, offer } = await offerAmong(1);
    await sql`update offers set expires_at = app_now() where id = ${offer.id}`.execute(service.db);
    await sleep(100);
    const answer = agent.api(`POST /offers/{id}/${verb}`, { params: { id: offer.id }, body: {} });
    expect((await refusal(answer)).code).toBe('OFFER_EXPIRED');
    expect((await queue.trail(lead)).offers).toMatchObject([{ state: 'expired', missed: true }]);
    expect(await queue.status(agent)).toMatchObject({ taking_leads: false, off_reason: 'misses' });
  },
);
