import { Linking, Platform } from 'react-native';
import { socket } from '../services/api';
import { readDevice } from '../services/device';
import { currentPosition } from '../services/location';
import { sendLocation } from '../services/locationUpdates';
import { allowPreciseLocation } from '../services/permissions';
import { pushGateway } from '../services/push/gateway';
import { showSnackbar } from '../stores/snackbar';
import { useAppNavigation } from './useAppNavigation';

/** A page can't open a browser's settings. */
export const CAN_OPEN_SETTINGS = Platform.OS !== 'web';

export type WarningAction =
  | 'Reconnect'
  | 'Update now'
  | 'Allow notifications'
  | 'Open Settings'
  | 'See projects'
  | 'Use precise location'
  | 'Will I get offers?';

async function updateNow(): Promise<void> {
  const position = await currentPosition();
  const { location } = await readDevice();
  if (position) await sendLocation(position);
  else
    showSnackbar(
      location === 'granted' ? "Couldn't find your location" : 'Allow location for this app in Settings',
    );
}

/** What the buttons beside Home's warnings do. */
export function useWarningActions(): Record<WarningAction, () => void> {
  const navigation = useAppNavigation();
  return {
    Reconnect: () => socket.check(),
    'Update now': () => void updateNow().catch((error: Error) => showSnackbar(error.message)),
    'Allow notifications': () => void pushGateway.requestPermission().then(readDevice),
    'Open Settings': () => void Linking.openSettings(),
    'Use precise location': () => void allowPreciseLocation(),
    'Will I get offers?': () => navigation.navigate('OfferCheck'),
    'See projects': () => navigation.navigate('ProjectsTab'),
  };
}
