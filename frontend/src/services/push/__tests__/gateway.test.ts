import * as Notifications from 'expo-notifications';
import { AppState, Platform } from 'react-native';
import { answerWith } from '../../../testing/render';
import { pushGateway } from '../gateway';

jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));
jest.mock('expo-notifications', () => require('../../../testing/notifications').fakeNotifications());

const [[{ handleNotification }]] = Notifications.setNotificationHandler.mock.calls;
const ALLOWED = { status: 'granted', granted: true, canAskAgain: true };
const notification = (identifier, data) => ({ request: { identifier, content: { data } } });
const push = (type) => ({ type, title: 'Title', body: 'Body', data: { id: '7' } });

beforeEach(() => {
  jest.clearAllMocks();
  Notifications.getNotificationChannelAsync.mockResolvedValue(null);
});

test('an offer is urgent, with its own sound, and a notice is ordinary', async () => {
  await pushGateway.show(push('offer.new'));
  await pushGateway.show(push('notice.new'));
  const [[offer], [notice]] = Notifications.scheduleNotificationAsync.mock.calls;
  expect(offer).toMatchObject({
    identifier: 'offer.new:7',
    content: { sound: 'offer_alert.wav', priority: 'max', data: { type: 'offer.new', id: '7' } },
    trigger: { channelId: 'offers_ring_buzz' },
  });
  expect(notice).toMatchObject({ content: { sound: true }, trigger: { channelId: 'updates' } });
  expect(Notifications.setNotificationChannelAsync).toHaveBeenCalledWith(
    'offers_ring_buzz',
    expect.objectContaining({ importance: Notifications.AndroidImportance.MAX, sound: 'offer_alert.wav' }),
  );
});

test.each([
  ['background', true],
  ['active', false],
])('asked while the app is %s whether a notification shows and rings, it says %s', async (state, shown) => {
  AppState.currentState = state;
  expect(await handleNotification()).toMatchObject({
    shouldShowBanner: shown,
    shouldShowList: shown,
    shouldPlaySound: shown,
  });
});

test.each([
  ['a new iPhone', 'undetermined', { status: 'undetermined', granted: false, canAskAgain: true }],
  ['a new Android 13', 'undetermined', { status: 'denied', granted: false, canAskAgain: true }],
  ['a phone that no longer asks', 'denied', { status: 'denied', granted: false, canAskAgain: false }],
  ['a phone that permits but hides them', 'denied', { status: 'denied', granted: true, canAskAgain: true }],
  ['a phone that shows them', 'granted', ALLOWED],
])('on %s notifications are %s', async (_phone, state, permission) => {
  Notifications.getPermissionsAsync.mockResolvedValue(permission);
  expect(await pushGateway.permissionState()).toBe(state);
});

test("with Android's offers channel turned off, notifications count as denied", async () => {
  Notifications.getPermissionsAsync.mockResolvedValue(ALLOWED);
  Notifications.getNotificationChannelAsync.mockImplementation(async (id) => ({
    importance: Notifications.AndroidImportance[id === 'offers_ring_buzz' ? 'NONE' : 'DEFAULT'],
  }));
  expect(await pushGateway.permissionState()).toBe(Platform.OS === 'android' ? 'denied' : 'granted');
});

test('the channels exist before the permission prompt', async () => {
  expect(await pushGateway.requestPermission()).toBe('denied');
  expect(Notifications.setNotificationChannelAsync.mock.invocationCallOrder[0]).toBeLessThan(
    Notifications.requestPermissionsAsync.mock.invocationCallOrder[0],
  );
});

test('the tap that started the app is handed over once, then pushes and taps as they come', () => {
  const offer = notification('a', { type: 'offer.new', id: '7' });
  Notifications.getLastNotificationResponse.mockReturnValueOnce({
    notification: offer,
    actionIdentifier: 'default',
  });
  const messages = [];
  pushGateway.onMessage((message) => messages.push(message));
  expect(Notifications.clearLastNotificationResponse).toHaveBeenCalledTimes(1);
  Notifications.addNotificationReceivedListener.mock.calls[0][0](offer);
  Notifications.addNotificationResponseReceivedListener.mock.calls[0][0]({
    notification: offer,
    actionIdentifier: 'default',
  });
  expect(messages).toEqual(
    [true, false, true].map((tapped) => ({ type: 'offer.new', data: { id: '7' }, tapped })),
  );
});

test("clearing finds the relay's copy under any identifier, and leaves the rest", async () => {
  Notifications.getPresentedNotificationsAsync.mockResolvedValue([
    notification('from-relay', { type: 'offer.new', id: '7' }),
    notification('offer.new:8', { type: 'offer.new', id: '8' }),
    notification('location-service', null),
  ]);
  await pushGateway.clear((key) => key === 'offer.new:7');
  expect(Notifications.dismissNotificationAsync.mock.calls).toEqual([['from-relay']]);
});

test("the device's token and its replacement are handed over, and registered with the platform", async () => {
  const requests = answerWith({ 'PUT /me/push-token': () => null });
  const tokens = [];
  pushGateway.onToken((token) => tokens.push(token));
  await pushGateway.register('first');
  Notifications.addPushTokenListener.mock.calls[0][0]({ data: 'second' });
  expect(tokens).toEqual(['first', 'second']);
  expect(requests[0].body).toEqual({ token: 'first', platform: Platform.OS });
});

test("with a relay, an iPhone lets the relay's copy ring alone, and rings by itself if none comes", async () => {
  jest.useFakeTimers();
  answerWith({ 'PUT /me/push-token': () => null });
  await pushGateway.register('first');
  async function raisedWith(tray) {
    Notifications.scheduleNotificationAsync.mockClear();
    Notifications.getPresentedNotificationsAsync.mockResolvedValue(tray);
    await Promise.all([pushGateway.show(push('offer.new')), jest.advanceTimersByTimeAsync(2000)]);
    return Notifications.scheduleNotificationAsync.mock.calls.length;
  }
  const relayed = notification('offer.new:7', { type: 'offer.new', id: '7' });
  expect([await raisedWith([relayed]), await raisedWith([])]).toEqual([Platform.OS === 'ios' ? 0 : 1, 1]);
  jest.useRealTimers();
});
