import { countOf, later, MINUTE, rupees } from '@rel/domain';
import { publish, readClock, type Trx } from '../database';
import type { Listener, Subscriber } from '../events';
import { staleForStaff } from '../realtime/topics';
import { findAgent } from '../services/accounts';
import type { InvoiceRow, JoinedBooking } from '../services/billing';
import type { SealedRegistration } from '../services/buyers';
import { describeLead, type LeadChange, type LeadRow } from '../services/leads';
import { insertLogEntry, isLoggedSince } from '../services/staff';
import {
  agencyChanges,
  bookingChanges,
  buyerChanges,
  type FieldChanges,
  leadChanges,
  milestoneChanges,
  moduleChanges,
  projectChanges,
  settingsChanges,
  staffChanges,
} from './fieldChanges';

/** An open page fetches itself again as things change, which is not another look. */
const ONE_LOOK_LASTS = 5 * MINUTE;

interface Entry {
  text: string;
  changes?: FieldChanges;
  /** The agent whom it concerns. Their name follows the text. */
  agent_id?: string | null;
}

/** Logs the event if a staff member caused it. */
function log<Event>(
  describe: (event: Event, trx: Trx) => Entry | string | Promise<Entry>,
  isLook = false,
): Listener<Event> {
  return async (trx, event) => {
    const { staffRequest } = trx.ctx;
    if (!staffRequest) return;
    const described = await describe(event, trx);
    const {
      text,
      changes = [],
      agent_id,
    }: Entry = typeof described === 'string' ? { text: described } : described;
    const agent_name = agent_id && (await findAgent(trx, agent_id))?.name;
    const description = agent_name ? `${text} ${agent_name}` : text;
    const entry = { ...staffRequest, description, changes: JSON.stringify(changes), agent_id, agent_name };
    const repeatedLook =
      isLook && (await isLoggedSince(trx, entry, later(await readClock(trx), -ONE_LOOK_LASTS)));
    if (!repeatedLook) {
      await insertLogEntry(trx, entry);
      await publish(trx, [staleForStaff(['staff log'])]);
    }
  };
}

const buyerName = ({ first_name, masked_ref }: JoinedBooking['buyer']): string =>
  `${first_name} (${masked_ref})`;
const added = (field: string, to: string | null): FieldChanges => [{ field, from: null, to }];

async function ofLead(
  trx: Trx,
  verb: string,
  lead: LeadRow,
  changes?: FieldChanges,
  agent_id = lead.agent_id,
): Promise<Entry> {
  const { buyer, project } = await describeLead(trx, lead.id);
  return {
    text: `${verb} the visit of ${buyerName(buyer)} to ${project.name}${agent_id ? ', with' : ''}`,
    changes,
    agent_id,
  };
}

const leadChange = (verb: string): Listener<LeadChange> =>
  log(({ lead, before }, trx) =>
    ofLead(trx, verb, lead, leadChanges(lead, before), (before ?? lead).agent_id),
  );

function ofBooking(verb: string, { buyer, project, agent_id }: JoinedBooking, changes?: FieldChanges): Entry {
  return { text: `${verb} the booking of ${buyerName(buyer)} at ${project.name}, by`, changes, agent_id };
}

function ofInvoice(verb: string, { number, total, agent_id }: InvoiceRow, changes?: FieldChanges): Entry {
  return { text: `${verb} invoice ${number} for ${rupees(total)}, from`, changes, agent_id };
}

/** The start of the id tells namesakes apart, so that a look at one does not stand for both. */
function ofClient(verb: string, { id, buyer_name, project, agent_id }: SealedRegistration): Entry {
  return { text: `${verb} ${buyer_name} (${id.slice(0, 8)}) at ${project.name}, registered by`, agent_id };
}

