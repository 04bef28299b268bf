import { collapseKey, type PushContent } from '@rel/domain/rules/pushes';
import {
  type PushGateway,
  type PushHandler,
  type PushMessage,
  type PushPermission,
  registerToken,
} from './contract';

interface Script {
  permission?: PushPermission;
  /** What the agent answers at the prompt. */
  answer?: PushPermission;
  token?: string;
}

export interface ScriptedGateway extends PushGateway {
  /** Delivers a push. One fired before anyone listens waits, as the tap that starts an app does. */
  fire(message: PushMessage): void;
  /** The notifications on show, by collapse key. */
  tray: Map<string, PushContent>;
}

/** The local gateway: it touches no phone, and delivers what a test tells it to. */
export function scriptedGateway({
  permission = 'granted',
  answer = 'granted',
  token = 'scripted-device',
}: Script = {}): ScriptedGateway {
  const handlers = new Set<PushHandler>();
  const waiting: PushMessage[] = [];
  const tray = new Map<string, PushContent>();
  let state = permission;
  return {
    tray,
    fire(message) {
      if (handlers.size) handlers.forEach((handler) => handler(message));
      else waiting.push(message);
    },
    register: registerToken,
    onMessage(handler) {
      handlers.add(handler);
      waiting.splice(0).forEach(handler);
      return () => void handlers.delete(handler);
    },
    permissionState: async () => state,
    soundAllowed: async () => true,
    applyAlertSettings: async () => undefined,
    requestPermission: async () => (state = state === 'undetermined' ? answer : state),
    onToken(handler) {
      handler(token);
      return () => undefined;
    },
    async show(content) {
      if (state === 'granted') tray.set(collapseKey(content), content);
      return state === 'granted';
    },
    async clear(matches) {
      [...tray.keys()].filter(matches).forEach((key) => tray.delete(key));
    },
  };
}
