import { type RawBuilder, sql } from 'kysely';

/** Hides the list's length from the planner, which would plan a prepared statement afresh for each short one. */
export function idList(ids: string[]): RawBuilder<string[]> {
  return sql`(select ${ids}::uuid[])::uuid[]`;
}
