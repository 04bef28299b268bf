import { addDays, HOUR, istDay, istInstant, later, SECOND } from '@rel/domain/rules/ist';
import { AGENT_SHARE_PCT, estimateEarning, LAKH, toBasisPoints } from '@rel/domain/rules/money';
import type { Offer } from '@rel/domain/schemas/offer';
import { type Answer, closeSheet, openOffer, useOfferSheet } from '../../stores/offerSheet';
import { showSnackbar } from '../../stores/snackbar';
import { deadlineIn } from './deadline';

const ID = 'practice';
const BASIS = {
  price_min: 80 * LAKH,
  price_max: 90 * LAKH,
  commission_pct: 2,
  agent_share_pct: AGENT_SHARE_PCT,
};

const OUTCOME_MESSAGES: Record<Answer | 'wait', string> = {
  accept: 'Practice over. A real lead would now be locked to you',
  decline: 'Practice over. A real offer would go to the next agent',
  wait: 'Practice over. A real offer would have run out and counted as a miss',
};

export function sampleOffer(now: number, seconds: number): Offer {
  const start = istInstant(addDays(istDay(now), 1), '11:00');
  const sent_at = later(now, 0);
  return {
    id: ID,
    lead_id: ID,
    agent_id: ID,
    sent_at,
    server_time: sent_at,
    expires_at: later(now, seconds * SECOND),
    state: 'pending',
    shown_at: null,
    ended_at: null,
    decline_reason: null,
    missed: false,
    drive_minutes: 18,
    drive_approx: false,
    traffic_minutes: 30,
    test: false,
    visit_slot_start: start,
    visit_slot_end: later(start, HOUR),
    project: {
      id: ID,
      name: 'Sample Heights',
      developer: 'Sample Builders',
      locality: 'Whitefield',
      score: 84,
      verified: true,
      photo: null,
      lat: 0,
      lng: 0,
    },
    config_wanted: '2 BHK',
    budget_max: 95 * LAKH,
    est_earning: estimateEarning(BASIS, toBasisPoints(BASIS.commission_pct)),
    earning_basis: BASIS,
    other_visits: [],
    late_risk: null,
  };
}

let expiryTimer: ReturnType<typeof setTimeout> | undefined;

/** The real sheet with a sample in it. The server never hears of it, and a real offer takes its place. */
export function startPractice(now: number, seconds: number): void {
  if (useOfferSheet.getState().open) return;
  const deadline = deadlineIn(seconds * SECOND);
  useOfferSheet.setState({
    open: { offer: sampleOffer(now, seconds), deadline, practice: true, answer: null, resending: false },
    declinedId: null,
  });
  clearTimeout(expiryTimer);
  expiryTimer = setTimeout(() => endPractice('wait'), deadline.leftMs);
}

export function endPractice(how: Answer | 'wait'): void {
  clearTimeout(expiryTimer);
  if (!openOffer(ID)) return;
  closeSheet(ID);
  showSnackbar(OUTCOME_MESSAGES[how]);
}
