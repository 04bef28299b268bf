import { type Instant, millis, MINUTE } from './ist';
import type { Status } from '../palette';
import { type LeadFate, MAX_DRIVE_MINUTES, OFFER_STATUS } from './queue';
import type { Turn } from '../schemas/offer';

/** Several updates must fail in a row before a location is called old. It still counts. */
const OLD_LOCATION_AFTER = 5 * MINUTE;

const FATES: Record<LeadFate, string> = {
  held: 'Locked to you.',
  booked: 'You accepted it, and the buyer booked.',
  lost: 'You accepted it, and later marked it lost.',
  closed: 'You accepted it. Operations has since closed it.',
  released: 'You accepted it. It has since gone back to the queue.',
};

export const SKIPPED: Status = { label: 'Skipped', tone: 'neutral' };

export function isOldLocation(at: Instant, now: Instant): boolean {
  return millis(now) - millis(at) >= OLD_LOCATION_AFTER;
}

/** "1st", "12th", "23rd" */
export function ordinal(place: number): string {
  const teen = Math.floor(place / 10) % 10 === 1;
  return `${place}${(!teen && ['th', 'st', 'nd', 'rd'][place % 10]) || 'th'}`;
}

/** "74 min away", "approx. 12 min away" */
export function driveLabel(drive: { drive_minutes: number | null; drive_approx: boolean }): string {
  if (drive.drive_minutes === null) return `over ${MAX_DRIVE_MINUTES} min away`;
  if (drive.drive_minutes === 0) return 'at the site';
  return `${drive.drive_approx ? 'approx. ' : ''}${drive.drive_minutes} min away`;
}

export function turnStatus({ outcome }: Turn): Status {
  return outcome === 'skipped' ? SKIPPED : OFFER_STATUS[outcome];
}

/** How a turn ended, and what that did to the agent's place. */
export function turnExplanation(turn: Turn): string {
  switch (turn.outcome) {
    case 'pending':
      return 'Waiting for your answer.';
    case 'accepted':
      return FATES[turn.lead_fate ?? 'held'];
    case 'declined':
      return 'You declined, and gave up your place.';
    case 'expired':
      if (turn.after_hours) return 'It ran out after your offer hours, so it was not a miss.';
      return turn.missed
        ? 'Not answered in time, so it counted as a miss.'
        : 'It ran out while our service was down, so it was not a miss.';
    case 'withdrawn':
      return 'Taken back before you answered. It was not a miss.';
    case 'skipped': {
      const reasons = {
        too_far: `You were ${driveLabel(turn)}`,
        clash: 'You had a visit then',
        busy: 'You were answering another offer',
        off_hours: 'It came outside your offer hours',
      };
      return `${reasons[turn.skip_reason ?? 'too_far']}. You kept your place.`;
    }
  }
}
