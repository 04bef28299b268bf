import { type RawBuilder, sql } from 'kysely';
import { type Db, type Rewrite, rewriteText, type Trx } from '../../database';

/** Entries of requests for one of these records, such as a buyer, a lead or a booking. */
const isAbout = (ids: string[]): RawBuilder<boolean> => sql`split_part(path, '/', 4) = any(${ids}::text[])`;

/** The names that a buyer had before staff corrected them. */
export async function listFormerNames(db: Db, buyerIds: string[]): Promise<string[]> {
  const paths = buyerIds.map((id) => `/ops/buyers/${id}`);
  const { rows } = await sql<{ name: string }>`
    select change ->> 'from' as name from staff_log, jsonb_array_elements(changes) as change
    where path = any(${paths}::text[]) and change ->> 'field' = 'Name' and change ->> 'from' is not null`.execute(
    db,
  );
  return rows.map(({ name }) => name);
}

/**
 * `tags` are what follows a buyer's name in brackets: a reference, or the start of a registration's id.
 * A list of clients may hold a namesake, so there only the tagged name goes.
 */
export async function eraseBuyerFromLog(
  trx: Trx,
  { ids, tags }: { ids: string[]; tags: string[] },
  rewrite: Record<'anywhere' | 'tagged', Rewrite>,
): Promise<void> {
  const patterns = tags.map((tag) => `%(${tag})%`);
  const { rows } = await sql<{ id: number }>`
    select id from staff_log where ${isAbout(ids)} or description like any(${patterns}::text[])`.execute(trx);
  const found = sql`id = any(${rows.map(({ id }) => id)}::bigint[])`;
  await sql`update staff_log set changes = '[]' where ${found} and path like '/ops/buyers%'`.execute(trx);
  await rewriteText(trx, ['staff_log', 'description'], found, rewrite.tagged);
  await rewriteText(trx, ['staff_log', 'changes'], found, rewrite.anywhere);
}
