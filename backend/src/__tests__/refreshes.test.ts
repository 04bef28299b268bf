import { ROUTES } from '@rel/domain/api/contract';
import { routeUrl } from '@rel/domain/client/http';
import { EVERY_AGENT, frame, publish, STAFF } from '../database';
import { eventually, startTestService } from '../testing/harness';
import { send } from '../testing/sampleCalls';
import { worldForWrites, write, WRITES } from '../testing/writes';

const VIEWERS = {
  owner: ['signed_in', 'agent'],
  agencyAdmin: ['agency_admin'],
  other: ['agent'],
  colleague: ['signed_in', 'staff', 'admin'],
};

/** What is new in these comes as a frame of its own. */
const OWN_FRAMES = {
  'GET /me/notices': 'notice.new',
  'GET /offers': 'offer.new',
  'GET /leads/{id}/messages': 'message.new',
};

/** What may change with no `data.stale`: the fields of a reply, or `true` for all of it. */
function excused(viewer, route, [who, written]) {
  // Every phone shows a rank, and would fetch it after every visit in the city.
  if (route === 'GET /leaderboard' && viewer !== 'owner') return true;
  if (route === 'GET /leaderboard' && written.includes('/ops/agents/')) return true;
  // They come as `queue.changed`.
  if (route === 'GET /me/queue' && written !== 'PUT /me/location') return ['position', 'size'];
  if (sockets[viewer].frames.some(({ type }) => type === OWN_FRAMES[route])) return true;
  // Staff read a chat as a record, and do not follow it.
  if (route === 'GET /ops/leads/{id}/messages' && /\/(messages|project-cards)$/.test(written)) return true;
  // The phone itself reports it, and does not show it.
  if (route.startsWith('GET /offers')) return ['shown_at'];
  // Thousands arrive each minute. The phone knows its own, and the board is refreshed on a timer.
  if (written === 'PUT /me/location' && [who, 'colleague'].includes(viewer)) return true;
  // Each read of it is logged, so it is read only when asked for.
  if (route === 'GET /ops/invoices/{id}/payee') return true;
  return [];
}

let service, world, sockets, replies;

const READS = Object.entries(VIEWERS).flatMap(([viewer, access]) =>
  Object.keys(ROUTES)
    .filter((route) => route.startsWith('GET') && access.includes(ROUTES[route].access))
    // A download is not on a screen.
    .filter((route) => ROUTES[route].reply !== 'raw')
    // A report is read again on a timer.
    .filter((route) => !route.includes('/ops/reports/'))
    // The world's leads, bookings and offers are the owner's.
    .filter((route) => viewer !== 'other' || !/(leads|bookings|invoices|offers)\/\{id\}/.test(route))
    .map((route) => ({ viewer, route })),
);

async function read({ viewer, route }) {
  const input = { params: { id: world.ids[/([\w-]+)\/\{id\}/.exec(route)?.[1]] } };
  const bearer = world[viewer].tokens().access_token;
  const { status, text } = await send(service.url, route, { ...input, bearer });
  expect(`${route} ${status}`).toMatch(/ (200|403|404|409)$/);
  return [`${viewer} ${routeUrl('', route, input)}`, { viewer, route, data: JSON.parse(text).data }];
}

/** By viewer and address. The clock is stopped, so signed links and server times stay the same. */
async function readEverything() {
  // Last, since the other reads add looks at phones to it.
  const log = READS.find(({ route }) => route === 'GET /ops/log');
  return new Map([...(await Promise.all(READS.filter((one) => one !== log).map(read))), await read(log)]);
}

/** Resolves once every socket has had all the frames that came before. */
async function flushFrames(marker) {
  await publish(
    service.db,
    [STAFF, EVERY_AGENT].map((audience) => frame(audience, 'data.stale', { routes: [marker] })),
  );
  await eventually(() => Object.keys(VIEWERS).every((viewer) => namedTo(viewer).includes(marker)));
}

const namedTo = (viewer) =>
  sockets[viewer].frames.flatMap(({ type, data }) => (type === 'data.stale' ? data.routes : []));

beforeAll(async () => {
  service = await startTestService();
  world = await worldForWrites(service);
  sockets = {};
  for (const viewer of Object.keys(VIEWERS)) sockets[viewer] = await world[viewer].listen();
  replies = await readEverything();
  await flushFrames('start');
});
afterAll(() => service.stop());

test.each(WRITES.map((step, index) => [index, step[1], step]))(
  '%i: %s names each reply that it changes, to each viewer',
  async (index, _route, step) => {
    for (const socket of Object.values(sockets)) socket.frames.length = 0;
    const before = replies;
    await write(service, world, step);
    [replies] = await Promise.all([readEverything(), flushFrames(`after ${index}`)]);

    const changed = [...replies].flatMap(([address, { viewer, route, data }]) => {
      const excuse = excused(viewer, route, step);
      if (excuse === true || !before.has(address)) return [];
      const [was, is] = [before.get(address).data, data].map((reply) =>
        JSON.stringify(reply, (field, value) => (excuse.includes(field) ? undefined : value)),
      );
      return was === is ? [] : [{ viewer, route }];
    });
    // These reads log looks at phones, and the frames for those follow the marker.
    await eventually(() => {
      const unnamed = changed.filter(({ viewer, route }) => !namedTo(viewer).includes(route));
      expect(unnamed).toEqual([]);
      return true;
    }, 5000);
  },
);
