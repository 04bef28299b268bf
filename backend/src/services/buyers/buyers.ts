import { conflict, notFound, orNotFound } from '@rel/domain/failure';
import { hidePhones } from '@rel/domain/rules/hiddenPhones';
import type { BuyerNeeds, NewBuyer, PlatformBuyer } from '@rel/domain/schemas/buyer';
import type { IfVersion } from '@rel/domain/schemas/fields';
import type { Context } from '../../context';
import { type Db, lockRow, NOW, publish, requireVersion, STAFF, stale, transact } from '../../database';
import {
  type BuyerChange,
  insertPlatformBuyer,
  listLeadsOfBuyer,
  updatePlatformBuyer,
} from '../../models/buyers/buyers';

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

function storeBuyer(
  { db, vault }: Context,
  buyer: NewBuyer,
  consented: boolean,
): Promise<PlatformBuyer | undefined> {
  const phone = { phone_sealed: vault.seal(buyer.phone), phone_digest: vault.digest(buyer.phone) };
  return insertPlatformBuyer(db, { ...toColumns(buyer, buyer.phone), ...phone }, consented);
}

/** A known phone changes nothing, and the caller cannot tell. */
export async function receiveEnquiry(ctx: Context, enquiry: NewBuyer): Promise<void> {
  await storeBuyer(ctx, enquiry, true);
  await publish(ctx.db, [stale(STAFF, 'GET /ops/buyers', 'GET /ops/waiting')]);
}

export async function addBuyer(ctx: Context, buyer: NewBuyer): Promise<PlatformBuyer> {
  const added = await storeBuyer(ctx, buyer, false);
  const message = 'A buyer with this phone already exists';
  if (!added) throw conflict('BUYER_EXISTS', message, [{ field: 'phone', message }]);
  return added;
}

async function changeBuyer(db: Db, id: string, change: BuyerChange): Promise<PlatformBuyer> {
  const buyer = await updatePlatformBuyer(db, id, change);
  if (!buyer) throw notFound('Buyer');
  return buyer;
}

export function editBuyer(ctx: Context, id: string, needs: IfVersion<BuyerNeeds>): Promise<PlatformBuyer> {
  return transact(ctx, async (trx) => {
    const before = orNotFound(await lockRow(trx, 'buyers', id), 'Buyer');
    requireVersion(before, needs.version);
    // The write comes first: it waits for a visit that is being booked, which the check then sees.
    const buyer = await changeBuyer(trx, id, toColumns(needs, ctx.vault.open(before.phone_sealed)));
    const onOffer = (await listLeadsOfBuyer(trx, id)).some(({ stage }) => stage === 'offered');
    if (onOffer && buyer.config_wanted !== before.config_wanted) {
      const message = `A visit for a ${before.config_wanted} is being offered. Close that lead first`;
      throw conflict('VISIT_ON_OFFER', message, [{ field: 'config_wanted', message }]);
    }
    return buyer;
  });
}

export function qualifyBuyer(ctx: Context, id: string): Promise<PlatformBuyer> {
  return changeBuyer(ctx.db, id, { qualified_at: NOW, set_aside_reason: null });
}

export function setBuyerAside(ctx: Context, id: string, reason: string): Promise<PlatformBuyer> {
  return changeBuyer(ctx.db, id, { qualified_at: null, set_aside_reason: reason });
}
