import { Linking, Platform } from 'react-native';
import { link } from '../services/api';
import { readDevice } from '../services/device';
import { currentPosition } from '../services/location';
import { sendPosition } from '../services/locationUpdates';
import { pushGateway } from '../services/push/gateway';
import { say } from '../stores/snacks';
import { useGoTo } from './useGoTo';

/** A page can't open a browser's settings. */
export const CAN_OPEN_SETTINGS = Platform.OS !== 'web';

export type Remedy = 'Reconnect' | 'Update now' | 'Allow notifications' | 'Open Settings' | 'See projects';

async function updateNow(): Promise<void> {
  const position = await currentPosition();
  const { location } = await readDevice();
  if (position) await sendPosition(position);
  else
    say(location === 'granted' ? "Couldn't find your location" : 'Allow location for this app in Settings');
}

/** What the buttons beside Home's warnings do. */
export function useRemedies(): Record<Remedy, () => void> {
  const navigation = useGoTo();
  return {
    Reconnect: () => link.check(),
    'Update now': () => void updateNow().catch((error: Error) => say(error.message)),
    'Allow notifications': () => void pushGateway.requestPermission().then(readDevice),
    'Open Settings': () => void Linking.openSettings(),
    'See projects': () => navigation.navigate('ProjectsTab'),
  };
}
