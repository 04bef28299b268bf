import { type Failure, invalid } from '@rel/domain/failure';
import type { Page, PageQuery } from '@rel/domain/schemas/fields';
import { type Expression, type SelectQueryBuilder, sql } from 'kysely';
import { z } from 'zod';
import { sqlState } from './transaction';

const DATA_EXCEPTION_CLASS = '22';

const staleCursor = (): Failure =>
  invalid('cursor', 'This cursor is not from this list. Start again without it');

export function encodeCursor(position: unknown): string {
  return Buffer.from(JSON.stringify(position)).toString('base64url');
}

export function decodeCursor<Position>(cursor: string, schema: z.ZodType<Position>): Position {
  try {
    return schema.parse(JSON.parse(Buffer.from(cursor, 'base64url').toString()));
  } catch {
    throw staleCursor();
  }
}

/** One page in the order of `keys`, which are never null, not boolean, and together unique. */
export async function fetchPage<Tables, From extends keyof Tables, Row>(
  query: SelectQueryBuilder<Tables, From, Row>,
  order: { keys: (string | Expression<unknown>)[]; direction: 'asc' | 'desc' },
  { cursor, limit }: PageQuery,
): Promise<Page<Row>> {
  const keys = order.keys.map((key) => (typeof key === 'string' ? sql.ref(key) : key));
  const position = sql<string[]>`array[${sql.join(keys.map((key) => sql`(${key})::text`))}]`;
  let paged = query.select(position.as('page_position')).limit(limit + 1);
  for (const key of keys) paged = paged.orderBy(key, order.direction);
  if (cursor) {
    const after = decodeCursor(cursor, z.array(z.string().regex(/^[^\0]*$/)).length(keys.length));
    paged = paged.where(
      sql<boolean>`(${sql.join(keys)}) ${sql.raw(order.direction === 'asc' ? '>' : '<')} (${sql.join(after)})`,
    );
  }
  const rows = (await paged.execute().catch((error: unknown) => {
    throw cursor && sqlState(error)?.startsWith(DATA_EXCEPTION_CLASS) ? staleCursor() : error;
  })) as (Row & { page_position?: string[] })[];
  const items = rows.slice(0, limit);
  const next_cursor = rows.length > limit ? encodeCursor(items.at(-1)?.page_position) : null;
  for (const item of items) delete item.page_position;
  return { items, next_cursor };
}
