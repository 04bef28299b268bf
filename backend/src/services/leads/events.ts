import { type Lead, LEAD_TRANSITIONS, type Message } from '@rel/domain';
import type { LeadRow } from '../../models/leads/leads';

export interface LeadChange {
  lead: LeadRow;
  /** Absent for a new lead. */
  before?: LeadRow;
}

const TRANSITION_EVENTS = Object.values(LEAD_TRANSITIONS).map(({ event }) => event);
/** Every event that gives a lead its stage, owner or slot. */
export const LEAD_CHANGES = ['lead.opened', ...TRANSITION_EVENTS] as const;

export interface LeadEvents extends Record<(typeof TRANSITION_EVENTS)[number], Required<LeadChange>> {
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
