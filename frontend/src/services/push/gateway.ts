import { collapseKey, OFFER_CATEGORY, OFFER_PUSH, OFFER_SOUND } from '@rel/domain/rules/pushes';
import * as Notifications from 'expo-notifications';
import { defineTask } from 'expo-task-manager';
import { Platform } from 'react-native';
import type { OfferAlerts } from '../../stores/offerAlerts';
import { inForeground } from '../foreground';
import { savedAlertSettings } from '../offers/alertSettings';
import { OFFER_VIBRATION, offerChannelId, prepareNotifications } from './channels';
import {
  type PushGateway,
  type PushHandler,
  type PushMessage,
  type PushPermission,
  registerToken,
} from './contract';

const TASK = 'offer-push';
/** iOS sounds again when one copy replaces the other, so the app first gives the relay's this long to come. */
const RELAY_HEAD_START_MS = 2000;

const handlers = new Set<PushHandler>();
let registered = false;

// For a moment after the agent leaves, Android still asks the app, and drops what no handler wants shown.
Notifications.setNotificationHandler({
  async handleNotification() {
    const away = !inForeground();
    return { shouldShowBanner: away, shouldShowList: away, shouldPlaySound: away, shouldSetBadge: false };
  },
});

/**
 * A notification carries the push's `data` with its `type` added, whether it came from the relay or from
 * `show`. A background task gets it as JSON.
 */
function messageOf(content: { data?: unknown; dataString?: string }, action?: string): PushMessage {
  const payload: unknown = content.data ?? JSON.parse(content.dataString ?? '{}');
  const { type = '', ...data } = payload as Record<string, string>;
  const answer = action === 'accept' || action === 'decline' ? action : undefined;
  return { type, data, tapped: action !== undefined && answer !== 'decline', answer };
}

function responseOf({ notification, actionIdentifier }: Notifications.NotificationResponse): PushMessage {
  return messageOf(notification.request.content, actionIdentifier);
}

// Out of sight, Android tells only this task of a push, and of a button pressed while the app was dead.
defineTask<Notifications.NotificationTaskPayload>(TASK, async ({ data: payload }) => {
  const message =
    'actionIdentifier' in payload ? responseOf(payload) : messageOf({ dataString: payload.data.dataString });
  if (message.type === OFFER_PUSH) await Promise.all([...handlers].map((handler) => handler(message)));
});

async function offerChannel(): Promise<Notifications.NotificationChannel | null> {
  if (Platform.OS !== 'android') return null;
  return Notifications.getNotificationChannelAsync(offerChannelId(await savedAlertSettings()));
}

async function stateOf(permission: Notifications.NotificationPermissionsStatus): Promise<PushPermission> {
  const { status, granted, canAskAgain } = permission;
  // Android can turn off this one channel while the app keeps its permission.
  if (status === 'granted')
    return (await offerChannel())?.importance === Notifications.AndroidImportance.NONE ? 'denied' : 'granted';
  // From version 13, Android reports "denied" before it has ever asked.
  return !granted && canAskAgain ? 'undetermined' : 'denied';
}

async function presented(matches: (key: string) => boolean): Promise<Notifications.Notification[]> {
  const all = await Notifications.getPresentedNotificationsAsync();
  return all.filter(({ request }) => matches(collapseKey(messageOf(request.content))));
}

async function relayHasRung(key: string): Promise<boolean> {
  if (Platform.OS !== 'ios' || !registered) return false;
  await new Promise((resume) => setTimeout(resume, RELAY_HEAD_START_MS));
  return (await presented((other) => other === key)).length > 0;
}

function offerUrgency(alerts: OfferAlerts, quiet: boolean): Notifications.NotificationContentInput {
  return {
    sound: alerts.sound && !quiet && OFFER_SOUND,
    // With neither a sound nor a pattern, Android would not show it over other apps.
    ...(!quiet && { vibrate: alerts.vibration ? OFFER_VIBRATION : [0] }),
    categoryIdentifier: OFFER_CATEGORY,
    priority: Notifications.AndroidNotificationPriority.MAX,
    interruptionLevel: 'timeSensitive',
  };
}

export const pushGateway: PushGateway = {
  async register(token) {
    await prepareNotifications();
    await registerToken(token);
    registered = true;
  },

  onMessage(handler) {
    const responded = (response: Notifications.NotificationResponse | null): void => {
      if (!response) return;
      Notifications.clearLastNotificationResponse();
      void handler(responseOf(response));
    };
    const subscriptions = [
      Notifications.addNotificationReceivedListener(({ request }) => handler(messageOf(request.content))),
      Notifications.addNotificationResponseReceivedListener(responded),
    ];
    handlers.add(handler);
    if (Platform.OS === 'android') Notifications.registerTaskAsync(TASK).catch(() => undefined);
    responded(Notifications.getLastNotificationResponse());
    return () => {
      handlers.delete(handler);
      subscriptions.forEach((subscription) => subscription.remove());
    };
  },

  permissionState: () => Notifications.getPermissionsAsync().then(stateOf),

  async soundAllowed() {
    if (Platform.OS === 'ios') return (await Notifications.getPermissionsAsync()).ios?.allowsSound !== false;
    const channel = await offerChannel();
    return (
      !channel || (channel.sound !== null && channel.importance >= Notifications.AndroidImportance.DEFAULT)
    );
  },

  applyAlertSettings: prepareNotifications,

  async requestPermission() {
    await prepareNotifications();
    return stateOf(await Notifications.requestPermissionsAsync());
  },

  onToken(handler) {
    const give = ({ data }: Notifications.DevicePushToken): void => handler(String(data));
    const subscription = Notifications.addPushTokenListener(give);
    // It fails in a build without the operator's push credentials. The socket still raises notifications.
    Notifications.getDevicePushTokenAsync().then(give, () => undefined);
    return () => subscription.remove();
  },

  async show(content, { quiet = false } = {}) {
    const { type, title, body, data } = content;
    const [identifier, isOffer] = [collapseKey(content), type === OFFER_PUSH];
    const alerts = await savedAlertSettings();
    await prepareNotifications();
    if (isOffer && (await relayHasRung(identifier))) return true;
    await Notifications.scheduleNotificationAsync({
      identifier,
      content: {
        title,
        body,
        data: { ...data, type },
        ...(isOffer ? offerUrgency(alerts, quiet) : { sound: true }),
      },
      trigger: { channelId: isOffer ? offerChannelId(alerts) : 'updates' },
    });
    return (await pushGateway.permissionState()) === 'granted';
  },

  async clear(matches) {
    await Promise.all(
      (await presented(matches)).map(({ request }) =>
        Notifications.dismissNotificationAsync(request.identifier),
      ),
    );
  },
};
