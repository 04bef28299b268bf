import type { CityRates } from '@rel/domain/api/catalogue';
import type { Reply } from '@rel/domain/api/contract';
import { invalid, orNotFound } from '@rel/domain/failure';
import { istDay } from '@rel/domain/rules/ist';
import type { CostRates } from '@rel/domain/schemas/costSheet';
import type { IfVersion } from '@rel/domain/schemas/fields';
import type { Context } from '../../context';
import { advisoryLock, readClock, requireVersion, transact } from '../../database';
import { emit } from '../../events';
import { listCityRates, writeCostRates } from '../../models/projects/costRates';

export async function showCostRates({ db }: Context): Promise<Reply<'GET /ops/cost-rates'>> {
  return { cities: await listCityRates(db) };
}

export function saveCostRates(
  ctx: Context,
  { city, version, ...rates }: IfVersion<CostRates & { city: string }>,
): Promise<CityRates> {
  return transact(ctx, async (trx) => {
    await advisoryLock(trx, 'settings');
    const before = orNotFound(
      (await listCityRates(trx)).find((one) => one.city === city),
      'City',
    );
    requireVersion(before, version);
    if (rates.as_of > istDay(await readClock(trx)))
      throw invalid('as_of', 'Rates apply as soon as they are saved, so use today or an earlier day');
    await emit(trx, 'cost_rates.saved', { city, rates, before: before.rates ?? undefined });
    return writeCostRates(trx, city, rates);
  });
}
