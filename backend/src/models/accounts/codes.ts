import { type Selectable, sql } from 'kysely';
import { type Db, rowsOf, type Tables } from '../../database';

type Code = Selectable<Tables['sign_in_codes']>;
export type Source = Pick<Code, 'phone_digest' | 'address_digest'>;
export type CountedTable = 'sign_in_codes' | 'wrong_guesses';

/** When the `nth` most recent matching row was added, if there are that many. */
export async function nthLastTime(
  db: Db,
  table: CountedTable,
  match: Partial<Source>,
  nth: number,
): Promise<string | undefined> {
  const row = await db
    .selectFrom(table)
    .select('created_at')
    .where((eb) => eb.and(match))
    .orderBy('created_at', 'desc')
    .offset(nth - 1)
    .limit(1)
    .executeTakeFirst();
  return row?.created_at;
}

export const { insert: insertCode, update: updateCode, remove: deleteCode } = rowsOf('sign_in_codes');

/** The phone's unused codes, each with the wrong tries that this address has had at it. */
export async function listCodesSince(
  db: Db,
  from: Source,
  time: string,
): Promise<(Code & { tries: number })[]> {
  const { rows } = await sql<Code & { tries: number }>`
    select *, (select count(*) from wrong_guesses where code_id = codes.id
      and phone_digest = ${from.phone_digest} and address_digest = ${from.address_digest}) as tries
    from sign_in_codes codes where phone_digest = ${from.phone_digest} and not used and created_at >= ${time}`.execute(
    db,
  );
  return rows;
}

export async function insertWrongGuess(db: Db, from: Source, codes: Code[]): Promise<void> {
  const rows = codes.map(({ id }) => ({ ...from, code_id: id }));
  await db.insertInto('wrong_guesses').values(rows).execute();
}

export async function deleteCodesBefore(db: Db, time: string): Promise<void> {
  await db.deleteFrom('sign_in_codes').where('created_at', '<', time).execute();
  await db.deleteFrom('wrong_guesses').where('created_at', '<', time).execute();
}
