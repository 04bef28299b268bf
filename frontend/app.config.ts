import type { ExpoConfig } from 'expo/config';

const config: ExpoConfig = {
  name: 'Real Estate Lead',
  slug: 'real-estate-lead',
  // The link in an offer's text hands over to this. It is also in src/services/appLink.ts.
  scheme: 'realestatelead',
  version: '0.1.0',
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  ios: {
    bundleIdentifier: 'in.realestatelead.agent',
    supportsTablet: true,
    entitlements: { 'com.apple.developer.usernotifications.time-sensitive': true },
  },
  android: {
    package: 'in.realestatelead.agent',
    googleServicesFile: process.env.GOOGLE_SERVICES_FILE,
    // The offline cache holds leads, which must not follow a backup to another phone.
    allowBackup: false,
    blockedPermissions: [
      'RECORD_AUDIO',
      'SYSTEM_ALERT_WINDOW',
      'READ_EXTERNAL_STORAGE',
      'WRITE_EXTERNAL_STORAGE',
    ].map((name) => `android.permission.${name}`),
  },
  web: { output: 'single', favicon: './assets/icon.png' },
  plugins: [
    ['expo-secure-store', { faceIDPermission: false }],
    [
      'expo-audio',
      { microphonePermission: false, recordAudioAndroid: false, enableBackgroundPlayback: false },
    ],
    [
      'expo-location',
      {
        locationWhenInUsePermission: 'Your location decides which site visits are near enough to offer you.',
        locationAlwaysAndWhenInUsePermission: false,
        locationAlwaysPermission: false,
        isAndroidForegroundServiceEnabled: true,
        isIosBackgroundLocationEnabled: true,
      },
    ],
    [
      'expo-notifications',
      {
        icon: './assets/notification_icon.png',
        sounds: ['./assets/offer_alert.wav'],
        defaultChannel: 'updates',
      },
    ],
    './plugins/withOfferAlarm',
    ['react-native-maps', { androidGoogleMapsApiKey: process.env.EXPO_PUBLIC_GOOGLE_MAPS_KEY }],
  ],
};

export default config;
