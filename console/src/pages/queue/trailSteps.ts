import { millis, SECOND } from '@rel/domain/rules/ist';
import type { Status } from '@rel/domain/palette';
import { DECLINE_LABELS, OFFER_STATUS } from '@rel/domain/rules/queue';
import type { LeadTrail } from '@rel/domain/schemas/offer';
import { driveLabel, SKIPPED } from '@rel/domain/rules/turns';

type TrailOffer = LeadTrail['offers'][number];
type Skip = LeadTrail['skips'][number];

export interface TrailStep {
  id: string;
  at: string;
  agent_name: string;
  status: Status;
  description: string;
  offer?: TrailOffer;
}

const secondsAfter = (offer: TrailOffer, at: string): number =>
  Math.round((millis(at) - millis(offer.sent_at)) / SECOND);

export function deliveryLabel(offer: TrailOffer): string {
  if (offer.shown_at) return 'Shown on the phone';
  return offer.state === 'pending' ? 'Not shown yet' : 'Never reached the phone';
}

function describeOffer(offer: TrailOffer): string {
  const { state, ended_at, decline_reason, shown_at, missed } = offer;
  if (state === 'pending' || state === 'withdrawn') return deliveryLabel(offer);
  if (state === 'expired') {
    const delivery = shown_at ? 'Shown, but not answered' : deliveryLabel(offer);
    return missed ? delivery : `${delivery}; not counted as a miss, since the service was down`;
  }
  if (decline_reason === 'switched_off') return 'Switched Taking leads off';
  const answered = `Answered in ${secondsAfter(offer, ended_at ?? offer.sent_at)} s`;
  return decline_reason ? `${answered}: ${DECLINE_LABELS[decline_reason]}` : answered;
}

function describeSkip(skip: Skip): string {
  if (skip.reason === 'too_far') return `Too far: ${driveLabel(skip)}`;
  return skip.reason === 'clash' ? 'Has a visit elsewhere at that time' : 'Was answering another offer';
}

/** Offers and skips in the order in which they happened. A skip comes before the offer that it led to. */
export function trailSteps({ offers, skips }: LeadTrail): TrailStep[] {
  return [
    ...skips.map((skip): TrailStep => ({ ...skip, status: SKIPPED, description: describeSkip(skip) })),
    ...offers.map((offer): TrailStep => ({
      ...offer,
      at: offer.sent_at,
      status: OFFER_STATUS[offer.state],
      description: `${describeOffer(offer)} · ${driveLabel(offer)}`,
      offer,
    })),
  ].sort((a, b) => millis(a.at) - millis(b.at));
}
