import type { Lead, LEAD_TRANSITIONS, LeadAction, Message } from '@rel/domain';
import type { LeadRow } from '../../models/leads/leads';

export interface LeadChange {
  lead: LeadRow;
  /** Absent for a new lead. */
  before?: LeadRow;
}

export interface LeadEvents extends Record<
  (typeof LEAD_TRANSITIONS)[LeadAction]['event'],
  Required<LeadChange>
> {
  'lead.opened': LeadChange;
  'lead.needs_changed': { lead: LeadRow };
  'note.added': { agent_id: string };
  'call.updated': { agent_id: string };
  'follow_up.updated': { agent_id: string };
  'follow_up.due': { lead: Lead };
  'message.sent': { lead: LeadRow & { agent_id: string }; message: Message };
  'messages.read': { agent_id: string };
  /** The agent has not opened a buyer's message. */
  'messages.unseen': { lead: Lead };
}
