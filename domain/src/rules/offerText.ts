import { formatSlot } from './ist';
import { rupees, rupeesExact } from './money';
import { OFFER_PUSH, type PushContent } from './pushes';
import type { LateRisk } from './queue';
import type { Offer } from '../schemas/offer';
import { countOf } from './text';

/** "₹85 L mid price × 2% commission × 70% your share" */
export function earningLabel({ earning_basis: basis }: Pick<Offer, 'earning_basis'>): string {
  const price = rupeesExact(Math.round((basis.price_min + basis.price_max) / 2));
  return `${price} mid price × ${basis.commission_pct}% commission × ${basis.agent_share_pct}% your share`;
}

export function lateRiskLabel({ leg, minutes_short, project_name }: LateRisk): string {
  const late = `You could be ${minutes_short} min late`;
  if (leg === 'from_here') return `${late}, even leaving now`;
  return leg === 'from_visit' ? `${late}, coming from ${project_name}` : `${late} for ${project_name}`;
}

/** "Allow about 45 min at that hour", or null for an agent who is all but there. */
export function trafficLabel(minutes: number): string | null {
  return minutes < 3 ? null : `Allow about ${minutes} min at that hour`;
}

/** `hideEarning` is for a phone that a buyer can see or hear. */
export function offerPush(offer: Offer, hideEarning = false): PushContent {
  const drive = `${offer.drive_approx ? 'approx. ' : ''}${offer.drive_minutes} min away`;
  const title = hideEarning ? 'Site visit offer' : `Site visit: earn ${rupees(offer.est_earning)}`;
  return {
    type: OFFER_PUSH,
    title: offer.test ? 'Test offer: this phone gets offers' : title,
    body: [offer.project.name, formatSlot(offer, offer.sent_at), drive].join(' · '),
    data: { id: offer.id, expires_at: offer.expires_at, ...(offer.test && { test: 'true' }) },
  };
}

/** What a screen reader says when the sheet opens. */
export function offerAnnouncement(offer: Offer, secondsLeft: number, hideEarning: boolean): string {
  return [
    !hideEarning && `Earn about ${rupees(offer.est_earning)}`,
    `${offer.project.name}, ${offer.project.locality}`,
    `${offer.drive_approx ? 'About ' : ''}${countOf(offer.drive_minutes, 'minute')} away`,
    formatSlot(offer, offer.server_time),
    trafficLabel(offer.traffic_minutes),
    offer.late_risk && lateRiskLabel(offer.late_risk),
    `${countOf(secondsLeft, 'second')} to answer`,
  ]
    .filter(Boolean)
    .join('. ');
}
