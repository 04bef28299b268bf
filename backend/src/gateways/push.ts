import type { Log } from '../config/log';
import type { Settings } from '../config/settings';

/** Never holds buyer data: it passes through the phone maker's servers. */
export interface PushContent {
  type: string;
  title: string;
  body: string;
  data: Record<string, string>;
}

export interface Push extends PushContent {
  token: string;
  platform: string;
  ttl_seconds: number;
}

export interface PushSender {
  /** Throws unless the push was taken for delivery. */
  send(push: Push): Promise<void>;
}

export function pushSender(_settings: Settings, log: Log): PushSender {
  return {
    send({ type }): Promise<void> {
      log.http('push', { type });
      return Promise.resolve();
    },
  };
}
