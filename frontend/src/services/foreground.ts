import { AppState } from 'react-native';

/** iOS is `inactive` under a call banner or Control Centre, when the app can still be seen. */
export function inForeground(): boolean {
  return AppState.currentState !== 'background';
}

export function onForegroundChange(listener: () => void): () => void {
  const subscription = AppState.addEventListener('change', listener);
  return () => subscription.remove();
}
