import { distanceKm, type Point } from '@rel/domain/rules/geo';
import { localityKey } from '@rel/domain/rules/projects';
import type { City } from '../accounts';

const CITY_RADIUS_KM = 80;

type Placed = Point & { locality: string };
type Placement = { city: string; locality: string } | { problem: { field: keyof Point; message: string } };

/** Gives the city that a project lies in and its locality as that city spells it, or why it lies in none. */
export function projectLocator(cities: City[]): (project: Placed) => Placement {
  const known = cities.map((city) => ({
    ...city,
    spellings: new Map(city.localities.map(({ name }) => [localityKey(name), name])),
  }));
  const cityAt = (point: Point): (typeof known)[number] | undefined =>
    known.find((city) => distanceKm(city, point) <= CITY_RADIUS_KM);

  return ({ lat, lng, locality }) => {
    const city = cityAt({ lat, lng });
    if (city) return { city: city.name, locality: city.spellings.get(localityKey(locality)) ?? locality };
    if (cityAt({ lat: lng, lng: lat }))
      return { problem: { field: 'lat', message: 'Latitude and longitude are swapped' } };
    const latitudeFits = known.some((one) => cityAt({ lat, lng: one.lng }));
    const names = known.map(({ name }) => name).join(' or ');
    const message = `${lat}, ${lng} is outside the city: more than ${CITY_RADIUS_KM} km from the centre of ${names}`;
    return { problem: { field: latitudeFits ? 'lng' : 'lat', message } };
  };
}
