import type { Insertable } from 'kysely';
import type { Tables, Trx } from './tables';

export type LedgerRow = Insertable<Tables['points']>;

export async function insertPoints(trx: Trx, row: LedgerRow): Promise<void> {
  await trx
    .insertInto('points')
    .values(row)
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}

export async function deletePoints(trx: Trx, leadId: string, event: LedgerRow['event']): Promise<void> {
  await trx.deleteFrom('points').where('lead_id', '=', leadId).where('event', '=', event).execute();
}
