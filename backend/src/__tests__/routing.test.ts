import { once } from 'node:events';
import { createServer } from 'node:http';
import { json } from 'node:stream/consumers';
import { routingGateway } from '../gateways/routing';
import { addVisit } from '../testing/fixtures';
import { eventually } from '../testing/harness';
import { addQueuedAgent, kmAway, switchOff, withQueueService } from '../testing/queueFixtures';

let service, queue, valhalla, ROUTING_URL;
/** Seconds by latitude. Null is a place with no route, and a missing one is off the map. */
let roads, requests, intercept;

/** Replies in the shapes that Valhalla 3.9 gives. */
async function answer(request, response) {
  const body = await json(request);
  requests.push({ url: request.url, ...body });
  if (await intercept(response)) return;
  if (body.sources.some(({ lat }) => !roads.has(lat)))
    return void response
      .writeHead(400)
      .end('{"error_code":170,"error":"Locations are in unconnected regions"}');
  const rows = body.sources.map(({ lat }, from_index) => [{ from_index, to_index: 0, time: roads.get(lat) }]);
  response.end(JSON.stringify({ sources_to_targets: rows, units: 'kilometers' }));
}

withQueueService(
  (...given) => ([service, queue] = given),
  async () => {
    valhalla = createServer(answer).listen(0, '127.0.0.1');
    await once(valhalla, 'listening');
    ROUTING_URL = `http://127.0.0.1:${valhalla.address().port}`;
    return { env: { ROUTING_URL } };
  },
);

beforeEach(() => {
  [roads, requests, intercept] = [new Map(), [], () => false];
  service.ctx.routing = routingGateway({ ROUTING_URL }, service.ctx.log);
});

afterAll(() => valhalla.close().closeAllConnections());

function agentAt(km, seconds) {
  if (seconds !== undefined) roads.set(kmAway(km).lat, seconds);
  return addQueuedAgent(service, kmAway(km));
}

test('the road decides, not the straight line, and its time is rounded up', async () => {
  await agentAt(2, 3601);
  const byHighway = await agentAt(40, 3541);

  expect(await queue.trail(await queue.visit())).toMatchObject({
    skips: [{ drive_minutes: 61, drive_approx: false }],
    offers: [{ agent_id: byHighway.id, drive_minutes: 60, drive_approx: false }],
  });
  expect(await queue.status(byHighway)).toMatchObject({ project_in_reach: true });
  expect(requests.at(-1)).toMatchObject({
    url: '/sources_to_targets',
    costing: 'auto',
    targets: [{ lon: 77.75 }],
  });
});

test('a detour that the router knows of is the least that traffic takes', async () => {
  const agent = await agentAt(1, 1500);

  await queue.visit();

  expect(await queue.offerOf(agent)).toMatchObject({ drive_minutes: 25, traffic_minutes: 25 });
});

test('agents are asked about in queue order, a few at a time', async () => {
  for (let km = 1; km <= 12; km++) await agentAt(km, 600);

  await queue.visit();

  expect(requests.length).toBeGreaterThan(0);
  for (const { sources } of requests)
    expect(sources.map(({ lat }) => lat)).toEqual([1, 2, 3, 4, 5].map((km) => kmAway(km).lat));
});

test('an agent off the map or with no route gets the straight line, and spoils nobody else', async () => {
  await agentAt(30.1);
  await agentAt(31.1, null);
  await agentAt(3, 420);

  expect(await queue.trail(await queue.visit())).toMatchObject({
    skips: [
      { drive_minutes: 73, drive_approx: true },
      { drive_minutes: 75, drive_approx: true },
    ],
    offers: [{ drive_minutes: 7, drive_approx: false }],
  });
});

test.each([
  ['never answers', () => true],
  ['drops the connection', (response) => response.destroy()],
  ['answers 500', (response) => response.writeHead(500).end()],
  ['answers with a web page', (response) => response.end('<html>')],
  ['leaves out a source', (response) => response.end('{"sources_to_targets":[]}')],
])('a router that %s gives an approximate offer, and is left alone for a while', async (_fault, fault) => {
  const agent = await agentAt(5.1, 60);
  intercept = fault;

  await queue.visit();

  expect(await queue.offerOf(agent)).toMatchObject({ drive_minutes: 13, drive_approx: true });
  expect(service.ctx.routing.status()).toBe('resting');
});

test('what changes while the router thinks is checked before the offer, and nothing is locked meanwhile', async () => {
  const [leaver, mover, stayer] = [await agentAt(1, 60), await agentAt(2, 60), await agentAt(3, 60)];
  let release;
  const held = new Promise((resolve) => (release = resolve));
  let asked = false;
  service.ctx.routing.driveSeconds = async (sources) => {
    asked = true;
    await held;
    return sources.map(({ lat }) => roads.get(lat));
  };
  const lead = await addVisit(service);
  await eventually(() => asked);

  await Promise.all([switchOff(leaver), mover.api('PUT /me/location', { body: kmAway(45) })]);
  release();

  expect(await queue.holder(lead)).toBe(stayer.id);
});

test('a lead that waits because routing failed is tried again after a minute', async () => {
  const agent = await agentAt(40, null);
  const lead = await queue.visit();
  expect(await queue.holder(lead)).toBeNull();
  roads.set(kmAway(40).lat, 2400);

  await queue.wait(60);

  expect(await queue.holder(lead)).toBe(agent.id);
});
