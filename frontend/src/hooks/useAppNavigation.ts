import { useNavigation } from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';
import type { ScreenParams, TabParams } from '../navigation/params';

/** Every screen is in every tab's stack, so `navigate` stays in the tab. A tab's name switches tabs. */
export function useAppNavigation(): NativeStackNavigationProp<ScreenParams & TabParams> {
  return useNavigation();
}
