import AsyncStorage from '@react-native-async-storage/async-storage';
import { useDevice } from '../../stores/device';
import { useSession } from '../../stores/session';
import { saveLocationSource } from '../device';

jest.mock('../push/gateway', () => ({}));

test('the location source that version 0.1.0 stored is read, and written back under the same keys', async () => {
  const [key, hebbal] = ['account:asha:location-source', { name: 'Hebbal', lat: 13.04, lng: 77.59 }];
  useSession.setState({ phase: 'agent', agentId: 'asha' });
  await AsyncStorage.setItem(key, JSON.stringify({ sharing: false, standIn: hebbal }));
  await saveLocationSource({ sharing: true });
  expect(useDevice.getState()).toMatchObject({ sharing: true, demoLocation: hebbal });
  expect(JSON.parse(await AsyncStorage.getItem(key))).toEqual({ sharing: true, standIn: hebbal });
});
