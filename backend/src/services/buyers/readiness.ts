import type { BuyerQuery } from '@rel/domain/api/buyers';
import type { Reply } from '@rel/domain/api/contract';
import { notFound } from '@rel/domain/failure';
import { TIMING_LABELS } from '@rel/domain/rules/buyers';
import { rupeesShort } from '@rel/domain/rules/money';
import { toE164 } from '@rel/domain/rules/phone';
import type { RatedBuyer } from '@rel/domain/schemas/buyer';
import type { Page } from '@rel/domain/schemas/fields';
import type { Context } from '../../context';
import {
  type BuyerFilter,
  type EntryPrices,
  findScoredBuyer,
  listLeadsOfBuyer,
  pageBuyers,
  type ScoredBuyer,
} from '../../models/buyers/buyers';
import { entryPrices, readCities } from '../projects';

function explain({ parts, ...buyer }: ScoredBuyer, prices: EntryPrices): RatedBuyer {
  const { config_wanted: type, timing } = buyer;
  const lowest = type && prices[type];
  const budget = lowest
    ? `Budget ${parts.budget ? 'fits' : 'is too low'}: a verified ${type} starts at ${rupeesShort(lowest)}`
    : `No verified project has a ${type} for sale`;
  const missing = [...(buyer.areas.length ? [] : ['areas']), ...(timing ? [] : ['timing'])];
  const reasons = [
    { points: parts.budget, text: budget },
    ...(timing
      ? [{ points: parts.timing, text: `Plans to buy ${TIMING_LABELS[timing].toLowerCase()}` }]
      : []),
    {
      points: parts.answers,
      text: missing.length ? `Gave no ${missing.join(' or ')}` : 'Answered everything',
    },
  ];
  return { ...buyer, readiness: parts.budget + parts.timing + parts.answers, reasons };
}

function readSearch({ vault }: Context, typed: string): BuyerFilter {
  const phone = toE164(typed);
  if (phone) return { phone_digest: vault.digest(phone) };
  return /^B-[\dA-F]{8}$/i.test(typed) ? { masked_ref: typed.toUpperCase() } : { nameStart: typed };
}

export async function listBuyers(
  ctx: Context,
  { q = '', state, ...page }: BuyerQuery,
): Promise<Page<RatedBuyer>> {
  const prices = await readCities(ctx.db, entryPrices);
  const { items, next_cursor } = await pageBuyers(ctx.db, prices, { state, ...readSearch(ctx, q) }, page);
  return { items: items.map((buyer) => explain(buyer, prices)), next_cursor };
}

export async function showBuyer(ctx: Context, id: string): Promise<Reply<'GET /ops/buyers/{id}'>> {
  const prices = await readCities(ctx.db, entryPrices);
  const found = await findScoredBuyer(ctx.db, prices, id);
  if (!found) throw notFound('Buyer');
  const { phone_sealed, ...buyer } = found;
  return {
    ...explain(buyer, prices),
    phone: ctx.vault.open(phone_sealed),
    leads: await listLeadsOfBuyer(ctx.db, id),
  };
}
