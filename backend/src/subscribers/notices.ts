import {
  DAY,
  later,
  type Lead,
  type NoticeDetails,
  type NoticeName,
  noticePush,
  NOTICES,
  PENDING_DAYS,
  VALID_DAYS,
  wordNotice,
} from '@rel/domain';
import { frame, publish, type Trx } from '../database';
import type { Listener, Subscriber } from '../events';
import { findAgent, insertNotice, type NewNotice, queuePushes } from '../services/accounts';
import type { JoinedBooking } from '../services/billing';
import type { SealedRegistration } from '../services/buyers';
import { describeLead, type LeadChange } from '../services/leads';

/** Puts a notice in the agent's inbox and, unless they muted its kind, rings their phone. */
export async function sendNotice(trx: Trx, draft: NewNotice): Promise<void> {
  const agent = await findAgent(trx, draft.agent_id);
  if (!agent || agent.status === 'deleted') return;
  const notice = wordNotice(await insertNotice(trx, draft));
  const muted = agent.muted_kinds.some((kind) => kind === notice.kind);
  await publish(trx, [frame(agent.id, 'notice.new', { ...notice, muted })]);
  if (!muted)
    await queuePushes(trx, [
      { agent_id: agent.id, content: noticePush(notice), expires_at: later(notice.created_at, DAY) },
    ]);
}

/** Whom a notice is for, the lead that it opens, and its details. Without an agent, none is sent. */
type Addressed<Name extends NoticeName> = [
  { agent_id?: string | null; lead_id?: string | null },
  NoticeDetails<Name>?,
];

function notify<Event, Name extends NoticeName>(
  template: Name,
  address: (event: Event, trx: Trx) => Addressed<Name> | Promise<Addressed<Name>>,
): Listener<Event> {
  return async (trx, event) => {
    const [{ agent_id, lead_id }, details = {}] = await address(event, trx);
    if (agent_id)
      await sendNotice(trx, {
        agent_id,
        lead_id,
        template,
        kind: NOTICES[template].kind,
        details: JSON.stringify(details),
      });
  };
}

async function toFormerOwner({ before }: Required<LeadChange>, trx: Trx): Promise<Addressed<'lead_closed'>> {
  const { project } = await describeLead(trx, before.id);
  return [{ agent_id: before.agent_id }, { project: project.name, start: before.visit_slot_start }];
}

function toOwner({ lead }: { lead: Lead }): Addressed<'new_message'> {
  return [
    { agent_id: lead.agent_id, lead_id: lead.id },
    { buyer: lead.buyer.first_name, project: lead.project.name },
  ];
}

function ofClient<Details>(
  registration: SealedRegistration,
  details: Details,
): [SealedRegistration, Details & { client: string; project: string }] {
  return [registration, { ...details, client: registration.buyer_name, project: registration.project.name }];
}

function ofBooking<Details>(
  booking: JoinedBooking,
  details: Details,
): [JoinedBooking, Details & { project: string }] {
  return [booking, { ...details, project: booking.project.name }];
}

export const noticeSubscriber: Subscriber = {
  'agent.edited': notify('payee_changed', (event) => [event.payee_changed ? event : {}]),
  'agency.created': notify('agency_admin', ({ agency }) => [{ agent_id: agency.admin_agent_id }]),
  'agency.edited': notify('agency_admin', ({ agency: { admin_agent_id }, before }) => [
    admin_agent_id === before.admin_agent_id ? {} : { agent_id: admin_agent_id },
  ]),
  'agency.joined': notify('agency_joined', (event) => [event]),
  'agency.left': notify('agency_left', (event) => [event]),
  'agency.request_declined': notify('agency_declined', (event) => [event]),

  'queue.left': notify('switched_off', (event) => [event.reason === 'misses' ? event : {}]),
  'offer.miss_cancelled': notify('miss_cancelled', (event) => [event.switched_off ? event : {}]),

  'lead.released': notify('lead_released', toFormerOwner),
  'lead.closed': notify('lead_closed', toFormerOwner),
  'follow_up.due': notify('follow_up_due', toOwner),
  'messages.unseen': notify('new_message', toOwner),

  'registration.accepted': notify('registration_accepted', ({ registration }) =>
    ofClient(registration, { until: registration.valid_until ?? '' }),
  ),
  'registration.rejected': notify('registration_rejected', ({ registration }) => ofClient(registration, {})),
  'registration.expired': notify('registration_expired', ({ registration }) =>
    ofClient(
      registration,
      registration.lead_id ? { accepted: true, days: VALID_DAYS } : { accepted: false, days: PENDING_DAYS },
    ),
  ),

  'booking.opened': notify('booking_opened', ({ booking }) =>
    ofBooking(booking, { commission: booking.commission }),
  ),
  'booking.revalued': notify('booking_revalued', ({ booking, before }) =>
    ofBooking(booking, {
      value: booking.unit_value,
      before: before.unit_value,
      commission: booking.commission,
    }),
  ),
  'booking.signed': notify('booking_signed', ({ booking }) =>
    ofBooking(booking, { commission: booking.commission }),
  ),
  'booking.cancelled': notify('booking_cancelled', ({ booking }) =>
    ofBooking(booking, { reason: booking.cancel_reason }),
  ),
  'invoice.raised': notify('invoice_raised', ({ booking, invoice: { number, total } }) =>
    ofBooking(booking, { number, total }),
  ),
  'invoice.approved': notify('invoice_approved', ({ booking, invoice: { number } }) =>
    ofBooking(booking, { number }),
  ),
  'invoice.rejected': notify('invoice_rejected', ({ booking, invoice }) =>
    ofBooking(booking, { number: invoice.number, reason: invoice.reject_reason }),
  ),
  'invoice.paid': notify('invoice_paid', ({ booking, invoice: { number, total, tax_withheld, paid_ref } }) =>
    ofBooking(booking, { number, net: total - (tax_withheld ?? 0), reference: paid_ref }),
  ),
};
