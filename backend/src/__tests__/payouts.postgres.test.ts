import { sql } from 'kysely';
import { addApprovedInvoice, deciding, fillInSettings } from '../testing/bookings';
import { eventually, startTestService, userAt } from '../testing/harness';
import { addPayee, paidRow, sendReply, startRun } from '../testing/payouts';
import { freshInstallation, startServe } from '../testing/processes';

let installation, service;
beforeAll(async () => {
  installation = await freshInstallation();
  service = await startTestService({ env: installation.env, jobs: [] });
  await fillInSettings(service);
});
afterAll(async () => {
  await service.stop();
  await installation.remove();
});

const outcomes = async (calls) =>
  (
    await Promise.all(
      calls.map((call) =>
        call.then(
          () => 'done',
          ({ code }) => code,
        ),
      ),
    )
  ).sort();
const approved = (agent, body) => addApprovedInvoice(service, agent, body);
const allPaid = async (run) => {
  const now = await service.clock.now();
  return run.lines.map((line) => paidRow(line, now));
};

test('of simultaneous runs and payouts of one invoice, or payouts with one reference, one counts', async () => {
  const agent = await addPayee(service);
  for (let round = 0; round < 5; round++) {
    const invoice = await approved(agent);
    const calls = [
      startRun(service, [invoice]),
      deciding(service, invoice).pay(),
      startRun(service, [invoice]),
    ];
    expect((await outcomes(calls)).filter((outcome) => outcome === 'done')).toHaveLength(1);
    const pair = [await approved(agent), await approved(await addPayee(service))];
    expect(
      await outcomes(pair.map((one) => deciding(service, one).pay({ paid_ref: `RACE${round}` }))),
    ).toEqual(['REFERENCE_USED', 'done']);
  }
});

test('simultaneous runs for one PAN withhold on their sum, and simultaneous replies pay once', async () => {
  const agent = await addPayee(service);
  const invoices = [await approved(agent, { amount: 15_000 }), await approved(agent, { amount: 15_000 })];
  const runs = await Promise.all(invoices.map((invoice) => startRun(service, [invoice])));
  expect(runs.map(({ lines }) => lines[0].tax_withheld).sort()).toEqual([0, 600]);
  const reply = await allPaid(runs[0]);
  const results = await Promise.all([sendReply(service, runs[0], reply), sendReply(service, runs[0], reply)]);
  expect(results.map(({ paid }) => paid.length).sort()).toEqual([0, 1]);
});

test('a process that is killed between its writes leaves nothing of a run or a reply', async () => {
  const agent = await addPayee(service);
  const invoices = [await approved(agent), await approved(agent)];
  const records = () =>
    Promise.all(
      ['bookings', 'invoices', 'payout_runs', 'payout_lines', 'notices'].map((table) =>
        service.db
          .selectFrom(table)
          .selectAll()
          .orderBy(sql`1, 2`)
          .execute(),
      ),
    );

  /** Holds the staff log, so that the request stops there with all its other rows written, and kills the process. */
  async function killDuring(request) {
    const [server, before] = [await startServe(installation.env), await records()];
    await service.db.transaction().execute(async (trx) => {
      await sql`lock table staff_log in share mode`.execute(trx);
      const outcome = outcomes([request({ admin: userAt(server.url, service.admin.tokens()) })]);
      const waiters = sql`select from pg_locks where not granted and relation = 'staff_log'::regclass`;
      await eventually(async () => (await waiters.execute(service.db)).rows.length > 0);
      await server.kill('SIGKILL');
      expect(await outcome).toEqual(['UNREACHABLE']);
    });
    expect(await records()).toEqual(before);
  }

  await killDuring((doomed) => startRun(doomed, invoices));
  const run = await startRun(service, invoices);
  const reply = await allPaid(run);
  await killDuring((doomed) => sendReply(doomed, run, reply));
  expect((await sendReply(service, run, reply)).paid).toHaveLength(2);
  const { items } = await agent.api('GET /me/notices');
  expect(items.filter(({ title }) => title === 'Invoice paid')).toHaveLength(2);
}, 120_000);
