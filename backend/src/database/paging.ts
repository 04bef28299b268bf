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

const cursorSchema = z.tuple([z.int().min(0), z.array(z.string().regex(/^[^\0]*$/))]);
/** The number of a part, and the values of the keys within it. */
type PageCursor = z.output<typeof cursorSchema>;

export function decodeKeys(cursor: string, keyCount: number): PageCursor {
  const position = decodeCursor(cursor, cursorSchema);
  if (position[1].length !== keyCount) throw staleCursor();
  return position;
}

/**
 * One page in the order of `keys`, which are never null, not boolean, and together unique. Of several
 * queries, each follows the whole of the one before.
 */
export async function fetchPage<Tables, From extends keyof Tables, Row>(
  query: SelectQueryBuilder<Tables, From, Row> | SelectQueryBuilder<Tables, From, Row>[],
  order: { keys: (string | Expression<unknown>)[]; direction: 'asc' | 'desc' },
  { cursor, limit }: PageQuery,
): Promise<Page<Row>> {
  const keys = order.keys.map((key) => (typeof key === 'string' ? sql.ref(key) : key));
  const position = sql<string[]>`array[${sql.join(keys.map((key) => sql`(${key})::text`))}]`;
  const beyond = sql.raw(order.direction === 'asc' ? '>' : '<');
  const [firstPart, after] = cursor ? decodeKeys(cursor, keys.length) : [0];
  const items: Row[] = [];
  let last: PageCursor | undefined;
  for (const [part, rowsOfPart] of [query].flat().entries()) {
    if (part < firstPart) continue;
    let paged = rowsOfPart.select(position.as('page_position')).limit(limit + 1 - items.length);
    for (const key of keys) paged = paged.orderBy(key, order.direction);
    if (after && part === firstPart)
      paged = paged.where(sql<boolean>`(${sql.join(keys)}) ${beyond} (${sql.join(after)})`);
    const rows = (await paged.execute().catch((error: unknown) => {
      throw cursor && sqlState(error)?.startsWith(DATA_EXCEPTION_CLASS) ? staleCursor() : error;
    })) as (Row & { page_position: string[] })[];
    for (const { page_position, ...item } of rows) {
      if (items.length === limit) return { items, next_cursor: encodeCursor(last) };
      items.push(item as Row);
      last = [part, page_position];
    }
  }
  return { items, next_cursor: null };
}
