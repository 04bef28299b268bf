import { formatIstDate, formatIstTime } from '@rel/domain/rules/ist';
import { LEAD_STATUS } from '@rel/domain/rules/stages';
import type { VISIT_NOTICES } from '@rel/domain/rules/visitNotices';
import type { Lead } from '@rel/domain/schemas/lead';
import { frame, publish, signal, STAFF, type Trx } from '../database';
import type { Listener, Subscribers } from '../events';
import { awardPoints, revokePoints } from '../services/leaderboard';
import {
  describeLead,
  type LeadChange,
  type LeadEvents,
  type LeadRow,
  trackUnreadByBuyer,
} from '../services/leads';
import { deleteDispatch, insertRechecks, openDispatch } from '../services/queue';
import { type Addressed, notify } from './notices';
import { itsAgent, touches } from './refreshes';
import { buyerName, comparing, log, type LogEntry } from './staffLog';

const leadChanges = comparing<LeadRow>({
  Stage: (lead) => LEAD_STATUS[lead.stage].label,
  Visit: ({ visit_slot_start: start, visit_slot_end: end }) =>
    `${formatIstDate(start)}, ${formatIstTime(start)} to ${formatIstTime(end)}`,
  Reason: (lead) => lead.lost_reason,
});

export async function leadLogEntry(trx: Trx, verb: string, { lead, before }: LeadChange): Promise<LogEntry> {
  const { buyer, project } = await describeLead(trx, lead.id);
  const { agent_id } = before ?? lead;
  const text = `${verb} the visit of ${buyerName(buyer)} to ${project.name}${agent_id ? ', with' : ''}`;
  return { text, changes: leadChanges(lead, before), agent_id };
}

const logged = (verb: string): Listener<LeadChange> => log((change, trx) => leadLogEntry(trx, verb, change));

/** Keeps the queue in step with every change of stage, owner or slot, so that none can strand a lead. */
async function syncQueue(trx: Trx, { lead, before }: LeadChange): Promise<void> {
  if (lead.stage === 'offered') await openDispatch(trx, lead.id);
  else if (before?.stage === 'offered') await deleteDispatch(trx, lead.id);
  // The visit's slot is free again, so a waiting lead may now fit its agent.
  if (before?.visit_pending && before.agent_id) await insertRechecks(trx, [before.agent_id]);
  await publish(trx, [signal('dispatch.wanted')]);
}

const award =
  (event: 'visit_done' | 'booked'): Listener<LeadChange> =>
  async (trx, { lead: { id, agent_id } }) =>
    agent_id && awardPoints(trx, { agent_id, lead_id: id, event });

/** A visit that nobody confirmed, on a lead that needs another agent, did not happen. */
async function revokeUnprovenVisit(trx: Trx, { before }: Required<LeadChange>): Promise<void> {
  const { id: lead_id, agent_id, visit_confirmed } = before;
  if (agent_id && !visit_confirmed) await revokePoints(trx, { lead_id, agent_id, event: 'visit_done' });
}

const tellOwner = (template: keyof typeof VISIT_NOTICES): Listener<LeadChange> =>
  notify(template, async ({ lead: { id, agent_id, visit_slot_start: start, all_day } }, trx) => {
    const { buyer, project } = await describeLead(trx, id);
    return {
      agent_id,
      lead_id: id,
      details: { buyer: buyer.first_name, project: project.name, start, all_day },
    };
  });

async function toFormerOwner(
  { lead, before }: Required<LeadChange>,
  trx: Trx,
): Promise<Addressed<'lead_closed'>> {
  const { project } = await describeLead(trx, lead.id);
  return {
    agent_id: before.agent_id,
    details: { project: project.name, start: before.visit_slot_start, reason: lead.lost_reason },
  };
}

function toOwner({ lead: { id, agent_id, buyer, project } }: { lead: Lead }): Addressed<'new_message'> {
  return { agent_id, lead_id: id, details: { buyer: buyer.first_name, project: project.name } };
}

const owners = touches<LeadChange>(['leads'], ({ lead, before }) => [lead.agent_id, before?.agent_id]);
const changed = [syncQueue, owners];

export const leadSubscribers: Subscribers<LeadEvents> = {
  // An own client's lead is logged as its registration.
  'lead.opened': [
    ...changed,
    async (trx, event) => {
      if (event.lead.source !== 'platform' || !trx.ctx.staffRequest) return;
      await logged('Booked')(trx, event);
      await tellOwner('visit_added')(trx, event);
    },
  ],
  'lead.accepted': changed,
  'lead.visited': [...changed, award('visit_done')],
  'lead.followed_up': changed,
  'lead.booked': [...changed, award('booked')],
  'lead.lost': changed,
  'lead.visit_moved': changed,
  'lead.slot_changed': [...changed, logged('Moved')],
  'lead.rescheduled': [...changed, tellOwner('visit_rescheduled'), logged('Moved')],
  'lead.visit_confirmed': [
    ...changed,
    async (trx, event) => !event.before.visited_at && award('visit_done')(trx, event),
    tellOwner('visit_confirmed'),
    logged('Confirmed'),
  ],
  'lead.handed_back': changed,
  'lead.reopened': changed,
  'lead.unbooked': changed,
  'lead.buyer_asked': [
    owners,
    async (trx, event) =>
      event.lead.buyer_request && tellOwner(`buyer_${event.lead.buyer_request}`)(trx, event),
  ],
  'lead.released': [
    ...changed,
    revokeUnprovenVisit,
    notify('lead_released', toFormerOwner),
    logged('Released'),
  ],
  'lead.closed': [...changed, notify('lead_closed', toFormerOwner), logged('Closed')],
  'lead.consent_withdrawn': [...changed, notify('consent_withdrawn', toFormerOwner)],
  'lead.expired': changed,
  'lead.phone_corrected': [],
  'lead.client_edited': [touches(['leads', 'bookings'], ({ lead }) => [lead.agent_id])],
  'visit.code_refused': [touches(['leads'], itsAgent)],
  'visit.soon': [tellOwner('visit_soon')],
  'visit.overdue': [tellOwner('visit_overdue'), owners],
  'visit.further_ended': [owners],
  'messages.unread_by_buyer': [],
  'note.added': [touches(['timeline'], itsAgent)],
  'call.updated': [touches(['timeline'], itsAgent)],
  'follow_up.updated': [touches(['leads'], itsAgent)],
  'follow_up.due': [notify('follow_up_due', toOwner)],
  'message.sent': [
    trackUnreadByBuyer,
    (trx, { lead, message }) =>
      publish(trx, [
        frame(lead.agent_id, 'message.new', message),
        frame(STAFF, 'chat.changed', { lead_id: lead.id }),
      ]),
    touches(['chat'], ({ lead, message }) => (message.sender === 'buyer' ? itsAgent(lead) : [])),
  ],
  'messages.read': [touches(['chat'], itsAgent)],
  'messages.unseen': [notify('new_message', toOwner)],
};
