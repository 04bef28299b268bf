import { DAY, istDay, later } from '@rel/domain/rules/ist';
import { sql } from 'kysely';
import pg from 'pg';
import { addProject, addVisit, freshPhone } from '../testing/fixtures';
import { eventually } from '../testing/harness';
import { launch } from '../testing/processes';
import { addQueuedAgents, kmAway, withQueueService } from '../testing/queueFixtures';

let service, queue;
withQueueService((...given) => ([service, queue] = given));

const offerTo = (agent, withinMs) =>
  eventually(async () => (await agent.api('GET /offers')).items[0], withinMs);
const retries = () => service.logLines.filter((line) => line.includes('transaction retried'));

/** Runs `work` while a transaction from outside the service holds this row. */
async function holding(table, id, work) {
  const outside = new pg.Client(service.ctx.settings.DATABASE_URL);
  await outside.connect();
  try {
    await outside.query('begin');
    await outside.query(`select from ${table} where id = $1 for update`, [id]);
    return await work();
  } finally {
    await outside.end();
  }
}

test("while the front agent's row is held others get offers, and the agent keeps their place", async () => {
  const [front, next] = await addQueuedAgents(service, 2);
  const waiting = await holding('agents', front.id, async () => {
    const lead = await addVisit(service);
    expect((await offerTo(next, 8000)).lead_id).toBe(lead.id);
    const second = await addVisit(service);
    await eventually(
      async () =>
        (
          await service.db
            .selectFrom('dispatches')
            .select('state')
            .where('lead_id', '=', second.id)
            .executeTakeFirst()
        ).state === 'waiting',
    );
    expect((await queue.status(front)).position).toBe(1);
    return second;
  });
  expect((await offerTo(front)).lead_id).toBe(waiting.id);
});

test("a held agent's location updates give other users no error", async () => {
  const [front, next] = await addQueuedAgents(service, 2);
  let updates;
  await holding('agents', front.id, async () => {
    updates = Promise.allSettled(
      Array.from({ length: 12 }, (_, km) => front.api('PUT /me/location', { body: kmAway(km) })),
    );
    expect(await next.api('PUT /me/location', { body: kmAway(1) })).toMatchObject(kmAway(1));
    const lead = await addVisit(service);
    expect((await offerTo(next)).lead_id).toBe(lead.id);
  });
  expect((await updates).filter(({ reason }) => reason && reason.code !== 'BUSY')).toEqual([]);
});

const FREEZE_WITH_QUEUE_LOCK = `
  import { createLog } from './backend/src/config/log';
  import { openPostgres } from './backend/src/database/postgres';
  import { advisoryLock } from './backend/src/database/locks';
  await openPostgres(process.argv[1], createLog('silent')).db.transaction().execute(async (trx) => {
    await advisoryLock(trx, 'queue');
    console.log('locked');
    process.kill(process.pid, 'SIGSTOP');
  });`;

test("a process frozen with the queue's lock stops offers for under 10 s, and /health says so", async () => {
  const [agent] = await addQueuedAgents(service, 1);
  const health = async () => (await fetch(`${service.url}/health`)).status;
  const node = ['--import', 'tsx', '--input-type', 'module', '--eval', FREEZE_WITH_QUEUE_LOCK];
  const frozen = launch(process.execPath, [...node, service.ctx.settings.DATABASE_URL]);
  try {
    await eventually(() => frozen.output().includes('locked'));
    await Promise.all([
      addVisit(service),
      offerTo(agent, 10_000),
      eventually(async () => (await health()) === 503, 10_000),
    ]);
    await eventually(async () => (await health()) === 200);
  } finally {
    await frozen.kill('SIGKILL');
  }
});

test('a transaction that waits too long for a row is retried, and the log says so', async () => {
  const [project, before] = [await addProject(service), retries().length];
  let edit;
  await holding('projects', project.id, async () => {
    edit = service.admin.api('PATCH /ops/projects/{id}', { params: { id: project.id }, body: { score: 70 } });
    await eventually(() => retries().length > before);
  });
  expect((await edit).score).toBe(70);
});

test('registering a client while the project is unverified does not deadlock', async () => {
  const agent = (await addQueuedAgents(service, 1))[0];
  const expected_visit = istDay(later(await service.clock.now(), DAY));
  const project = await addProject(service);
  await queue.visit({ project });
  const blocked = async (count) => {
    const { rows } = await sql`select from pg_stat_activity
      where datname = current_database() and wait_event_type = 'Lock'`.execute(service.db);
    return rows.length >= count;
  };
  // Both wait for the agent's row, the registration first, which is the order that can deadlock.
  const calls = [];
  await holding('agents', agent.id, async () => {
    const body = { buyer_name: 'Sample', buyer_phone: freshPhone(), project_id: project.id, expected_visit };
    calls.push(agent.api('POST /registrations', { body }));
    await eventually(() => blocked(1));
    calls.push(
      service.admin.api('POST /ops/projects/{id}/unverify', {
        params: { id: project.id },
        body: { reason: 'Lapsed' },
      }),
    );
    await eventually(() => blocked(2));
  });
  expect((await Promise.allSettled(calls))[1].value).toMatchObject({ verified: false });
  expect(retries().filter((line) => /deadlock|40P01/.test(line))).toEqual([]);
});
