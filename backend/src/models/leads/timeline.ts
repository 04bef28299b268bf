import type { Page, PageQuery } from '@rel/domain/schemas/fields';
import type { Note, TimelineEntry } from '@rel/domain/schemas/leadWork';
import { type RawBuilder, sql } from 'kysely';
import { type Db, fetchPage } from '../../database';

const NOTE = ['id', 'lead_id', 'author_id', 'kind', 'text', 'created_at'] as const;
const KEPT_ENTRIES = 10;
const KEPT_CHARACTERS = 1000;

type NewNote = Omit<Note, 'created_at'>;

export const NEWEST_FIRST = { keys: ['seq'], direction: 'desc' as const };

const agentActor = (column: string): unknown => sql`(
  select json_build_object('role', 'agent', 'agent_id', id, 'name', name) from agents where id = ${sql.ref(column)})`;

function entriesOf(leadId: unknown, noteText = sql`text`): RawBuilder<TimelineEntry & { seq: number }> {
  const change = sql`'action', action, 'reason', reason, 'slot', slot`;
  return sql`(
    select id::text, seq, created_at, ${agentActor('author_id')} as actor,
      json_build_object('type', 'note', 'kind', kind, 'text', ${noteText}) as event
    from notes where lead_id = ${leadId}
    union all
    select id::text, seq, started_at, ${agentActor('agent_id')},
      json_build_object('type', 'call', 'dialled', reached_switch, 'outcome', outcome, 'duration_s', duration_s)
    from call_logs where lead_id = ${leadId}
    union all
    select id::text, seq, created_at,
      case when actor = 'agent' then ${agentActor('actor_id')}
        when actor is not null then json_build_object('role', actor, 'agent_id', null, 'name', staff_name) end,
      case when stage is null then json_build_object('type', 'visit', ${change})
        else json_build_object('type', 'stage', 'stage', stage, ${change}) end
    from stage_changes where lead_id = ${leadId}
    union all
    select id::text, seq, done_at, ${agentActor('done_by')}, json_build_object('type', 'follow_up')
    from follow_ups where lead_id = ${leadId} and done_at is not null)`;
}

export function pageTimeline(db: Db, leadId: string, page: PageQuery): Promise<Page<TimelineEntry>> {
  const entries = db
    .selectFrom(entriesOf(leadId).as('entries'))
    .select(['id', 'created_at', 'actor', 'event']);
  return fetchPage(entries, NEWEST_FIRST, page);
}

/** Bounded in number and length, because a phone stores these for all its open leads in one piece. */
export async function findLatestEntries(
  db: Db,
  leadIds: string[],
): Promise<(TimelineEntry & { lead_id: string })[]> {
  const shortened = sql`left(text, ${KEPT_CHARACTERS}) || case when length(text) > ${KEPT_CHARACTERS} then '…' else '' end`;
  const { rows } = await sql<TimelineEntry & { lead_id: string }>`
    select wanted.lead_id, latest.id, latest.created_at, latest.actor, latest.event
    from unnest(${leadIds}::uuid[]) as wanted (lead_id), lateral (
      select * from ${entriesOf(sql`wanted.lead_id`, shortened)} as entries order by seq desc limit ${KEPT_ENTRIES}
    ) as latest
    order by latest.seq desc`.execute(db);
  return rows;
}

/** A repeated id returns the note as it was first stored. */
export function insertNoteOnce(db: Db, note: NewNote): Promise<Note> {
  return db
    .insertInto('notes')
    .values(note)
    .onConflict((repeat) => repeat.columns(['lead_id', 'id']).doUpdateSet({ id: note.id }))
    .returning(NOTE)
    .executeTakeFirstOrThrow();
}

export function pageNotes(db: Db, leadId: string, page: PageQuery): Promise<Page<Note>> {
  return fetchPage(db.selectFrom('notes').select(NOTE).where('lead_id', '=', leadId), NEWEST_FIRST, page);
}

/** When the lead's `nth` latest line was written, of those that set a slot for this agent or, without one, of the buyer's. */
export async function findLineTime(
  db: Db,
  leadId: string,
  agentId: string | null,
  nth: number,
): Promise<string | undefined> {
  const lines = db.selectFrom('stage_changes').select('created_at').where('lead_id', '=', leadId);
  const counted = agentId
    ? lines.where('agent_id', '=', agentId).where('slot', 'is not', null)
    : lines.where('actor', '=', 'buyer');
  const [line] = await counted
    .orderBy('id', 'desc')
    .offset(nth - 1)
    .limit(1)
    .execute();
  return line?.created_at;
}

export async function wasClosedByStaff(db: Db, leadId: string): Promise<boolean> {
  const closing = await db
    .selectFrom('stage_changes')
    .select('actor')
    .where('lead_id', '=', leadId)
    .where('stage', '=', 'lost')
    .orderBy('id', 'desc')
    .limit(1)
    .executeTakeFirst();
  return closing?.actor === 'staff';
}
