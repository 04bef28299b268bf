import type { Identity } from '@rel/domain/api/accounts';
import { type Selectable, sql } from 'kysely';
import { type Db, exists, idList, NOW, rowsOf, type Tables, type Trx } from '../../database';

export type Session = Pick<Selectable<Tables['sessions']>, 'id' | 'phone' | 'generation' | 'rotated_at'>;

export interface SignedIn extends Identity {
  session_id: string;
  phone: string;
  /** The clock when the caller was checked. A deadline needs a fresh reading, after its locks. */
  now: string;
}

export interface Device {
  session_id: string;
  agent_id: string;
  token: string;
  platform: string;
}

const SESSION = ['id', 'phone', 'generation', 'rotated_at'] as const;

export function insertSession(db: Db, phone: string): Promise<Session> {
  return db.insertInto('sessions').values({ phone }).returning(SESSION).executeTakeFirstOrThrow();
}

/** Runs on every request, so that an ended sign-in or a changed role counts at once. */
export async function findSignedIn(db: Db, id: string): Promise<SignedIn | undefined> {
  const { rows } = await sql<SignedIn>`
    select sessions.id as session_id, sessions.phone, agents.id as agent_id, app_now() as now,
      (select json_build_object('id', id, 'name', name, 'admin', admin, 'roles', roles)
        from staff where phone = sessions.phone and active) as staff
    from sessions left join agents using (phone)
    where sessions.id = ${id} and agents.status is distinct from 'suspended'`.execute(db);
  return rows[0];
}

const sessions = rowsOf('sessions');
export const findSession = sessions.find;

/** Moves on to the generation after this one. It may be there already, if that reply was lost, but no further. */
export function rotateSession(db: Db, id: string, generation: number): Promise<Session | undefined> {
  return db
    .updateTable('sessions')
    .set({ generation: generation + 1, rotated_at: NOW })
    .where('id', '=', id)
    .where('generation', 'in', [generation, generation + 1])
    .returning(SESSION)
    .executeTakeFirst();
}

export function deleteSessions(db: Db, column: 'id' | 'phone', value: string): Promise<Session[]> {
  return db.deleteFrom('sessions').where(column, '=', value).returning(SESSION).execute();
}

export function sessionsIdleSince(db: Db, time: string): Promise<Session[]> {
  return db.selectFrom('sessions').select(SESSION).where('rotated_at', '<', time).execute();
}

export function hasSession(db: Db, phone: string): Promise<boolean> {
  return exists(db, sql`sessions where phone = ${phone}`);
}

export async function movePushToken(trx: Trx, id: string, token: string, platform: string): Promise<void> {
  await sql`update sessions set push_token = null, push_platform = null where push_token = ${token}`.execute(
    trx,
  );
  await sessions.update(trx, id, { push_token: token, push_platform: platform });
}

/** Skips a device that is signing out, rather than wait for it while holding the queue. */
export async function findDevices(db: Db, agentIds: string[]): Promise<Device[]> {
  const { rows } = await sql<Device>`
    select sessions.id as session_id, agents.id as agent_id, push_token as token, push_platform as platform
    from agents join sessions using (phone)
    where agents.id = any(${idList(agentIds)}) and push_token is not null
    for key share of sessions skip locked`.execute(db);
  return rows;
}
