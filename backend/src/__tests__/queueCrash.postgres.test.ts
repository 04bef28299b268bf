import { DAY, HOUR, later } from '@rel/domain/rules/ist';
import { sql } from 'kysely';
import { startScratchPostgres } from '../../../scripts/postgres';
import { inParallel, listenAs, seededRandom, seederFor, send } from '../testing/crowd';
import { addProject, WHITEFIELD } from '../testing/fixtures';
import { eventually } from '../testing/harness';
import { freshInstallation, startServe } from '../testing/processes';

const AGENTS = 60;
const WAVE = 30;

let postgres, installation, env, seeder, servers, agents, adminToken, project;

const rows = async (query) => (await query.execute(seeder.db)).rows;

async function addVisits(count, urlOf) {
  const ids = [];
  await inParallel(await seeder.addBuyers(count), 6, async (buyer_id, index) => {
    const start = later(Date.now(), DAY);
    const body = {
      buyer_id,
      project_id: project.id,
      visit_slot_start: start,
      visit_slot_end: later(start, HOUR),
    };
    const { data } = await send(urlOf(index), adminToken, 'POST /ops/leads', body);
    if (data) ids.push(data.id);
  });
  return ids;
}

beforeAll(async () => {
  postgres = await startScratchPostgres();
  installation = await freshInstallation({ postgres: false });
  env = { ...installation.env, DATABASE_URL: postgres.url, OFFER_SECONDS: '1' };
  servers = await Promise.all([1, 2, 3].map(() => startServe(env)));
  seeder = seederFor(env);
  agents = await seeder.queueAgents(Array.from({ length: AGENTS }, () => WHITEFIELD));
  adminToken = await seeder.adminToken();
  project = await addProject(seeder);
}, 120_000);

afterAll(async () => {
  await seeder?.close();
  await installation?.remove();
  postgres?.remove();
});

test('three processes offer in strict turn order, each to a socket that any of them holds', async () => {
  await sql`update clock set frozen_at = app_now()`.execute(seeder.db);
  const received = new Map();
  const sockets = await Promise.all(
    agents.map(({ id, token }, index) =>
      listenAs(
        servers[index % 3].url,
        token,
        ({ type, data }) => type === 'offer.new' && received.set(id, data.id),
      ),
    ),
  );

  await addVisits(WAVE, (index) => servers[index % 3].url);
  await eventually(() => received.size === WAVE);

  const offers = await rows(sql`select id, agent_id from offers order by seq`);
  expect(offers.map(({ agent_id }) => agent_id)).toEqual(agents.slice(0, WAVE).map(({ id }) => id));
  expect(offers.map(({ agent_id }) => received.get(agent_id))).toEqual(offers.map(({ id }) => id));
  for (const socket of sockets) socket.terminate();
  await sql`update clock set frozen_at = null`.execute(seeder.db);
});

test('races, a killed process and a crashed database leave one owner, no stuck lead and every accept', async () => {
  const random = seededRandom(3);
  const anyUrl = () => random.pick(servers).url;
  const asAgent = (agentId, route, body) =>
    send(anyUrl(), agents.find(({ id }) => id === agentId).token, route, body);
  const asStaff = (route) => send(anyUrl(), adminToken, route);
  const [acknowledged, serverErrors, handled] = [[], [], new Set()];
  let mood = 'unruly';

  async function race({ id, agent_id, lead_id, expires_at }) {
    const accept = async () => {
      const reply = await asAgent(agent_id, `POST /offers/${id}/accept`);
      if (reply.success) acknowledged.push({ lead_id, agent_id });
      return reply;
    };
    const decline = () => asAgent(agent_id, `POST /offers/${id}/decline`);
    const withdraw = () => asStaff(`POST /ops/leads/${lead_id}/withdraw`);
    const atTheDeadline = () => eventually(() => Date.now() >= Date.parse(expires_at) - 10).then(accept);
    const races = [
      [accept, accept],
      [accept, decline],
      [withdraw, accept],
      [decline, withdraw],
      [atTheDeadline],
      [],
    ];
    const replies = await Promise.all((mood === 'calm' ? [accept] : random.pick(races)).map((act) => act()));
    serverErrors.push(...replies.filter(({ status }) => status === 500));
  }

  /** One round of what people do: answer offers, offer paused leads again, and switch back on. */
  const racing = [];
  async function playRound() {
    const { data: board } = await asStaff('GET /ops/board');
    for (const offer of board?.offers.filter(({ id }) => !handled.has(id)) ?? []) {
      handled.add(offer.id);
      racing.push(race(offer));
    }
    for (const { lead_id, state } of board?.waiting ?? [])
      if (state === 'withdrawn') await asStaff(`POST /ops/leads/${lead_id}/offer-again`);
    const body = { taking_leads: true, location: WHITEFIELD };
    for (const { id } of board ? agents : [])
      if (!board.queue.some((agent) => agent.id === id)) await asAgent(id, 'PUT /me/taking-leads', body);
  }

  /** Strikes while visits are being created and answers are under way. */
  const created = [];
  async function playThrough(strike) {
    const wave = addVisits(WAVE, anyUrl).then((ids) => created.push(...ids));
    const [offersBefore, acceptsBefore] = [handled.size, acknowledged.length];
    const underWay = () => handled.size >= offersBefore + 10 && acknowledged.length > acceptsBefore;
    await eventually(() => playRound().then(underWay), 60_000);
    await strike();
    await wave;
  }

  await playThrough(() => servers.pop().kill('SIGKILL'));
  await playThrough(() => {
    postgres.stop('immediate');
    postgres.start();
  });
  servers.push(await startServe(env));
  await playThrough(() => servers.shift().kill('SIGKILL'));

  mood = 'calm';
  const unowned = () => rows(sql`select id from leads where stage <> 'locked'`);
  await eventually(() => playRound().then(async () => expect(await unowned()).toEqual([]) ?? true), 60_000);
  await Promise.all(racing);

  const owners = await rows(sql`select id as lead_id, agent_id from leads`);
  const accepted = await rows(
    sql`select lead_id, agent_id from offers where state = 'accepted' order by lead_id`,
  );
  expect(owners.map(({ lead_id }) => lead_id)).toEqual(expect.arrayContaining(created));
  expect(owners).toEqual(expect.arrayContaining(acknowledged));
  expect(accepted).toEqual(owners.toSorted((a, b) => (a.lead_id < b.lead_id ? -1 : 1)));
  expect(
    await rows(
      sql`select lead_id from stage_changes where stage = 'locked' group by lead_id having count(*) > 1`,
    ),
  ).toEqual([]);
  expect(await rows(sql`select id from offers where state = 'pending'`)).toEqual([]);
  expect(await rows(sql`select distinct state from offers order by state`)).toEqual(
    ['accepted', 'declined', 'expired', 'withdrawn'].map((state) => ({ state })),
  );
  expect(serverErrors).toEqual([]);
}, 180_000);
