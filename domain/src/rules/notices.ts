import type { Notice } from '../api/accounts';
import { formatIstDate } from './ist';
import { rupees } from './money';
import type { PushContent } from './pushes';
import { VISIT_NOTICES } from './visitNotices';

interface Template<Details> {
  kind: Notice['kind'];
  /** Only the title is pushed, so it names no buyer. */
  title: string;
  body(details: Details): string;
}

function template<Details = object>(
  kind: Notice['kind'],
  title: string,
  body: string | ((details: Details) => string),
): Template<Details> {
  return { kind, title, body: typeof body === 'string' ? (): string => body : body };
}

function ofBooking<Details>(
  title: string,
  body: (details: Details) => string,
): Template<Details & { project: string }> {
  return template('booking', title, (details) => `${details.project}: ${body(details)}`);
}

function ofClient<Details>(
  title: string,
  body: (details: Details) => string,
): Template<Details & { client: string; project: string }> {
  return template(
    'registration',
    title,
    (details) => `${details.client} at ${details.project}: ${body(details)}`,
  );
}

const visit = ({ project, start }: { project: string; start: string }): string =>
  `The visit to ${project} on ${formatIstDate(start)}.`;
const buyerAt = ({ buyer, project }: { buyer: string; project: string }): string => `${buyer} · ${project}`;

/** Every notice. A stored one names its template, so none may be renamed, removed, or made to need new details. */
export const NOTICES = {
  payee_changed: template(
    'account',
    'Your payout details changed',
    'New invoices use them. Invoices that you already raised keep the old details.',
  ),
  agency_admin: template(
    'account',
    "You are your agency's admin",
    "Its members' leads and payouts are under More, Agency.",
  ),
  agency_joined: template(
    'account',
    'You joined your agency',
    'Its admin can see your leads and payouts, but never your PAN or bank details.',
  ),
  agency_declined: template(
    'account',
    'Your agency request was declined',
    'You carry on as an individual agent, and can ask again in Profile.',
  ),
  agency_left: template(
    'account',
    'You left your agency',
    'Your leads and payouts are no longer shared with it.',
  ),

  switched_off: template(
    'queue',
    'Taking leads was switched off',
    'Three offers in a row ran out without an answer. Switch it on again when you are free.',
  ),
  miss_cancelled: template(
    'queue',
    'Your last answer came in time',
    'We were slow to record it, and it is not a miss. You can switch Taking leads on again.',
  ),

  lead_released: template('lead', 'Operations returned a lead of yours to the queue', visit),
  lead_closed: template(
    'lead',
    'Operations closed a lead of yours',
    (details: Parameters<typeof visit>[0] & { reason: string | null }) =>
      `${visit(details)} Reason: ${details.reason}`,
  ),
  consent_withdrawn: template(
    'lead',
    'A buyer withdrew their consent',
    (details: Parameters<typeof visit>[0]) => `${visit(details)} The lead is closed. Do not contact them.`,
  ),
  ...VISIT_NOTICES,
  follow_up_due: template('follow_up', 'Follow-up due', buyerAt),
  new_message: template('chat', 'New message from a buyer', buyerAt),

  registration_accepted: ofClient(
    'Registration accepted',
    ({ until }: { until: string }) => `yours until ${formatIstDate(until)}.`,
  ),
  registration_rejected: ofClient('Registration rejected', () => 'this client is already registered there.'),
  registration_expired: ofClient(
    'Registration expired',
    ({ accepted, days }: { accepted: boolean; days: number }) =>
      `${accepted ? 'no booking' : 'not decided'} in ${days} days. You can register them again.`,
  ),

  booking_opened: ofBooking(
    'Booking recorded',
    ({ commission }: { commission: number }) =>
      `your commission is ${rupees(commission)}. Next comes the signed agreement.`,
  ),
  booking_revalued: ofBooking(
    'Unit value corrected',
    ({ value, before, commission }: Record<'value' | 'before' | 'commission', number>) =>
      `the unit value is ${rupees(value)}, not ${rupees(before)}, so your commission is ${rupees(commission)}.`,
  ),
  booking_signed: ofBooking(
    'Agreement signed',
    ({ commission }: { commission: number }) => `you can now raise your invoice for ${rupees(commission)}.`,
  ),
  booking_cancelled: ofBooking('Booking cancelled', ({ reason }: { reason: string | null }) => `${reason}`),
  invoice_raised: ofBooking(
    'Invoice raised',
    ({ number, total }: { number: string; total: number }) =>
      `invoice ${number} for ${rupees(total)} is with operations.`,
  ),
  invoice_approved: ofBooking(
    'Invoice approved',
    ({ number }: { number: string }) => `invoice ${number} is approved for payout.`,
  ),
  invoice_rejected: ofBooking(
    'Invoice rejected',
    ({ number, reason }: { number: string; reason: string | null }) =>
      `raise a new invoice in place of ${number}. ${reason}`,
  ),
  invoice_paid: ofBooking(
    'Invoice paid',
    ({ number, net, reference }: { number: string; net: number; reference: string | null }) =>
      `${rupees(net)} was paid on invoice ${number}, reference ${reference}.`,
  ),
  payout_corrected: ofBooking(
    'Payout corrected',
    ({ number, net, reason }: { number: string; net: number; reason: string }) =>
      `the record of invoice ${number} was corrected, and shows ${rupees(net)} paid. ${reason}`,
  ),
  payment_rescheduled: ofBooking(
    'Expected payment date changed',
    ({ day, reason }: { day: string; reason: string }) =>
      `payment is now expected by ${formatIstDate(day)}. ${reason}`,
  ),
};
export type NoticeName = keyof typeof NOTICES;
export type NoticeDetails<Name extends NoticeName> = Parameters<(typeof NOTICES)[Name]['body']>[0];

/** Notices from 0.1.0 have their text in place of a template. */
export type StoredNotice = Omit<Notice, 'title' | 'body'> &
  Record<'template' | 'title' | 'body', string | null> & { details: unknown };

export function wordNotice({ template: name, details, title, body, ...notice }: StoredNotice): Notice {
  const wording = NOTICES[name as NoticeName] as Template<unknown> | undefined;
  return { ...notice, title: wording?.title ?? title ?? '', body: wording?.body(details) ?? body ?? '' };
}

export function noticePush({ id, title }: Notice): PushContent {
  return { type: 'notice.new', title, body: 'Open the app to read more', data: { id } };
}
