import { type RawBuilder, sql } from 'kysely';
import type { Tables, Trx } from './tables';

export type Rewrite = (text: string) => string;

/** Passes a text column, or every string in a JSON column, through `rewrite`. */
export async function rewriteText(
  trx: Trx,
  [table, column]: [keyof Tables, string],
  where: RawBuilder<unknown>,
  rewrite: Rewrite,
): Promise<void> {
  const [from, field] = [sql.table(table), sql.ref(column)];
  const { rows } = await sql<{ before: unknown }>`
    select distinct to_jsonb(${field}) as before from ${from} where ${where} and ${field} is not null`.execute(
    trx,
  );
  const changes = rows.flatMap(({ before }) => {
    const after = JSON.stringify(before, (_key, value: unknown) =>
      typeof value === 'string' ? rewrite(value) : value,
    );
    return after === JSON.stringify(before)
      ? []
      : [{ before, after: { [column]: JSON.parse(after) as unknown } }];
  });
  await sql`update ${from} set ${field} = (jsonb_populate_record(null::${from}, after)).${field}
    from jsonb_to_recordset(${JSON.stringify(changes)}::jsonb) as change (before jsonb, after jsonb)
    where ${where} and to_jsonb(${field}) = before`.execute(trx);
}
