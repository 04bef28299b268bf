import { OFFER_CATEGORY, OFFER_SOUND } from '@rel/domain/rules/pushes';
import * as Notifications from 'expo-notifications';
import type { OfferAlerts } from '../../stores/offerAlerts';
import { savedAlertSettings } from '../offers/alertSettings';

export const OFFER_VIBRATION = [0, 600, 300, 600, 1500];

/** plugins/OfferAlarmService.kt finds the channel by this prefix. */
const OFFER_CHANNEL = 'offers_';

/** Android fixes a channel's sound when it is made, so each choice of switches has its own. */
export function offerChannelId({ sound, vibration }: OfferAlerts): string {
  return `${OFFER_CHANNEL}${sound ? 'ring' : 'quiet'}_${vibration ? 'buzz' : 'still'}`;
}

/**
 * Makes the channels and the offer's buttons, and drops the offer channels that are not in use. Android 13
 * shows no permission prompt until a channel exists. On iOS the calls for channels do nothing.
 */
export async function prepareNotifications(): Promise<void> {
  const alerts = await savedAlertSettings();
  const inUse = offerChannelId(alerts);
  await Notifications.setNotificationChannelAsync(inUse, {
    name: 'Site-visit offers',
    importance: Notifications.AndroidImportance.MAX,
    sound: alerts.sound ? OFFER_SOUND : null,
    // The alarm volume, which the silent switch leaves alone.
    audioAttributes: {
      usage: Notifications.AndroidAudioUsage.ALARM,
      contentType: Notifications.AndroidAudioContentType.SONIFICATION,
    },
    ...(alerts.vibration && { vibrationPattern: OFFER_VIBRATION }),
    enableVibrate: alerts.vibration,
    lockscreenVisibility: Notifications.AndroidNotificationVisibility.PUBLIC,
  });
  await Notifications.setNotificationChannelAsync('updates', {
    name: 'Messages and updates',
    importance: Notifications.AndroidImportance.DEFAULT,
  });
  for (const { id } of await Notifications.getNotificationChannelsAsync())
    if (id.startsWith('offers') && id !== inUse) await Notifications.deleteNotificationChannelAsync(id);
  await Notifications.setNotificationCategoryAsync(OFFER_CATEGORY, [
    { identifier: 'decline', buttonTitle: 'Decline', options: { opensAppToForeground: false } },
    // Opening the app needs an unlocked phone, so a pocket cannot take on a visit.
    { identifier: 'accept', buttonTitle: 'Accept', options: { opensAppToForeground: true } },
  ]);
}
