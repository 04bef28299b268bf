import { conflict, orNotFound } from '@rel/domain/failure';
import { hidePhones } from '@rel/domain/rules/hiddenPhones';
import type { BuyerNeeds, NewBuyer, PlatformBuyer } from '@rel/domain/schemas/buyer';
import type { IfVersion } from '@rel/domain/schemas/fields';
import type { Context } from '../../context';
import { lockRow, NOW, requireVersion, transact } from '../../database';
import { emit } from '../../events';
import { hasVisitOnOffer, insertPlatformBuyer, updatePlatformBuyer } from '../../models/buyers/buyers';

function toColumns(needs: BuyerNeeds, phone: string): Required<BuyerNeeds> {
  const { first_name, budget_max, config_wanted, areas, timing = null } = needs;
  // Agents read the name, and people type their number into it.
  return {
    first_name: hidePhones(first_name, phone),
    budget_max,
    config_wanted,
    areas: [...new Set(areas)],
    timing,
  };
}

function storeBuyer(ctx: Context, entry: NewBuyer, consented: boolean): Promise<PlatformBuyer | undefined> {
  const phone = { phone_sealed: ctx.vault.seal(entry.phone), phone_digest: ctx.vault.digest(entry.phone) };
  return transact(ctx, async (trx) => {
    const buyer = await insertPlatformBuyer(trx, { ...toColumns(entry, entry.phone), ...phone }, consented);
    if (buyer) await emit(trx, 'buyer.added', { buyer });
    return buyer;
  });
}

/** A known phone changes nothing, and the caller cannot tell. */
export async function receiveEnquiry(ctx: Context, enquiry: NewBuyer): Promise<void> {
  await storeBuyer(ctx, enquiry, true);
}

export async function addBuyer(ctx: Context, buyer: NewBuyer): Promise<PlatformBuyer> {
  const added = await storeBuyer(ctx, buyer, false);
  const message = 'A buyer with this phone already exists';
  if (!added) throw conflict('BUYER_EXISTS', message, [{ field: 'phone', message }]);
  return added;
}

export function editBuyer(ctx: Context, id: string, needs: IfVersion<BuyerNeeds>): Promise<PlatformBuyer> {
  return transact(ctx, async (trx) => {
    const before = orNotFound(await lockRow(trx, 'buyers', id), 'Buyer');
    requireVersion(before, needs.version);
    const columns = toColumns(needs, ctx.vault.open(before.phone_sealed));
    const buyer = orNotFound(await updatePlatformBuyer(trx, id, columns), 'Buyer');
    if (buyer.config_wanted !== before.config_wanted && (await hasVisitOnOffer(trx, id))) {
      const message = `A visit for a ${before.config_wanted} is being offered. Close that lead first`;
      throw conflict('VISIT_ON_OFFER', message, [{ field: 'config_wanted', message }]);
    }
    await emit(trx, 'buyer.edited', { buyer, before });
    return buyer;
  });
}

/** A reason sets the buyer aside, and null qualifies them. */
export function decideOnBuyer(
  ctx: Context,
  id: string,
  set_aside_reason: string | null,
): Promise<PlatformBuyer> {
  return transact(ctx, async (trx) => {
    const change = { qualified_at: set_aside_reason ? null : NOW, set_aside_reason };
    const buyer = orNotFound(await updatePlatformBuyer(trx, id, change), 'Buyer');
    await emit(trx, set_aside_reason ? 'buyer.set_aside' : 'buyer.qualified', { buyer });
    return buyer;
  });
}
