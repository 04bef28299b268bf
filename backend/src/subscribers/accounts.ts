import type { Agency } from '@rel/domain/api/accounts';
import type { Listener, Subscribers } from '../events';
import type { AccountEvents } from '../services/accounts';
import { notePayee } from '../services/billing';
import { refreshOfferHours, removeFromQueue } from '../services/queue';
import { notify } from './notices';
import { type Agents, everyAgent, itsAgent, touches } from './refreshes';
import { added, comparing, log, saved } from './staffLog';

const agencyChanges = comparing<Agency>({
  Name: (agency) => agency.name,
  Admin: ({ members, admin_agent_id }) => members.find(({ id }) => id === admin_agent_id)?.name,
});

const members = ({ agency }: { agency?: Agency }): Agents => agency?.members.map(({ id }) => id) ?? [];
const payee: Listener<{ agent_id: string }> = (trx, { agent_id }) => notePayee(trx, agent_id);
const profile = touches(['agents'], itsAgent);
const wholeAgency = touches(['agencies'], members);

export const accountSubscribers: Subscribers<AccountEvents> = {
  'agent.onboarded': [payee, profile],
  'agent.edited': [
    payee,
    (trx, { agent_id }) => refreshOfferHours(trx, agent_id),
    notify('payee_changed', (event) => (event.payee_changed ? event : {})),
    profile,
  ],
  'agent.signed_out': [(trx, { agent_id }) => removeFromQueue(trx, agent_id)],
  'agent.suspended': [
    log(({ agent_id, reason }) => ({ text: 'Suspended', agent_id, changes: added('Reason', reason) })),
    profile,
  ],
  'agent.restored': [log(({ agent_id }) => ({ text: 'Restored', agent_id })), profile],
  'agent.deleted': [
    log(({ agent_id }) => `Deleted the account of the suspended agent ${agent_id.slice(0, 8)}`),
    touches(['agents', 'agencies', 'staff log'], members),
    // Their name is taken out of the leads that others hold now.
    touches(['leads', 'notices'], everyAgent),
  ],
  'agency.created': [
    notify('agency_admin', ({ agency }) => ({ agent_id: agency.admin_agent_id })),
    log(({ agency }) => ({
      text: `Created the agency ${agency.name}, led by`,
      agent_id: agency.admin_agent_id,
    })),
    wholeAgency,
  ],
  'agency.edited': [
    notify('agency_admin', ({ agency: { admin_agent_id: agent_id }, before }) =>
      agent_id === before.admin_agent_id ? {} : { agent_id },
    ),
    log(({ agency, before }) => saved(`agency ${before.name}`, agencyChanges, agency, before)),
    wholeAgency,
  ],
  'agency.joined': [
    notify('agency_joined', (event) => event),
    log(({ agency, agent_id }) => ({ text: `Added to the agency ${agency.name}:`, agent_id })),
    touches(['agencies'], itsAgent),
  ],
  'agency.left': [
    notify('agency_left', (event) => event),
    log(({ agency, agent_id }) => ({ text: `Removed from the agency ${agency.name}:`, agent_id })),
    wholeAgency,
  ],
  'agency.request_declined': [
    notify('agency_declined', (event) => event),
    log(({ agent_id }) => ({ text: 'Declined the agency request of', agent_id })),
    profile,
  ],
  'notices.read': [touches(['notices'], itsAgent)],
};
