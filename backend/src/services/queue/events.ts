import type { OffReason } from '@rel/domain/rules/queue';
import type { Offer } from '@rel/domain/schemas/offer';
import type { OfferRow } from '../../models/queue/offers';
import type { LeadRow } from '../leads';

type OfferRef = Pick<OfferRow, 'id' | 'lead_id' | 'agent_id'>;

export interface QueueEvents {
  'queue.joined': { agent_id: string };
  'queue.left': { agent_id: string; reason: OffReason };
  /** Another of the agent's devices now reports their location. */
  'queue.device_changed': { agent_id: string };
  /** Some agents' offer hours may have begun or ended. */
  'queue.hours_applied': object;
  'test_offers.sent': { offers: Offer[] };
  'test_offer.ended': { id: string; agent_id: string; state: 'expired' | 'withdrawn' };
  /** One pass of the dispatcher. */
  'leads.dispatched': { offers: Offer[]; skipped_agent_ids: string[] };
  'dispatch.paused': { lead: LeadRow };
  'dispatch.resumed': { lead: LeadRow; new_round: boolean };
  'offer.answered': OfferRef & { state: 'accepted' | 'declined' };
  'offer.withdrawn': OfferRef;
  'offers.expired': { offers: OfferRef[] };
  /** It was shown, or was given a reason for declining. */
  'offer.annotated': { agent_id: string };
  /** An answer turned out to have come in time, after the offer had been counted as a miss. */
  'offer.miss_cancelled': { agent_id: string; switched_off: boolean };
}
