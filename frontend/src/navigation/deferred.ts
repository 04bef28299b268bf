import type { ComponentType } from 'react';
import { onDemand } from '../components/common/onDemand';

type AfterHome = typeof import('../screens/afterHome');

const preloads: (() => void)[] = [];

/** A screen that Home and Sign-in do not wait for. */
export function deferred<Name extends keyof AfterHome>(name: Name): AfterHome[Name] {
  const screen = onDemand(async () => ({
    default: (await import('../screens/afterHome'))[name] as ComponentType,
  }));
  preloads.push(screen.preload);
  return screen as unknown as AfterHome[Name];
}

export function preloadDeferred(): void {
  for (const preload of preloads) preload();
}
