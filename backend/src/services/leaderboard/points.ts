import { publish, stale, type Trx } from '../../database';
import { deletePoints, insertPoints, type LedgerRow } from '../../models/leaderboard/points';

const POINTS = { visit_done: 10, booked: 100 };

function announce(trx: Trx, agentId: string): Promise<void> {
  return publish(trx, [stale(agentId, 'GET /leaderboard', 'GET /milestones')]);
}

/** A lead earns for each event once, however often it happens. */
export async function awardPoints(trx: Trx, earned: Omit<LedgerRow, 'points'>): Promise<void> {
  await insertPoints(trx, { ...earned, points: POINTS[earned.event] });
  await announce(trx, earned.agent_id);
}

export async function revokeBookingPoints(trx: Trx, leadId: string): Promise<void> {
  const agentId = await deletePoints(trx, leadId, 'booked');
  if (agentId) await announce(trx, agentId);
}
