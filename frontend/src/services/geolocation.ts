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
  /** False if the agent has allowed only an approximate location, which can be kilometres out. */
  isPrecise(): Promise<boolean>;
  /** Calls back when a permission changes while the app stays in front. */
  watchPermission(onChange: () => void): () => void;
  /** Null when the position can't be found. `silent` forbids the system's "turn on location" dialog. */
  locate(options: { silent: boolean }): Promise<Point | null>;
  /** Call once, at module scope: the system may start the app with no screen, only to deliver a position. */
  onBackgroundLocation(listener: (position: Point) => Promise<void>): void;
  /** The service also keeps the app awake, which is all that a test offer needs it for. */
  startBackgroundLocation(purpose: keyof typeof SERVICE_WORDS): Promise<void>;
  stopBackgroundLocation(): Promise<void>;
}

const TASK = 'taking-leads-location';
const FIX_TIMEOUT = 15 * SECOND;

const SERVICE_WORDS = {
  leads: {
    notificationTitle: 'Taking leads',
    notificationBody: 'Your location is shared in your offer hours, until you switch off.',
  },
  test: { notificationTitle: 'Waiting for a test offer', notificationBody: 'Your location is not shared.' },
};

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

  async isPrecise() {
    const { android, ios } = await Location.getForegroundPermissionsAsync();
    return android?.accuracy !== 'coarse' && ios?.accuracy !== 'reduced';
  },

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

  startBackgroundLocation: (purpose) =>
    Location.startLocationUpdatesAsync(TASK, {
      accuracy: Location.Accuracy.Balanced,
      // Android reads the first and iOS the second. With no minimum distance, updates come when standing still too.
      timeInterval: MINUTE,
      deferredUpdatesInterval: 50 * SECOND,
      distanceInterval: 0,
      pausesUpdatesAutomatically: false,
      showsBackgroundLocationIndicator: true,
      foregroundService: { ...SERVICE_WORDS[purpose], notificationColor: LIGHT.primary },
    }),

  async stopBackgroundLocation() {
    if (await Location.hasStartedLocationUpdatesAsync(TASK)) await Location.stopLocationUpdatesAsync(TASK);
  },
};
