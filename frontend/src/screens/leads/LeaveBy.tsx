import type { Point } from '@rel/domain/rules/geo';
import { formatIstTime, millis, MINUTE } from '@rel/domain/rules/ist';
import { trafficLabel } from '@rel/domain/rules/offerText';
import { trafficMinutes } from '@rel/domain/rules/traffic';
import type { Lead } from '@rel/domain/schemas/lead';
import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { Callout } from '../../components/common/Callout';
import { useMe } from '../../hooks/useMe';
import { useServerConfig } from '../../hooks/useServerConfig';
import { geolocation } from '../../services/geolocation';
import { useDevice } from '../../stores/device';

const ROUND_TO = 5 * MINUTE;

/** Where the phone is, if it may know without asking. It is sent nowhere. */
function useOwnPosition(): Point | null | undefined {
  const { location, demoLocation } = useDevice();
  const { data } = useQuery({
    queryKey: ['own position'],
    queryFn: () => geolocation.locate({ silent: true }),
    enabled: location === 'granted' && !demoLocation,
    networkMode: 'always',
    staleTime: MINUTE,
    gcTime: MINUTE,
  });
  return demoLocation ?? data;
}

/** When to set out for a visit that is still to come. */
export function LeaveBy({ lead, now }: { lead: Lead; now: number }): ReactElement | null {
  const city = useMe().data?.city;
  const traffic = useServerConfig()?.cities.find(({ name }) => name === city)?.traffic;
  const from = useOwnPosition();
  if (traffic === undefined || !from) return null;
  const minutes = trafficMinutes(traffic, from, lead.project, lead.visit_slot_start);
  const leaveAt = Math.floor((millis(lead.visit_slot_start) - minutes * MINUTE) / ROUND_TO) * ROUND_TO;
  const due = leaveAt <= now;
  const drive = trafficLabel(minutes);
  if (!drive) return null;
  return (
    <Callout
      tone={due ? 'warning' : 'primary'}
      icon={due ? 'clock-alert-outline' : 'clock-outline'}
      text={`${due ? 'Leave now' : `Leave by ${formatIstTime(leaveAt)}`}. ${drive} from where you are now.`}
    />
  );
}
