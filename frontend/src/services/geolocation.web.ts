import type { Point } from '@rel/domain/rules/geo';
import { SECOND } from '@rel/domain/rules/ist';
import type { LocationPermission, Geolocation } from './geolocation';

const FIX_OPTIONS = { maximumAge: 0, timeout: 15 * SECOND };

/** Safari and Firefox go on reporting "prompt" after the agent has allowed it for this visit. */
let allowedThisVisit = false;

function locate(): Promise<Point | null> {
  return new Promise((resolve) =>
    navigator.geolocation.getCurrentPosition(
      ({ coords }) => {
        allowedThisVisit = true;
        resolve({ lat: coords.latitude, lng: coords.longitude });
      },
      ({ code, PERMISSION_DENIED }) => {
        allowedThisVisit = code !== PERMISSION_DENIED;
        resolve(null);
      },
      FIX_OPTIONS,
    ),
  );
}

async function getPermission(): Promise<LocationPermission> {
  const { state } = await navigator.permissions.query({ name: 'geolocation' });
  if (state === 'denied') return 'blocked';
  return state === 'granted' || allowedThisVisit ? 'granted' : 'askable';
}

/** A page gets no position once it is closed, so there are no background updates. */
export const geolocation: Geolocation = {
  getPermission,
  locate,
  // A browser does not say.
  isPrecise: async () => true,
  requestPermission: () => locate().then(getPermission),

  watchPermission(onChange) {
    const statuses = (['geolocation', 'notifications'] as const).map(async (name) => {
      const status = await navigator.permissions.query({ name });
      status.onchange = (): void => {
        if (name === 'geolocation') allowedThisVisit = false;
        onChange();
      };
      return status;
    });
    return () => statuses.forEach(async (status) => ((await status).onchange = null));
  },

  onBackgroundLocation: () => undefined,
  startBackgroundLocation: async () => undefined,
  stopBackgroundLocation: async () => undefined,
};
