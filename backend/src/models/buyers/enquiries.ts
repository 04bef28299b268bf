import type { ColumnMapping } from '@rel/domain/rules/enquiryColumns';
import type { StoredEnquiry } from '@rel/domain/schemas/enquiry';
import { type Selectable, sql } from 'kysely';
import { countRows, type Db, hasId, NOW, type Tables, type Trx } from '../../database';
import type { BuyerRow } from './buyers';

export type EnquiryDraft = Pick<
  Selectable<Tables['enquiries']>,
  'source' | 'campaign' | 'consent' | 'asked' | 'fingerprint'
> & { enquired_at: string | null };

export type BuyerDraft = Pick<
  BuyerRow,
  | 'first_name'
  | 'phone_sealed'
  | 'phone_digest'
  | 'budget_max'
  | 'config_wanted'
  | 'areas'
  | 'timing'
  | 'city'
  | 'set_aside_reason'
>;

export type EnquiringBuyer = Pick<
  BuyerRow,
  'id' | 'phone_digest' | 'state' | 'set_aside_reason' | 'do_not_call'
> & {
  created: boolean;
};

/** Adds the buyers whose phones are new, and locks the others. No two drafts may share a phone. */
export async function upsertBuyers(trx: Trx, drafts: BuyerDraft[]): Promise<EnquiringBuyer[]> {
  const columns = sql`first_name, phone_sealed, phone_digest, budget_max, config_wanted, areas, timing, city, set_aside_reason`;
  const { rows } = await sql<EnquiringBuyer>`
    insert into buyers (${columns}, source, created_at)
    select ${columns}, 'platform', ${NOW} from json_populate_recordset(null::buyers, ${JSON.stringify(drafts)}::json)
    on conflict (phone_digest) where source = 'platform' do update set source = 'platform'
    returning id, phone_digest, state, set_aside_reason, do_not_call, version = 1 as created`.execute(trx);
  return rows;
}

/** Gives the rows that were stored, which leaves out those that were imported before. */
export async function insertEnquiries(
  trx: Trx,
  drafts: (EnquiryDraft & { buyer_id: string; earlier_status: string | null })[],
): Promise<{ buyer_id: string; consent: boolean | null }[]> {
  const columns = sql`buyer_id, source, campaign, consent, asked, earlier_status, fingerprint`;
  const { rows } = await sql<{ buyer_id: string; consent: boolean | null }>`
    insert into enquiries (${columns}, enquired_at)
    select ${columns}, least(enquired_at, ${NOW})
    from json_populate_recordset(null::enquiries, ${JSON.stringify(drafts)}::json)
    on conflict (fingerprint) do nothing returning buyer_id, consent`.execute(trx);
  return rows;
}

export async function noteConsent(trx: Trx, buyerIds: string[]): Promise<void> {
  await sql`update buyers set consented_at = (select min(enquired_at) from enquiries where buyer_id = buyers.id and consent)
    where ${hasId('id', buyerIds)} and consented_at is null`.execute(trx);
}

/** Among the new, and due for a call at once. */
export const AS_NEW = { qualified_at: null, set_aside_reason: null, call_due_at: null, unanswered_calls: 0 };

export async function reopenBuyers(trx: Trx, ids: string[]): Promise<void> {
  await trx
    .updateTable('buyers')
    .set(AS_NEW)
    .where(hasId('id', ids))
    .where(sql<boolean>`not do_not_call and (state <> 'new' or call_due_at is not null)`)
    .execute();
}

export async function markEnquiriesQualified(trx: Trx, buyerId: string): Promise<void> {
  await sql`update enquiries set qualified_at = ${NOW} where buyer_id = ${buyerId} and qualified_at is null`.execute(
    trx,
  );
}

export async function listKnownFingerprints(db: Db, fingerprints: string[]): Promise<string[]> {
  const { rows } = await sql<{ fingerprint: string }>`
    select fingerprint from enquiries where fingerprint = any(${fingerprints}::text[])`.execute(db);
  return rows.map(({ fingerprint }) => fingerprint);
}

export function countKnownPhones(db: Db, digests: string[]): Promise<number> {
  return countRows(db, sql`buyers where source = 'platform' and phone_digest = any(${digests}::text[])`);
}

/** Newest first. */
export function listEnquiries(db: Db, buyerId: string, limit: number): Promise<StoredEnquiry[]> {
  return db
    .selectFrom('enquiries')
    .select(['id', 'enquired_at', 'source', 'campaign', 'consent', 'asked', 'earlier_status'])
    .where('buyer_id', '=', buyerId)
    .orderBy('enquired_at', 'desc')
    .orderBy('id', 'desc')
    .limit(limit)
    .execute();
}

export function listColumnMappings(db: Db): Promise<{ source: string; columns: ColumnMapping }[]> {
  return db.selectFrom('column_mappings').selectAll().orderBy('source').execute();
}

export async function saveColumnMapping(trx: Trx, source: string, mapping: ColumnMapping): Promise<void> {
  const columns = JSON.stringify(mapping);
  await trx
    .insertInto('column_mappings')
    .values({ source, columns })
    .onConflict((conflicting) => conflicting.column('source').doUpdateSet({ columns }))
    .execute();
}
