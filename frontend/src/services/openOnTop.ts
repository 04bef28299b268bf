import { StackActions } from '@react-navigation/native';
import type { ScreenParams } from '../navigation/params';
import { navigator } from './navigator';

/** Unlike `navigate`, it never reuses the screen in view, so Back returns to whatever was being typed there. */
export function openOnTop<Name extends keyof ScreenParams>(name: Name, params: ScreenParams[Name]): void {
  const open = (): void => navigator.dispatch(StackActions.push(name, params));
  if (navigator.isReady()) return open();
  const stopWaiting = navigator.addListener('ready', () => {
    stopWaiting();
    open();
  });
}
