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

const UNANSWERED = {
  sheet: 'Shown, but not answered',
  notification: 'Rang in the background, but not answered',
};

const SKIP_CAUSES = {
  clash: 'Has a visit elsewhere at that time',
  busy: 'Was answering another offer',
  off_hours: 'Outside their offer hours',
};

const secondsAfter = (offer: TrailOffer, at: string): number =>
  Math.round((millis(at) - millis(offer.sent_at)) / SECOND);

export function deliveryLabel(offer: TrailOffer): string {
  if (offer.shown_how) return offer.shown_how === 'sheet' ? 'Shown on the phone' : 'Rang in the background';
  return offer.state === 'pending' ? 'Not shown yet' : 'Never reached the phone';
}

function describeOffer(offer: TrailOffer): string {
  const { state, ended_at, decline_reason, shown_how, missed, after_hours } = offer;
  if (state === 'pending' || state === 'withdrawn') return deliveryLabel(offer);
  if (state === 'expired') {
    const delivery = shown_how ? UNANSWERED[shown_how] : deliveryLabel(offer);
    const excuse = after_hours ? 'their offer hours had ended' : 'the service was down';
    return missed ? delivery : `${delivery}; not counted as a miss, since ${excuse}`;
  }
  if (decline_reason === 'switched_off') return 'Switched Taking leads off';
  const answered = `Answered in ${secondsAfter(offer, ended_at ?? offer.sent_at)} s`;
  return decline_reason ? `${answered}: ${DECLINE_LABELS[decline_reason]}` : answered;
}

function describeSkip(skip: Skip): string {
  return skip.reason === 'too_far' ? `Too far: ${driveLabel(skip)}` : SKIP_CAUSES[skip.reason];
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

/** Whether anyone has the lead, just after staff sent it down the queue. */
export function dispatchOutcome({ offers, dispatch, agent_name }: LeadTrail): string {
  const holder = offers.find(({ state }) => state === 'pending')?.agent_name;
  if (holder) return `It is being offered to ${holder}`;
  if (!dispatch) return agent_name ? `${agent_name} has it` : 'It has been closed';
  if (dispatch.state === 'withdrawn') return 'It stays paused until you offer it again';
  return `Nobody can get it yet. ${dispatch.cause}`;
}
