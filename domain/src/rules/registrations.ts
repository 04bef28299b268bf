import { HIDDEN_PHONE } from './hiddenPhones';
import { formatIstDate, daysBetween, istDay } from './ist';
import type { Status } from '../palette';
import { countOf } from './text';

export const REGISTRATION_STATES = ['pending', 'accepted', 'rejected_duplicate', 'expired'] as const;
export type RegistrationState = (typeof REGISTRATION_STATES)[number];

export const REGISTRATION_STATUS: Record<RegistrationState, Status> = {
  pending: { label: 'Pending', tone: 'warning' },
  accepted: { label: 'Accepted', tone: 'success' },
  rejected_duplicate: { label: 'Duplicate', tone: 'error' },
  expired: { label: 'Expired', tone: 'neutral' },
};

export const DUPLICATE_DAYS = 90;
export const VALID_DAYS = 90;
export const PENDING_DAYS = 14;
export const REGISTRATIONS_A_DAY = 30;

export function validityLabel(validUntil: string, now: number): string {
  const days = daysBetween(istDay(now), validUntil);
  const until = formatIstDate(validUntil);
  if (days < 0) return `Ended on ${until}`;
  return `${days > 0 ? `${countOf(days, 'day')} left` : 'Last day'} · Valid until ${until}`;
}

const WORD = /[^\s.,&]+\.?/g;
const TITLE = /^(mr|mrs|ms|miss|dr|prof|sri|shri|smt|md|mohd|and)\.?$/i;
const INITIALS = /^(\p{L}|.{1,3}\.|[A-Z]{2})$/u;

/** The name that a client goes by: "Dr. K. S. Ramesh Rao" gives "Ramesh". */
export function firstNameOf(fullName: string): string {
  const words = fullName.replaceAll(HIDDEN_PHONE, ' ').match(WORD);
  return words?.find((word) => !TITLE.test(word) && !INITIALS.test(word))?.replace('.', '') ?? fullName;
}
