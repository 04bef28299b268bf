import * as SecureStore from 'expo-secure-store';

const KEY = 'sign-in';
// Background location updates need the token while the phone is locked.
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export interface SecureStorage {
  read(): string | null;
  write(value: string | null): void;
  /** Calls back when another tab changes it. */
  watch(onChange: () => void): () => void;
}

let remembered: string | undefined;

export const secureStorage: SecureStorage = {
  read: () => (remembered ??= SecureStore.getItem(KEY, OPTIONS) ?? '') || null,
  write(value) {
    remembered = value ?? '';
    SecureStore.setItem(KEY, remembered, OPTIONS);
  },
  watch: () => () => undefined,
};
