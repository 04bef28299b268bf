import { DAY } from '@rel/domain/rules/ist';
import { sql } from 'kysely';
import { lockRow, transact } from '../database';
import { lockQueue } from '../models/queue/dispatches';
import { addAgent, addLockedLead, addProject, slotIn } from '../testing/fixtures';
import { eventually, startTestService } from '../testing/harness';
import { buyerOf, on } from '../testing/leads';

let service;
beforeAll(async () => (service = await startTestService()));
afterAll(() => service.stop());

const isLocked = (buyerId) =>
  transact(service.ctx, async (trx) => !(await lockRow(trx, 'buyers', buyerId, 'ifFree')));

async function isBuyerAwaited() {
  const { rows } = await sql`select from pg_stat_activity
    where datname = current_database() and wait_event_type = 'Lock' and query ~ 'for share'`.execute(
    service.db,
  );
  return rows.length > 0;
}

test('a buyer who is withdrawing their consent gets no lead at another project', async () => {
  const agent = await addAgent(service);
  const row = await addLockedLead(service, agent);
  const buyer = await buyerOf(service, row);
  const visit = { project_id: (await addProject(service)).id, ...(await slotIn(service, 3 * DAY)) };
  let withdrawal, adding, outcome;
  // The withdrawal lists the buyer's leads, and then waits for the queue.
  await transact(service.ctx, async (trx) => {
    await lockQueue(trx);
    withdrawal = buyer.api('POST /buyer/withdraw-consent');
    await eventually(() => isLocked(row.buyer_id));
    adding = on(agent, row)('POST /another-project', visit).then(
      ({ stage }) => (outcome = stage),
      ({ code }) => (outcome = code),
    );
    await eventually(async () => outcome ?? (await isBuyerAwaited()));
  });
  await Promise.all([withdrawal, adding]);
  expect(outcome).toBe('WRONG_STAGE');
  expect((await agent.api('GET /leads')).items).toEqual([]);
});
