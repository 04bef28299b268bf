const fs = require('node:fs/promises');
const path = require('node:path');
const { AndroidConfig, withAndroidManifest, withDangerousMod } = require('expo/config-plugins');

const SOURCE = 'OfferAlarmService.kt';
const RECEIVER = 'realestatelead.offers.OfferAlarmService';

function withSource(config) {
  return withDangerousMod(config, [
    'android',
    async (mod) => {
      const folder = path.join(mod.modRequest.platformProjectRoot, 'app/src/main/java/realestatelead/offers');
      await fs.mkdir(folder, { recursive: true });
      await fs.copyFile(path.join(__dirname, SOURCE), path.join(folder, SOURCE));
      return mod;
    },
  ]);
}

function withReceiver(config) {
  return withAndroidManifest(config, (mod) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults);
    const others = (application.receiver ?? []).filter(({ $ }) => $['android:name'] !== RECEIVER);
    const action = [{ $: { 'android:name': 'expo.modules.notifications.NOTIFICATION_EVENT' } }];
    application.receiver = [
      ...others,
      { $: { 'android:name': RECEIVER, 'android:exported': 'false' }, 'intent-filter': [{ action }] },
    ];
    return mod;
  });
}

/** expo-notifications cannot repeat a sound or mark a notification as an alarm, so Android gets a small subclass. */
module.exports = (config) => withReceiver(withSource(config));
