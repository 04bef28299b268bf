import { isBatteryOptimizationEnabledAsync } from 'expo-battery';
import { ActivityAction, type IntentLauncherParams, startActivityAsync } from 'expo-intent-launcher';
import { Linking, Platform } from 'react-native';

type SettingsScreen = IntentLauncherParams & { action?: string };

/** A maker's own limit on apps in the background, which no app can read. */
export interface MakerSetting {
  title: string;
  steps: string;
  /** It moves between versions, so these are tried in turn. */
  screens: SettingsScreen[];
}

const screen = (packageName: string, className: string): SettingsScreen => ({ packageName, className });

const MAKERS: [brands: RegExp, settings: MakerSetting[]][] = [
  [
    /xiaomi|redmi|poco/i,
    [
      {
        title: 'Autostart',
        steps: 'Find this app in the list and turn it on.',
        screens: [
          screen('com.miui.securitycenter', 'com.miui.permcenter.autostart.AutoStartManagementActivity'),
        ],
      },
      { title: 'Battery saver', steps: 'Tap Battery saver, then choose No restrictions.', screens: [] },
    ],
  ],
  [
    /oppo|realme|oneplus/i,
    [
      {
        title: 'Auto launch',
        steps: 'Turn it on for this app. On newer phones it is under Battery usage.',
        screens: [
          screen('com.coloros.safecenter', 'com.coloros.safecenter.startupapp.StartupAppListActivity'),
          screen(
            'com.coloros.safecenter',
            'com.coloros.safecenter.permission.startup.StartupAppListActivity',
          ),
        ],
      },
      {
        title: 'Background activity',
        steps: 'Tap Battery usage, then allow background activity.',
        screens: [],
      },
    ],
  ],
  [
    /vivo|iqoo/i,
    [
      {
        title: 'Autostart',
        steps: 'Find this app in the list and turn it on.',
        screens: [
          screen(
            'com.vivo.permissionmanager',
            'com.vivo.permissionmanager.activity.BgStartUpManagerActivity',
          ),
          screen('com.iqoo.secure', 'com.iqoo.secure.ui.phoneoptimize.AddWhiteListActivity'),
        ],
      },
      { title: 'Background power', steps: 'Tap Battery, then allow high background power use.', screens: [] },
    ],
  ],
  [
    /samsung/i,
    [
      {
        title: 'Never sleeping apps',
        steps: 'Tap + and add this app. If it is not listed, it is already unrestricted.',
        screens: [
          {
            action: 'com.samsung.android.sm.ACTION_OPEN_CHECKABLE_LISTACTIVITY',
            extra: { activity_type: 2 },
          },
        ],
      },
    ],
  ],
];

export function makerSettings(): MakerSetting[] {
  if (Platform.OS !== 'android') return [];
  const { Manufacturer } = Platform.constants;
  return MAKERS.find(([brands]) => brands.test(Manufacturer))?.[1] ?? [];
}

/** Opens the first of `screens` that this phone has, or else the app's own page in Settings. */
export async function openSettingsScreen(screens: SettingsScreen[]): Promise<void> {
  for (const { action = 'android.intent.action.MAIN', ...params } of screens) {
    const opened = await startActivityAsync(action, params).then(
      () => true,
      () => false,
    );
    if (opened) return;
  }
  await Linking.openSettings();
}

/** Null where there is no such setting. */
export async function isBatteryRestricted(): Promise<boolean | null> {
  return Platform.OS === 'android' ? isBatteryOptimizationEnabledAsync() : null;
}

export function openBatterySettings(): Promise<void> {
  return openSettingsScreen([{ action: ActivityAction.IGNORE_BATTERY_OPTIMIZATION_SETTINGS }]);
}
