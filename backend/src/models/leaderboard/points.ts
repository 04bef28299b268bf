import type { Insertable } from 'kysely';
import type { Tables, Trx } from '../../database';

export type LedgerRow = Insertable<Tables['points']>;

export async function insertPoints(trx: Trx, row: LedgerRow): Promise<void> {
  await trx
    .insertInto('points')
    .values(row)
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}

/** Returns who had earned them, if anyone. */
export async function deletePoints(
  trx: Trx,
  leadId: string,
  event: LedgerRow['event'],
): Promise<string | undefined> {
  const row = await trx
    .deleteFrom('points')
    .where('lead_id', '=', leadId)
    .where('event', '=', event)
    .returning('agent_id')
    .executeTakeFirst();
  return row?.agent_id;
}
