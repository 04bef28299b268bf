import type { Agency, AgencyRequest } from '@rel/domain/api/accounts';
import type { Page, PageQuery } from '@rel/domain/schemas/fields';
import { type NotNull, type RawBuilder, type SelectQueryBuilder, sql } from 'kysely';
import { jsonArrayFrom } from 'kysely/helpers/postgres';
import { type Db, fetchPage, hasId, rowsOf, type Tables, type Trx } from '../../database';

/** For a table that has `agent_id`. With `onlyId`, that agent's rows, if they are a member. */
export function ofMembers(agencyId: string, onlyId?: string): RawBuilder<boolean> {
  const only = onlyId ? sql`and id = ${onlyId}` : sql``;
  return sql`agent_id = any(array(select id from agents where agency_id = ${agencyId} ${only}))`;
}

function selectAgencies(db: Db): SelectQueryBuilder<Tables, 'agencies', Agency> {
  return db
    .selectFrom('agencies')
    .select(({ selectFrom }) => [
      'id',
      'version',
      'name',
      'admin_agent_id',
      jsonArrayFrom(
        selectFrom('agents')
          .select(['agents.id', 'agents.name'])
          .whereRef('agency_id', '=', 'agencies.id')
          .orderBy('agents.name'),
      ).as('members'),
    ]);
}

export function findAgency(db: Db, id: string): Promise<Agency | undefined> {
  return selectAgencies(db).where('id', '=', id).executeTakeFirst();
}

export function pageAgencies(db: Db, page: PageQuery): Promise<Page<Agency>> {
  return fetchPage(selectAgencies(db), { keys: [sql`lower(name)`], direction: 'asc' }, page);
}

export function pageAgencyRequests(db: Db, page: PageQuery): Promise<Page<AgencyRequest>> {
  const requests = db
    .selectFrom('agents')
    .select(['id', 'name', 'phone', 'agency_name'])
    .where('agency_id', 'is', null)
    .where('agency_name', 'is not', null)
    .$narrowType<{ phone: NotNull; agency_name: NotNull }>();
  return fetchPage(requests, { keys: ['created_at', 'id'], direction: 'asc' }, page);
}

export const { insert: insertAgency, remove: deleteAgency } = rowsOf('agencies');

/** Members carry their agency's name too. */
export async function updateAgency(
  trx: Trx,
  { id, name, admin_agent_id }: Omit<Agency, 'members' | 'version'>,
): Promise<void> {
  await trx.updateTable('agencies').set({ name, admin_agent_id }).where('id', '=', id).execute();
  await trx
    .updateTable('agents')
    .set({ agency_name: name })
    .where('agency_id', '=', id)
    .where('agency_name', '<>', name)
    .execute();
}

export async function listAgencyAdmins(db: Db, memberIds: string[]): Promise<string[]> {
  const agencies = await db
    .selectFrom('agents')
    .innerJoin('agencies', 'agencies.id', 'agency_id')
    .select('admin_agent_id')
    .where(hasId('agents.id', memberIds))
    .execute();
  return agencies.flatMap(({ admin_agent_id }) => admin_agent_id ?? []);
}
