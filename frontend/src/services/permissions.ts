import { Linking, Platform } from 'react-native';
import { readDevice } from './device';
import { geolocation } from './geolocation';

/** Asks where the system still will. It shows no second prompt for precision on iOS, or after a refusal. */
export async function allowPreciseLocation(): Promise<void> {
  const before = await readDevice();
  if (before.location !== 'blocked') await geolocation.requestPermission();
  const { location, precise } = await readDevice();
  const unchanged = before.location !== 'askable' && (location !== 'granted' || !precise);
  if (unchanged && Platform.OS !== 'web') await Linking.openSettings();
}
