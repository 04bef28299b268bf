import type { Point } from '@rel/domain/rules/geo';
import { useDevice } from '../stores/device';
import { geolocation } from './geolocation';

/** Where the agent is, asking for permission if need be. Null when that is refused or there is no fix. */
export async function currentPosition(): Promise<Point | null> {
  const { demoLocation } = useDevice.getState();
  if (demoLocation) return { lat: demoLocation.lat, lng: demoLocation.lng };
  const allowed =
    (await geolocation.getPermission()) === 'granted' ||
    (await geolocation.requestPermission()) === 'granted';
  return allowed ? geolocation.locate({ silent: false }) : null;
}
