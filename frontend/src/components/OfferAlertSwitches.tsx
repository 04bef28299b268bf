import type { ReactElement } from 'react';
import { chooseAlert } from '../services/offers/alertChoices';
import { useOfferAlerts } from '../stores/offerAlerts';
import { useSession } from '../stores/session';
import { say } from '../stores/snacks';
import { Words } from './common/Words';
import { SwitchRow } from './SwitchRow';

const SWITCHES = [
  { alert: 'sound', label: 'Offer sound' },
  { alert: 'vibration', label: 'Offer vibration' },
] as const;

export function OfferAlertSwitches(): ReactElement | null {
  const alerts = useOfferAlerts();
  const { agentId } = useSession();
  if (!agentId) return null;
  return (
    <>
      {SWITCHES.map(({ alert, label }) => (
        <SwitchRow
          key={alert}
          label={label}
          value={alerts[alert]}
          onChange={(on) =>
            chooseAlert(agentId, alert, on).catch(() => say("This phone couldn't save that choice"))
          }
        />
      ))}
      <Words variant="bodySmall" tone="neutral">
        While the app is open, offers ring even on silent. Outside it, they follow your phone's notification
        settings.
      </Words>
    </>
  );
}
