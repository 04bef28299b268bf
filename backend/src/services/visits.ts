import type { VisitEntry } from '@rel/domain/api/presales';
import { conflict, notFound } from '@rel/domain/failure';
import { estimateEarning } from '@rel/domain/money';
import type { Lead } from '@rel/domain/schemas/lead';
import type { Context } from '../context';
import { sharePlatformBuyer, shareProject } from '../models/buyers';
import { publish, signal } from '../models/outbox';
import { transact } from '../models/transaction';
import { describeLead, openLead } from './leadChanges';
import { checkSlot } from './slots';

/** Creates the lead and hands it to the queue. */
export function bookVisit(ctx: Context, visit: VisitEntry): Promise<Lead> {
  return transact(ctx.db, async (trx) => {
    await checkSlot(trx, visit);
    const buyer = await sharePlatformBuyer(trx, visit.buyer_id);
    if (!buyer) throw notFound('Buyer');
    if (!buyer.qualified_at) throw conflict('BUYER_NOT_QUALIFIED', 'Qualify the buyer first');
    const project = await shareProject(trx, visit.project_id);
    if (!project) throw notFound('Project');
    if (!project.verified) throw conflict('PROJECT_NOT_VERIFIED', 'Only a verified project can have a visit');
    const wanted = project.configurations.find(
      ({ type, sold_out }) => type === buyer.config_wanted && !sold_out,
    );
    if (!wanted)
      throw conflict('CONFIGURATION_MISSING', `This project has no ${buyer.config_wanted} for sale`);

    const { price_min, price_max } = wanted;
    const { id } = await openLead(ctx, trx, {
      ...visit,
      phone_digest: buyer.phone_digest,
      source: 'platform',
      stage: 'offered',
      est_earning: estimateEarning(wanted, project.commission_bp),
      earning_basis: JSON.stringify({ price_min, price_max, commission_bp: project.commission_bp }),
    });
    await publish(trx, [signal('dispatch.wanted')]);
    return describeLead(trx, id);
  });
}
