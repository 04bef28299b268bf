import type { AnotherProject } from '@rel/domain/api/visits';
import { conflict, notFound, orNotFound } from '@rel/domain/failure';
import { rangeOfType } from '@rel/domain/rules/configurations';
import { DAY, later } from '@rel/domain/rules/ist';
import type { AgentLead } from '@rel/domain/schemas/leadWork';
import type { Context } from '../context';
import { lockRow, transact } from '../database';
import { extendRegistration, hasLeadInWindow, lockClaim } from '../services/buyers';
import {
  cheapestType,
  checkSlot,
  countLeadsSince,
  describeOwnLead,
  estimateFor,
  findLeadRow,
  lockOpenLead,
  openLead,
  type OwnLead,
  requireFreeSlot,
} from '../services/leads';
import { lockVerifiedProject } from '../services/projects';

/** Each one texts the buyer, and closing a lead makes room for the next. */
const ADDED_PER_DAY = 10;

/** A new lead for the same buyer and agent. An own client is registered at the new project too. */
export function addAnotherProject(ctx: Context, own: OwnLead, visit: AnotherProject): Promise<AgentLead> {
  const { agent_id } = own;
  return transact(ctx, async (trx) => {
    const seen = await findLeadRow(trx, own.id);
    if (seen?.agent_id !== agent_id) throw notFound('Lead');
    await checkSlot(trx, visit);
    const project = await lockVerifiedProject(trx, visit.project_id);
    // A withdrawal, an erasure or a new phone that is under way would miss the new lead.
    const buyer = orNotFound(await lockRow(trx, 'buyers', seen.buyer_id, 'share'), 'Buyer');
    const claim = { phone_digest: buyer.phone_digest, project_id: project.id };
    const { holder, now } = await lockClaim(trx, claim, agent_id);
    const { buyer_id, source, config_wanted } = await lockOpenLead(trx, own);
    if (holder?.agent_id === agent_id)
      throw conflict('LEAD_EXISTS', 'You have already registered this client for this project');
    if (holder || (source === 'agent_own' && (await hasLeadInWindow(trx, claim, now))))
      throw conflict('CLIENT_REGISTERED', 'This buyer is already registered for this project');
    if ((await countLeadsSince(trx, buyer_id, later(now, -DAY))) >= ADDED_PER_DAY)
      throw conflict('TOO_MANY_LEADS', 'This buyer has had too many new visits today. Try again tomorrow');

    const draft = { ...visit, ...claim, agent_id, buyer_id, source };
    await requireFreeSlot(trx, draft);
    const wanted = rangeOfType(project.configurations, config_wanted) ?? cheapestType(project);
    const lead = await openLead(
      trx,
      { ...draft, ...estimateFor(project, wanted), stage: 'locked', code_required: true },
      { by: 'agent', agent_id },
    );
    if (source === 'agent_own') await extendRegistration(trx, own.id, lead, now);
    return describeOwnLead(trx, { id: lead.id, agent_id });
  });
}
