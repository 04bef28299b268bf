import { MINUTE, SECOND } from '@rel/domain/rules/ist';
import type { QueueStatus } from '@rel/domain/schemas/offer';
import { isOldLocation } from '@rel/domain/rules/turns';
import { type ReactElement, useEffect } from 'react';
import { Callout } from '../../components/common/Callout';
import { useNow } from '../../hooks/useApi';
import { useConnectionLost } from '../../hooks/useConnectionLost';
import { useOfferHoursStart } from '../../hooks/useOfferHoursStart';
import { useRowShiftGuard } from '../../hooks/useRowShiftGuard';
import { useWarningActions } from '../../hooks/useWarningActions';
import { refreshQueueStatus } from '../../services/queueStatus';
import { useDevice } from '../../stores/device';
import { findWarnings } from './findWarnings';

export function QueueWarnings({ status }: { status: QueueStatus }): ReactElement {
  const now = useNow(15 * SECOND);
  const notifications = useDevice((device) => device.notifications);
  const approximate = useDevice(({ precise, demoLocation }) => !precise && !demoLocation);
  const offHours = useOfferHoursStart() !== null;
  const connectionLost = useConnectionLost();
  const actions = useWarningActions();

  // Another device may be sending the location, so refetch a minute before it would count as stale.
  const locatedAt = status.taking_leads && status.last_location?.at;
  const staleAt = locatedAt && isOldLocation(locatedAt, now + MINUTE) ? locatedAt : null;
  useEffect(() => {
    if (staleAt) void refreshQueueStatus();
  }, [staleAt]);

  const warnings = findWarnings({ status, notifications, approximate, offHours, connectionLost, now });
  useRowShiftGuard(warnings.map(({ icon }) => icon));
  return (
    <>
      {warnings.map(({ action, ...warning }) => (
        <Callout
          key={warning.icon}
          {...warning}
          action={action && { label: action, onPress: actions[action] }}
        />
      ))}
    </>
  );
}
