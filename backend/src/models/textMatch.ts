import { type RawBuilder, sql } from 'kysely';

/** Ignores case. Unlike `like`, it gives % and _ no meaning. */
export function contains(text: RawBuilder<unknown>, typed: string): RawBuilder<boolean> {
  return sql`strpos(lower(${text}), lower(${typed})) > 0`;
}
