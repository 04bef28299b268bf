import type { Listener, Subscriber } from '../events';
import { awardPoints, revokeBookingPoints } from '../services/leaderboard';
import type { LeadChange } from '../services/leads';

const award =
  (event: 'visit_done' | 'booked'): Listener<LeadChange> =>
  async (trx, { lead: { id, agent_id } }) => {
    if (agent_id) await awardPoints(trx, { agent_id, lead_id: id, event });
  };

export const pointsSubscriber: Subscriber = {
  'lead.visited': award('visit_done'),
  'lead.booked': award('booked'),
  'booking.cancelled': (trx, { booking }) => revokeBookingPoints(trx, booking.lead_id),
};
