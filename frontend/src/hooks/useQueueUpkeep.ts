import { refreshRoutes } from '@rel/domain/client/queries';
import { millis, MINUTE, SECOND } from '@rel/domain/rules/ist';
import type { QueueStatus } from '@rel/domain/schemas/offer';
import { useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { forgetDevice, keepSource, readDevice } from '../services/device';
import { updateLocation } from '../services/locationUpdates';
import { locator } from '../services/locator';
import { queryCache } from '../services/queryCache';
import { mergePlace, setTakingLeads } from '../services/queuePlace';
import { useConnection } from '../stores/connection';
import { useDevice } from '../stores/device';
import { useSession } from '../stores/session';
import { say } from '../stores/snacks';
import { useSocketEvent } from './useApi';
import { useQueueStatus } from './useQueueStatus';

const OVERDUE_AFTER = MINUTE + 15 * SECOND;

/** Follows the permissions. Returns how often the app has come back to the front. */
function useDeviceWatch(): number {
  const [returns, setReturns] = useState(0);
  useEffect(() => {
    const { agentId } = useSession.getState();
    void readDevice();
    const unwatch = locator.watchAccess(() => void readDevice());
    const foreground = AppState.addEventListener('change', (state) => {
      if (state === 'active') void readDevice().then(() => setReturns((count) => count + 1));
    });
    return () => {
      unwatch();
      foreground.remove();
      // Android also unmounts the app when it is swiped away, and the agent is then still in the queue.
      if (useSession.getState().agentId === agentId) return;
      forgetDevice();
      void locator.stopPocketUpdates();
    };
  }, []);
  return returns;
}

function isReporting(status: QueueStatus | undefined): boolean {
  return Boolean(status?.taking_leads && status.located_here);
}

function useLocationUpdates(status: QueueStatus | undefined, returns: number): void {
  const { location, standIn } = useDevice();
  const taking = status?.taking_leads;
  const reporting = isReporting(status);
  const fromPhone = location === 'granted' && !standIn;
  const known = taking !== undefined && location !== null;
  const overdue =
    status?.last_location && millis(status.server_time) - millis(status.last_location.at) > OVERDUE_AFTER;

  useEffect(() => {
    if (!reporting) return;
    const timer = setInterval(() => void updateLocation(), MINUTE);
    return () => clearInterval(timer);
  }, [reporting]);

  useEffect(() => {
    if (reporting && overdue) void updateLocation();
  }, [reporting, overdue, fromPhone]);

  useEffect(() => {
    if (!known) return;
    if (!taking || fromPhone) void keepSource({ sharing: taking });
    // Android refuses to start the service from the background, so each return tries again.
    if (reporting && fromPhone) locator.startPocketUpdates().catch(() => undefined);
    else void locator.stopPocketUpdates();
  }, [known, taking, reporting, fromPhone, returns]);
}

/** Only a phone that was sharing switches off: another device that never had the permission must not. */
function useRevocation(reporting: boolean, returns: number): void {
  const revoked = useDevice(
    ({ sharing, standIn, location }) => sharing && !standIn && location !== 'granted',
  );
  const live = useConnection((connection) => connection.live);
  useEffect(() => {
    if (!reporting || !revoked) return;
    setTakingLeads({ taking_leads: false, reason: 'location_revoked' }).then(
      () => say('Taking leads is off: location permission was removed'),
      () => undefined,
    );
  }, [reporting, revoked, live, returns]);
}

/** Mounted once while an agent is signed in: keeps their place, location and inbox up to date. */
export function useQueueUpkeep(): void {
  const status = useQueueStatus().data;
  const returns = useDeviceWatch();
  useLocationUpdates(status, returns);
  useRevocation(isReporting(status), returns);
  useSocketEvent('queue.changed', mergePlace);
  useSocketEvent('notice.new', () => void refreshRoutes(queryCache, ['GET /me/notices']));
}
