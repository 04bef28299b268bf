import type { ComponentType } from 'react';
import { lazyComponent } from '../components/common/lazyComponent';

type LazyScreens = typeof import('../screens/lazyScreens');

const preloads: (() => void)[] = [];

/** A screen that Home and Sign-in do not wait for. */
export function lazyScreen<Name extends keyof LazyScreens>(name: Name): LazyScreens[Name] {
  const screen = lazyComponent(async () => ({
    default: (await import('../screens/lazyScreens'))[name] as ComponentType,
  }));
  preloads.push(screen.preload);
  return screen as unknown as LazyScreens[Name];
}

export function preloadLazyScreens(): void {
  for (const preload of preloads) preload();
}
