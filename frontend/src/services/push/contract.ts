import type { PushContent } from '@rel/domain/rules/pushes';
import { Platform } from 'react-native';
import { api } from '../api';

/** `undetermined` means that the system will still ask; after `denied`, only its settings can allow it. */
export type PushPermission = 'granted' | 'denied' | 'undetermined';

export interface PushMessage extends Pick<PushContent, 'type' | 'data'> {
  /** The agent opened the app through this notification. */
  tapped: boolean;
}

export interface PushGateway {
  /** Has the backend push to this device for the current sign-in. */
  register(token: string): Promise<void>;
  /** The handler also gets the tap that started the app. Returns a function that stops it. */
  onMessage(handler: (message: PushMessage) => void): () => void;
  permissionState(): Promise<PushPermission>;
  /** Shows the system's prompt, where the system still allows one. */
  requestPermission(): Promise<PushPermission>;
  /** Gives the device's token, and each that replaces it. It calls the phone maker's servers. */
  onToken(handler: (token: string) => void): () => void;
  /** Raises a notification, in place of any with the same collapse key. */
  show(content: PushContent): Promise<void>;
  /** Takes down the notifications whose collapse key matches. */
  clear(matches: (key: string) => boolean): Promise<void>;
}

export async function registerToken(token: string): Promise<void> {
  const platform = Platform.OS === 'ios' || Platform.OS === 'android' ? Platform.OS : 'web';
  await api('PUT /me/push-token', { body: { token, platform } });
}
