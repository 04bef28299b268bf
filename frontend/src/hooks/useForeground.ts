import { useSyncExternalStore } from 'react';
import { inForeground, onForegroundChange } from '../services/foreground';

export function useForeground(): boolean {
  return useSyncExternalStore(onForegroundChange, inForeground);
}
