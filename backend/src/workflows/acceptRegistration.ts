import type { StaffRegistration } from '@rel/domain/api/buyers';
import { conflict } from '@rel/domain/failure';
import { rangeOfType, type TypeRange } from '@rel/domain/rules/configurations';
import { addDays, istDay, istInstant } from '@rel/domain/rules/ist';
import { firstNameOf, VALID_DAYS } from '@rel/domain/rules/registrations';
import type { Context } from '../context';
import {
  changeRegistration,
  decideRegistration,
  hasLeadInWindow,
  insertBuyer,
  markDuplicate,
} from '../services/buyers';
import { estimateFor, openLead } from '../services/leads';
import { lockVerifiedProject, type ProjectRow } from '../services/projects';

/** A sold-out configuration counts only where all are. */
function cheapestType({ name, configurations }: ProjectRow): TypeRange {
  const [unit] = [...configurations].sort((a, b) => +a.sold_out - +b.sold_out || a.price_min - b.price_min);
  const range = unit && rangeOfType(configurations, unit.type);
  if (!range) throw conflict('CONFIGURATION_MISSING', `${name} has no configuration`);
  return range;
}

export function acceptRegistration(ctx: Context, id: string): Promise<StaffRegistration> {
  return decideRegistration(ctx, id, async (trx, pending, { now, agent }) => {
    if (agent?.status !== 'active') throw conflict('AGENT_SUSPENDED', 'This agent is suspended');
    const { agent_id, project_id, phone_sealed, phone_digest, expected_visit } = pending;
    const project = await lockVerifiedProject(trx, project_id);
    if (await hasLeadInWindow(trx, pending, now)) return markDuplicate(trx, id);
    const first_name = firstNameOf(pending.buyer_name);
    const buyer = await insertBuyer(trx, {
      source: 'agent_own',
      first_name,
      phone_sealed,
      phone_digest,
      city: project.city,
    });
    const lead = await openLead(trx, {
      ...estimateFor(project, cheapestType(project)),
      agent_id,
      project_id,
      phone_digest,
      buyer_id: buyer.id,
      source: 'agent_own',
      stage: 'locked',
      all_day: true,
      visit_slot_start: istInstant(expected_visit),
      visit_slot_end: istInstant(addDays(expected_visit, 1)),
    });
    const valid_until = addDays(istDay(now), VALID_DAYS);
    const lapses_at = istInstant(addDays(valid_until, 1));
    await changeRegistration(trx, id, 'accepted', {
      state: 'accepted',
      valid_until,
      lapses_at,
      lead_id: lead.id,
    });
  });
}