export const staffLogSubscriber: Subscriber = {
  'agent.suspended': log(({ agent_id, reason }) => ({
    text: 'Suspended',
    agent_id,
    changes: added('Reason', reason),
  })),
  'agent.restored': log(({ agent_id }) => ({ text: 'Restored', agent_id })),
  'agent.deleted': log(
    ({ agent_id }) => `Deleted the account of the suspended agent ${agent_id.slice(0, 8)}`,
  ),
  'agency.created': log(({ agency }) => ({
    text: `Created the agency ${agency.name}, led by`,
    agent_id: agency.admin_agent_id,
  })),
  'agency.edited': log(({ agency, before }) => ({
    text: `Changed the agency ${before.name}`,
    changes: agencyChanges(agency, before),
  })),
  'agency.joined': log(({ agency, agent_id }) => ({ text: `Added to the agency ${agency.name}:`, agent_id })),
  'agency.left': log(({ agency, agent_id }) => ({
    text: `Removed from the agency ${agency.name}:`,
    agent_id,
  })),
  'agency.request_declined': log(({ agent_id }) => ({ text: 'Declined the agency request of', agent_id })),

  'staff.added': log(({ member }) => ({
    text: `Added ${member.name} to the staff`,
    changes: staffChanges(member),
  })),
  'staff.edited': log(({ member, before }) => ({
    text: `Changed the staff member ${before.name}`,
    changes: staffChanges(member, before),
  })),
  'staff.removed': log(({ member }) => `Removed ${member.name} from the staff`),
  'settings.saved': log(({ settings, before }) => ({
    text: "Changed the platform's settings",
    changes: settingsChanges(settings, before),
  })),

  'project.created': log(({ project }) => ({
    text: `Added the project ${project.name}`,
    changes: projectChanges(project),
  })),
  'project.edited': log(({ project, before }) => ({
    text: `Changed the project ${before.name}`,
    changes: projectChanges(project, before),
  })),
  'project.verified': log(({ project }) => `Verified the project ${project.name}`),
  'projects.unverified': log(({ projects }) => ({
    text: `Took back the verification of ${projects.map(({ name }) => name).join(', ')}`,
    changes: projects.flatMap(({ name, reason }) => added(`Reason for ${name}`, reason)),
  })),
  'projects.imported': log(
    ({ created, updated }) =>
      `Imported a sheet that added ${countOf(created, 'project')} and changed ${updated}`,
  ),
  'register.imported': log(
    ({ rows, registered }) => `Imported the register: ${countOf(rows, 'row')}, ${registered} registered`,
  ),

  'buyer.added': log(({ buyer }) => ({
    text: `Added the buyer ${buyerName(buyer)}`,
    changes: buyerChanges(buyer),
  })),
  'buyer.edited': log(({ buyer, before }) => ({
    text: `Changed the buyer ${buyerName(before)}`,
    changes: buyerChanges(buyer, before),
  })),
  'buyer.qualified': log(({ buyer }) => `Qualified the buyer ${buyerName(buyer)}`),
  'buyer.set_aside': log(({ buyer }) => ({
    text: `Set aside the buyer ${buyerName(buyer)}`,
    changes: added('Reason', buyer.set_aside_reason),
  })),
  'buyer.phone_viewed': log(({ buyer }) => `Saw the phone number of ${buyerName(buyer)}`, true),
  'registration.phone_viewed': log(
    ({ registration }) => ofClient('Saw the phone number of', registration),
    true,
  ),
  'registration.accepted': log(({ registration }) => ofClient('Accepted', registration)),
  'registration.rejected': log(({ registration }) => ofClient('Rejected as a duplicate', registration)),

  'lead.opened': async (trx, event) => event.lead.source === 'platform' && leadChange('Booked')(trx, event),
  'lead.slot_changed': leadChange('Moved'),
  'lead.released': leadChange('Released'),
  'lead.closed': leadChange('Closed'),
  'dispatch.paused': log(({ lead }, trx) => ofLead(trx, 'Withdrew', lead)),
  'dispatch.resumed': log(({ lead, new_round }, trx) =>
    ofLead(trx, new_round ? 'Started a new round for' : 'Offered again', lead),
  ),

  'booking.revalued': log(({ booking, before }) =>
    ofBooking('Corrected', booking, bookingChanges(booking, before)),
  ),
  'booking.signed': log(({ booking }) => ofBooking('Recorded the agreement on', booking)),
  'booking.document_attached': log(({ booking }) => ofBooking('Attached the agreement to', booking)),
  'booking.cancelled': log(({ booking }) =>
    ofBooking('Cancelled', booking, added('Reason', booking.cancel_reason)),
  ),
  'invoice.approved': log(({ invoice }) => ofInvoice('Approved', invoice)),
  'invoice.rejected': log(({ invoice }) =>
    ofInvoice('Rejected', invoice, added('Reason', invoice.reject_reason)),
  ),
  'invoice.paid': log(({ invoice }) =>
    ofInvoice('Recorded the payout of', invoice, [
      ...added('Reference', invoice.paid_ref),
      ...added('Tax withheld', rupees(invoice.tax_withheld ?? 0)),
    ]),
  ),
  'invoice.payee_viewed': log(({ invoice }) => ofInvoice('Opened the PAN and bank details on', invoice)),

  'video.uploaded': log(() => 'Uploaded a training video'),
  'module.saved': log(({ module, before }) => ({
    text: `${before ? 'Changed' : 'Added'} the module ${module.title}`,
    changes: moduleChanges(module, before),
  })),
  'module.removed': log(({ module }) => `Deleted the module ${module.title}`),
  'milestone.saved': log(({ milestone, before }) => ({
    text: `${before ? 'Changed' : 'Added'} the milestone ${milestone.reward}`,
    changes: milestoneChanges(milestone, before),
  })),
  'milestone.removed': log(({ milestone }) => `Deleted the milestone ${milestone.reward}`),
};
