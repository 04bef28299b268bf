import type { PushContent } from '@rel/domain/rules/pushes';
import { pushGateway } from './gateway';

let latest: Promise<void> = Promise.resolve();

/** One at a time, so that a clear never runs before its show. Errors are ignored: the app shows the same. */
function enqueue(step: () => Promise<void>): void {
  latest = latest.then(step).catch(() => undefined);
}

export function raiseNotification(content: PushContent): void {
  enqueue(() => pushGateway.show(content));
}

export function clearNotifications(matches: (key: string) => boolean): void {
  enqueue(() => pushGateway.clear(matches));
}
