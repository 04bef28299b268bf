import { type Insertable, type Selectable, sql } from 'kysely';
import type { Db, Tables, Trx } from '../../database';

type Code = Selectable<Tables['sign_in_codes']>;

/** When the `nth` most recent code was sent, if there were that many. */
export async function nthLastCodeTime(
  db: Db,
  column: 'phone_digest' | 'address_digest',
  digest: string,
  nth: number,
): Promise<string | undefined> {
  const row = await db
    .selectFrom('sign_in_codes')
    .select('created_at')
    .where(column, '=', digest)
    .orderBy('created_at', 'desc')
    .offset(nth - 1)
    .limit(1)
    .executeTakeFirst();
  return row?.created_at;
}

export function insertCode(db: Db, code: Insertable<Tables['sign_in_codes']>): Promise<{ id: number }> {
  return db.insertInto('sign_in_codes').values(code).returning('id').executeTakeFirstOrThrow();
}

export function lockNewestCode(trx: Trx, phoneDigest: string): Promise<Code | undefined> {
  return trx
    .selectFrom('sign_in_codes')
    .selectAll()
    .where('phone_digest', '=', phoneDigest)
    .orderBy('id', 'desc')
    .limit(1)
    .forUpdate()
    .executeTakeFirst();
}

export async function recordTry(trx: Trx, id: number, used: boolean): Promise<void> {
  await trx
    .updateTable('sign_in_codes')
    .set({ tries: sql`tries + 1`, used })
    .where('id', '=', id)
    .execute();
}

export async function deleteCode(db: Db, id: number): Promise<void> {
  await db.deleteFrom('sign_in_codes').where('id', '=', id).execute();
}

export async function deleteCodesBefore(db: Db, time: string): Promise<void> {
  await db.deleteFrom('sign_in_codes').where('created_at', '<', time).execute();
}
