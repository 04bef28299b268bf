import { conflict, Failure } from '@rel/domain/failure';
import { later, MINUTE, SECOND } from '@rel/domain/rules/ist';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import * as Location from 'expo-location';
import { defineTask } from 'expo-task-manager';
import { AppState, Linking } from 'react-native';
import { useQueueStatus } from '../../../hooks/useQueueStatus';
import { useQueueSync } from '../../../hooks/useQueueSync';
import { saveLocationSource } from '../../../services/device';
import { currentPosition } from '../../../services/location';
import { pushGateway } from '../../../services/push/gateway';
import { mergeQueuePosition, refreshQueueStatus } from '../../../services/queueStatus';
import { beginSession, clearSession } from '../../../services/session';
import { startServices } from '../../../services/start';
import { useConnection } from '../../../stores/connection';
import '../../../testing/phone';
import { answerWith, renderInApp } from '../../../testing/render';
import { QueueCard } from '../QueueCard';
import { QueueWarnings } from '../QueueWarnings';

jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));
jest.mock('expo-location', () => ({
  Accuracy: { Balanced: 3 },
  getForegroundPermissionsAsync: jest.fn(),
  requestForegroundPermissionsAsync: jest.fn(),
  getCurrentPositionAsync: jest.fn(),
  getLastKnownPositionAsync: jest.fn(),
  startLocationUpdatesAsync: jest.fn(),
  stopLocationUpdatesAsync: jest.fn(),
  hasStartedLocationUpdatesAsync: jest.fn(),
}));
jest.mock('../../../services/push/gateway', () => ({
  pushGateway: {
    permissionState: jest.fn(),
    requestPermission: jest.fn(),
    onMessage: () => () => undefined,
    applyAlertSettings: async () => undefined,
  },
}));

const HERE = { lat: 12.97, lng: 77.75 };
const GRANTED = { granted: true, canAskAgain: true };
const ASKABLE = { granted: false, canAskAgain: true };
const BLOCKED = { granted: false, canAskAgain: false };
const [[TASK, runTask]] = jest.mocked(defineTask).mock.calls;
const system = jest.mocked(Location);
const push = jest.mocked(pushGateway);

let phone, server, routes, requests, appStateListeners, stopServices;

const fixAt = ({ lat, lng }) => ({ coords: { latitude: lat, longitude: lng } });
const now = () => new Date().toISOString();
const sent = (route) => requests.filter((request) => request.route === route).map(({ body }) => body);
const theSwitch = () => screen.getByRole('switch', { name: 'Taking leads' });
const press = async (name) => fireEvent.press(await screen.findByRole('button', { name }));
const pass = (ms) => act(() => jest.advanceTimersByTimeAsync(ms));
const comeToFront = () => act(async () => appStateListeners.forEach((listener) => listener('active')));
const deliver = (...points) => act(() => runTask({ data: { locations: points.map(fixAt) } }));

function Screen() {
  useQueueSync();
  const { data } = useQueueStatus();
  return (
    data && (
      <>
        <QueueCard status={data} />
        <QueueWarnings status={data} />
      </>
    )
  );
}

async function openHome() {
  renderInApp(<Screen />);
  await screen.findByRole('switch');
}

async function switchOn() {
  await openHome();
  fireEvent.press(theSwitch());
  await waitFor(() => expect(phone.service).toBeTruthy());
}

jest.useFakeTimers();

