import { MINUTE } from '@rel/domain/rules/ist';
import { Platform } from 'react-native';
import { inForeground, onForegroundChange } from './foreground';

/** Positions come once a minute, so by then the system has stopped sending them. */
const LONGEST_HOLD = 5 * MINUTE;

let headless = Platform.OS === 'android' && !inForeground();
let release: (() => void) | undefined;

onForegroundChange(() => {
  if (!inForeground()) return;
  headless = false;
  releaseRuntime();
});

export function releaseRuntime(): void {
  release?.();
}

/**
 * expo-task-manager destroys a runtime that it started with no screen, and the socket with it, two seconds
 * after the last task ends. So there each location task awaits this, and lasts until the next has begun.
 */
export async function holdRuntime(): Promise<void> {
  if (!headless) return;
  releaseRuntime();
  await new Promise<void>((resolve) => {
    const timer = setTimeout(resolve, LONGEST_HOLD);
    release = (): void => {
      clearTimeout(timer);
      resolve();
    };
  });
}
