import type { StaffRegistration } from '@rel/domain/api/buyers';
import { conflict } from '@rel/domain/failure';
import { addDays, istInstant } from '@rel/domain/rules/ist';
import { firstNameOf } from '@rel/domain/rules/registrations';
import type { Context } from '../context';
import {
  acceptedOn,
  changeRegistration,
  decideRegistration,
  hasLeadInWindow,
  insertBuyer,
  markDuplicate,
} from '../services/buyers';
import { cheapestType, estimateFor, openLead } from '../services/leads';
import { lockVerifiedProject } from '../services/projects';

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
    await changeRegistration(trx, id, 'accepted', { ...acceptedOn(now), lead_id: lead.id });
  });
}
