import type { PushContent } from '@rel/domain/rules/pushes';
import { pushGateway } from './gateway';

let latest: Promise<void> = Promise.resolve();

/** One at a time, so that a clear never overtakes its show. A refusal is dropped: the app has the same news. */
function inTurn(step: () => Promise<void>): void {
  latest = latest.then(step).catch(() => undefined);
}

export function raiseNotification(content: PushContent): void {
  inTurn(() => pushGateway.show(content));
}

export function clearNotifications(matches: (key: string) => boolean): void {
  inTurn(() => pushGateway.clear(matches));
}
