import type { Point } from '@rel/domain/rules/geo';
import { Linking, Platform } from 'react-native';
import { showSnackbar } from '../stores/snackbar';

/** Hands the coordinates, and nothing else, to the phone's maps app. */
export async function openDirections({ lat, lng }: Point): Promise<void> {
  const spot = `${lat},${lng}`;
  const url = Platform.select({
    ios: `https://maps.apple.com/?daddr=${spot}&dirflg=d`,
    android: `geo:${spot}?q=${spot}`,
    default: `https://www.google.com/maps/dir/?api=1&destination=${spot}`,
  });
  await Linking.openURL(url).catch(() => showSnackbar(`No maps app opened. The site is at ${lat}, ${lng}`));
}
