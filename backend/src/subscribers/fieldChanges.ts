import {
  type Agency,
  formatIstDate,
  formatIstTime,
  LEAD_STATUS,
  type MilestoneEntry,
  type ModuleEntry,
  type PlatformBuyer,
  type PlatformSettings,
  rupees,
  type StaffLogEntry,
  type StaffMember,
  TIMING_LABELS,
  TOPIC_NAMES,
} from '@rel/domain';
import type { BookingRow } from '../services/billing';
import type { LeadRow } from '../services/leads';
import type { ProjectRow } from '../services/projects';

type Fields<Row> = Record<string, (row: Row) => string | number | boolean | null | undefined>;
export type FieldChanges = StaffLogEntry['changes'];

function show(value: unknown): string | null {
  if (typeof value === 'boolean') return value ? 'Yes' : 'No';
  return value === '' || value === null || value === undefined ? null : String(value);
}

/** Lists the fields that differ between two states of a record. Only those named are read, so no secret is. */
function comparing<Row>(
  fields: Fields<Row> | ((...rows: Row[]) => Fields<Row>),
): (after: Row, before?: Row) => FieldChanges {
  return (after, before) =>
    Object.entries(typeof fields === 'function' ? fields(after, before ?? after) : fields)
      .map(([field, read]) => ({ field, from: before ? show(read(before)) : null, to: show(read(after)) }))
      .filter(({ from, to }) => from !== to);
}

const unitOf =
  (type: string) =>
  (project: ProjectRow): string | undefined => {
    const unit = project.configurations.find((one) => one.type === type);
    return (
      unit &&
      `${unit.carpet_sqft} sq ft, ${rupees(unit.price_min)} to ${rupees(unit.price_max)}${unit.sold_out ? ', sold out' : ''}`
    );
  };

export const projectChanges = comparing<ProjectRow>((...states) => ({
  Name: (project) => project.name,
  Developer: (project) => project.developer,
  'RERA number': (project) => project.regulator_id,
  Locality: (project) => project.locality,
  Position: ({ lat, lng }) => `${lat}, ${lng}`,
  Possession: (project) => formatIstDate(project.possession),
  Commission: (project) => `${project.commission_bp / 100}%`,
  Score: (project) => project.score,
  Photos: (project) => project.photos.length || null,
  'Floor plans': (project) => project.floor_plans.length || null,
  Brochure: (project) => project.brochure?.split('/').at(-1),
  ...Object.fromEntries(
    states.flatMap(({ configurations }) => configurations.map(({ type }) => [type, unitOf(type)])),
  ),
}));

export const buyerChanges = comparing<PlatformBuyer>({
  Name: (buyer) => buyer.first_name,
  Budget: (buyer) => buyer.budget_max && rupees(buyer.budget_max),
  Configuration: (buyer) => buyer.config_wanted,
  Areas: (buyer) => buyer.areas.join(', '),
  Timing: (buyer) => buyer.timing && TIMING_LABELS[buyer.timing],
});

export const leadChanges = comparing<LeadRow>({
  Stage: (lead) => LEAD_STATUS[lead.stage].label,
  Visit: ({ visit_slot_start: start, visit_slot_end: end }) =>
    `${formatIstDate(start)}, ${formatIstTime(start)} to ${formatIstTime(end)}`,
  Reason: (lead) => lead.lost_reason,
});

export const bookingChanges = comparing<BookingRow>({
  'Unit value': (booking) => rupees(booking.unit_value),
  Commission: (booking) => rupees(booking.commission),
});

export const staffChanges = comparing<StaffMember>({
  Name: (member) => member.name,
  Admin: (member) => member.admin,
});

export const settingsChanges = comparing<PlatformSettings>({
  'Legal name': (settings) => settings.legal_name,
  Address: (settings) => settings.address,
  GSTIN: (settings) => settings.gstin,
  'RERA agent number': (settings) => settings.regulator_agent_id,
});

export const agencyChanges = comparing<Agency>({
  Name: (agency) => agency.name,
  Admin: ({ members, admin_agent_id }) => members.find(({ id }) => id === admin_agent_id)?.name,
});

export const moduleChanges = comparing<ModuleEntry>({
  Title: (module) => module.title,
  Topic: (module) => TOPIC_NAMES[module.topic],
  Video: (module) => module.video_id,
  Quiz: ({ quiz }) => quiz.map(({ q, options, answer }) => `${q} (${options[answer]})`).join('; '),
});

export const milestoneChanges = comparing<MilestoneEntry>({
  Closings: (milestone) => milestone.closings_needed,
  Reward: (milestone) => milestone.reward,
});
