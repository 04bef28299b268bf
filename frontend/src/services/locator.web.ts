import type { Point } from '@rel/domain/rules/geo';
import { SECOND } from '@rel/domain/rules/ist';
import type { LocationAccess, Locator } from './locator';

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

async function access(): Promise<LocationAccess> {
  const { state } = await navigator.permissions.query({ name: 'geolocation' });
  if (state === 'denied') return 'blocked';
  return state === 'granted' || allowedThisVisit ? 'granted' : 'askable';
}

/** A page gets no position once it is closed, so there are no pocket updates. */
export const locator: Locator = {
  access,
  locate,
  askAccess: () => locate().then(access),

  watchAccess(onChange) {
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

  onPocketPosition: () => undefined,
  startPocketUpdates: async () => undefined,
  stopPocketUpdates: async () => undefined,
};
