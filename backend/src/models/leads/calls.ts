import type { Page, PageQuery } from '@rel/domain/schemas/fields';
import type { CallLog } from '@rel/domain/schemas/leadWork';
import { type Selectable, sql } from 'kysely';
import { type Db, fetchPage, rowsOf, type Tables, type Trx } from '../../database';
import { NEWEST_FIRST } from './timeline';

export type CallRow = Selectable<Tables['call_logs']>;

const WAITING = sql<boolean>`outcome is null and not reached_switch`;

export function pageCalls(db: Db, leadId: string, page: PageQuery): Promise<Page<CallLog>> {
  const calls = db
    .selectFrom('call_logs')
    .select(['id', 'lead_id', 'started_at', 'reached_switch as dialled', 'duration_s', 'outcome']);
  return fetchPage(calls.where('lead_id', '=', leadId), NEWEST_FIRST, page);
}

/** Fails the dial target that has not been used yet. */
export async function failWaitingCall(trx: Trx, column: 'agent_id' | 'lead_id', id: string): Promise<void> {
  await trx
    .updateTable('call_logs')
    .set({ outcome: 'failed' })
    .where(column, '=', id)
    .where(WAITING)
    .execute();
}

export const { insert: insertCall, update: updateCall } = rowsOf('call_logs');

export function findWaitingCalls(db: Db): Promise<CallRow[]> {
  return db.selectFrom('call_logs').selectAll().where(WAITING).execute();
}

export function claimWaitingCall(
  db: Db,
  dialled: Pick<CallRow, 'agent_id' | 'dial_target'>,
  grantedSince: string,
): Promise<CallRow | undefined> {
  return db
    .updateTable('call_logs')
    .set({ reached_switch: true })
    .where((call) => call.and(dialled))
    .where('started_at', '>=', grantedSince)
    .where(WAITING)
    .returningAll()
    .executeTakeFirst();
}

export function failOverdueCalls(
  trx: Trx,
  before: { dialled: string; reported: string },
): Promise<CallRow[]> {
  return trx
    .updateTable('call_logs')
    .set({ outcome: 'failed' })
    .where('outcome', 'is', null)
    .where('started_at', '<', before.dialled)
    .where(sql<boolean>`(not reached_switch or started_at < ${before.reported})`)
    .returningAll()
    .execute();
}
