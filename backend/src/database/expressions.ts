import { type RawBuilder, sql } from 'kysely';

/** Hides the list's length from the planner, which would plan afresh for each short one and scan the table for a long one. */
export function idList(ids: string[]): RawBuilder<string[]> {
  return sql`(select ${ids}::uuid[])::uuid[]`;
}

/** Ignores case. Unlike `like`, it gives % and _ no meaning. */
export function contains(text: RawBuilder<unknown>, typed: string): RawBuilder<boolean> {
  return sql`strpos(lower(${text}), lower(${typed})) > 0`;
}
