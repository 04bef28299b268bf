import { sql } from 'kysely';
import { type Db, hasId, NOW, type Tables } from '../../database';
import type { AgentRow } from '../accounts';
import type { InvoiceRow } from './invoices';

const NAMES_KEPT = 4;

export interface PayeeDigests {
  pan_digest: string;
  account_digest: string;
}

export type SealedPayee = Pick<AgentRow, 'id' | 'name' | 'pan_sealed' | 'bank_ifsc' | 'bank_account_sealed'>;

/** Everyone who has a PAN or an account in their profile, or on an invoice. */
export interface Holders {
  count: number;
  /** The first few, by name. */
  first: { id: string; name: string }[];
}

/** Notes the time of a change only if the digest differs. */
export async function writePayeeDigests(db: Db, rows: (PayeeDigests & { id: string })[]): Promise<void> {
  await sql`insert into payee_digests as held (agent_id, pan_digest, account_digest)
    select * from json_to_recordset(${JSON.stringify(rows)}::json) as payee (id uuid, pan_digest text, account_digest text)
    on conflict (agent_id) do update set pan_digest = excluded.pan_digest, account_digest = excluded.account_digest,
      pan_changed_at = case when held.pan_digest = excluded.pan_digest then held.pan_changed_at else ${NOW} end,
      account_changed_at = case when held.account_digest = excluded.account_digest then held.account_changed_at else ${NOW} end`.execute(
    db,
  );
}

export function listAgentsWithoutDigests(db: Db): Promise<SealedPayee[]> {
  return db
    .selectFrom('agents')
    .select(['id', 'name', 'pan_sealed', 'bank_ifsc', 'bank_account_sealed'])
    .where(
      sql<boolean>`pan_sealed <> '' and not exists (select from payee_digests where agent_id = agents.id)`,
    )
    .execute();
}

export function listInvoicesWithoutDigests(
  db: Db,
  limit: number,
): Promise<Pick<InvoiceRow, 'id' | 'payee_sealed'>[]> {
  return db
    .selectFrom('invoices')
    .select(['id', 'payee_sealed'])
    .where(sql<boolean>`pan_digest is null and payee_sealed is not null`)
    .orderBy('id')
    .limit(limit)
    .execute();
}

export async function writeInvoiceDigests(db: Db, rows: (PayeeDigests & { id: string })[]): Promise<void> {
  await sql`update invoices set pan_digest = payee.pan_digest, account_digest = payee.account_digest
    from json_to_recordset(${JSON.stringify(rows)}::json) as payee (id uuid, pan_digest text, account_digest text)
    where invoices.id = payee.id and payee_sealed is not null`.execute(db);
}

/** By digest. A rejected invoice does not count, since a slip is mended by rejecting it. */
export async function findHolders(
  db: Db,
  column: keyof PayeeDigests,
  digests: string[],
): Promise<Map<string, Holders>> {
  const digest = sql.ref(column);
  const { rows } = await sql<Holders & { digest: string }>`
    select digest, count(*),
      to_json((array_agg(json_build_object('id', id, 'name', name) order by name, id))[1:${sql.lit(NAMES_KEPT)}]) as first
    from (select ${digest} as digest, agent_id from payee_digests where ${digest} = any(${digests}::text[])
      union select ${digest}, agent_id from invoices where ${digest} = any(${digests}::text[]) and state <> 'rejected') as holder
    join agents on agents.id = agent_id group by digest`.execute(db);
  return new Map(rows.map((row) => [row.digest, row]));
}

export function listPayeeChanges(
  db: Db,
  agentIds: string[],
): Promise<Pick<Tables['payee_digests'], 'agent_id' | 'pan_changed_at' | 'account_changed_at'>[]> {
  return db
    .selectFrom('payee_digests')
    .select(['agent_id', 'pan_changed_at', 'account_changed_at'])
    .where(hasId('agent_id', agentIds))
    .execute();
}
