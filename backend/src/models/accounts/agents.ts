import { type Selectable, sql, type Updateable } from 'kysely';
import { type Db, lockRow, NOW, rowsOf, type Tables, type Trx } from '../../database';
import { forgetSuspendedSessions } from './suspendedSessions';

export type AgentRow = Selectable<Tables['agents']>;

export const { insert: insertAgent, update: updateAgent } = rowsOf('agents');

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

export function lockAgent(trx: Trx, id: string): Promise<AgentRow | undefined> {
  return lockRow(trx, 'agents', id);
}

export type AgentChange = Updateable<Tables['agents']>;

export async function writeStatus(
  trx: Trx,
  agent_id: string,
  status: AgentRow['status'],
  suspended_reason: string | null = null,
): Promise<void> {
  await updateAgent(trx, agent_id, {
    status,
    suspended_reason,
    ...(status === 'deleted' && { phone: null }),
  });
  if (status !== 'suspended') await forgetSuspendedSessions(trx, agent_id);
  if (status === 'active')
    await trx
      .updateTable('inactive_periods')
      .set({ until: NOW })
      .where('agent_id', '=', agent_id)
      .where('until', 'is', null)
      .execute();
  else
    await trx
      .insertInto('inactive_periods')
      .values({ agent_id, since: NOW })
      .onConflict((open) => open.doNothing())
      .execute();
}

/** Keeps the row, which invoices point to. */
export async function eraseAgentRow(trx: Trx, id: string, phoneDigest: string): Promise<void> {
  await trx.deleteFrom('sign_in_codes').where('phone_digest', '=', phoneDigest).execute();
  await writeStatus(trx, id, 'deleted');
  const payee = { pan_sealed: '', bank_ifsc: '', bank_account_sealed: '' };
  await updateAgent(trx, id, {
    ...payee,
    name: 'Deleted agent',
    agency_id: null,
    agency_name: null,
    areas: [],
    muted_kinds: [],
    offer_hours: null,
  });
}
