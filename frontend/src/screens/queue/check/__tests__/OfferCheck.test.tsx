import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { isBatteryOptimizationEnabledAsync } from 'expo-battery';
import { startActivityAsync } from 'expo-intent-launcher';
import * as Notifications from 'expo-notifications';
import { Linking, Platform } from 'react-native';
import { useDevice } from '../../../../stores/device';
import { useSession } from '../../../../stores/session';
import { setAppState } from '../../../../testing/phone';
import { renderInApp } from '../../../../testing/render';
import OfferCheck from '../OfferCheck';

jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));
jest.mock('expo-notifications', () => require('../../../../testing/notifications').fakeNotifications());
jest.mock('expo-battery', () => ({ isBatteryOptimizationEnabledAsync: jest.fn() }));
jest.mock('expo-intent-launcher', () => ({ ActivityAction: {}, startActivityAsync: jest.fn() }));

const onAndroid = Platform.OS === 'android' ? test : test.skip;
const press = async (name) => fireEvent.press(await screen.findByRole('button', { name }));

function openOn(Manufacturer) {
  jest.spyOn(Platform, 'constants', 'get').mockReturnValue({ ...Platform.constants, Manufacturer });
  renderInApp(<OfferCheck />);
}

beforeEach(() => {
  jest.clearAllMocks();
  setAppState('active');
  Notifications.phone.channels.clear();
  isBatteryOptimizationEnabledAsync.mockResolvedValue(false);
  startActivityAsync.mockResolvedValue({});
  jest.spyOn(Linking, 'openSettings').mockResolvedValue();
  useSession.setState({ phase: 'agent', agentId: 'agent' });
  useDevice.setState({ location: 'granted', precise: true, notifications: 'granted' });
});

test('it counts what is wrong, and reads the phone again on return from Settings', async () => {
  const android = Platform.OS === 'android';
  isBatteryOptimizationEnabledAsync.mockResolvedValue(true);
  Notifications.phone.channels.set('offers_ring_buzz', { sound: null });
  Notifications.getPermissionsAsync.mockResolvedValueOnce({ ios: { allowsSound: false } });
  openOn('Google');
  await screen.findByText(android ? '2 things to fix' : '1 thing to fix');
  await press('Open Settings');
  expect(Linking.openSettings).toHaveBeenCalled();

  await act(async () => setAppState('background'));
  isBatteryOptimizationEnabledAsync.mockResolvedValue(false);
  Notifications.phone.channels.clear();
  await act(async () => setAppState('active'));
  await screen.findByText('Your settings are right');
});

onAndroid.each([
  ['Xiaomi', 'Open Autostart', /com.miui.securitycenter/],
  ['OPPO', 'Open Auto launch', /com.coloros.safecenter/],
  ['vivo', 'Open Autostart', /com.vivo.permissionmanager/],
  ['samsung', 'Open Never sleeping apps', /com.samsung.android.sm/],
])(
  "on a phone by %s, %s opens the maker's screen, or the app's settings if it is gone",
  async (maker, name, target) => {
    openOn(maker);
    await screen.findByText('Almost there');
    await press(name);
    expect(JSON.stringify(startActivityAsync.mock.calls)).toMatch(target);
    expect(Linking.openSettings).not.toHaveBeenCalled();

    startActivityAsync.mockRejectedValue(new Error('No such activity'));
    await press(name);
    await waitFor(() => expect(Linking.openSettings).toHaveBeenCalled());
  },
);
