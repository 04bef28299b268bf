import { refreshRoutes } from '@rel/domain/client/queries';
import { millis, MINUTE, SECOND } from '@rel/domain/rules/ist';
import type { QueueStatus } from '@rel/domain/schemas/offer';
import { useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { saveLocationSource, readDevice } from '../services/device';
import { geolocation } from '../services/geolocation';
import { updateLocation } from '../services/locationUpdates';
import { queryClient } from '../services/queryClient';
import { isReporting, mergeQueuePosition, setTakingLeads } from '../services/queueStatus';
import { useConnection } from '../stores/connection';
import { useDevice } from '../stores/device';
import { showSnackbar } from '../stores/snackbar';
import { useTestOffer } from '../stores/testOffer';
import { useSocketEvent } from './useApi';
import { useOfferHoursStart } from './useOfferHoursStart';
import { useQueueStatus } from './useQueueStatus';

const OVERDUE_AFTER = MINUTE + 15 * SECOND;

/** Keeps the permissions up to date. Returns how many times the app has returned to the foreground. */
function useDeviceWatch(): number {
  const [foregroundCount, setForegroundCount] = useState(0);
  useEffect(() => {
    void readDevice();
    const unwatch = geolocation.watchPermission(() => void readDevice());
    const foreground = AppState.addEventListener('change', (state) => {
      if (state === 'active') void readDevice().then(() => setForegroundCount((count) => count + 1));
    });
    return () => {
      unwatch();
      foreground.remove();
    };
  }, []);
  return foregroundCount;
}

function useLocationUpdates(status: QueueStatus | undefined, foregroundCount: number): void {
  const { location, demoLocation } = useDevice();
  const taking = status?.taking_leads;
  const reporting = isReporting(status);
  const fromPhone = location === 'granted' && !demoLocation;
  const known = taking !== undefined && location !== null;
  const testing = useTestOffer(({ due }) => due !== null);
  const offHours = useOfferHoursStart() !== null;
  const overdue =
    status?.last_location && millis(status.server_time) - millis(status.last_location.at) > OVERDUE_AFTER;

  useEffect(() => {
    if (!reporting) return;
    const timer = setInterval(() => void updateLocation(), MINUTE);
    return () => clearInterval(timer);
  }, [reporting]);

  useEffect(() => {
    if (reporting && overdue && !offHours) void updateLocation();
  }, [reporting, overdue, offHours, fromPhone]);

  useEffect(() => {
    if (!known) return;
    if (!taking || fromPhone) void saveLocationSource({ sharing: taking });
    // Android refuses to start the service from the background, so retry on each foreground.
    if ((reporting || testing) && fromPhone)
      geolocation.startBackgroundLocation(reporting ? 'leads' : 'test').catch(() => undefined);
    else void geolocation.stopBackgroundLocation();
  }, [known, taking, reporting, testing, fromPhone, foregroundCount]);
}

/**
 * Switches Taking leads off when this device loses location permission. A device that never had it does
 * nothing.
 */
function useRevocation(reporting: boolean, foregroundCount: number): void {
  const revoked = useDevice(
    ({ sharing, demoLocation, location }) => sharing && !demoLocation && location !== 'granted',
  );
  const live = useConnection((connection) => connection.live);
  useEffect(() => {
    if (!reporting || !revoked) return;
    setTakingLeads({ taking_leads: false, reason: 'location_revoked' }).then(
      () => showSnackbar('Taking leads is off: location permission was removed'),
      () => undefined,
    );
  }, [reporting, revoked, live, foregroundCount]);
}

/** Mounted once while an agent is signed in: keeps their place, location and inbox up to date. */
export function useQueueSync(): void {
  const status = useQueueStatus().data;
  const foregroundCount = useDeviceWatch();
  useLocationUpdates(status, foregroundCount);
  useRevocation(isReporting(status), foregroundCount);
  useSocketEvent('queue.changed', mergeQueuePosition);
  useSocketEvent('notice.new', () => void refreshRoutes(queryClient, ['GET /me/notices']));
}
