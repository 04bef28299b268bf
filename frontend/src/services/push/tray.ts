import type { PushContent } from '@rel/domain/rules/pushes';
import type { ShowOptions } from './contract';
import { pushGateway } from './gateway';

let latest: Promise<unknown> = Promise.resolve();

/** One at a time, so that a clear never runs before its show. Errors are ignored: the app shows the same. */
function enqueue(step: () => Promise<boolean | void>): Promise<boolean> {
  const done = latest.then(step).then(Boolean, () => false);
  latest = done;
  return done;
}

/** False if the phone does not show it. */
export function raiseNotification(content: PushContent, options?: ShowOptions): Promise<boolean> {
  return enqueue(() => pushGateway.show(content, options));
}

export function clearNotifications(matches: (key: string) => boolean): void {
  void enqueue(() => pushGateway.clear(matches));
}

export function applyAlertSettings(): void {
  void enqueue(() => pushGateway.applyAlertSettings());
}

export async function traySettled(): Promise<void> {
  await latest;
}
