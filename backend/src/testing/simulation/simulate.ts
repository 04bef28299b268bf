import assert from 'node:assert/strict';
import { millis } from '@rel/domain/rules/ist';
import { sql } from 'kysely';
import { createLog } from '../../config/log';
import { openPostgres } from '../../database/postgres';
import { seededRandom } from '../crowd';
import { createPostgresDatabase, inMemoryEngine, POSTGRES_URL } from '../databases';
import { addAgent, addProject } from '../fixtures';
import { startTestService } from '../harness';
import { kmAway, settle } from '../queueFixtures';
import { movesOf } from './moves';
import { Rulebook } from './rulebook';

const AGENTS = 12;
const START = '2027-01-06T04:30:00.000Z';
const MAP_EDGE = kmAway(44).lat;

/** A city with a router that knows faster roads than the straight line, and nothing past the map's edge. */
async function buildWorld(seed) {
  const postgres = POSTGRES_URL ? await createPostgresDatabase() : null;
  const engine = postgres ? openPostgres(postgres.url, createLog('silent')) : await inMemoryEngine();
  const random = seededRandom(seed);
  const roadSeconds = (from, to) =>
    world.routerUp && from.lat < MAP_EDGE ? Math.round(Math.abs(from.lat - to.lat) * 13_000) : null;
  const routing = {
    status: () => 'ready',
    driveSeconds: async (sources, target) => sources.map((source) => roadSeconds(source, target)),
  };
  // No jobs: the simulation runs their work itself, after each step.
  const start = () =>
    startTestService({
      env: { DATABASE_URL: postgres?.url },
      engine: { ...engine, listen: async () => undefined, close: async () => undefined },
      gateways: { routing },
      jobs: [],
    });
  const world = {
    random,
    book: new Rulebook(millis(START), roadSeconds),
    service: await start(),
    routerUp: true,
    agents: [],
    projects: [],
    somewhere: () => kmAway(random() * 60 - 10),
    pass: (ms) => ((world.book.now += ms), world.service.clock.advance(ms)),
    restart: () => world.service.stop().then(async () => void (world.service = await start())),
    stop: () => world.service.stop().then(engine.close).then(postgres?.drop),
  };
  await world.service.clock.freeze(START);
  for (const km of [0, 15, 40]) world.projects.push(await addProject(world.service, kmAway(km)));
  while (world.agents.length < AGENTS) {
    const { id, phone } = await addAgent(world.service);
    world.agents.push({ id, phone, misses: 0 });
  }
  return world;
}

async function holdAgainstRules({ service, book, agents }) {
  const { rows } = await sql`select
    array(select id::text from agents where taking_leads order by queue_joined_at, id) as queue,
    (select json_object_agg(id, misses) from agents) as misses,
    (select coalesce(json_object_agg(id, agent_id), '{}') from leads where stage not in ('booked', 'lost')) as owners,
    (select coalesce(json_agg(offers order by seq), '[]') from offers where state = 'pending') as offers`.execute(
    service.db,
  );
  const { offers, ...standing } = rows[0];
  // The rules do not say in which order the offers of one instant are written.
  const written = ({ lead }) => offers.findIndex(({ lead_id }) => lead_id === lead.id);
  book.offers.sort((a, b) => a.deadline - b.deadline || written(a) - written(b));
  assert.deepEqual(
    {
      ...standing,
      offers: offers.map((one) => [
        one.lead_id,
        one.agent_id,
        millis(one.expires_at),
        one.drive_minutes,
        one.drive_approx,
      ]),
    },
    {
      queue: book.queue.map(({ id }) => id),
      misses: Object.fromEntries(agents.map(({ id, misses }) => [id, misses])),
      owners: Object.fromEntries(book.leads.map(({ id, owner }) => [id, owner?.id ?? null])),
      offers: book.offers.map(({ lead, agent, deadline, minutes, approx }) => [
        lead.id,
        agent.id,
        deadline,
        minutes,
        approx,
      ]),
    },
  );
  book.offers.forEach((offer, index) => (offer.id = offers[index].id));
}

/**
 * Drives the real services through seeded steps, and throws at the first one after which they differ
 * from the rulebook. Returns how often each move was made. `sabotage` is SQL that breaks a rule.
 */
export async function simulate({ seed, steps, sabotage = [] }) {
  const world = await buildWorld(seed);
  const moves = Object.entries(movesOf(world));
  const tickets = moves.flatMap((move) => Array.from({ length: move[1][0] * 2 }, () => move));
  const made = Object.fromEntries(moves.map(([name]) => [name, 0]));
  try {
    for (const statement of sabotage) await sql.raw(statement).execute(world.service.db);
    for (let step = 1; step <= steps;) {
      const [name, [, subjects, make]] = world.random.pick(tickets);
      const subject = world.random.pick(subjects());
      if (!subject) continue;
      try {
        await make(subject);
        await settle(world.service);
        world.book.settle();
        await holdAgainstRules(world);
      } catch (error) {
        const verdict = error instanceof assert.AssertionError ? 'broke a rule' : 'failed';
        throw new Error(`Seed ${seed}, step ${step} (${name}) ${verdict}: ${error.message}`, {
          cause: error,
        });
      }
      made[name]++;
      step++;
    }
    return made;
  } finally {
    await world.stop();
  }
}
