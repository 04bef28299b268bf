import { type RawBuilder, type Selectable, sql } from 'kysely';
import { type Db, NOW, type Tables } from '../../database';

type Row = Selectable<Tables['idempotency_keys']>;
export type KeyedRequest = Pick<Row, 'caller_digest' | 'key_digest' | 'request_digest' | 'by_staff'>;
type Earlier = Pick<Row, 'request_digest' | 'reply_sealed'> & { running: boolean };

const fromNow = (seconds: number): RawBuilder<string> =>
  sql`clock_timestamp() + make_interval(secs => ${seconds})`;
const isKey = (key: KeyedRequest): RawBuilder<boolean> =>
  sql`caller_digest = ${key.caller_digest} and key_digest = ${key.key_digest}`;

/** False if the key is taken. */
export async function claimKey(db: Db, key: KeyedRequest, seconds: number): Promise<boolean> {
  const claimed = await db
    .insertInto('idempotency_keys')
    .values({ ...key, running_until: fromNow(seconds) })
    .onConflict((conflict) => conflict.doNothing())
    .returning('key_digest')
    .execute();
  return claimed.length > 0;
}

/** With `oneTry`, a different request erases the reply, in the same statement that reads it. */
export function readKey(db: Db, key: KeyedRequest, oneTry: boolean): Promise<Earlier | undefined> {
  return db
    .updateTable('idempotency_keys')
    .set({
      reply_sealed: sql`case when ${!oneTry} or request_digest = ${key.request_digest} then reply_sealed end`,
    })
    .where(isKey(key))
    .returning([
      'request_digest',
      'reply_sealed',
      sql<boolean>`running_until > clock_timestamp()`.as('running'),
    ])
    .executeTakeFirst();
}

export async function updateKey(
  db: Db,
  key: KeyedRequest,
  seconds: number,
  reply_sealed?: string,
): Promise<void> {
  const change = { running_until: fromNow(seconds), reply_sealed };
  await db.updateTable('idempotency_keys').set(change).where(isKey(key)).execute();
}

export async function releaseKey(db: Db, key: KeyedRequest): Promise<void> {
  await db.deleteFrom('idempotency_keys').where(isKey(key)).execute();
}

/** For a deleted account. Any reply to staff may name it, so those go too; their keys stay, and cannot act again. */
export async function eraseRequestsOf(db: Db, phoneDigest: string): Promise<void> {
  await db.deleteFrom('idempotency_keys').where('caller_digest', '=', phoneDigest).execute();
  await sql`update idempotency_keys set reply_sealed = null where by_staff and reply_sealed is not null`.execute(
    db,
  );
  await db.deleteFrom('wrong_guesses').where('phone_digest', '=', phoneDigest).execute();
}

export async function pruneIdempotencyKeys(db: Db): Promise<void> {
  await sql`delete from idempotency_keys where created_at < ${NOW} - interval '1 day'`.execute(db);
}
