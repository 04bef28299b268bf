import type { Context } from '../context';
import type { Trx } from '../models/tables';

/** For an agent who is suspended, deleted or signed out everywhere. Their pending offer is withdrawn. */
export async function removeFromQueue(_ctx: Context, trx: Trx, agentId: string): Promise<void> {
  await trx
    .updateTable('agents')
    .set({ taking_leads: false, queue_joined_at: null })
    .where('id', '=', agentId)
    .execute();
}
