import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Switch } from 'react-native-paper';
import { chooseAlert } from '../services/offers/alertChoices';
import { useOfferAlerts } from '../stores/offerAlerts';
import { useSession } from '../stores/session';
import { say } from '../stores/snacks';
import { TOUCH } from '../styles/theme';
import { Line } from './common/Line';
import { Words } from './common/Words';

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
        <Line key={alert} spread style={styles.row}>
          <Words variant="bodyLarge" style={styles.label}>
            {label}
          </Words>
          <Switch
            aria-label={label}
            hitSlop={TOUCH / 4}
            value={alerts[alert]}
            onValueChange={(on) =>
              chooseAlert(agentId, alert, on).catch(() => say("This phone couldn't save that choice"))
            }
          />
        </Line>
      ))}
      <Words variant="bodySmall" tone="neutral">
        While the app is open, offers ring even on silent. Outside it, they follow your phone's notification
        settings.
      </Words>
    </>
  );
}

const styles = StyleSheet.create({ row: { minHeight: TOUCH }, label: { flex: 1 } });
