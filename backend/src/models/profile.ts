import type { Updateable } from 'kysely';
import type { Tables, Trx } from './tables';

export type AgentChange = Updateable<Tables['agents']>;

export async function updateAgent(trx: Trx, id: string, change: AgentChange): Promise<void> {
  await trx.updateTable('agents').set(change).where('id', '=', id).execute();
}
