import AsyncStorage from '@react-native-async-storage/async-storage';
import { useSession } from '../stores/session';

const PREFIX = 'account:';

export interface AccountStorage {
  getItem(name: string): Promise<string | null>;
  setItem(name: string, value: string): Promise<void>;
  removeItem(name: string): Promise<void>;
}

/** One account's part of the phone's storage. A write that comes after its sign-out is dropped. */
export function accountStorage(agentId: string): AccountStorage {
  const key = (name: string): string => `${PREFIX}${agentId}:${name}`;
  return {
    getItem: (name) => AsyncStorage.getItem(key(name)),
    async setItem(name, value): Promise<void> {
      if (useSession.getState().agentId === agentId) await AsyncStorage.setItem(key(name), value);
    },
    removeItem: (name) => AsyncStorage.removeItem(key(name)),
  };
}

export async function eraseAccount(agentId: string, namesStartingWith = ''): Promise<void> {
  const keys = await AsyncStorage.getAllKeys();
  await AsyncStorage.multiRemove(
    keys.filter((key) => key.startsWith(`${PREFIX}${agentId}:${namesStartingWith}`)),
  );
}
