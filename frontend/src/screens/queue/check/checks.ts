import { Linking, Platform } from 'react-native';
import { CAN_OPEN_SETTINGS } from '../../../hooks/useWarningActions';
import { readDevice } from '../../../services/device';
import { saveAlertSetting } from '../../../services/offers/alertSettings';
import { allowPreciseLocation } from '../../../services/permissions';
import { makerSettings, openBatterySettings, openSettingsScreen } from '../../../services/phoneSettings';
import { pushGateway } from '../../../services/push/gateway';
import type { Device } from '../../../stores/device';

export interface Check {
  title: string;
  /** `unknown` is for a setting that no app can read. */
  state: 'good' | 'bad' | 'unknown';
  detail: string;
  fix?: { label: string; run(): Promise<unknown> };
}

export interface PhoneState extends Pick<Device, 'location' | 'precise' | 'notifications'> {
  agentId: string;
  soundOn: boolean;
  soundAllowed: boolean;
  batteryRestricted: boolean | null;
}

const HOW_IT_RINGS = Platform.select({
  android: 'Offers ring at the alarm volume, even on silent.',
  ios: 'Outside the app, offers ring only while the phone is off silent.',
  default: 'Offers ring while this page is open.',
});

/** A page can't open a browser's settings, so it says where they are. */
function inSettings(title: string, problem: string): Check {
  return CAN_OPEN_SETTINGS
    ? {
        title,
        state: 'bad',
        detail: problem,
        fix: { label: 'Open Settings', run: () => Linking.openSettings() },
      }
    : { title, state: 'bad', detail: `${problem} Allow it in this site's settings, beside the address.` };
}

function notificationCheck({ notifications }: PhoneState): Check {
  const title = 'Notifications';
  if (notifications === 'granted') return { title, state: 'good', detail: 'Offers show outside the app.' };
  const detail = 'Without them you miss every offer that comes while you are not in the app.';
  if (notifications === 'denied') return inSettings(title, detail);
  const run = (): Promise<unknown> => pushGateway.requestPermission().then(readDevice);
  return { title, state: 'bad', detail, fix: { label: 'Allow notifications', run } };
}

function soundCheck({ agentId, soundOn, soundAllowed }: PhoneState): Check {
  const title = 'Sound';
  if (!soundOn) {
    const fix = { label: 'Turn sound on', run: () => saveAlertSetting(agentId, 'sound', true) };
    return { title, state: 'bad', detail: 'You turned offer sound off.', fix };
  }
  if (!soundAllowed) return inSettings(title, "Your phone's settings make offer notifications silent.");
  return { title, state: 'good', detail: HOW_IT_RINGS };
}

function locationCheck({ location, precise }: PhoneState): Check {
  const title = 'Precise location';
  if (location === 'blocked')
    return inSettings(title, 'Visits are offered by drive time from where you are.');
  if (location === 'granted' && precise)
    return { title, state: 'good', detail: 'Drive times start from where you are.' };
  const [detail, label] =
    location === 'granted'
      ? ['Your location is approximate, so drive times can be kilometres out.', 'Use precise location']
      : ['Visits are offered by drive time. It is sent only while you take leads.', 'Allow location'];
  return { title, state: 'bad', detail, fix: { label, run: allowPreciseLocation } };
}

function batteryCheck({ batteryRestricted }: PhoneState): Check[] {
  const title = 'Battery';
  if (batteryRestricted === null) return [];
  if (!batteryRestricted) return [{ title, state: 'good', detail: 'Android lets the app run while locked.' }];
  const detail =
    "Android may put the app to sleep. Under All apps, find this one and choose Don't optimise or Unrestricted.";
  return [{ title, state: 'bad', detail, fix: { label: 'Open battery settings', run: openBatterySettings } }];
}

export function checkPhone(phone: PhoneState): Check[] {
  const makers = makerSettings().map(({ title, steps, screens }): Check => ({
    title,
    state: 'unknown',
    detail: steps,
    fix: { label: `Open ${title}`, run: () => openSettingsScreen(screens) },
  }));
  return [
    notificationCheck(phone),
    soundCheck(phone),
    locationCheck(phone),
    ...batteryCheck(phone),
    ...makers,
  ];
}
