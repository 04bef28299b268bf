import type { VisitEntry } from '@rel/domain/api/buyers';
import { conflict, notFound } from '@rel/domain/failure';
import { rangeOfType } from '@rel/domain/rules/configurations';
import type { Lead } from '@rel/domain/schemas/lead';
import type { Context } from '../context';
import { lockRow, transact } from '../database';
import { lockClaim } from '../services/buyers';
import {
  checkSlot,
  describeLead,
  estimateFor,
  listHoldersOfBuyer,
  openLead,
  requireFreeSlot,
} from '../services/leads';
import { lockVerifiedProject } from '../services/projects';

/** Creates the lead and hands it to the queue, or to an agent who already holds the buyer. */
export function bookVisit(ctx: Context, { agent_id, ...visit }: VisitEntry): Promise<Lead> {
  return transact(ctx, async (trx) => {
    await checkSlot(trx, visit);
    const project = await lockVerifiedProject(trx, visit.project_id);
    const buyer = await lockRow(trx, 'buyers', visit.buyer_id, 'share');
    if (buyer?.source !== 'platform') throw notFound('Buyer');
    if (buyer.state !== 'qualified') throw conflict('BUYER_NOT_QUALIFIED', 'Qualify the buyer first');

    const wanted = rangeOfType(project.configurations, buyer.config_wanted);
    if (!wanted || wanted.sold_out)
      throw conflict('CONFIGURATION_MISSING', `This project has no ${buyer.config_wanted} for sale`);

    const claim = { phone_digest: buyer.phone_digest, project_id: project.id };
    if ((await lockClaim(trx, claim, agent_id)).holder)
      throw conflict('CLIENT_REGISTERED', 'An agent has registered this buyer for this project');

    if (agent_id && !(await listHoldersOfBuyer(trx, buyer.id)).some(({ id }) => id === agent_id))
      throw conflict('NOT_THEIR_BUYER', 'That agent no longer holds this buyer');

    const draft = { ...visit, ...claim, agent_id: agent_id ?? null };
    await requireFreeSlot(trx, draft);
    const { id } = await openLead(trx, {
      ...draft,
      ...estimateFor(project, wanted),
      source: 'platform',
      stage: agent_id ? 'locked' : 'offered',
    });

    return describeLead(trx, id);
  });
}
