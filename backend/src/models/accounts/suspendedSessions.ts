import { sql } from 'kysely';
import { type Db, exists, type Trx } from '../../database';

export async function rememberSuspendedSessions(trx: Trx, agentId: string): Promise<void> {
  await sql`insert into suspended_sessions (id, generation, agent_id)
    select sessions.id, generation, agents.id from agents join sessions using (phone) where agents.id = ${agentId}
    on conflict do nothing`.execute(trx);
}

export async function forgetSuspendedSessions(trx: Trx, agentId: string): Promise<void> {
  await trx.deleteFrom('suspended_sessions').where('agent_id', '=', agentId).execute();
}

/** True only for a refresh token that would have been accepted just before the suspension. */
export function endedBySuspension(db: Db, id: string, generation: number): Promise<boolean> {
  return exists(db, sql`suspended_sessions where id = ${id} and generation - ${generation}::int in (0, 1)`);
}
