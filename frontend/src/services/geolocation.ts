import type { Point } from '@rel/domain/rules/geo';
import { MINUTE, SECOND } from '@rel/domain/rules/ist';
import { LIGHT } from '@rel/domain/palette';
import * as Location from 'expo-location';
import { defineTask } from 'expo-task-manager';
import { withTimeout } from '../utils/withTimeout';

/** `blocked` means that the system no longer asks, so only its settings can allow it. */
export type LocationPermission = 'granted' | 'askable' | 'blocked';

export interface Geolocation {
  getPermission(): Promise<LocationPermission>;
  requestPermission(): Promise<LocationPermission>;
  /** Calls back when a permission changes while the app stays in front. */
  watchPermission(onChange: () => void): () => void;
  /** Null when the position can't be found. `silent` forbids the system's "turn on location" dialog. */
  locate(options: { silent: boolean }): Promise<Point | null>;
  /** Call once, at module scope: the system may start the app with no screen, only to deliver a position. */
  onBackgroundLocation(listener: (position: Point) => Promise<void>): void;
  startBackgroundLocation(): Promise<void>;
  stopBackgroundLocation(): Promise<void>;
}

const TASK = 'taking-leads-location';
const FIX_TIMEOUT = 15 * SECOND;

const pointOf = ({ coords }: Location.LocationObject): Point => ({
  lat: coords.latitude,
  lng: coords.longitude,
});

function toPermission({ granted, canAskAgain }: Location.LocationPermissionResponse): LocationPermission {
  if (granted) return 'granted';
  return canAskAgain ? 'askable' : 'blocked';
}

export const geolocation: Geolocation = {
  getPermission: () => Location.getForegroundPermissionsAsync().then(toPermission),
  requestPermission: () => Location.requestForegroundPermissionsAsync().then(toPermission),
  watchPermission: () => () => undefined,

  async locate({ silent }) {
    const fresh = Location.getCurrentPositionAsync({
      accuracy: Location.Accuracy.Balanced,
      mayShowUserSettingsDialog: !silent,
    });
    // Indoors a fresh fix may never come.
    const found =
      (await withTimeout(FIX_TIMEOUT, fresh)) ??
      (await withTimeout(FIX_TIMEOUT, Location.getLastKnownPositionAsync({ maxAge: 2 * MINUTE })));
    return found && pointOf(found);
  },

  onBackgroundLocation(listener) {
    defineTask<{ locations?: Location.LocationObject[] } | null>(TASK, async ({ data }) => {
      const newest = data?.locations?.at(-1);
      if (newest) await listener(pointOf(newest));
    });
  },

  startBackgroundLocation: () =>
    Location.startLocationUpdatesAsync(TASK, {
      accuracy: Location.Accuracy.Balanced,
      // Android reads the first and iOS the second. With no minimum distance, updates come when standing still too.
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

  async stopBackgroundLocation() {
    if (await Location.hasStartedLocationUpdatesAsync(TASK)) await Location.stopLocationUpdatesAsync(TASK);
  },
};
