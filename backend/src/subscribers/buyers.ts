import { TIMING_LABELS } from '@rel/domain/rules/buyers';
import { DESK_OUTCOME_LABELS } from '@rel/domain/rules/deskCalls';
import { rupees } from '@rel/domain/rules/money';
import type { NoticeDetails, NoticeName } from '@rel/domain/rules/notices';
import { PENDING_DAYS, VALID_DAYS } from '@rel/domain/rules/registrations';
import { isHeld } from '@rel/domain/rules/stages';
import type { PlatformBuyer } from '@rel/domain/schemas/buyer';
import { lockRow, type Trx } from '../database';
import type { Listener, Subscribers } from '../events';
import type { BuyerEvents, SealedRegistration } from '../services/buyers';
import { listAgentsOfBuyer, transitionLead, updateOfferedBudget } from '../services/leads';
import { notify } from './notices';
import { itsAgent, refresh, touches } from './refreshes';
import { added, buyerName, comparing, log, type LogEntry, saved } from './staffLog';

const buyerChanges = comparing<PlatformBuyer>({
  Name: (buyer) => buyer.first_name,
  Budget: (buyer) => buyer.budget_max && rupees(buyer.budget_max),
  Configuration: (buyer) => buyer.config_wanted,
  Areas: (buyer) => buyer.areas.join(', '),
  Timing: (buyer) => buyer.timing && TIMING_LABELS[buyer.timing],
  City: (buyer) => buyer.city,
  'Handover note': (buyer) => buyer.handover_note,
});

type OfClient = BuyerEvents['registration.submitted'];

const registrations = touches<OfClient>(['registrations'], ({ registration }) => itsAgent(registration));

function tell<Name extends NoticeName>(
  template: Name,
  more: (row: SealedRegistration) => Omit<NoticeDetails<Name>, 'client' | 'project'>,
): Listener<OfClient> {
  return notify(template, ({ registration: row }) => ({
    ...row,
    details: { ...more(row), client: row.buyer_name, project: row.project.name } as NoticeDetails<Name>,
  }));
}

/** The start of the id tells namesakes apart, so that a look at one does not stand for both. */
const clientAt = ({ id, buyer_name, project }: SealedRegistration): string =>
  `${buyer_name} (${id.slice(0, 8)}) at ${project.name}`;

const ofClient =
  (verb: string) =>
  ({ registration }: OfClient): LogEntry => ({
    text: `${verb} ${clientAt(registration)}, registered by`,
    agent_name: registration.agent_name,
    agent_id: registration.agent_id,
  });

async function closeItsLead(trx: Trx, { registration: { lead_id } }: OfClient): Promise<void> {
  const lead = lead_id && (await lockRow(trx, 'leads', lead_id));
  if (lead && isHeld(lead.stage))
    await transitionLead(trx, lead, 'expire', { by: 'system' }, { lost_reason: 'The registration expired' });
}

async function refreshItsLeads(trx: Trx, { buyer }: { buyer: PlatformBuyer }): Promise<void> {
  await refresh(trx, ['buyers', 'leads', 'bookings'], await listAgentsOfBuyer(trx, buyer.id));
}

export const buyerSubscribers: Subscribers<BuyerEvents> = {
  'buyer.added': [
    log(({ buyer }) => saved(`buyer ${buyerName(buyer)}`, buyerChanges, buyer)),
    touches(['buyers']),
  ],
  'buyer.edited': [
    (trx, { buyer }) => updateOfferedBudget(trx, buyer.id, buyer.budget_max),
    log(({ buyer, before, phone_changed }) => ({
      text: `Changed the buyer ${buyerName(before)}`,
      changes: [...buyerChanges(buyer, before), ...(phone_changed ? added('Phone', 'Corrected') : [])],
    })),
    refreshItsLeads,
  ],
  'buyer.enquired': [touches(['buyers'])],
  'buyers.imported': [
    log(({ source, created, repeats, error_count }) => ({
      text: `Imported enquiries from ${source}`,
      changes: Object.entries({
        'New buyers': created,
        Repeats: repeats,
        'Rows left out': error_count,
      }).flatMap(([field, count]) => added(field, String(count))),
    })),
    touches(['buyers']),
  ],
  'buyer.taken': [touches(['buyers'])],
  'buyer.called': [
    log(({ buyer, call }) => ({
      text: `Called the buyer ${buyerName(buyer)}`,
      changes: added('Outcome', DESK_OUTCOME_LABELS[call.outcome]),
    })),
    (trx, event) =>
      event.call.outcome === 'qualified' ? refreshItsLeads(trx, event) : refresh(trx, ['buyers'], []),
  ],
  'buyer.calls_allowed': [
    log(({ buyer }) => `Allowed calls again to the buyer ${buyerName(buyer)}`),
    touches(['buyers']),
  ],
  'buyer.consent_withdrawn': [
    touches(['buyers', 'registrations', 'leads', 'timeline'], ({ agentIds }) => agentIds),
  ],
  'buyer.erased': [
    log(({ references }) => `Erased the buyer ${references.join(', ')}`),
    touches(
      ['buyers', 'registrations', 'leads', 'timeline', 'chat', 'bookings', 'notices', 'staff log'],
      ({ agentIds }) => agentIds,
    ),
  ],
  'buyer.qualified': [log(({ buyer }) => `Qualified the buyer ${buyerName(buyer)}`), touches(['buyers'])],
  'buyer.set_aside': [
    log(({ buyer }) => ({
      text: `Set aside the buyer ${buyerName(buyer)}`,
      changes: added('Reason', buyer.set_aside_reason),
    })),
    touches(['buyers']),
  ],
  'buyer.phone_viewed': [log(({ buyer }) => `Saw the phone number of ${buyerName(buyer)}`, true)],
  'registrations.phones_viewed': [
    log((page) => `Saw the phone number of ${page.registrations.map(clientAt).join(', ')}`, true),
  ],
  'registration.submitted': [registrations],
  'registration.accepted': [
    tell('registration_accepted', ({ valid_until }) => ({ until: valid_until ?? '' })),
    log(ofClient('Accepted')),
    registrations,
  ],
  'registration.rejected': [
    tell('registration_rejected', () => ({})),
    log(ofClient('Rejected as a duplicate')),
    registrations,
  ],
  'registration.expired': [
    closeItsLead,
    tell('registration_expired', ({ lead_id }) => ({
      accepted: !!lead_id,
      days: lead_id ? VALID_DAYS : PENDING_DAYS,
    })),
    registrations,
  ],
};
