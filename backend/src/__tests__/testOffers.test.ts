import { later, SECOND } from '@rel/domain/rules/ist';
import { runTestOffers } from '../services/queue/testOffers';
import { addAgent, WHITEFIELD } from '../testing/fixtures';
import { eventually, refusal } from '../testing/harness';
import { addQueuedAgent, addQueuedAgents, withQueueService } from '../testing/queueFixtures';

let service, queue;
withQueueService((...given) => ([service, queue] = given));

const locate = (agent) => agent.api('PUT /me/location', { body: WHITEFIELD });

async function receiveTest(agent) {
  await agent.api('POST /me/test-offer');
  await queue.wait(15);
  return queue.offerOf(agent);
}

test('a test offer comes once, 15 seconds later, by socket and push, to an agent who is not taking leads', async () => {
  const agent = await addAgent(service);
  await agent.api('PUT /me/push-token', { body: { token: 'a-device-token', platform: 'android' } });
  const socket = await agent.listen();
  const { sends_at } = await agent.api('POST /me/test-offer');
  expect(sends_at).toBe(later(await service.clock.now(), 15 * SECOND));
  await queue.wait(14.999);
  expect(await queue.offerOf(agent)).toBeUndefined();

  await service.clock.advance(1);

  const offer = await socket.next('offer.new');
  expect(offer).toMatchObject({ test: true, sent_at: sends_at, project: { name: 'Sample Residency' } });
  await eventually(() => service.pushes.find(({ data }) => data.id === offer.id));
  expect(await queue.offerOf(agent)).toEqual(offer);
  expect(await agent.api('GET /offers/{id}', { params: { id: offer.id } })).toEqual(offer);
  await queue.wait(61);
  expect(await socket.next('offer.expired')).toEqual({ id: offer.id });
  expect(await queue.offerOf(agent)).toBeUndefined();
  expect(socket.frames.filter(({ type }) => type === 'offer.new')).toHaveLength(1);
});

test('processes that find it due together send it once', async () => {
  const agent = await addAgent(service);
  const socket = await agent.listen();
  await agent.api('POST /me/test-offer');
  await service.clock.advance(15 * SECOND);

  await Promise.all([1, 2, 3].map(() => runTestOffers(service.ctx)));

  await agent.api('DELETE /me/test-offer');
  await socket.next('offer.withdrawn');
  expect(socket.frames.filter(({ type }) => type === 'offer.new')).toHaveLength(1);
});

test('it counts for nothing, and is nobody else’s to read', async () => {
  const [agent, other] = await addQueuedAgents(service, 2);
  const offer = await receiveTest(agent);
  const params = { id: offer.id };

  expect((await locate(agent)).offer).toEqual(offer);
  await agent.api('POST /offers/{id}/shown', { params });
  expect(await refusal(agent.api('POST /offers/{id}/accept', { params }))).toMatchObject({ status: 404 });
  expect(await refusal(other.api('GET /offers/{id}', { params }))).toMatchObject({ status: 404 });
  expect(await service.admin.api('GET /ops/board')).toMatchObject({ offer_count: 0 });
  expect((await agent.api('GET /offers', { query: { state: 'all' } })).items).toEqual([]);
  await queue.wait(61);
  expect(await queue.status(agent)).toMatchObject({ position: 1, misses: 0 });
  expect((await agent.api('GET /me/turns')).items).toEqual([]);
});

test('it can be called off before it is sent, and asking again starts the wait afresh', async () => {
  const agent = await addAgent(service);
  await agent.api('POST /me/test-offer');
  await agent.api('DELETE /me/test-offer');
  await queue.wait(15);
  expect(await queue.offerOf(agent)).toBeUndefined();

  const first = await receiveTest(agent);
  await agent.api('POST /me/test-offer');

  expect(await queue.offerOf(agent)).toBeUndefined();
  expect((await receiveTest(agent)).id).not.toBe(first.id);
});

test('a real offer comes through a test, and a test waits for a real one', async () => {
  const agent = await addQueuedAgent(service);
  await receiveTest(agent);

  const lead = await queue.visit();

  expect((await locate(agent)).offer).toMatchObject({ lead_id: lead.id, test: false });
  await receiveTest(agent);
  expect((await agent.api('GET /offers')).items).toMatchObject([{ test: false }]);
  await queue.decline(agent);
  expect(await queue.offerOf(agent)).toMatchObject({ test: true });
});
