import fs from 'node:fs';
import path from 'node:path';
import { sql } from 'kysely';
import * as tar from 'tar';
import { createLog } from '../config/log';
import { migrate } from '../database/migrate';
import { openPostgres } from '../database/postgres';
import { createPostgresDatabase } from '../testing/databases';
import { scratchFolder } from '../testing/processes';
import { everyRow } from '../testing/world';

/** What the archive of 0.1.0 lacks: own clients with and without a time, a cancelled booking, a verification and a suspension. */
const ADDITIONS = [
  `update leads set source = 'agent_own' where stage in ('booked', 'visit_done')`,
  `update leads set visit_slot_end = visit_slot_start + interval '24 hours' where stage in ('visit_done', 'offered')`,
  `insert into verifications (project_id, staff_id, verified, reason) select projects.id, staff.id, true, '' from projects, staff`,
  `update projects set locality = 'whitefield, Bangalore - 560066'`,
  `insert into bookings (lead_id, agent_id, unit_value, commission_bp, commission, stage)
    select id, agent_id, 5000000, 200, 70000, 'cancelled' from leads where stage = 'booked'`,
  `insert into registrations (agent_id, buyer_name, phone_sealed, phone_digest, project_id, expected_visit, state, lapses_at, lead_id)
    select agent_id, 'Sample', '', phone_digest, project_id, current_date, 'accepted', 'infinity', id from leads where stage = 'booked'`,
  `insert into stage_changes (lead_id, agent_id, stage) select id, agent_id, stage from leads where stage = 'visit_done'`,
  `update agents set status = 'suspended' where not taking_leads`,
  `insert into staff_log (id, staff_id, action, path, created_at) overriding system value
    select 100, staff.id, 'Suspend', '/ops/agents/' || agents.id || '/suspend', '2027-02-03T00:00Z'
    from staff, agents where status = 'suspended'`,
  `insert into registrations (agent_id, buyer_name, phone_sealed, phone_digest, project_id, expected_visit, state)
    select agent_id, name, '', name, project_id, current_date, 'rejected_duplicate' from registrations, unnest('{Decided,Found}'::text[]) as name`,
  `insert into staff_log (id, staff_id, action, path) overriding system value
    select 101, staff.id, 'Reject', '/ops/registrations/' || registrations.id || '/reject' from staff, registrations where buyer_name = 'Decided'`,
];

test("0.1.0's visits, verifications and suspensions are filled in", async () => {
  const [folder, database] = [scratchFolder(), await createPostgresDatabase()];
  const { db, close } = openPostgres(database.url, createLog('silent'));
  try {
    tar.extract({ file: 'backend/src/__tests__/releases/0.1.0.tar.gz', cwd: folder, sync: true });
    await migrate(db, '009-leaderboard');
    await db.transaction().execute(async (trx) => {
      await sql`set local session_replication_role = replica`.execute(trx);
      for (const table of ['staff', 'agencies', 'agents', 'projects', 'buyers', 'leads']) {
        const lines = fs.readFileSync(path.join(folder, 'tables', `${table}.jsonl`), 'utf8').trim();
        const rows = lines.split('\n').map((line) => JSON.parse(line));
        const { rows: stored } = await sql`select column_name from information_schema.columns
          where table_name = ${table} and is_generated = 'NEVER' and column_name = any(${Object.keys(rows[0])}::text[])`.execute(
          trx,
        );
        const columns = sql.join(stored.map(({ column_name }) => sql.id(column_name)));
        await sql`insert into ${sql.table(table)} (${columns}) overriding system value select ${columns}
          from json_populate_recordset(null::${sql.table(table)}, ${JSON.stringify(rows)}::json)`.execute(
          trx,
        );
      }
      for (const statement of ADDITIONS) await sql.raw(statement).execute(trx);
    });
    await migrate(db);

    const { leads, verifications, inactive_periods, staff, projects, registrations } = await everyRow(db);
    expect(leads.filter(({ all_day }) => all_day)).toMatchObject([{ stage: 'visit_done' }]);
    for (const { visit_code } of leads) expect(visit_code).toMatch(/^\d{4}$/);
    expect(new Set(leads.map(({ visit_code }) => visit_code)).size).toBeGreaterThan(1);
    expect(leads.map(({ stage }) => stage).sort()).toEqual(['follow_up', 'offered', 'visit_done']);
    expect(leads.filter(({ visited_at }) => visited_at)).toMatchObject([
      { stage: 'visit_done', visit_confirmed: false, visit_pending: false },
    ]);
    expect(registrations.filter((row) => row.staff_rejected_at)).toMatchObject([{ buyer_name: 'Decided' }]);
    expect(staff).toMatchObject([{ admin: true, roles: ['pre-sales', 'dispatch', 'projects'] }]);
    expect(leads.filter(({ source }) => source === 'platform')).toMatchObject([
      { enquiry_source: expect.stringMatching(/^(desk|website)$/) },
    ]);
    expect(verifications).toMatchObject([{ staff_name: staff[0].name }]);
    expect(projects[0]).toMatchObject({ locality: 'Whitefield', rera_valid_until: null, completed: false });
    expect(projects[0].configurations.map(({ label }) => label)).toEqual(['2 BHK', '3 BHK']);
    expect(inactive_periods).toMatchObject([{ since: '2027-02-03T00:00:00+00:00', until: null }]);
  } finally {
    await close();
    await database.drop();
    fs.rmSync(folder, { recursive: true });
  }
});
