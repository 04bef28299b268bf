import type { Point } from '@rel/domain/rules/geo';
import { MINUTE, SECOND } from '@rel/domain/rules/ist';
import { LIGHT } from '@rel/domain/palette';
import * as Location from 'expo-location';
import { defineTask } from 'expo-task-manager';
import { within } from '../utils/within';

/** `blocked` means that the system no longer asks, so only its settings can allow it. */
export type LocationAccess = 'granted' | 'askable' | 'blocked';

export interface Locator {
  access(): Promise<LocationAccess>;
  askAccess(): Promise<LocationAccess>;
  /** Calls back when a permission changes while the app stays in front. */
  watchAccess(onChange: () => void): () => void;
  /** Null when the position can't be found. `quietly` forbids the system's "turn on location" dialog. */
  locate(options: { quietly: boolean }): Promise<Point | null>;
  /** Call once, at module scope: the system may start the app with no screen, only to deliver a position. */
  onPocketPosition(listener: (position: Point) => Promise<void>): void;
  startPocketUpdates(): Promise<void>;
  stopPocketUpdates(): Promise<void>;
}

const TASK = 'taking-leads-location';
const FIX_TIMEOUT = 15 * SECOND;

const pointOf = ({ coords }: Location.LocationObject): Point => ({
  lat: coords.latitude,
  lng: coords.longitude,
});

function accessOf({ granted, canAskAgain }: Location.LocationPermissionResponse): LocationAccess {
  if (granted) return 'granted';
  return canAskAgain ? 'askable' : 'blocked';
}

export const locator: Locator = {
  access: () => Location.getForegroundPermissionsAsync().then(accessOf),
  askAccess: () => Location.requestForegroundPermissionsAsync().then(accessOf),
  watchAccess: () => () => undefined,

  async locate({ quietly }) {
    const fresh = Location.getCurrentPositionAsync({
      accuracy: Location.Accuracy.Balanced,
      mayShowUserSettingsDialog: !quietly,
    });
    // Indoors a fresh fix may never come.
    const found =
      (await within(FIX_TIMEOUT, fresh)) ??
      (await within(FIX_TIMEOUT, Location.getLastKnownPositionAsync({ maxAge: 2 * MINUTE })));
    return found && pointOf(found);
  },

  onPocketPosition(listener) {
    defineTask<{ locations?: Location.LocationObject[] } | null>(TASK, async ({ data }) => {
      const newest = data?.locations?.at(-1);
      if (newest) await listener(pointOf(newest));
    });
  },

  startPocketUpdates: () =>
    Location.startLocationUpdatesAsync(TASK, {
      accuracy: Location.Accuracy.Balanced,
      // Android reads the first and iOS the second. With no least distance, standing still counts too.
      timeInterval: MINUTE,
      deferredUpdatesInterval: 50 * SECOND,
      distanceInterval: 0,
      pausesUpdatesAutomatically: false,
      showsBackgroundLocationIndicator: true,
      foregroundService: {
        notificationTitle: 'Taking leads',
        notificationBody: 'Your location is shared until you switch off.',
        notificationColor: LIGHT.primary,
      },
    }),

  async stopPocketUpdates() {
    if (await Location.hasStartedLocationUpdatesAsync(TASK)) await Location.stopLocationUpdatesAsync(TASK);
  },
};
