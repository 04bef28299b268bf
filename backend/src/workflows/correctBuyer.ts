import { conflict, type Failure } from '@rel/domain/failure';
import { isOpen } from '@rel/domain/rules/stages';
import type { BuyerEdit, PlatformBuyer } from '@rel/domain/schemas/buyer';
import type { IfVersion } from '@rel/domain/schemas/fields';
import type { Context } from '../context';
import { lockRows, transact, type Trx, violates } from '../database';
import { emit } from '../events';
import { editBuyer, lockClaim } from '../services/buyers';
import { listLeadsOfBuyer, revokeBuyerLinks, setLeadsPhone } from '../services/leads';
import { lockClaims } from './buyerRecords';

function refusePhone(code: string, message: string): Failure {
  return conflict(code, message, [{ field: 'phone', message }]);
}

/** A lead holds its buyer by their phone, and its link went to the wrong one. */
async function movePhoneOfLeads(trx: Trx, buyerId: string, phone_digest: string): Promise<void> {
  const leads = await listLeadsOfBuyer(trx, buyerId);
  const ids = leads.map(({ id }) => id);
  const open = leads.filter(({ stage }) => isOpen(stage));
  await lockClaims(
    trx,
    open.map(({ project_id }) => ({ phone_digest, project_id })),
  );
  for (const { project } of open)
    if ((await lockClaim(trx, { phone_digest, project_id: project.id })).holder)
      throw refusePhone('CLIENT_REGISTERED', `An agent has registered this phone for ${project.name}`);
  const locked = await lockRows(trx, 'leads', ids);
  await setLeadsPhone(trx, ids, phone_digest).catch((error: unknown) => {
    if (!violates(error, 'one_open_lead_per_phone_and_project')) throw error;
    throw refusePhone('LEAD_EXISTS', "This phone has an open lead for one of the buyer's projects");
  });
  await revokeBuyerLinks(trx, ids);
  for (const lead of locked) if (lead.visit_pending) await emit(trx, 'lead.phone_corrected', { lead });
}

export function correctBuyer(ctx: Context, id: string, edit: IfVersion<BuyerEdit>): Promise<PlatformBuyer> {
  return transact(ctx, async (trx) => {
    const { buyer, newDigest } = await editBuyer(trx, id, edit);
    if (newDigest) await movePhoneOfLeads(trx, id, newDigest);
    return buyer;
  });
}
