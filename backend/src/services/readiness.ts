import type { Reply } from '@rel/domain/api/contract';
import type { BuyerQuery, Suggestion } from '@rel/domain/api/presales';
import { notFound } from '@rel/domain/failure';
import { approxDriveMinutes } from '@rel/domain/geo';
import { rupeesShort } from '@rel/domain/money';
import { toE164 } from '@rel/domain/phone';
import { TIMING_LABELS } from '@rel/domain/presales';
import { localityKey } from '@rel/domain/projects';
import type { RatedBuyer } from '@rel/domain/schemas/buyer';
import type { Page, PageQuery } from '@rel/domain/schemas/fields';
import { z } from 'zod';
import type { Context } from '../context';
import {
  type BuyerFilter,
  type EntryPrices,
  findBuyer,
  findScoredBuyer,
  listLeadsOfBuyer,
  listProjectBriefs,
  listQueuedPositions,
  pageBuyers,
  type ScoredBuyer,
} from '../models/buyers';
import { listOpenCities } from '../models/installation';
import { decodeCursor, encodeCursor } from '../models/paging';
import { type Entry, readCity } from './projects/searchIndex';

const REACH_MINUTES = 60;

async function listVerifiedProjects({ db }: Context): Promise<Entry[]> {
  const cities = await listOpenCities(db);
  const lists = cities.map(({ name }) => readCity(db, name, (index) => [...index.entries.values()]));
  return (await Promise.all(lists)).flat();
}

async function readEntryPrices(ctx: Context): Promise<EntryPrices> {
  const prices: EntryPrices = {};
  for (const { units } of await listVerifiedProjects(ctx)) {
    for (const { type, price_min, sold_out } of units) {
      if (!sold_out) prices[type] = Math.min(price_min, prices[type] ?? Infinity);
    }
  }
  return prices;
}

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
  const prices = await readEntryPrices(ctx);
  const { items, next_cursor } = await pageBuyers(ctx.db, prices, { state, ...readSearch(ctx, q) }, page);
  return { items: items.map((buyer) => explain(buyer, prices)), next_cursor };
}

export async function showBuyer(ctx: Context, id: string): Promise<Reply<'GET /ops/buyers/{id}'>> {
  const prices = await readEntryPrices(ctx);
  const found = await findScoredBuyer(ctx.db, prices, id);
  if (!found) throw notFound('Buyer');
  const { phone_sealed, ...buyer } = found;
  return {
    ...explain(buyer, prices),
    phone: ctx.vault.open(phone_sealed),
    leads: await listLeadsOfBuyer(ctx.db, id),
  };
}

export async function suggestProjects(
  ctx: Context,
  buyerId: string,
  { cursor, limit }: PageQuery,
): Promise<Page<Suggestion>> {
  const buyer = await findBuyer(ctx.db, buyerId);
  if (!buyer) throw notFound('Buyer');
  const areas = new Set(buyer.areas.map(localityKey));
  const fitting = (await listVerifiedProjects(ctx))
    .flatMap(({ id, score, locality, units }) => {
      const unit = units.find(({ type, sold_out }) => type === buyer.config_wanted && !sold_out);
      if (!unit || unit.price_min > (buyer.budget_max ?? 0)) return [];
      return [{ id, score, unit, in_wanted_area: areas.has(locality.key) }];
    })
    .sort((a, b) => +b.in_wanted_area - +a.in_wanted_area || b.score - a.score || (a.id < b.id ? -1 : 1));

  const start = cursor ? decodeCursor(cursor, z.int().min(0)) : 0;
  const shown = fitting.slice(start, start + limit);
  const [briefs, agents] = await Promise.all([
    listProjectBriefs(
      ctx.db,
      shown.map(({ id }) => id),
    ),
    listQueuedPositions(ctx.db),
  ]);
  const items = shown.flatMap(({ id, unit: { price_min, price_max }, in_wanted_area }) =>
    briefs
      .filter(({ project }) => project.id === id)
      .map(({ project, city }) => {
        const near = agents.filter(
          (at) => at.city === city && approxDriveMinutes(at, project) <= REACH_MINUTES,
        );
        return { project, price_min, price_max, in_wanted_area, agents_in_reach: near.length };
      }),
  );
  return { items, next_cursor: start + limit < fitting.length ? encodeCursor(start + limit) : null };
}
