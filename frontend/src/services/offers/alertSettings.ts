import { type OfferAlerts, useOfferAlerts } from '../../stores/offerAlerts';
import { accountStorage } from '../accountStorage';

const ALERTS = ['sound', 'vibration'] as const;
const nameOf = (alert: keyof OfferAlerts): string => `offer-${alert}`;

let restored: Promise<unknown> = Promise.resolve();

/** An unreadable setting counts as on, since a silent offer could be missed. */
export function restoreAlertSettings(agentId: string): void {
  restored = Promise.all(
    ALERTS.map(async (alert) => {
      const stored = await accountStorage(agentId)
        .getItem(nameOf(alert))
        .catch(() => null);
      useOfferAlerts.setState({ [alert]: stored !== 'off' });
    }),
  );
}

/** Waits for storage, since an offer can be the very reason that the app has started. */
export async function savedAlertSettings(): Promise<OfferAlerts> {
  await restored;
  return useOfferAlerts.getState();
}

export async function saveAlertSetting(
  agentId: string,
  alert: keyof OfferAlerts,
  on: boolean,
): Promise<void> {
  await accountStorage(agentId).setItem(nameOf(alert), on ? 'on' : 'off');
  useOfferAlerts.setState({ [alert]: on });
}
