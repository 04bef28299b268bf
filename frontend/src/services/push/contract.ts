import type { PushContent } from '@rel/domain/rules/pushes';
import { Platform } from 'react-native';
import type { Answer } from '../../stores/offerSheet';
import { api } from '../api';

/** `undetermined` means that the system will still ask; after `denied`, only its settings can allow it. */
export type PushPermission = 'granted' | 'denied' | 'undetermined';

export interface PushMessage extends Pick<PushContent, 'type' | 'data'> {
  /** The agent opened the app through this notification. */
  tapped: boolean;
  /** The button that the agent pressed on an offer's notification. */
  answer?: Answer;
}

/** A phone with no screen open keeps the app running until the promise settles. */
export type PushHandler = (message: PushMessage) => Promise<void> | void;

export interface ShowOptions {
  /** The agent has already silenced this offer. */
  quiet?: boolean;
}

export interface PushGateway {
  /** Has the backend push to this device for the current sign-in. */
  register(token: string): Promise<void>;
  /** The handler also gets the tap that started the app. Returns a function that stops it. */
  onMessage(handler: PushHandler): () => void;
  permissionState(): Promise<PushPermission>;
  /** False if the phone's own settings have taken the sound off an offer's notification. */
  soundAllowed(): Promise<boolean>;
  /** Tells the phone of the agent's sound switches, which it needs for a push that comes while the app is dead. */
  applyAlertSettings(): Promise<void>;
  /** Shows the system's prompt, where the system still allows one. */
  requestPermission(): Promise<PushPermission>;
  /** Gives the device's token, and each that replaces it. It calls the phone maker's servers. */
  onToken(handler: (token: string) => void): () => void;
  /** Raises a notification, in place of any with the same collapse key. False if that is not allowed. */
  show(content: PushContent, options?: ShowOptions): Promise<boolean>;
  /** Takes down the notifications whose collapse key matches. */
  clear(matches: (key: string) => boolean): Promise<void>;
}

export async function registerToken(token: string): Promise<void> {
  const platform = Platform.OS === 'ios' || Platform.OS === 'android' ? Platform.OS : 'web';
  await api('PUT /me/push-token', { body: { token, platform } });
}
