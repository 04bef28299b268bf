import type { VisitEntry } from '@rel/domain/api/buyers';
import { conflict, notFound } from '@rel/domain/failure';
import type { Lead } from '@rel/domain/schemas/lead';
import type { Context } from '../context';
import { publish, signal, transact } from '../database';
import { fixEstimate, holdVerifiedProject, settleClaim, sharePlatformBuyer } from '../services/buyers';
import { checkSlot, describeLead, openLead } from '../services/leads';

/** Creates the lead and hands it to the queue. */
export function bookVisit(ctx: Context, visit: VisitEntry): Promise<Lead> {
  return transact(ctx, async (trx) => {
    await checkSlot(trx, visit);
    const buyer = await sharePlatformBuyer(trx, visit.buyer_id);
    if (!buyer) throw notFound('Buyer');
    if (buyer.state !== 'qualified') throw conflict('BUYER_NOT_QUALIFIED', 'Qualify the buyer first');
    const project = await holdVerifiedProject(trx, visit.project_id);
    const wanted = project.configurations.find(
      ({ type, sold_out }) => type === buyer.config_wanted && !sold_out,
    );
    if (!wanted)
      throw conflict('CONFIGURATION_MISSING', `This project has no ${buyer.config_wanted} for sale`);

    const claim = { phone_digest: buyer.phone_digest, project_id: project.id };
    if ((await settleClaim(ctx, trx, claim)).holder)
      throw conflict('CLIENT_REGISTERED', 'An agent has registered this buyer for this project');

    const { id } = await openLead(ctx, trx, {
      ...visit,
      ...claim,
      ...fixEstimate(project, wanted),
      source: 'platform',
      stage: 'offered',
    });
    await publish(trx, [signal('dispatch.wanted')]);
    return describeLead(trx, id);
  });
}
