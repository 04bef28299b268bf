import { type OfferAlerts, useOfferAlerts } from '../../stores/offerAlerts';
import { accountStorage } from '../accountStorage';

const ALERTS = ['sound', 'vibration'] as const;
const nameOf = (alert: keyof OfferAlerts): string => `offer-${alert}`;

/** An unreadable setting counts as on, since a silent offer could be missed. */
export async function restoreAlertSettings(agentId: string): Promise<void> {
  for (const alert of ALERTS) {
    const stored = await accountStorage(agentId)
      .getItem(nameOf(alert))
      .catch(() => null);
    useOfferAlerts.setState({ [alert]: stored !== 'off' });
  }
}

export async function saveAlertSetting(
  agentId: string,
  alert: keyof OfferAlerts,
  on: boolean,
): Promise<void> {
  await accountStorage(agentId).setItem(nameOf(alert), on ? 'on' : 'off');
  useOfferAlerts.setState({ [alert]: on });
}
