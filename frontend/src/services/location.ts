import type { Point } from '@rel/domain/rules/geo';
import { useDevice } from '../stores/device';
import { locator } from './locator';

/** Where the agent is, asking for permission if need be. Null when that is refused or there is no fix. */
export async function currentPosition(): Promise<Point | null> {
  const { standIn } = useDevice.getState();
  if (standIn) return { lat: standIn.lat, lng: standIn.lng };
  const allowed = (await locator.access()) === 'granted' || (await locator.askAccess()) === 'granted';
  return allowed ? locator.locate({ quietly: false }) : null;
}
