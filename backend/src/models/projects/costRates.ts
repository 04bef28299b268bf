import type { CityRates } from '@rel/domain/api/catalogue';
import type { CostRates } from '@rel/domain/schemas/costSheet';
import { sql } from 'kysely';
import type { Db, Trx } from '../../database';

/** A city with no rates yet has version 0. */
export function listCityRates(db: Db): Promise<CityRates[]> {
  return db
    .selectFrom('cities')
    .leftJoin('cost_rates', 'cost_rates.city', 'cities.name')
    .select(['cities.name as city', 'rates', sql<number>`coalesce(cost_rates.version, 0)`.as('version')])
    .orderBy('cities.name')
    .execute();
}

export async function findCostRates(db: Db, city: string): Promise<CostRates | null> {
  const row = await db.selectFrom('cost_rates').select('rates').where('city', '=', city).executeTakeFirst();
  return row?.rates ?? null;
}

export function writeCostRates(trx: Trx, city: string, given: CostRates): Promise<CityRates> {
  const rates = JSON.stringify(given);
  return trx
    .insertInto('cost_rates')
    .values({ city, rates })
    .onConflict((conflict) => conflict.column('city').doUpdateSet({ rates }))
    .returning(['city', 'rates', 'version'])
    .executeTakeFirstOrThrow();
}
