import type { FailedText } from '@rel/domain/api/texts';
import type { Page, PageQuery } from '@rel/domain/schemas/fields';
import { type Insertable, type Selectable, sql } from 'kysely';
import { type Db, fetchPage, hasId, NOW, type Tables } from '../../database';

export type TextState = Selectable<Tables['texts']>['state'];

const IS_QUEUED = sql<boolean>`texts.id in (select text_id from deliveries)`;
/** The operator reports a text that it could not deliver only when its validity ends. */
const REPORT_OVERDUE = sql<boolean>`texts.expires_at < ${NOW} - interval '10 minutes'`;

/** Returns nothing when the offer has its text already. */
export async function insertText(
  db: Db,
  phone: string,
  row: Insertable<Tables['texts']>,
): Promise<string | undefined> {
  const agent_id = row.lead_id ? null : db.selectFrom('agents').select('id').where('phone', '=', phone);
  const inserted = await db
    .insertInto('texts')
    .values({ ...row, agent_id })
    .onConflict((conflicting) => conflicting.column('offer_id').doNothing())
    .returning('id')
    .executeTakeFirst();
  return inserted?.id;
}

/** False when the text is in none of the states `from`, or is gone. */
export async function moveText(
  db: Db,
  id: string,
  from: TextState[],
  { state, reason = null }: { state: TextState; reason?: string | null },
): Promise<boolean> {
  const { numUpdatedRows } = await db
    .updateTable('texts')
    .set({ state, reason })
    .where('id', '=', id)
    .where('state', 'in', from)
    .executeTakeFirstOrThrow();
  return numUpdatedRows > 0;
}

export function pageFailedTexts(db: Db, query: PageQuery): Promise<Page<FailedText>> {
  const awaited = sql<boolean>`texts.state in ('queued', 'sent')`;
  const failed = db
    .selectFrom('texts')
    .leftJoin('agents', 'agents.id', 'texts.agent_id')
    .leftJoin('leads', 'leads.id', 'texts.lead_id')
    .leftJoin('buyers', 'buyers.id', 'leads.buyer_id')
    .select(['texts.id', 'texts.kind', 'texts.created_at', 'texts.reason', 'phone_ending', 'texts.lead_id'])
    .select([
      sql<string | null>`coalesce(buyers.first_name, agents.name)`.as('name'),
      sql<FailedText['problem']>`case when ${awaited} then 'unreported' else texts.state end`.as('problem'),
    ])
    .where('texts.state', '<>', 'delivered')
    .where(sql<boolean>`(not ${awaited} or ${REPORT_OVERDUE})`);
  return fetchPage(failed, { keys: ['texts.created_at', 'texts.id'], direction: 'desc' }, query);
}

export async function deleteUnsentTexts(db: Db, leadIds: string[]): Promise<void> {
  await db.deleteFrom('texts').where(hasId('lead_id', leadIds)).where(IS_QUEUED).execute();
  // Those that 0.1.0 queued have no record.
  await db.deleteFrom('deliveries').where(hasId('lead_id', leadIds)).execute();
}

export async function deleteUnsentTextsTo(db: Db, agentId: string): Promise<void> {
  await db.deleteFrom('texts').where('agent_id', '=', agentId).where(IS_QUEUED).execute();
}

/** By phone, since their first code was sent before they had an account. */
export async function eraseTexts(db: Db, phoneDigest: string, leadIds: string[]): Promise<void> {
  await db
    .deleteFrom('texts')
    .where((eb) => eb.or([eb('phone_digest', '=', phoneDigest), hasId('lead_id', leadIds)]))
    .execute();
}

export async function deleteTextsBefore(db: Db, time: string): Promise<void> {
  await db.deleteFrom('texts').where('created_at', '<', time).execute();
}
