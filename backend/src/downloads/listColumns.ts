import type { OpsBooking } from '@rel/domain/api/billing';
import type { StaffRegistration } from '@rel/domain/api/buyers';
import type { Reply } from '@rel/domain/api/contract';
import { bookingStatus, currentInvoice } from '@rel/domain/rules/bookingStages';
import { BUYER_STATUS } from '@rel/domain/rules/buyers';
import { istClock, istDay } from '@rel/domain/rules/ist';
import { REGISTRATION_STATUS } from '@rel/domain/rules/registrations';
import { LEAD_STATUS } from '@rel/domain/rules/stages';
import type { RosterAgent } from '@rel/domain/schemas/offer';
import type { Cell } from './csv';

// No column holds a buyer's phone, nor a note or a reason, into which one may have been typed.

export type Columns<Row> = Record<string, (row: Row) => Cell>;

/** In IST, and in the one spelling that Excel reads as a time in every country. */
const time = (at?: string | null): Cell => (at ? `${istDay(at)} ${istClock(at)}` : null);
const yesOrNo = (value: boolean): Cell => (value ? 'Yes' : 'No');

export const BUYER_COLUMNS: Columns<Omit<Reply<'GET /ops/buyers'>['items'][number], 'reasons'>> = {
  Reference: (buyer) => buyer.masked_ref,
  Buyer: (buyer) => buyer.first_name,
  'Looking for': (buyer) => buyer.config_wanted,
  'Budget (₹)': (buyer) => buyer.budget_max,
  Areas: (buyer) => buyer.areas.join(', '),
  Readiness: (buyer) => buyer.readiness,
  Source: (buyer) => buyer.last_enquiry?.source ?? null,
  'Enquired (IST)': (buyer) => time(buyer.last_enquiry?.enquired_at ?? buyer.created_at),
  Status: (buyer) => BUYER_STATUS[buyer.state].label,
};

export const REGISTRATION_COLUMNS: Columns<StaffRegistration> = {
  Client: (registration) => registration.buyer_name,
  Project: ({ project }) => project.name,
  Developer: ({ project }) => project.developer,
  Agent: (registration) => registration.agent_name,
  'Submitted (IST)': (registration) => time(registration.created_at),
  'Expected visit': (registration) => registration.expected_visit,
  Status: ({ state }) => REGISTRATION_STATUS[state].label,
  'Valid until': (registration) => registration.valid_until,
};

export const LEAD_COLUMNS: Columns<Reply<'GET /ops/leads'>['items'][number]> = {
  Reference: ({ buyer }) => buyer.masked_ref,
  Buyer: ({ buyer }) => buyer.first_name,
  'Own client': ({ buyer }) => yesOrNo(buyer.source === 'agent_own'),
  Project: ({ project }) => project.name,
  Locality: ({ project }) => project.locality,
  'Visit (IST)': (lead) => (lead.all_day ? istDay(lead.visit_slot_start) : time(lead.visit_slot_start)),
  Agent: (lead) => lead.agent_name,
  Stage: ({ stage }) => LEAD_STATUS[stage].label,
  'Visit done (IST)': (lead) => time(lead.visited_at),
  Confirmed: (lead) => (lead.visited_at ? yesOrNo(lead.visit_confirmed) : null),
  'Opened (IST)': (lead) => time(lead.created_at),
};

export const BOOKING_COLUMNS: Columns<OpsBooking> = {
  Reference: ({ buyer }) => buyer.masked_ref,
  Buyer: ({ buyer }) => buyer.first_name,
  Project: ({ project }) => project.name,
  Agent: ({ agent }) => agent.name,
  'Booked (IST)': (booking) => time(booking.booked_at),
  'Unit value (₹)': (booking) => booking.unit_value,
  'Commission (₹)': (booking) => booking.commission,
  Invoice: (booking) => currentInvoice(booking)?.number ?? null,
  'Invoiced before tax (₹)': (booking) => currentInvoice(booking)?.amount ?? null,
  Status: (booking) => bookingStatus(booking).label,
};

export const AGENT_COLUMNS: Columns<RosterAgent> = {
  Agent: (agent) => agent.name,
  // A plus sign would start a formula.
  Phone: ({ phone }) => phone.replace('+', ''),
  City: (agent) => agent.city,
  Suspended: ({ status }) => yesOrNo(status === 'suspended'),
  'Taking leads': (agent) => yesOrNo(agent.taking_leads),
  'Open leads': (agent) => agent.open_leads,
  'Joined (IST)': (agent) => time(agent.created_at),
};

export const PROJECT_COLUMNS: Columns<Reply<'GET /ops/projects'>['items'][number]> = {
  Project: (project) => project.name,
  Developer: (project) => project.developer,
  Locality: (project) => project.locality,
  'RERA number': (project) => project.regulator_id,
  Configurations: ({ configurations }) => [...new Set(configurations.map(({ type }) => type))].join(', '),
  Possession: (project) => project.possession,
  'Commission (%)': (project) => project.commission_pct,
  Score: (project) => project.score,
  Verified: (project) => yesOrNo(project.verified),
};
