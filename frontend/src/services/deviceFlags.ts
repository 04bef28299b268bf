import * as SecureStore from 'expo-secure-store';

// An offer can arrive while the phone is locked.
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

/** Switches that must be known before the first paint, which AsyncStorage cannot promise. */
export interface DeviceFlags {
  read(name: string): boolean;
  write(name: string, on: boolean): void;
}

export const deviceFlags: DeviceFlags = {
  read: (name) => SecureStore.getItem(name, OPTIONS) === 'on',
  write: (name, on) => SecureStore.setItem(name, on ? 'on' : 'off', OPTIONS),
};