beforeEach(() => {
  jest.clearAllMocks();
  jest.setSystemTime(Date.now() + 10 * MINUTE);
  phone = { permission: GRANTED, answer: GRANTED, notifications: 'granted', service: null };
  system.getForegroundPermissionsAsync.mockImplementation(async () => phone.permission);
  system.requestForegroundPermissionsAsync.mockImplementation(async () => (phone.permission = phone.answer));
  system.getCurrentPositionAsync.mockResolvedValue(fixAt(HERE));
  system.getLastKnownPositionAsync.mockResolvedValue(null);
  system.startLocationUpdatesAsync.mockImplementation(async (_, options) => void (phone.service = options));
  system.stopLocationUpdatesAsync.mockImplementation(async () => void (phone.service = null));
  system.hasStartedLocationUpdatesAsync.mockImplementation(async () => phone.service !== null);
  push.permissionState.mockImplementation(async () => phone.notifications);
  push.requestPermission.mockImplementation(async () => (phone.notifications = 'denied'));
  appStateListeners = new Set();
  jest.spyOn(AppState, 'addEventListener').mockImplementation((_, listener) => {
    appStateListeners.add(listener);
    return { remove: () => appStateListeners.delete(listener) };
  });

  server = { taking_leads: false, size: 41, misses: 0, last_location: null, off_reason: null, off_at: null };
  const status = () => ({ ...server, position: server.taking_leads ? 3 : null, server_time: now() });
  routes = {
    'GET /config': () => ({ offer_seconds: 60 }),
    'GET /auth/session': () => ({ server_time: now() }),
    'GET /me': () => ({ offer_hours: null }),
    'GET /offers': () => ({ items: [] }),
    'GET /me/queue': status,
    'PUT /me/taking-leads': ({ body: { taking_leads, location, reason = 'by_agent' } }) => {
      const last_location = taking_leads ? { ...location, at: now() } : null;
      server = {
        ...server,
        taking_leads,
        last_location,
        located_here: taking_leads,
        off_reason: reason,
        off_at: now(),
      };
      return status();
    },
    'PUT /me/location': ({ body: { routine, ...point } }) => {
      if (!server.taking_leads) throw conflict('NOT_TAKING_LEADS', 'Not taking leads');
      if (routine && !server.located_here) throw conflict('NOT_REPORTING', 'Not reporting');
      server.located_here = true;
      return (server.last_location = { ...point, at: now() });
    },
  };
  requests = answerWith(routes);
  useConnection.setState({ live: true });
  beginSession({ access_token: 'access', refresh_token: 'refresh', agent_id: 'agent' });
  stopServices = startServices();
});

afterEach(async () => {
  await act(clearSession);
  stopServices();
});

test('the switch explains, asks for both permissions, and starts the foreground service', async () => {
  Object.assign(phone, { permission: ASKABLE, notifications: 'undetermined' });
  await openHome();
  fireEvent.press(theSwitch());
  await screen.findByText('Before you take leads');
  expect(system.requestForegroundPermissionsAsync).not.toHaveBeenCalled();
  await press('Continue');

  await screen.findByText('3rd of 41');
  expect(sent('PUT /me/taking-leads')).toEqual([{ taking_leads: true, location: HERE }]);
  expect(system.startLocationUpdatesAsync).toHaveBeenCalledWith(
    TASK,
    expect.objectContaining({ timeInterval: MINUTE, foregroundService: expect.any(Object) }),
  );
  expect(screen.getByText(/Notifications are off, so you will miss offers/)).toBeTruthy();

  fireEvent.press(theSwitch());
  await waitFor(() => expect(phone.service).toBeNull());
  expect(theSwitch()).not.toBeChecked();
}, 60_000);

test('refused twice, it stays off and leads to Settings, and goes on once allowed there', async () => {
  const openSettings = jest.spyOn(Linking, 'openSettings').mockResolvedValue();
  Object.assign(phone, { permission: ASKABLE, answer: ASKABLE });
  await openHome();
  fireEvent.press(theSwitch());
  await press('Continue');
  await screen.findByText('Allow location to take leads');
  phone.answer = BLOCKED;
  await press('Try again');
  await press('Open Settings');
  expect(openSettings).toHaveBeenCalledTimes(1);
  expect(sent('PUT /me/taking-leads')).toEqual([]);

  phone.permission = GRANTED;
  await comeToFront();
  await screen.findByText('3rd of 41');
});

test('with no fix it stays off, and a recent one will do when a fresh one never comes', async () => {
  system.getCurrentPositionAsync.mockRejectedValue(new Error('Location services are off'));
  await openHome();
  fireEvent.press(theSwitch());
  await screen.findByText("Couldn't find your location");

  system.getCurrentPositionAsync.mockReturnValue(new Promise(() => undefined));
  system.getLastKnownPositionAsync.mockResolvedValue(fixAt(HERE));
  await press('Try again');
  await pass(15 * SECOND);
  await screen.findByText('3rd of 41');
});

test('in a pocket the newest position is sent about once a minute, until the server refuses it', async () => {
  await switchOn();
  screen.unmount();
  expect(phone.service).toBeTruthy();

  await deliver({ lat: 1, lng: 1 }, HERE);
  await pass(10 * SECOND);
  await deliver({ lat: 2, lng: 2 });
  await act(() => runTask({ data: null, error: { message: 'No signal' } }));
  expect(sent('PUT /me/location')).toEqual([{ ...HERE, routine: true }]);

  const answer = routes['PUT /me/location'];
  routes['PUT /me/location'] = () => Promise.reject(new Failure(503, 'DOWN', 'Down'));
  await pass(MINUTE);
  await deliver(HERE);
  expect(phone.service).toBeTruthy();

  routes['PUT /me/location'] = answer;
  server.taking_leads = false;
  await pass(MINUTE);
  await deliver(HERE);
  expect(phone.service).toBeNull();
});

