import { MINUTE, SECOND } from '@rel/domain/rules/ist';
import { prepareOfferTexts } from '../services/queue/offerTexts';
import { WHITEFIELD } from '../testing/fixtures';
import { eventually } from '../testing/harness';
import { addQueuedAgent, switchOff, switchOn, withQueueService } from '../testing/queueFixtures';

let service, queue;
withQueueService((...given) => ([service, queue] = given));

const textsTo = ({ phone }, kind) => service.sms.filter((text) => text.to === phone && text.kind === kind);
const waiting = () => service.db.selectFrom('deliveries').select('id').where('channel', '=', 'sms').execute();
const staffDo = (action, { id }) =>
  service.admin.api(`POST /ops/agents/{id}/${action}`, { params: { id }, body: { reason: 'Sample' } });

/** Looks as two more processes would, and then counts the offer's texts. */
async function countAfterLooking({ id }) {
  await Promise.all([prepareOfferTexts(service.ctx), prepareOfferTexts(service.ctx)]);
  return (await service.db.selectFrom('texts').select('id').where('offer_id', '=', id).execute()).length;
}

async function offered() {
  const agent = await addQueuedAgent(service);
  const lead = await queue.visit();
  return { agent, lead, offer: await queue.offerOf(agent) };
}

async function missThree(agent) {
  await switchOn(agent);
  for (let n = 0; n < 3; n++) {
    await agent.api('PUT /me/location', { body: WHITEFIELD });
    await queue.visit();
    await queue.wait(61);
  }
}

test('an offer that no device acknowledges is texted after 10 seconds, once', async () => {
  const { agent, offer } = await offered();
  await queue.wait(9);
  expect(await countAfterLooking(offer)).toBe(0);
  await queue.wait(1);
  expect((await eventually(() => textsTo(agent, 'offer')[0])).text).toBe(
    `Real Estate Lead: earn about Rs ${offer.est_earning} at Sample Heights. Answer within 50 sec: ${service.url}/open`,
  );
  await queue.wait(5);
  expect(await prepareOfferTexts(service.ctx)).toEqual([]);
  expect(textsTo(agent, 'offer')).toHaveLength(1);
});

test('of many looks at once, one gets the text', async () => {
  const { agent, offer } = await offered();
  await service.clock.advance(10 * SECOND);
  const looks = await Promise.all([1, 2, 3, 4].map(() => prepareOfferTexts(service.ctx)));
  await eventually(() => looks.flat().length + textsTo(agent, 'offer').length === 1);
  expect(await countAfterLooking(offer)).toBe(1);
});

test.each([
  [
    'was acknowledged',
    10,
    ({ agent, offer }) => agent.api('POST /offers/{id}/shown', { params: { id: offer.id } }),
  ],
  ['was accepted', 10, ({ agent }) => queue.accept(agent)],
  ['was declined', 10, ({ agent }) => queue.decline(agent)],
  ['was withdrawn', 10, ({ lead }) => queue.ops('withdraw', lead)],
  ['has under 20 seconds left', 41, () => undefined],
  ['has expired', 61, () => undefined],
])('an offer that %s is not texted', async (_name, seconds, act) => {
  const given = await offered();
  await act(given);
  await queue.wait(seconds);
  expect(await countAfterLooking(given.offer)).toBe(0);
});

test('three misses and a suspension are texted, and switching off by choice is not', async () => {
  const agent = await addQueuedAgent(service);
  await switchOff(agent);
  await missThree(agent);
  expect((await eventually(() => textsTo(agent, 'switched_off')[0])).text).toContain(`${service.url}/open`);
  await switchOn(agent);
  await staffDo('suspend', agent);
  await eventually(async () => !(await waiting()).length);
  expect([textsTo(agent, 'switched_off').length, textsTo(agent, 'suspended').length]).toEqual([1, 1]);
});

test('after an outage of SMS, an agent is told nothing that is no longer true', async () => {
  const { send } = service.ctx.sms;
  service.ctx.sms.send = () => Promise.reject(new Error('Refused'));
  const { agent, offer } = await offered();
  await queue.wait(10);
  await eventually(async () =>
    (await service.admin.api('GET /ops/texts/failed')).items.some(
      ({ kind, problem }) => kind === 'offer' && problem === 'unsent',
    ),
  );
  await agent.api('POST /offers/{id}/decline', { params: { id: offer.id } });
  await missThree(agent);
  expect(await waiting()).toHaveLength(1);
  await switchOn(agent);
  expect(await waiting()).toEqual([]);
  await staffDo('suspend', agent);
  await staffDo('restore', agent);
  expect(await waiting()).toEqual([]);

  service.ctx.sms.send = send;
  await queue.wait(MINUTE / SECOND);
  expect(service.sms.filter(({ to }) => to === agent.phone)).toEqual([]);
});
