import AsyncStorage from '@react-native-async-storage/async-storage';
import { unauthorized } from '@rel/domain/failure';
import * as SecureStore from 'expo-secure-store';
import { useSession } from '../../stores/session';
import { answerWith } from '../../testing/render';
import { accountStorage } from '../accountStorage';
import { api } from '../api';
import { beginSession, clearSession } from '../session';

const FRESH = { access_token: 'fresh', refresh_token: 'second' };

function serveWithRefresh(refresh) {
  return answerWith({
    'GET /me': ({ bearer }) => (bearer === 'fresh' ? { name: 'Sample' } : Promise.reject(unauthorized())),
    'POST /auth/refresh': refresh,
  });
}

beforeEach(async () => {
  await AsyncStorage.clear();
  beginSession({ access_token: 'expired', refresh_token: 'first', agent_id: 'one' });
});

test('calls that find the token expired share one refresh, kept in the secure store alone', async () => {
  const requests = serveWithRefresh(() => FRESH);
  expect(await Promise.all([api('GET /me'), api('GET /me'), api('GET /me')])).toHaveLength(3);
  expect(requests.filter(({ route }) => route === 'POST /auth/refresh')).toHaveLength(1);
  expect(JSON.parse(SecureStore.getItem('sign-in'))).toEqual({ ...FRESH, agent_id: 'one' });
  expect(await AsyncStorage.getAllKeys()).toEqual([]);
});

test('a refresh that never arrives signs nobody out', async () => {
  serveWithRefresh(() => Promise.reject(new TypeError('Network request failed')));
  await expect(api('GET /me')).rejects.toMatchObject({ code: 'UNREACHABLE' });
  expect(useSession.getState().phase).toBe('agent');
});

test('a refused refresh signs out and drops the cache, but keeps unsent work', async () => {
  await accountStorage('one').setItem('queries', 'kept replies');
  await accountStorage('one').setItem('notes', 'unsent');
  serveWithRefresh(() => Promise.reject(unauthorized()));
  await expect(api('GET /me')).rejects.toMatchObject({ status: 401 });
  expect(useSession.getState().phase).toBe('signed_out');
  expect(await AsyncStorage.getAllKeys()).toEqual(['account:one:notes']);
});

test('after signing out, neither a late refresh nor a late write brings the account back', async () => {
  await accountStorage('one').setItem('notes', 'unsent');
  serveWithRefresh(() => clearSession().then(() => FRESH));
  await api('GET /me');
  await accountStorage('one').setItem('queries', 'late');
  expect([useSession.getState().phase, SecureStore.getItem('sign-in')]).toEqual(['signed_out', '']);
  expect(await AsyncStorage.getAllKeys()).toEqual([]);
});
