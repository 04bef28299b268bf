import { deletePoints, insertPoints, type LedgerRow } from '../models/points';
import type { Trx } from '../models/tables';

const POINTS = { visit_done: 10, booked: 100 };

/** A lead earns for each event once, however often it happens. */
export function awardPoints(trx: Trx, earned: Omit<LedgerRow, 'points'>): Promise<void> {
  return insertPoints(trx, { ...earned, points: POINTS[earned.event] });
}

export function revokeBookingPoints(trx: Trx, leadId: string): Promise<void> {
  return deletePoints(trx, leadId, 'booked');
}
