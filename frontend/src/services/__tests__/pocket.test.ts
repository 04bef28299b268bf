import { Failure } from '@rel/domain/failure';
import { istInstant, later, MINUTE, SECOND } from '@rel/domain/rules/ist';
import * as Location from 'expo-location';
import * as Notifications from 'expo-notifications';
import { defineTask } from 'expo-task-manager';
import { useOfferSheet } from '../../stores/offerSheet';
import { useSession, useSuspension } from '../../stores/session';
import { useTestOffer } from '../../stores/testOffer';
import { setAppState, settle, sockets } from '../../testing/phone';
import { answerWith } from '../../testing/render';
import { accountStorage } from '../accountStorage';
import { sampleOffer } from '../offers/practice';
import { requestTestOffer } from '../offers/testOffer';
import { beginSession, clearSession } from '../session';
import { startServices } from '../start';

// The runtime starts with no screen. No test renders anything, and no timer ever fires.
jest.mock('../foreground', () => {
  require('../../testing/phone').setAppState('background');
  return jest.requireActual('../foreground');
});
jest.mock('../pushScreen');
jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));
jest.mock('expo-notifications', () => require('../../testing/notifications').fakeNotifications());
jest.mock('expo-location', () => ({
  hasStartedLocationUpdatesAsync: async () => true,
  stopLocationUpdatesAsync: jest.fn(),
}));

const { phone } = Notifications;
const TASKS = Object.fromEntries(defineTask.mock.calls);
let offer, routes, requests, stopServices;
let day = 10;

const sent = (route) => requests.filter((request) => request.route === route).map(({ body }) => body);
const now = () => later(Date.now(), 0);
const wait = (ms) => jest.setSystemTime(Date.now() + ms);
const ringing = () => [...phone.tray.keys()];
const payload = () => JSON.stringify({ type: 'offer.new', id: offer.id });

async function hear(type, data) {
  sockets.at(-1).say(type, data);
  await settle();
}

async function admit() {
  await sockets.at(-1).onopen();
  await hear('ready');
}

async function start() {
  stopServices = startServices();
  await admit();
}

/** Runs a background task as far as it gets. */
async function run(name, data) {
  const task = { done: false };
  void TASKS[name]({ data }).then(() => (task.done = true));
  await settle();
  return task;
}

const locate = () =>
  run('taking-leads-location', { locations: [{ coords: { latitude: 13, longitude: 77 } }] });

/** Android shows the relay's copy by itself, and then tells the app. */
function relay() {
  const content = { title: "The server's words", data: JSON.parse(payload()) };
  phone.tray.set('offer.new:o1', { identifier: 'offer.new:o1', content });
  return run('offer-push', { notification: null, data: { dataString: payload() } });
}

const press = (actionIdentifier) =>
  run('offer-push', { actionIdentifier, notification: { request: { content: { dataString: payload() } } } });

beforeEach(() => {
  jest.useFakeTimers({ now: Date.parse(istInstant(`2027-01-${++day}`, '08:00')) });
  jest.clearAllMocks();
  phone.granted = true;
  offer = { ...sampleOffer(Date.now(), 60), id: 'o1', lead_id: 'l1' };
  routes = {
    'GET /me': () => ({ offer_hours: null, muted_kinds: [] }),
    'GET /auth/session': () => ({ server_time: now() }),
    'GET /offers': () => ({ items: [] }),
    'GET /offers/o1': () => ({ ...offer, server_time: now() }),
    'POST /offers/o1/shown': () => null,
    'POST /offers/o1/accept': () => ({ id: 'l1' }),
    'POST /offers/o1/decline': () => (offer = { ...offer, state: 'declined' }),
    'PUT /me/location': () => ({ lat: 13, lng: 77, at: now(), offer: null }),
    'POST /me/test-offer': () => ({ sends_at: later(Date.now(), 15 * SECOND) }),
    'DELETE /me/test-offer': () => null,
  };
  requests = answerWith(routes);
  beginSession({ access_token: 'access', refresh_token: 'refresh', agent_id: 'agent' });
});

afterEach(async () => {
  await clearSession();
  await settle();
  stopServices();
  jest.useRealTimers();
});

test('an offer rings at the alarm volume with both buttons, is acknowledged, and stops when it ends', async () => {
  await start();
  await hear('offer.new', offer);
  const { content, trigger } = phone.tray.get('offer.new:o1');
  expect(content).toMatchObject({ title: 'Site visit: earn ₹1,19,000', data: { ms_left: '60000' } });
  expect(phone.channels.get(trigger.channelId)).toMatchObject({
    sound: 'offer_alert.wav',
    audioAttributes: { usage: Notifications.AndroidAudioUsage.ALARM },
  });
  const buttons = phone.categories.get(content.categoryIdentifier);
  expect(buttons.map(({ buttonTitle }) => buttonTitle)).toEqual(['Decline', 'Accept']);
  expect(sent('POST /offers/o1/shown')).toEqual([{ how: 'notification' }]);

  await hear('offer.withdrawn', { id: 'o1' });
  expect(ringing()).toEqual([]);
});

test('with notifications refused it is not acknowledged, so that the server texts the agent', async () => {
  phone.granted = false;
  await start();
  await hear('offer.new', offer);
  expect(sent('POST /offers/o1/shown')).toEqual([]);
});

test("with the sound switch off, the phone's only offer channel has no sound", async () => {
  phone.channels.set('offers', { id: 'offers' });
  await accountStorage('agent').setItem('offer-sound', 'off');
  await start();
  await hear('offer.new', offer);
  const channels = [...phone.channels.values()].filter(({ id }) => id.startsWith('offers'));
  expect(channels).toMatchObject([{ sound: null, enableVibrate: true }]);
  expect(phone.tray.get('offer.new:o1')).toMatchObject({
    content: { sound: false },
    trigger: { channelId: channels[0].id },
  });
});

