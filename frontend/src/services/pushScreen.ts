import { StackActions } from '@react-navigation/native';
import type { ScreenParams } from '../navigation/params';
import { navigationRef } from './navigationRef';

/** Unlike `navigate`, it never reuses the screen in view, so Back returns to whatever was being typed there. */
export function pushScreen<Name extends keyof ScreenParams>(name: Name, params: ScreenParams[Name]): void {
  const open = (): void => navigationRef.dispatch(StackActions.push(name, params));
  if (navigationRef.isReady()) return open();
  const stopWaiting = navigationRef.addListener('ready', () => {
    stopWaiting();
    open();
  });
}
