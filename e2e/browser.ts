import { WHITEFIELD } from '../backend/src/testing/fixtures';
import { findChromium } from '../scripts/programs';

// Chromium renders these for every window, which takes a second of CPU from the page.
const ADDRESS_BAR_POPUPS = ['WebUIOmniboxPopup', 'WebUIOmniboxAimPopup'];

// Only the last --disable-features counts, so Playwright's own must be named again.
const OFF_IN_PLAYWRIGHT = [
  'AimEnabled',
  'AvoidCorsURLLoaderRestartOnRedirect',
  'AvoidUnnecessaryBeforeUnloadCheckSync',
  'DestroyProfileOnBrowserClose',
  'HttpsFirstBalancedModeAutoEnable',
  'HttpsUpgrades',
  'LensOverlay',
  'MediaRouter',
  'NetworkTimeServiceQuerying',
  'OptimizationHints',
  'PaintHolding',
  'PreconnectToSearch',
  'SuppressFullscreenFromUnfocusedView',
  'TcpPortRandomizationWin',
  'ThirdPartyStoragePartitioning',
];

export const LAUNCH = {
  executablePath: findChromium(),
  args: [
    '--disable-gpu',
    '--disable-quic',
    '--disable-background-networking',
    '--disable-component-update',
    '--disable-sync',
    `--disable-features=${[...ADDRESS_BAR_POPUPS, ...OFF_IN_PLAYWRIGHT].join()}`,
  ],
};

// Not India's zone, so that a time shown in the phone's own zone fails its test.
const EVERY_BROWSER = { timezoneId: 'America/Los_Angeles', locale: 'en-IN' };

export const PHONE = {
  ...EVERY_BROWSER,
  viewport: { width: 390, height: 844 },
  permissions: ['geolocation', 'notifications'],
  geolocation: { latitude: WHITEFIELD.lat + 0.02, longitude: WHITEFIELD.lng },
};

export const DESK = { ...EVERY_BROWSER, viewport: { width: 1280, height: 800 } };

/** A browser's storage in which `user` is signed in on a device of its own. */
export async function signedInStorage(service, user) {
  const tokens = (await service.signedIn(user.phone)).tokens();
  const item =
    user === service.admin
      ? { name: 'staff-sign-in', value: JSON.stringify(tokens) }
      : { name: 'sign-in', value: JSON.stringify({ ...tokens, agent_id: user.id ?? null }) };
  return { cookies: [], origins: [{ origin: service.url, localStorage: [item] }] };
}
