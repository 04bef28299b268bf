import { sql } from 'kysely';
import { type Db, hasId, idList, NOW, type Trx } from '../../database';
import type { AgentRow } from '../accounts';

/** For a query on `agents`. One whose hours have just ended is off before the job has marked them. */
export const IS_OFF_HOURS = sql<boolean>`(off_hours or coalesce(hours_check_at <= ${NOW}, false))`;

export type HoursState = Pick<AgentRow, 'id' | 'off_hours' | 'hours_check_at'>;
export type HoursRow = HoursState & Pick<AgentRow, 'offer_hours' | 'last_located_at'> & { now: string };

const COLUMNS = sql`id, off_hours, hours_check_at, offer_hours, last_located_at, ${NOW} as now`;
const DUE = sql`agents where taking_leads and hours_check_at <= ${NOW} order by hours_check_at, queue_joined_at`;

export async function hasDueHours(db: Db): Promise<boolean> {
  return (await sql`select id from ${DUE} limit 1`.execute(db)).rows.length > 0;
}

/** Never waits: a locked row is left for the next run. */
export async function lockDueHours(trx: Trx, limit: number): Promise<HoursRow[]> {
  const { rows } =
    await sql<HoursRow>`select ${COLUMNS} from ${DUE} limit ${sql.lit(limit)} for no key update skip locked`.execute(
      trx,
    );
  return rows;
}

export async function readHours(db: Db, agentId: string): Promise<HoursRow[]> {
  return (await sql<HoursRow>`select ${COLUMNS} from agents where id = ${agentId}`.execute(db)).rows;
}

export async function writeHours(trx: Trx, states: HoursState[]): Promise<void> {
  const ids = states.map(({ id }) => id);
  const index = sql`array_position(${idList(ids)}, id)`;
  await sql`update agents set
    off_hours = (${states.map(({ off_hours }) => off_hours)}::boolean[])[${index}],
    hours_check_at = (${states.map(({ hours_check_at }) => hours_check_at)}::timestamptz[])[${index}]
    where ${hasId('id', ids)}`.execute(trx);
}
