import type { Lead } from '../schemas/lead';
import { formatIstDate, formatIstTime, type Instant } from './ist';

export interface SlipFacts {
  lead: Lead;
  regulator_id: string;
  /** An own client's full name. */
  registered_name: string | null;
  agent_name: string | null;
  platform: { legal_name: string | null; regulator_agent_id: string | null; operations_phone: string | null };
}

const dateAndTime = (at: Instant): string => `${formatIstDate(at)}, ${formatIstTime(at)}`;

function outcome({ visited_at, visit_confirmed, stage }: Lead): string {
  if (!visited_at) return stage === 'lost' ? 'Cancelled' : 'Not confirmed: the visit is not marked done yet';
  return `${visit_confirmed ? 'Confirmed' : 'Not confirmed: reported by the agent'} on ${dateAndTime(visited_at)}`;
}

/** The slip's labels and values. */
export function slipLines({
  lead,
  regulator_id,
  registered_name,
  agent_name,
  platform,
}: SlipFacts): [string, string][] {
  const { buyer, project, visit_slot_start: start, visit_slot_end: end } = lead;
  const lines: [string, string | null][] = [
    ['Buyer', buyer.first_name],
    ['Registered as', registered_name],
    ['Reference', buyer.masked_ref],
    ['Project', `${project.name}, ${project.locality}`],
    ['Developer', project.developer],
    ["Project's RERA number", regulator_id],
    ['Time (IST)', lead.all_day ? formatIstDate(start) : `${dateAndTime(start)} to ${formatIstTime(end)}`],
    ['Visit', outcome(lead)],
    ['Agent', agent_name],
    ['Channel partner', platform.legal_name ?? 'Real Estate Lead'],
    ["Channel partner's RERA number", platform.regulator_agent_id ?? 'Not on record'],
    ["Channel partner's phone", platform.operations_phone],
  ];
  return lines.filter((line): line is [string, string] => line[1] !== null);
}
