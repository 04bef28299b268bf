import { conflict, invalid } from '@rel/domain/failure';
import { DEFAULT_CITY, NO_NAME } from '@rel/domain/rules/buyers';
import { hidePhones } from '@rel/domain/rules/hiddenPhones';
import { localityKey } from '@rel/domain/rules/projects';
import type { BuyerNeeds } from '@rel/domain/schemas/buyer';
import type { BuyerRow } from '../../models/buyers/buyers';
import type { City } from '../accounts';

type Needs = Pick<BuyerRow, 'first_name' | 'budget_max' | 'config_wanted' | 'areas' | 'timing' | 'city'>;

export function findCity(cities: City[], typed: string): City | undefined {
  return cities.find(({ name }) => localityKey(name) === localityKey(typed));
}

export function requireCity(cities: City[], typed: string): City {
  const city = findCity(cities, typed);
  if (!city) throw invalid('city', `Choose one of ${cities.map(({ name }) => name).join(', ')}`);
  return city;
}

/** By key, since an import looks up every area of every row. */
const listedNames = new WeakMap<City, Map<string, string>>();

function listedName(city: City, area: string): string | undefined {
  const names =
    listedNames.get(city) ?? new Map(city.localities.map(({ name }) => [localityKey(name), name]));
  listedNames.set(city, names);
  return names.get(localityKey(area));
}

/** The city that has most of these areas. */
function likelyCity(cities: City[], areas: string[]): City | undefined {
  const rank = (city: City): number =>
    2 * areas.filter((area) => listedName(city, area)).length + Number(city.name === DEFAULT_CITY);
  return [...cities].sort((a, b) => rank(b) - rank(a))[0];
}

/**
 * Needs as they are stored. A listed area takes the list's spelling, and any other is kept as typed.
 * Agents read the name and the areas, and people type their number into them.
 */
export function tidyNeeds(cities: City[], needs: BuyerNeeds, phone: string): Needs {
  const { first_name, budget_max = null, config_wanted = null, areas = [], timing = null } = needs;
  const city = needs.city ? requireCity(cities, needs.city) : likelyCity(cities, areas);
  const spelled = areas.map((area) => (city && listedName(city, area)) ?? hidePhones(area, phone));
  return {
    first_name: first_name ? hidePhones(first_name, phone) : NO_NAME,
    budget_max,
    config_wanted,
    areas: [...new Map(spelled.map((area) => [localityKey(area), area])).values()],
    timing,
    city: city?.name ?? DEFAULT_CITY,
  };
}

export function requireNeeds(buyer: Pick<Needs, 'budget_max' | 'config_wanted'>): void {
  const missing = Object.entries({ budget_max: 'budget', config_wanted: 'configuration' }).filter(
    ([field]) => !buyer[field as keyof typeof buyer],
  );
  if (!missing.length) return;
  const message = `A qualified buyer needs a ${missing.map(([, name]) => name).join(' and a ')}`;
  throw conflict(
    'NEEDS_MISSING',
    message,
    missing.map(([field]) => ({ field, message })),
  );
}
