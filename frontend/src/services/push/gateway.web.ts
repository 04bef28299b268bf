import { collapseKey, OFFER_PUSH } from '@rel/domain/rules/pushes';
import { type PushGateway, type PushHandler, type PushPermission, registerToken } from './contract';

const handlers = new Set<PushHandler>();
const raised = new Map<string, Notification>();

// Safari on an iPhone has no notifications for a page.
const supported = 'Notification' in globalThis;

function currentPermission(): PushPermission {
  if (!supported) return 'denied';
  return Notification.permission === 'default' ? 'undetermined' : Notification.permission;
}

// The next page could not take down what this one raised.
window.addEventListener('pagehide', () => raised.forEach((notification) => notification.close()));

/** A browser has no device token, so only the socket of an open tab raises notifications. */
export const pushGateway: PushGateway = {
  register: registerToken,

  onMessage(handler) {
    handlers.add(handler);
    return () => void handlers.delete(handler);
  },

  permissionState: async () => currentPermission(),

  soundAllowed: async () => true,
  applyAlertSettings: async () => undefined,

  async requestPermission() {
    if (supported) await Notification.requestPermission();
    return currentPermission();
  },

  onToken: () => () => undefined,

  async show(content) {
    if (currentPermission() !== 'granted') return false;
    const { type, title, body, data } = content;
    const tag = collapseKey(content);
    const notification = new Notification(title, { body, tag, requireInteraction: type === OFFER_PUSH });
    raised.set(tag, notification);
    notification.onclick = (): void => {
      window.focus();
      notification.close();
      handlers.forEach((handler) => handler({ type, data, tapped: true }));
    };
    return true;
  },

  async clear(matches) {
    for (const [key, notification] of raised) {
      if (!matches(key)) continue;
      notification.close();
      raised.delete(key);
    }
  },
};
