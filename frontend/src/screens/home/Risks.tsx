import { MINUTE, SECOND } from '@rel/domain/rules/ist';
import type { QueueStatus } from '@rel/domain/schemas/offer';
import { isOldLocation } from '@rel/domain/rules/turns';
import { type ReactElement, useEffect } from 'react';
import { Callout } from '../../components/common/Callout';
import { useNow } from '../../hooks/useApi';
import { useLinkLost } from '../../hooks/useLinkLost';
import { useRemedies } from '../../hooks/useRemedies';
import { refreshQueueStatus } from '../../services/queuePlace';
import { useDevice } from '../../stores/device';
import { riskLines } from './riskLines';

export function Risks({ status }: { status: QueueStatus }): ReactElement {
  const now = useNow(15 * SECOND);
  const notifications = useDevice((device) => device.notifications);
  const linkLost = useLinkLost();
  const remedies = useRemedies();

  // Another device may be sending the location, so ask the server a minute before calling it old.
  const locatedAt = status.taking_leads && status.last_location?.at;
  const doubtedAt = locatedAt && isOldLocation(locatedAt, now + MINUTE) ? locatedAt : null;
  useEffect(() => {
    if (doubtedAt) void refreshQueueStatus();
  }, [doubtedAt]);

  return (
    <>
      {riskLines({ status, notifications, linkLost, now }).map(({ remedy, ...line }) => (
        <Callout key={line.icon} {...line} action={remedy && { label: remedy, onPress: remedies[remedy] }} />
      ))}
    </>
  );
}
