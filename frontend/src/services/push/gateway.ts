import { channelOf, collapseKey, OFFER_PUSH, OFFER_SOUND } from '@rel/domain/rules/pushes';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import { inForeground } from '../foreground';
import { type PushGateway, type PushMessage, type PushPermission, registerToken } from './contract';

const OFFER_VIBRATION = [0, 600, 300, 600, 300, 600];

// For a moment after the agent leaves, Android still asks the app, and drops what no handler wants shown.
Notifications.setNotificationHandler({
  async handleNotification() {
    const away = !inForeground();
    return { shouldShowBanner: away, shouldShowList: away, shouldPlaySound: away, shouldSetBadge: false };
  },
});

/** Android 13 shows no permission prompt until a channel exists. On iOS these calls do nothing. */
async function createChannels(): Promise<void> {
  await Notifications.setNotificationChannelAsync('offers', {
    name: 'Site-visit offers',
    importance: Notifications.AndroidImportance.MAX,
    sound: OFFER_SOUND,
    vibrationPattern: OFFER_VIBRATION,
    lockscreenVisibility: Notifications.AndroidNotificationVisibility.PUBLIC,
  });
  await Notifications.setNotificationChannelAsync('updates', {
    name: 'Messages and updates',
    importance: Notifications.AndroidImportance.DEFAULT,
  });
}

/**
 * A notification carries the push's `data` with its `type` added, whether it came from the relay or from
 * `show`.
 */
function messageOf({ request }: Notifications.Notification, tapped: boolean): PushMessage {
  const { type = '', ...data } = (request.content.data ?? {}) as Record<string, string>;
  return { type, data, tapped };
}

/** Android can turn off this one channel while the app keeps its permission. */
async function offersTurnedOff(): Promise<boolean> {
  if (Platform.OS !== 'android') return false;
  const channel = await Notifications.getNotificationChannelAsync('offers');
  return channel?.importance === Notifications.AndroidImportance.NONE;
}

async function stateOf(permission: Notifications.NotificationPermissionsStatus): Promise<PushPermission> {
  const { status, granted, canAskAgain } = permission;
  if (status === 'granted') return (await offersTurnedOff()) ? 'denied' : 'granted';
  // From version 13, Android reports "denied" before it has ever asked.
  return !granted && canAskAgain ? 'undetermined' : 'denied';
}

export const pushGateway: PushGateway = {
  async register(token) {
    await createChannels();
    await registerToken(token);
  },

  onMessage(handler) {
    const opened = (response: Notifications.NotificationResponse | null): void => {
      if (!response) return;
      Notifications.clearLastNotificationResponse();
      handler(messageOf(response.notification, true));
    };
    const subscriptions = [
      Notifications.addNotificationReceivedListener((received) => handler(messageOf(received, false))),
      Notifications.addNotificationResponseReceivedListener(opened),
    ];
    opened(Notifications.getLastNotificationResponse());
    return () => subscriptions.forEach((subscription) => subscription.remove());
  },

  permissionState: () => Notifications.getPermissionsAsync().then(stateOf),

  async requestPermission() {
    await createChannels();
    return stateOf(await Notifications.requestPermissionsAsync());
  },

  onToken(handler) {
    const give = ({ data }: Notifications.DevicePushToken): void => handler(String(data));
    const subscription = Notifications.addPushTokenListener(give);
    // It fails in a build without the operator's push credentials. The socket still raises notifications.
    Notifications.getDevicePushTokenAsync().then(give, () => undefined);
    return () => subscription.remove();
  },

  async show(content) {
    const { type, title, body, data } = content;
    const urgency: Notifications.NotificationContentInput =
      type === OFFER_PUSH
        ? {
            sound: OFFER_SOUND,
            priority: Notifications.AndroidNotificationPriority.MAX,
            interruptionLevel: 'timeSensitive',
          }
        : { sound: true };
    await createChannels();
    await Notifications.scheduleNotificationAsync({
      identifier: collapseKey(content),
      content: { title, body, data: { ...data, type }, ...urgency },
      trigger: { channelId: channelOf(content) },
    });
  },

  async clear(matches) {
    const presented = await Notifications.getPresentedNotificationsAsync();
    await Promise.all(
      presented
        .filter((notification) => matches(collapseKey(messageOf(notification, false))))
        .map(({ request }) => Notifications.dismissNotificationAsync(request.identifier)),
    );
  },
};
