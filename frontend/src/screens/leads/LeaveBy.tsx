import { formatIstTime, millis, MINUTE } from '@rel/domain/rules/ist';
import { trafficLabel } from '@rel/domain/rules/offerText';
import { trafficMinutes } from '@rel/domain/rules/traffic';
import type { Lead } from '@rel/domain/schemas/lead';
import type { ReactElement } from 'react';
import { Callout } from '../../components/common/Callout';
import { useMe } from '../../hooks/useMe';
import { useOwnPosition } from '../../hooks/useOwnPosition';
import { useServerConfig } from '../../hooks/useServerConfig';

const ROUND_TO = 5 * MINUTE;

/** When to set out for a visit that is still to come. */
export function LeaveBy({ lead, now }: { lead: Lead; now: number }): ReactElement | null {
  const city = useMe().data?.city;
  const traffic = useServerConfig()?.cities.find(({ name }) => name === city)?.traffic;
  const from = useOwnPosition().position;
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
