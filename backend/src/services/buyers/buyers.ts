import { conflict, type Failure, notFound } from '@rel/domain/failure';
import { hidePhones } from '@rel/domain/rules/hiddenPhones';
import type { BuyerEdit, PlatformBuyer } from '@rel/domain/schemas/buyer';
import type { IfVersion } from '@rel/domain/schemas/fields';
import type { Context } from '../../context';
import { lockRow, NOW, requireVersion, transact, type Trx, violates } from '../../database';
import { emit } from '../../events';
import {
  type BuyerChange,
  type BuyerRow,
  hasVisitOnOffer,
  updatePlatformBuyer,
} from '../../models/buyers/buyers';
import { deleteHolds } from '../../models/buyers/deskCalls';
import { AS_NEW, markEnquiriesQualified } from '../../models/buyers/enquiries';
import { listOpenCities } from '../accounts';
import { findCity, requireNeeds, tidyNeeds } from './needs';

export function phoneTaken(): Failure {
  const message = 'A buyer with this phone already exists';
  return conflict('BUYER_EXISTS', message, [{ field: 'phone', message }]);
}

export async function lockBuyer(trx: Trx, id: string, mode?: 'share'): Promise<BuyerRow> {
  const buyer = await lockRow(trx, 'buyers', id, mode);
  if (buyer?.source !== 'platform' || buyer.erased_at) throw notFound('Buyer');
  return buyer;
}

/** Also gives the new digest, if the phone changed. */
export async function editBuyer(
  trx: Trx,
  id: string,
  edit: IfVersion<BuyerEdit>,
): Promise<{ buyer: PlatformBuyer; newDigest?: string }> {
  const { vault } = trx.ctx;
  const before = await lockBuyer(trx, id);
  requireVersion(before, edit.version);
  const { phone = vault.open(before.phone_sealed), first_name = before.first_name } = edit;
  const { handover_note: note = before.handover_note } = edit;
  const cities = await listOpenCities(trx);
  // Their city may have closed since.
  const city = edit.city || findCity(cities, before.city)?.name;
  const needs = tidyNeeds(cities, { ...edit, first_name, city }, phone);
  if (before.state === 'qualified') requireNeeds(needs);
  if (needs.config_wanted !== before.config_wanted && (await hasVisitOnOffer(trx, id))) {
    const message = `A visit for a ${before.config_wanted} is being offered. Close that lead first`;
    throw conflict('VISIT_ON_OFFER', message, [{ field: 'config_wanted', message }]);
  }
  const phone_digest = vault.digest(phone);
  const phone_changed = phone_digest !== before.phone_digest;
  const buyer = await updatePlatformBuyer(trx, id, {
    ...needs,
    handover_note: note ? hidePhones(note, phone) : null,
    ...(phone_changed && { phone_digest, phone_sealed: vault.seal(phone), unanswered_calls: 0 }),
  }).catch((error: unknown) => {
    throw violates(error, 'one_platform_buyer_per_phone') ? phoneTaken() : error;
  });
  await emit(trx, 'buyer.edited', { buyer, before, phone_changed });
  return { buyer, newDigest: phone_changed ? phone_digest : undefined };
}

export function requireCallable({ do_not_call }: BuyerRow): void {
  if (do_not_call) throw conflict('DO_NOT_CALL', 'This buyer asked not to be called');
}

/** Takes a locked buyer off the call list. A reason sets them aside, and null qualifies them. */
export async function settleBuyer(
  trx: Trx,
  before: BuyerRow,
  set_aside_reason: string | null,
  more: BuyerChange = {},
): Promise<PlatformBuyer> {
  if (!set_aside_reason) {
    requireCallable(before);
    requireNeeds(before);
    await markEnquiriesQualified(trx, before.id);
  }
  await deleteHolds(trx, [before.id]);
  const qualified_at = set_aside_reason ? null : NOW;
  return updatePlatformBuyer(trx, before.id, { ...AS_NEW, qualified_at, set_aside_reason, ...more });
}

export function decideOnBuyer(
  ctx: Context,
  id: string,
  set_aside_reason: string | null,
): Promise<PlatformBuyer> {
  return transact(ctx, async (trx) => {
    const buyer = await settleBuyer(trx, await lockBuyer(trx, id), set_aside_reason);
    await emit(trx, set_aside_reason ? 'buyer.set_aside' : 'buyer.qualified', { buyer });
    return buyer;
  });
}