test('a dropped socket is reopened, and finds the offer that came meanwhile', async () => {
  await start();
  const dropped = sockets.at(-1);
  dropped.onclose({ code: 1006 });
  await settle();
  expect(sockets.at(-1)).not.toBe(dropped);
  routes['GET /offers'] = () => ({ items: [offer] });
  await admit();
  expect(ringing()).toEqual(['offer.new:o1']);
});

test("with the socket silently dead, a location's reply brings the offer, and the next one a new socket", async () => {
  await start();
  const dead = sockets.at(-1);
  routes['PUT /me/location'] = () => ({ lat: 13, lng: 77, at: now(), offer });
  await locate();
  expect(ringing()).toEqual(['offer.new:o1']);
  wait(MINUTE);
  await locate();
  expect([dead.closed, sockets.at(-1).closed]).toEqual([true, false]);
});

test('one location task is always running, so that the runtime lives, until the agent is switched off', async () => {
  await start();
  const first = await locate();
  expect(first.done).toBe(false);
  wait(MINUTE);
  const second = await locate();
  expect([first.done, second.done]).toEqual([true, false]);
  await hear('queue.changed', { taking_leads: false });
  expect(second.done).toBe(true);
  expect(Location.stopLocationUpdatesAsync).toHaveBeenCalled();
});

test.each([
  ['socket', () => hear('offer.new', offer).then(relay)],
  ['relay', () => relay().then((task) => hear('offer.new', offer).then(() => task))],
])(
  'by %s first and then the other way, it is one notification, and its task lasts as long',
  async (_way, deliver) => {
    await start();
    const task = await deliver();
    // Taking it down and raising it anew would ring twice.
    expect(Notifications.dismissNotificationAsync).not.toHaveBeenCalled();
    expect([...phone.tray.values()]).toMatchObject([{ content: { title: 'Site visit: earn ₹1,19,000' } }]);
    expect([sent('POST /offers/o1/shown').length, task.done]).toEqual([1, false]);
    await hear('offer.expired', { id: 'o1' });
    expect([ringing(), task.done]).toEqual([[], true]);
  },
);

test.each(['accept', 'decline'])(
  '%s on the notification answers once, though the app hears it twice',
  async (answer) => {
    await start();
    const content = { data: JSON.parse(payload()) };
    const fromRelay = { identifier: 'offer.new:o1', content };
    phone.tray.set('offer.new:o1', fromRelay);
    const [[listener]] = Notifications.addNotificationResponseReceivedListener.mock.calls;
    listener({ actionIdentifier: answer, notification: { request: fromRelay } });
    const task = await press(answer);
    expect([sent(`POST /offers/o1/${answer}`).length, ringing(), task.done]).toEqual([1, [], true]);
    expect(Notifications.scheduleNotificationAsync).not.toHaveBeenCalled();

    await relay();
    expect(ringing()).toEqual([]);
  },
);

test('outside the offer hours no location is sent, and the service runs on to send when they begin', async () => {
  routes['GET /me'] = () => ({ offer_hours: { days: [0, 1, 2, 3, 4, 5, 6], from: '09:00', to: '18:00' } });
  await start();
  wait(59 * MINUTE);
  await locate();
  expect(sent('PUT /me/location')).toEqual([]);
  wait(MINUTE);
  await locate();
  expect(sent('PUT /me/location')).toHaveLength(1);
  expect(Location.stopLocationUpdatesAsync).not.toHaveBeenCalled();
});

test.each([
  [16, 'in_background'],
  [40, 'late'],
])(
  'a test offer that comes after %d s is %s, sends no location and is answered locally',
  async (seconds, result) => {
    await start();
    await requestTestOffer();
    await locate();
    wait(seconds * SECOND);
    await hear('offer.new', { ...offer, test: true });
    expect([ringing(), useTestOffer.getState().result]).toEqual([['offer.new:o1'], result]);
    await press('decline');
    expect(ringing()).toEqual([]);
    const writes = requests.map(({ route }) => route).filter((route) => !route.startsWith('GET'));
    expect(writes).toEqual(['POST /me/test-offer', 'DELETE /me/test-offer']);
  },
);

test('a real offer takes the place of a test, and never the other way round', async () => {
  const trial = (id) => ({ ...offer, id, test: true, sent_at: later(offer.sent_at, SECOND) });
  await start();
  for (const arriving of [trial('t1'), offer, trial('t2')]) await hear('offer.new', arriving);
  expect([useOfferSheet.getState().open.offer.id, ringing()]).toEqual(['o1', ['offer.new:o1']]);
});

test('a suspension closes the socket, stops the service and keeps its reason for the screen', async () => {
  routes['POST /auth/refresh'] = () => Promise.reject(new Failure(401, 'SUSPENDED', 'You are suspended'));
  await start();
  sockets.at(-1).onclose({ code: 4401 });
  await sockets.at(-1).onopen();
  await settle();
  expect([useSession.getState().phase, useSuspension.getState().message]).toEqual([
    'signed_out',
    'You are suspended',
  ]);
  expect(sockets.at(-1).closed).toBe(true);
  expect(Location.stopLocationUpdatesAsync).toHaveBeenCalled();
});

// Last, since a runtime that has had a screen is never headless again.
test('once the app has been opened, a location task ends by itself', async () => {
  await start();
  const held = await locate();
  setAppState('active');
  setAppState('background');
  wait(MINUTE);
  expect([(await locate()).done, held.done]).toEqual([true, true]);
});
