import type { Page, PageQuery } from '@rel/domain/schemas/fields';
import type { RosterAgent } from '@rel/domain/schemas/offer';
import { type SelectQueryBuilder, sql } from 'kysely';
import { contains, type Db, fetchPage, hasId, type Tables } from '../../database';
import { HELD } from '../leads';
import { IS_OFF_HOURS } from './offerHours';
import { HAS_OFFER } from './passes';

export type RosterShow = 'all' | 'taking_leads' | 'suspended';

const FEW_MATCHES = 500;

const SHOWN = {
  all: sql<boolean>`true`,
  taking_leads: sql<boolean>`taking_leads`,
  suspended: sql<boolean>`status = 'suspended'`,
};

function selectRoster(db: Db, show: RosterShow = 'all'): SelectQueryBuilder<Tables, 'agents', RosterAgent> {
  const openLeads = sql<number>`(select count(*) from leads where agent_id = agents.id and ${HELD})`;
  return db
    .selectFrom('agents')
    .select(['id', 'name', 'phone', 'city', 'status', 'suspended_reason', 'taking_leads', 'queue_joined_at'])
    .select(['last_located_at as located_at', 'misses', 'created_at'])
    .select([HAS_OFFER.as('has_offer'), openLeads.as('open_leads')])
    .select(sql<boolean>`taking_leads and ${IS_OFF_HOURS}`.as('off_hours'))
    .where('status', '<>', 'deleted')
    .where(SHOWN[show])
    .$narrowType<Pick<RosterAgent, 'phone' | 'status'>>();
}

export function findRosterAgent(db: Db, id: string): Promise<RosterAgent | undefined> {
  return selectRoster(db).where('id', '=', id).executeTakeFirst();
}

/**
 * Each of `words` is in the name or the phone. A few matches are found by a scan, and many by walking
 * the names in order: among 50,000 agents, that walk takes 78 ms to learn that nobody matches.
 */
export async function pageRoster(
  db: Db,
  show: RosterShow,
  words: string[],
  page: PageQuery,
): Promise<Page<RosterAgent>> {
  let agents = selectRoster(db, show);
  for (const word of words)
    agents = agents.where(contains(/^\d+$/.test(word) ? sql`name || ' ' || phone` : sql`name`, word));
  const some = words.length
    ? await agents.clearSelect().select('id').limit(FEW_MATCHES).execute()
    : undefined;
  if (some && some.length < FEW_MATCHES)
    agents = selectRoster(db, show).where(
      hasId(
        'id',
        some.map(({ id }) => id),
      ),
    );
  return fetchPage(agents, { keys: [sql`lower(name)`, 'id'], direction: 'asc' }, page);
}

export function listFrontOfQueue(db: Db, limit: number): Promise<RosterAgent[]> {
  return selectRoster(db, 'taking_leads')
    .orderBy('city')
    .orderBy('queue_joined_at')
    .orderBy('id')
    .limit(limit)
    .execute();
}
