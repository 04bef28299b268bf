import { type RawBuilder, sql } from 'kysely';

/** Hides the list's length from the planner, which would plan afresh for each short one and scan the table for a long one. */
export function idList(ids: string[]): RawBuilder<string[]> {
  return sql`(select ${ids}::uuid[])::uuid[]`;
}
