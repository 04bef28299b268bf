import type { Suggestion } from '@rel/domain/api/presales';
import type { Point } from '@rel/domain/geo';
import type { DeskBuyer } from '@rel/domain/schemas/buyer';
import type { Page, PageQuery } from '@rel/domain/schemas/fields';
import { sql } from 'kysely';
import { PROJECT_BRIEF } from './leadRows';
import { fetchPage } from './paging';
import type { Db } from './tables';
import type { StoredConfiguration } from './tables/marketplace';

/** The lowest price in a verified project, by configuration. */
export type EntryPrices = Record<string, number>;

const UNITS = sql<StoredConfiguration>`jsonb_to_recordset(configurations)`.as<'unit'>(
  sql`unit (type text, price_min bigint, price_max bigint, sold_out boolean)`,
);
const FOR_SALE = sql<boolean>`verified and not sold_out`;

export async function readEntryPrices(db: Db): Promise<EntryPrices> {
  const rows = await db
    .selectFrom(['projects', UNITS])
    .select(['type', sql<number>`min(price_min)`.as('lowest')])
    .where(FOR_SALE)
    .groupBy('type')
    .execute();
  return Object.fromEntries(rows.map(({ type, lowest }) => [type, lowest]));
}

export function pageFittingProjects(
  db: Db,
  { areas, budget_max, config_wanted }: DeskBuyer,
  page: PageQuery,
): Promise<Page<Omit<Suggestion, 'agents_in_reach'> & { city: string }>> {
  const wanted = sql<boolean>`(lower(locality) = any(${areas.map((area) => area.toLowerCase())}::text[]))`;
  // As a subquery, the brief is built only for the rows of the page.
  const brief = sql<Suggestion['project']>`(select ${PROJECT_BRIEF} from projects where id = fit.id)`;
  const query = db
    .selectFrom(['projects as fit', UNITS])
    .select([brief.as('project'), 'city', 'price_min', 'price_max', wanted.as('in_wanted_area')])
    .where(FOR_SALE)
    .where(sql<boolean>`type = ${config_wanted} and price_min <= ${budget_max}`);
  return fetchPage(query, { keys: [sql`${wanted}::int`, 'score', 'id'], direction: 'desc' }, page);
}

export function listQueuedPositions(db: Db): Promise<(Point & { city: string })[]> {
  return db
    .selectFrom('agents')
    .select(['city', 'last_lat as lat', 'last_lng as lng'])
    .where(sql<boolean>`taking_leads and last_lat is not null`)
    .$narrowType<Point>()
    .execute();
}
