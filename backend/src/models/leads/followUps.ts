import type { FollowUpChange } from '@rel/domain/api/leads';
import type { Page, PageQuery } from '@rel/domain/schemas/fields';
import type { FollowUp } from '@rel/domain/schemas/leadWork';
import { type SelectQueryBuilder, sql } from 'kysely';
import { type Db, fetchPage, NOW, type Tables, type Trx } from '../../database';

const FOLLOW_UP = ['id', 'lead_id', 'due_at', sql<boolean>`done_at is not null`.as('done')] as const;
const DUE = sql<boolean>`done_at is null and not reminded and due_at <= ${NOW}`;

function pendingOf(db: Db, leadIds: string[]): SelectQueryBuilder<Tables, 'follow_ups', FollowUp> {
  return db
    .selectFrom('follow_ups')
    .select(FOLLOW_UP)
    .where(sql<boolean>`lead_id = any(${leadIds}) and done_at is null`);
}

export function findPendingFollowUps(db: Db, leadIds: string[]): Promise<FollowUp[]> {
  return pendingOf(db, leadIds).orderBy('due_at').orderBy('id').execute();
}

export function pageFollowUps(db: Db, leadId: string, page: PageQuery): Promise<Page<FollowUp>> {
  return fetchPage(pendingOf(db, [leadId]), { keys: ['due_at', 'id'], direction: 'asc' }, page);
}

export function insertFollowUp(trx: Trx, lead_id: string, due_at: string): Promise<FollowUp> {
  return trx
    .insertInto('follow_ups')
    .values({ lead_id, due_at })
    .returning(FOLLOW_UP)
    .executeTakeFirstOrThrow();
}

export function findFollowUp(db: Db, leadId: string, id: string): Promise<FollowUp | undefined> {
  return db
    .selectFrom('follow_ups')
    .select(FOLLOW_UP)
    .where('id', '=', id)
    .where('lead_id', '=', leadId)
    .executeTakeFirst();
}

export function writeFollowUp(trx: Trx, id: string, { due_at, done }: FollowUpChange): Promise<FollowUp> {
  return trx
    .updateTable('follow_ups')
    .set({
      ...(due_at && { due_at, reminded: false }),
      done_at: done ? NOW : null,
      done_by: done ? sql`(select agent_id from leads where id = lead_id)` : null,
      seq: sql`nextval('timeline_seq')`,
    })
    .where('id', '=', id)
    .returning(FOLLOW_UP)
    .executeTakeFirstOrThrow();
}

export function findDueFollowUps(db: Db, limit: number): Promise<{ lead_id: string }[]> {
  return db.selectFrom('follow_ups').select('lead_id').where(DUE).orderBy('due_at').limit(limit).execute();
}

/** False when they were moved, finished or claimed in the meantime. */
export async function claimDueFollowUps(trx: Trx, leadId: string): Promise<boolean> {
  const due = trx.updateTable('follow_ups').set({ reminded: true }).where('lead_id', '=', leadId).where(DUE);
  return (await due.returning('id').execute()).length > 0;
}

export async function deletePendingFollowUps(trx: Trx, leadId: string): Promise<void> {
  await trx.deleteFrom('follow_ups').where('lead_id', '=', leadId).where('done_at', 'is', null).execute();
}
