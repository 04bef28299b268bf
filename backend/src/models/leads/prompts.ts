import { type RawBuilder, sql } from 'kysely';
import { type Db, NOW, type Trx } from '../../database';
import type { LeadColumns, LeadRow } from './leads';
import { IS_OVERDUE, IS_UNATTENDED } from './visits';

/** For a query on `leads`. */
export type DueCondition = RawBuilder<boolean>;

/** A buyer who asked to cancel, or for another day, is not reminded of the old time. */
export const reminderDue = (upTo: string): DueCondition => sql`
  visit_pending and not reminded and visit_slot_start > ${NOW} and visit_slot_start <= ${upTo}
  and coalesce(buyer_request, 'running_late') = 'running_late' and not ${IS_UNATTENDED}`;
export const OUTCOME_DUE = sql<boolean>`${IS_OVERDUE} and not outcome_asked`;
export const FURTHER_VISIT_OVER = sql<boolean>`visit_pending and stage <> 'locked' and visit_slot_end <= ${NOW}`;
export const BUYER_ALERT_DUE = sql<boolean>`buyer_alert_at <= ${NOW}`;

export async function listLeadsDue(db: Db, due: DueCondition, limit: number): Promise<string[]> {
  return (await db.selectFrom('leads').select('id').where(due).limit(limit).execute()).map(({ id }) => id);
}

/** Nothing when it stopped being due in the meantime. */
export function claimLeadDue(
  trx: Trx,
  id: string,
  due: DueCondition,
  change: LeadColumns,
): Promise<LeadRow | undefined> {
  return trx
    .updateTable('leads')
    .set(change)
    .where('id', '=', id)
    .where(due)
    .returningAll()
    .executeTakeFirst();
}

export async function clearBuyerAlert(db: Db, leadId: string): Promise<void> {
  await db
    .updateTable('leads')
    .set({ buyer_alert_at: null })
    .where('id', '=', leadId)
    .where('buyer_alert_at', 'is not', null)
    .execute();
}
