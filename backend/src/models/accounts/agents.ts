import { type Insertable, type Selectable, sql, type Updateable } from 'kysely';
import { compiledOnce, type Db, type Tables, type Trx } from '../../database';

export type AgentRow = Selectable<Tables['agents']>;

export function insertAgent(db: Db, agent: Insertable<Tables['agents']>): Promise<{ id: string }> {
  return db.insertInto('agents').values(agent).returning('id').executeTakeFirstOrThrow();
}

export function findAgent(db: Db, id: string): Promise<(AgentRow & { agency_admin: boolean }) | undefined> {
  const agencyAdmin = sql<boolean>`exists (select from agencies where id = agents.agency_id and admin_agent_id = agents.id)`;
  return db
    .selectFrom('agents')
    .selectAll()
    .select(agencyAdmin.as('agency_admin'))
    .where('id', '=', id)
    .executeTakeFirst();
}

export function findAgentByPhone(db: Db, phone: string): Promise<AgentRow | undefined> {
  return db.selectFrom('agents').selectAll().where('phone', '=', phone).executeTakeFirst();
}

const selectLocked = compiledOnce((db, { id }: { id: string }) =>
  db.selectFrom('agents').selectAll().where('id', '=', id).forNoKeyUpdate(),
);

export async function lockAgent(trx: Trx, id: string): Promise<AgentRow | undefined> {
  return (await selectLocked(trx, { id }))[0];
}

export type AgentChange = Updateable<Tables['agents']>;

export async function updateAgent(trx: Trx, id: string, change: AgentChange): Promise<void> {
  await trx.updateTable('agents').set(change).where('id', '=', id).execute();
}
