import type { ReactElement } from 'react';
import { Platform } from 'react-native';
import { saveAlertSetting } from '../services/offers/alertSettings';
import { useOfferAlerts } from '../stores/offerAlerts';
import { useSession } from '../stores/session';
import { showSnackbar } from '../stores/snackbar';
import { Text } from './common/Text';
import { SwitchRow } from './SwitchRow';

const SWITCHES = [
  { alert: 'sound', label: 'Offer sound' },
  { alert: 'vibration', label: 'Offer vibration' },
] as const;

const HINT = Platform.select({
  android: 'Offers ring even on silent. Outside the app they use the alarm volume.',
  ios: "While the app is open, offers ring even on silent. Outside it, your phone's notification settings also apply.",
  default: 'Offers ring while this page is open.',
});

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
            saveAlertSetting(agentId, alert, on).catch(() =>
              showSnackbar("This phone couldn't save that choice"),
            )
          }
        />
      ))}
      <Text variant="bodySmall" tone="neutral">
        {HINT}
      </Text>
    </>
  );
}
