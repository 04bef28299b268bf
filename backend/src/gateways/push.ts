import { createHmac } from 'node:crypto';
import { SECOND } from '@rel/domain/rules/ist';
import {
  channelOf,
  collapseKey,
  OFFER_CATEGORY,
  OFFER_PUSH,
  OFFER_SOUND,
  type PushContent,
} from '@rel/domain/rules/pushes';
import type { Log } from '../config/log';
import { type Settings, StartupError } from '../config/settings';

export type { PushContent };

const TIMEOUT_MS = 5000;
const DEVICE_GONE = 410;

export interface Push extends PushContent {
  token: string;
  platform: string;
  ttl_seconds: number;
}

export interface PushSender {
  /** Throws when the push should be tried again. */
  send(push: Push): Promise<void>;
}

const sign = (key: string, text: string): string => createHmac('sha256', key).update(text).digest('hex');

function relaySender(url: string, key: string): PushSender {
  const { username, password } = new URL(url);
  if (username || password) throw new StartupError('PUSH_URL: Leave out the password. Posts are signed.');
  return {
    async send(push): Promise<void> {
      const urgent = push.type === OFFER_PUSH;
      const body = JSON.stringify({
        ...push,
        priority: urgent ? 'high' : 'normal',
        sound: urgent ? OFFER_SOUND : 'default',
        channel: channelOf(push),
        category: urgent ? OFFER_CATEGORY : undefined,
        collapse_key: collapseKey(push),
      });
      // The relay holds this against its own clock, so it is the wall's time and not the database's.
      const timestamp = String(Math.floor(Date.now() / SECOND));
      const response = await fetch(url, {
        method: 'POST',
        headers: {
          'Content-Type': 'application/json',
          'X-Push-Timestamp': timestamp,
          'X-Push-Signature': `sha256=${sign(key, `${timestamp}.${body}`)}`,
        },
        body,
        redirect: 'error',
        signal: AbortSignal.timeout(TIMEOUT_MS),
      });
      await response.body?.cancel();
      if (!response.ok && response.status !== DEVICE_GONE)
        throw new Error(`The push relay answered ${response.status}`);
    },
  };
}

function localSender(log: Log): PushSender {
  return {
    send({ type }): Promise<void> {
      log.http('push', { type });
      return Promise.resolve();
    },
  };
}

/** Without PUSH_SECRET the key is derived, so that no post is unsigned and the relay never learns TOKEN_SECRET. */
export function pushSender({ PUSH_URL, PUSH_SECRET, TOKEN_SECRET }: Settings, log: Log): PushSender {
  return PUSH_URL ? relaySender(PUSH_URL, PUSH_SECRET ?? sign(TOKEN_SECRET, 'push relay')) : localSender(log);
}
