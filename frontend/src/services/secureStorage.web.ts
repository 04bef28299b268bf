import type { SecureStorage } from './secureStorage';

const KEY = 'sign-in';

/** Browsers have no secure store. Tabs share this one, so each sees the others' rotated tokens. */
export const secureStorage: SecureStorage = {
  read: () => localStorage.getItem(KEY),
  write: (value) => (value ? localStorage.setItem(KEY, value) : localStorage.removeItem(KEY)),
  watch(onChange) {
    const listener = ({ key }: StorageEvent): void => void (key === KEY && onChange());
    addEventListener('storage', listener);
    return () => removeEventListener('storage', listener);
  },
};
