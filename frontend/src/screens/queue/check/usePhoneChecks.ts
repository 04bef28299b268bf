import { useEffect, useState } from 'react';
import { useForeground } from '../../../hooks/useForeground';
import { isBatteryRestricted } from '../../../services/phoneSettings';
import { pushGateway } from '../../../services/push/gateway';
import { useDevice } from '../../../stores/device';
import { useOfferAlerts } from '../../../stores/offerAlerts';
import { useSession } from '../../../stores/session';
import { type Check, checkPhone, type PhoneState } from './checks';

/** Null until the phone has been read. It is read again on each return from Settings. */
export function usePhoneChecks(): Check[] | null {
  const { agentId } = useSession();
  const device = useDevice();
  const soundOn = useOfferAlerts(({ sound }) => sound);
  const foreground = useForeground();
  const [system, setSystem] = useState<Pick<PhoneState, 'soundAllowed' | 'batteryRestricted'>>();
  useEffect(() => {
    if (!foreground) return;
    void Promise.all([
      pushGateway.soundAllowed().catch(() => true),
      isBatteryRestricted().catch(() => null),
    ]).then(([soundAllowed, batteryRestricted]) => setSystem({ soundAllowed, batteryRestricted }));
  }, [foreground, soundOn, device.notifications]);
  return agentId && system && device.location ? checkPhone({ ...device, ...system, agentId, soundOn }) : null;
}
