import type { Trx } from '../../database';
import { emit } from '../../events';
import { deletePoints, insertPoints, type LedgerRow } from '../../models/leaderboard/scores';

const POINTS = { visit_done: 10, booked: 100 };

/** A lead earns for each event once, however often it happens. */
export async function awardPoints(trx: Trx, earned: Omit<LedgerRow, 'points'>): Promise<void> {
  await insertPoints(trx, { ...earned, points: POINTS[earned.event] });
  await emit(trx, 'points.changed', earned);
}

export async function revokeBookingPoints(trx: Trx, leadId: string): Promise<void> {
  const agent_id = await deletePoints(trx, leadId, 'booked');
  if (agent_id) await emit(trx, 'points.changed', { agent_id });
}
