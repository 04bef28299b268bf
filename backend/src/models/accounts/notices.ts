import type { StoredNotice } from '@rel/domain/rules/notices';
import type { Page, PageQuery } from '@rel/domain/schemas/fields';
import { type Insertable, sql } from 'kysely';
import {
  countRows,
  type Db,
  exists,
  fetchPage,
  hasId,
  type Rewrite,
  rewriteText,
  type Tables,
  type Trx,
} from '../../database';

const NOTICE = [
  'id',
  'kind',
  'template',
  'details',
  'title',
  'body',
  'lead_id',
  'read',
  'created_at',
] as const;

export type NewNotice = Insertable<Tables['notices']>;

/** By agent, without those who have deleted their account. */
export async function readMutedKinds(db: Db, agentIds: string[]): Promise<Map<string, string[]>> {
  const agents = await db
    .selectFrom('agents')
    .select(['id', 'muted_kinds'])
    .where(hasId('id', agentIds))
    .where('status', '<>', 'deleted')
    .execute();
  return new Map(agents.map(({ id, muted_kinds }) => [id, muted_kinds]));
}

export async function insertNotices(
  db: Db,
  notices: NewNotice[],
): Promise<(StoredNotice & { agent_id: string })[]> {
  return notices.length
    ? db
        .insertInto('notices')
        .values(notices)
        .returning([...NOTICE, 'agent_id'])
        .execute()
    : [];
}

export function pageNotices(db: Db, agentId: string, page: PageQuery): Promise<Page<StoredNotice>> {
  return fetchPage(
    db.selectFrom('notices').select(NOTICE).where('agent_id', '=', agentId),
    { keys: ['seq'], direction: 'desc' },
    page,
  );
}

export function countUnread(db: Db, agentId: string): Promise<number> {
  return countRows(db, sql`notices where agent_id = ${agentId} and not read`);
}

/** False when the notice is not this agent's. */
export async function markReadThrough(db: Db, agentId: string, noticeId: string): Promise<boolean> {
  const own = sql`notices where id = ${noticeId} and agent_id = ${agentId}`;
  await sql`update notices set read = true
    where agent_id = ${agentId} and not read and seq <= (select seq from ${own})`.execute(db);
  return exists(db, own);
}

/** Deletes the agent's notices, and rewrites those that later agents got about the same leads. */
export async function eraseNotices(
  trx: Trx,
  agentId: string,
  leadIds: string[],
  rewrite: Rewrite,
): Promise<void> {
  await trx.deleteFrom('notices').where('agent_id', '=', agentId).execute();
  const ofLeads = hasId('lead_id', leadIds);
  const ofLaterOwners = sql`${ofLeads} and agent_id in (select agent_id from stage_changes where ${ofLeads})`;
  for (const column of ['body', 'details'])
    await rewriteText(trx, ['notices', column], ofLaterOwners, rewrite);
}
