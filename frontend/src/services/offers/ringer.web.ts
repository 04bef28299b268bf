import { Asset } from 'expo-asset';
import { Vibration } from 'react-native';
import type { Ringer } from './ringer';

const VIBRATION_PATTERN = [500, 300, 500];
const VIBRATE_EVERY_MS = 3000;

// Fetched ahead, so that it rings at once on a poor network.
const sound = new Audio(Asset.fromModule(require('../../../assets/offer_chime.mp3')).uri);
sound.loop = true;

export const ringer: Ringer = {
  ringsInBackground: true,

  playSound() {
    sound.currentTime = 0;
    // A browser refuses until the page has been touched.
    sound.play().catch(() => undefined);
    return () => sound.pause();
  },

  vibrate() {
    const once = (): void => Vibration.vibrate(VIBRATION_PATTERN);
    const timer = setInterval(once, VIBRATE_EVERY_MS);
    once();
    return () => {
      clearInterval(timer);
      Vibration.cancel();
    };
  },
};
