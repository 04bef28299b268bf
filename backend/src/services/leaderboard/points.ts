import type { Trx } from '../../database';
import { emit } from '../../events';
import { deletePoints, insertPoints, type LedgerRow } from '../../models/leaderboard/scores';

const POINTS = { visit_done: 10, booked: 100 };

/** A lead earns an agent points for each event once, however often it happens. */
export async function awardPoints(trx: Trx, earned: Omit<LedgerRow, 'points'>): Promise<void> {
  await insertPoints(trx, { ...earned, points: POINTS[earned.event] });
  await emit(trx, 'points.changed', earned);
}

export async function revokePoints(trx: Trx, earned: Omit<LedgerRow, 'points'>): Promise<void> {
  await deletePoints(trx, earned);
  await emit(trx, 'points.changed', earned);
}
