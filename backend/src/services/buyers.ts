import type { BuyerEntry, DeskBuyer } from '@rel/domain/api/presales';
import { conflict, notFound } from '@rel/domain/failure';
import { hidePhones } from '@rel/domain/hiddenPhones';
import type { Context } from '../context';
import { type BuyerRow, insertBuyer, markQualified } from '../models/buyers';

function deskView(ctx: Context, buyer: BuyerRow): DeskBuyer {
  const { id, first_name, masked_ref, budget_max, config_wanted, source, qualified_at, created_at } = buyer;
  return {
    id,
    first_name,
    masked_ref,
    budget_max,
    config_wanted,
    source,
    qualified_at,
    created_at,
    phone: ctx.vault.open(buyer.phone_sealed),
  };
}

export async function addBuyer(
  ctx: Context,
  { phone, first_name, ...needs }: BuyerEntry,
): Promise<DeskBuyer> {
  const buyer = await insertBuyer(ctx.db, {
    ...needs,
    // Agents read the name, and people type their number into it.
    first_name: hidePhones(first_name, phone),
    phone_sealed: ctx.vault.seal(phone),
    phone_digest: ctx.vault.digest(phone),
    source: 'platform',
  });
  const message = 'A buyer with this phone already exists';
  if (!buyer) throw conflict('BUYER_EXISTS', message, [{ field: 'phone', message }]);
  return deskView(ctx, buyer);
}

export async function qualifyBuyer(ctx: Context, id: string): Promise<DeskBuyer> {
  const buyer = await markQualified(ctx.db, id);
  if (!buyer) throw notFound('Buyer');
  return deskView(ctx, buyer);
}
