import type { Agency } from '@rel/domain/api/accounts';

export interface AccountEvents {
  'agent.onboarded': { agent_id: string };
  'agent.edited': { agent_id: string; payee_changed: boolean };
  /** On the last of their devices. */
  'agent.signed_out': { agent_id: string };
  'agent.suspended': { agent_id: string; reason: string };
  'agent.restored': { agent_id: string };
  'agent.deleted': { agent_id: string; agency?: Agency };
  'agency.created': { agency: Agency };
  'agency.edited': { agency: Agency; before: Agency };
  'agency.joined': { agency: Agency; agent_id: string };
  'agency.left': { agency: Agency; agent_id: string };
  'agency.request_declined': { agent_id: string };
  'notices.read': { agent_id: string };
}
