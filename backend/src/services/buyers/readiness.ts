import type { BuyerDetail, BuyerQuery } from '@rel/domain/api/buyers';
import { orNotFound } from '@rel/domain/failure';
import { toE164 } from '@rel/domain/rules/phone';
import { entryPrices } from '@rel/domain/rules/projectStatistics';
import { type AssessedBuyer, explainReadiness, type ScoredBuyer } from '@rel/domain/rules/readiness';
import type { Page } from '@rel/domain/schemas/fields';
import type { Context } from '../../context';
import { type Db, transact } from '../../database';
import { emit } from '../../events';
import { type BuyerFilter, type EntryPrices, findScoredBuyer, pageBuyers } from '../../models/buyers/buyers';
import { listDeskCalls } from '../../models/buyers/deskCalls';
import { listEnquiries } from '../../models/buyers/enquiries';
import { listOpenCities } from '../accounts';
import { verifiedProjects } from '../projects';
import { lockBuyer } from './buyers';

const HISTORY_SHOWN = 50;

export async function readEntryPrices(db: Db): Promise<EntryPrices> {
  const prices: EntryPrices = {};
  for (const { name } of await listOpenCities(db))
    prices[name] = entryPrices(await verifiedProjects(db, name));
  return prices;
}

function assess(buyer: ScoredBuyer, prices: EntryPrices): AssessedBuyer {
  const { budget, timing, answers } = buyer.parts;
  return {
    ...buyer,
    readiness: budget + timing + answers,
    entry_price: prices[buyer.city]?.[buyer.config_wanted ?? ''],
  };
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
  const prices = await readEntryPrices(ctx.db);
  const { items, next_cursor } = await pageBuyers(ctx.db, prices, { state, ...readSearch(ctx, q) }, page);
  return { items: items.map((buyer) => assess(buyer, prices)), next_cursor };
}

/** The look at their phone is logged. */
export async function showBuyer(ctx: Context, id: string): Promise<Omit<BuyerDetail, 'leads'>> {
  const prices = await readEntryPrices(ctx.db);
  const { phone_sealed, ...buyer } = orNotFound(await findScoredBuyer(ctx.db, prices, id), 'Buyer');
  await transact(ctx, async (trx) => {
    // The entry names them, so it must not follow their erasure.
    await lockBuyer(trx, id, 'share');
    await emit(trx, 'buyer.phone_viewed', { buyer });
  });
  return {
    ...explainReadiness(assess(buyer, prices)),
    phone: ctx.vault.open(phone_sealed),
    enquiries: await listEnquiries(ctx.db, id, HISTORY_SHOWN),
    calls: await listDeskCalls(ctx.db, id, HISTORY_SHOWN),
  };
}