test('a permission revoked while the app was closed switches off, and says why', async () => {
  await switchOn();
  screen.unmount();
  phone.permission = BLOCKED;
  await openHome();
  await screen.findByText(/location permission was removed/);
  expect(sent('PUT /me/taking-leads').at(-1)).toEqual({ taking_leads: false, reason: 'location_revoked' });
  expect(phone.service).toBeNull();
});

test('a service that Android refused in the background starts on return, and stops at sign-out', async () => {
  system.startLocationUpdatesAsync.mockRejectedValueOnce(new Error('Not in the foreground'));
  server = { ...server, taking_leads: true, located_here: true, last_location: { ...HERE, at: now() } };
  await openHome();
  await waitFor(() => expect(system.startLocationUpdatesAsync).toHaveBeenCalled());
  expect(phone.service).toBeNull();
  await comeToFront();
  await waitFor(() => expect(phone.service).toBeTruthy());

  await act(clearSession);
  screen.unmount();
  await waitFor(() => expect(phone.service).toBeNull());
});

test('a second device sends nothing until Update now, and stops when another takes over', async () => {
  server = { ...server, taking_leads: true, located_here: false, last_location: { ...HERE, at: now() } };
  await openHome();
  await pass(2 * MINUTE);
  expect([sent('PUT /me/location'), phone.service]).toEqual([[], null]);
  expect(screen.queryByText(/Location updated/)).toBeNull();

  await press('Update now');
  await waitFor(() => expect(phone.service).toBeTruthy());
  expect(screen.queryByText(/comes from another device/)).toBeNull();

  server.located_here = false;
  await pass(3 * MINUTE);
  expect(sent('PUT /me/location').map(({ routine }) => routine)).toEqual([false, true]);
  expect(phone.service).toBeNull();
  expect(screen.getByText(/comes from another device/)).toBeTruthy();
});

test('a stand-in place stops the service and is sent instead of the real position', async () => {
  const hebbal = { lat: 13.03, lng: 77.59 };
  await switchOn();
  await act(() => saveLocationSource({ demoLocation: { name: 'Hebbal', ...hebbal } }));
  await pass(MINUTE);
  expect(phone.service).toBeNull();
  expect(sent('PUT /me/location')).toEqual([{ ...hebbal, routine: true }]);
  expect(await currentPosition()).toEqual(hebbal);
});

test('a place is not put back by an older event, nor by a slower reply', async () => {
  await switchOn();
  const place = { taking_leads: true, size: 41, misses: 0 };
  const slowReply = routes['GET /me/queue']();
  routes['GET /me/queue'] = () => new Promise((resolve) => setTimeout(resolve, SECOND, slowReply));
  void refreshQueueStatus();
  await pass(10);
  mergeQueuePosition({ ...place, position: 2, server_time: now() });
  mergeQueuePosition({ ...place, position: 9, server_time: later(now(), -5) });
  await pass(2 * SECOND);
  expect(screen.getByText('2nd of 41')).toBeTruthy();
});

test('an approximate location is pointed out, and the button asks for a precise one', async () => {
  phone.permission = { ...GRANTED, android: { accuracy: 'coarse' } };
  await switchOn();
  await press('Use precise location');
  await waitFor(() => expect(screen.queryByText(/location is approximate/)).toBeNull());
  expect(system.requestForegroundPermissionsAsync).toHaveBeenCalledTimes(1);
});

test("moving the phone's clock makes no location old", async () => {
  await switchOn();
  const stamp = now();
  routes['GET /auth/session'] = () =>
    new Promise((reply) => setTimeout(reply, 5 * SECOND, { server_time: stamp }));
  jest.setSystemTime(Date.now() + 180 * MINUTE);
  for (let step = 0; step < 20; step++) {
    await pass(2 * SECOND);
    expect(screen.queryByText(/location is old/)).toBeNull();
  }
  expect(screen.getByText('Location updated just now')).toBeTruthy();
  expect(sent('GET /auth/session')).toHaveLength(2);
});
