/** Stands in for expo-notifications, with the state that the phone would keep. */
export function fakeNotifications() {
  const phone = { tray: new Map(), channels: new Map(), categories: new Map(), granted: true };
  const subscription = () => jest.fn(() => ({ remove: jest.fn() }));
  return {
    ...jest.requireActual('expo-notifications/build/Notifications.types'),
    ...jest.requireActual('expo-notifications/build/NotificationChannelManager.types'),
    phone,
    setNotificationHandler: jest.fn(),
    registerTaskAsync: jest.fn(async () => null),
    setNotificationCategoryAsync: jest.fn(async (id, actions) => phone.categories.set(id, actions)),
    setNotificationChannelAsync: jest.fn(async (id, channel) => phone.channels.set(id, { id, ...channel })),
    deleteNotificationChannelAsync: jest.fn(async (id) => phone.channels.delete(id)),
    getNotificationChannelsAsync: jest.fn(async () => [...phone.channels.values()]),
    getNotificationChannelAsync: jest.fn(async (id) => phone.channels.get(id) ?? null),
    scheduleNotificationAsync: jest.fn(async (request) => phone.tray.set(request.identifier, request)),
    dismissNotificationAsync: jest.fn(async (identifier) => phone.tray.delete(identifier)),
    getPresentedNotificationsAsync: jest.fn(async () =>
      [...phone.tray.values()].map((request) => ({ request })),
    ),
    getPermissionsAsync: jest.fn(async () => ({ status: phone.granted ? 'granted' : 'denied' })),
    requestPermissionsAsync: jest.fn(async () => ({ status: 'denied', granted: false, canAskAgain: false })),
    getDevicePushTokenAsync: jest.fn(async () => ({ data: 'first' })),
    addPushTokenListener: subscription(),
    addNotificationReceivedListener: subscription(),
    addNotificationResponseReceivedListener: subscription(),
    getLastNotificationResponse: jest.fn(),
    clearLastNotificationResponse: jest.fn(),
  };
}
