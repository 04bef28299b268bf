import type { LEAD_TRANSITIONS, LeadAction } from '@rel/domain/rules/stages';
import type { Lead } from '@rel/domain/schemas/lead';
import type { Message } from '@rel/domain/schemas/leadWork';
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
  'lead.phone_corrected': { lead: LeadRow };
  'lead.client_edited': { lead: LeadRow };
  'visit.code_refused': { agent_id: string };
  'visit.soon': { lead: LeadRow };
  /** Its slot is over, and it has no outcome. */
  'visit.overdue': { lead: LeadRow };
  'visit.further_ended': { lead: LeadRow };
  /** The buyer has not read the agent's message. */
  'messages.unread_by_buyer': { lead: LeadRow };
  'note.added': { agent_id: string };
  'call.updated': { agent_id: string };
  'follow_up.updated': { agent_id: string };
  'follow_up.due': { lead: Lead };
  'message.sent': { lead: LeadRow & { agent_id: string }; message: Message };
  'messages.read': { agent_id: string };
  /** The agent has not opened a buyer's message. */
  'messages.unseen': { lead: Lead };
}
