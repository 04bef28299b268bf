import type { StaffLogEntry } from '@rel/domain/api/staff';
import type { Page, PageQuery } from '@rel/domain/schemas/fields';
import { type Insertable, sql } from 'kysely';
import {
  type Db,
  fetchPage,
  NOW,
  type Rewrite,
  rewriteText,
  rowsOf,
  type Tables,
  type Trx,
} from '../../database';

export type NewLogEntry = Insertable<Tables['staff_log']> & { description: string };

export function pageStaffLog(db: Db, page: PageQuery): Promise<Page<StaffLogEntry>> {
  const entries = db
    .selectFrom('staff_log')
    .select(['id', 'staff_name', 'action', 'path', 'description', 'changes', 'created_at']);
  return fetchPage(entries, { keys: ['id'], direction: 'desc' }, page);
}

export const { insert: insertLogEntry } = rowsOf('staff_log');

export async function isLoggedWithin(
  trx: Trx,
  { staff_id, path, description }: NewLogEntry,
  ms: number,
): Promise<boolean> {
  const since = sql<string>`${NOW} - ${ms}::int * interval '1 millisecond'`;
  const same = trx
    .selectFrom('staff_log')
    .select('id')
    .where((entry) => entry.and({ staff_id, path, description }));
  return Boolean(await same.where('created_at', '>=', since).limit(1).executeTakeFirst());
}

/** The names that an agent had when entries were written about them. */
export async function listLoggedNames(trx: Trx, agentId: string): Promise<string[]> {
  const entries = await trx
    .selectFrom('staff_log')
    .select('agent_name')
    .distinct()
    .where('agent_id', '=', agentId)
    .execute();
  return entries.flatMap(({ agent_name }) => agent_name ?? []);
}

/** Also entries about agencies, which are often named after their admin, and lists of clients. */
export async function redactLog(trx: Trx, agentId: string, rewrite: Rewrite): Promise<void> {
  for (const column of ['description', 'changes', 'agent_name'])
    await rewriteText(
      trx,
      ['staff_log', column],
      sql`(agent_id = ${agentId} or path like '/ops/agencies%' or path = '/ops/registrations')`,
      rewrite,
    );
}
