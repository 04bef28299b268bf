import { createAudioPlayer, setAudioModeAsync } from 'expo-audio';
import { Platform, Vibration } from 'react-native';

// Android reads pause and buzz in turn. iOS reads pauses only, around a buzz of fixed length.
const VIBRATION_PATTERN = Platform.OS === 'ios' ? [0, 800, 2200] : [0, 500, 300, 500, 1700];

/** Each alert goes on until the function that it returns is called. */
export interface Ringer {
  playSound(): () => void;
  vibrate(): () => void;
  /** False where the notification makes the sound once the app is out of sight. */
  ringsInBackground: boolean;
}

export const ringer: Ringer = {
  ringsInBackground: false,

  playSound() {
    const player = createAudioPlayer(require('../../../assets/offer_chime.mp3'));
    player.loop = true;
    let stopped = false;
    // An agent who is taking leads wants to hear it, over music and with the ringer off.
    setAudioModeAsync({ playsInSilentMode: true, interruptionMode: 'duckOthers' })
      .finally(() => stopped || player.play())
      // On iOS `play` throws if the audio session is refused, as it can be during a call.
      .catch(() => undefined);
    return () => {
      stopped = true;
      player.pause();
      // Android would otherwise take the audio focus back for this player when the app returns.
      player.remove();
      player.release();
    };
  },

  vibrate() {
    Vibration.vibrate(VIBRATION_PATTERN, true);
    return () => Vibration.cancel();
  },
};
