import type { BuyerQuery } from '@rel/domain/api/buyers';
import { notFound } from '@rel/domain/failure';
import { toE164 } from '@rel/domain/rules/phone';
import { entryPrices } from '@rel/domain/rules/projectStatistics';
import type { AssessedBuyer, ScoredBuyer } from '@rel/domain/rules/readiness';
import type { Page } from '@rel/domain/schemas/fields';
import type { Context } from '../../context';
import { transact } from '../../database';
import { emit } from '../../events';
import { type BuyerFilter, type EntryPrices, findScoredBuyer, pageBuyers } from '../../models/buyers/buyers';
import { verifiedProjects } from '../projects';

function assess(buyer: ScoredBuyer, prices: EntryPrices): AssessedBuyer {
  const { budget, timing, answers } = buyer.parts;
  return { ...buyer, readiness: budget + timing + answers, entry_price: prices[buyer.config_wanted ?? ''] };
}

function readSearch({ vault }: Context, typed: string): BuyerFilter {
  const phone = toE164(typed);
  if (phone) return { phone_digest: vault.digest(phone) };
  return /^B-[\dA-F]{8}$/i.test(typed) ? { masked_ref: typed.toUpperCase() } : { nameStart: typed };
}

export async function listBuyers(
  ctx: Context,
  { q = '', state, ...page }: BuyerQuery,
): Promise<Page<AssessedBuyer>> {
  const prices = entryPrices(await verifiedProjects(ctx.db));
  const { items, next_cursor } = await pageBuyers(ctx.db, prices, { state, ...readSearch(ctx, q) }, page);
  return { items: items.map((buyer) => assess(buyer, prices)), next_cursor };
}

export async function showBuyer(ctx: Context, id: string): Promise<{ buyer: AssessedBuyer; phone: string }> {
  const prices = entryPrices(await verifiedProjects(ctx.db));
  const found = await findScoredBuyer(ctx.db, prices, id);
  if (!found) throw notFound('Buyer');
  const { phone_sealed, ...buyer } = found;
  await transact(ctx, (trx) => emit(trx, 'buyer.phone_viewed', { buyer }));
  return {
    buyer: assess(buyer, prices),
    phone: ctx.vault.open(phone_sealed),
  };
}
