import { distanceKm, type Point } from '@rel/domain/rules/geo';
import { localityKey } from '@rel/domain/rules/projects';
import type { City } from '../accounts';

const CITY_RADIUS_KM = 80;

export type Locator = (project: Placed) => Placement;
type Placed = Point & { locality: string };
type Placement = { city: string; locality: string } | { problem: { field: keyof Point; message: string } };

const SIDE = '(?:north|south|east|west|urban|rural)';
const ADDRESS_PART = `(?:(?:${SIDE} )?(?:bengaluru|bangalore)(?: ${SIDE})?|karnataka|india|\\d{3} ?\\d{3})`;
const addressAfter = (mark: string): RegExp =>
  new RegExp(`${mark} *${ADDRESS_PART}(?:[ ,-]+${ADDRESS_PART})*[).]?$`, 'i');
const SET_OFF_ADDRESS = addressAfter('[,(–-]');
const RUN_ON_ADDRESS = addressAfter(' ');

/** "Whitefield" from "Whitefield, Bengaluru 560066". */
export function withoutAddress(locality: string): string {
  return locality.replace(SET_OFF_ADDRESS, '').trim() || locality;
}

function spell(typed: string, spellings: Map<string, string>): string {
  const locality = withoutAddress(typed);
  // With no comma the city is dropped only after a known name, or "North Bengaluru" would be "North".
  return (
    spellings.get(localityKey(locality)) ??
    spellings.get(localityKey(locality.replace(RUN_ON_ADDRESS, ''))) ??
    locality
  );
}

/** Gives the city that a project lies in and its locality as that city spells it, or why it lies in none. */
export function projectLocator(cities: City[]): Locator {
  const known = cities.map((city) => ({
    ...city,
    spellings: new Map(city.localities.map(({ name }) => [localityKey(name), name])),
  }));
  const cityAt = (point: Point): (typeof known)[number] | undefined =>
    known.find((city) => distanceKm(city, point) <= CITY_RADIUS_KM);

  return ({ lat, lng, locality }) => {
    const city = cityAt({ lat, lng });
    if (city) return { city: city.name, locality: spell(locality, city.spellings) };
    if (cityAt({ lat: lng, lng: lat }))
      return { problem: { field: 'lat', message: 'Latitude and longitude are swapped' } };
    const latitudeFits = known.some((one) => cityAt({ lat, lng: one.lng }));
    const names = known.map(({ name }) => name).join(' or ');
    const message = `${lat}, ${lng} is outside the city: more than ${CITY_RADIUS_KM} km from the centre of ${names}`;
    return { problem: { field: latitudeFits ? 'lng' : 'lat', message } };
  };
}
