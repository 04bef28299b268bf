import { conflict } from '@rel/domain/failure';
import { later, MINUTE, SECOND } from '@rel/domain/rules/ist';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { createAudioPlayer, setAudioModeAsync } from 'expo-audio';
import { useKeepAwake } from 'expo-keep-awake';
import { AccessibilityInfo, AppState, Keyboard, Modal, Platform, Vibration } from 'react-native';
import { FullWindowOverlay } from 'react-native-screens';
import { OfferAlertSwitches } from '../../../../components/OfferAlertSwitches';
import { socket } from '../../../../services/api';
import { sampleOffer } from '../../../../services/offers/practice';
import { pushGateway } from '../../../../services/push/gateway';
import { pushScreen } from '../../../../services/pushScreen';
import { beginSession, clearSession } from '../../../../services/session';
import { startServices } from '../../../../services/start';
import { setEarningsHidden } from '../../../../stores/buyerMode';
import { useSnackbar } from '../../../../stores/snackbar';
import { setAppState } from '../../../../testing/phone';
import { answerWith, renderInApp } from '../../../../testing/render';
import { OfferHost } from '../OfferHost';

jest.mock('../../../../services/push/gateway', () => ({
  pushGateway: require('../../../../services/push/scripted').scriptedGateway(),
}));
jest.mock('../../../../services/pushScreen');
jest.mock('expo-keep-awake');
jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));
jest.mock('expo-location', () => ({ hasStartedLocationUpdatesAsync: async () => false }));
jest.mock('expo-audio', () => ({
  setAudioModeAsync: jest.fn(async () => undefined),
  createAudioPlayer: jest.fn(() => ({
    play: jest.fn(),
    pause: jest.fn(),
    remove: jest.fn(),
    release: jest.fn(),
  })),
}));

const ACCEPT = 'POST /offers/o1/accept';
let offer, routes, requests, serial, stopServices;

const pass = (ms) => act(() => jest.advanceTimersByTimeAsync(ms));
const hear = (type, data) => act(async () => socket.emit(type, data));
const sent = (route) => requests.filter((request) => request.route === route);
const press = (name) => fireEvent.press(screen.getByRole('button', { name }));
const sheet = () => screen.queryByText('Site visit offer');
const player = () => createAudioPlayer.mock.results[0].value;
const snackbar = () => (useSnackbar.getState().current ?? useSnackbar.getState().queued)?.text ?? '';
const spoken = () => AccessibilityInfo.announceForAccessibilityWithOptions.mock.calls.map(([text]) => text);
const stamped = () => ({ ...offer, server_time: later(Date.now(), 0) });
const pushed = (tapped) => ({ type: 'offer.new', data: { id: 'o1' }, tapped });

function unreachable() {
  throw new TypeError('Network request failed');
}

function navigation(state) {
  return act(async () => setAppState(state));
}

async function start() {
  stopServices = startServices();
  renderInApp(
    <>
      <OfferAlertSwitches />
      <OfferHost />
    </>,
  );
  await pass(1);
}

async function startWithOffer() {
  await start();
  await hear('offer.new', offer);
  await pass(SECOND);
}

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllMocks();
  AppState.currentState = 'active';
  AccessibilityInfo.isReduceMotionEnabled = async () => true;
  AccessibilityInfo.announceForAccessibilityWithOptions = jest.fn();
  Object.assign(Vibration, { vibrate: jest.fn(), cancel: jest.fn() });
  Keyboard.dismiss = jest.fn();
  beginSession({ access_token: 'a', refresh_token: 'r', agent_id: `agent-${(serial = (serial ?? 0) + 1)}` });
  useSnackbar.setState({ current: null, queued: null });
  offer = { ...sampleOffer(Date.now(), 60), id: 'o1', lead_id: 'l1' };
  routes = {
    'GET /config': () => ({ push_relay: false }),
    'GET /me': () => ({ muted_kinds: [] }),
    'GET /offers': () => ({ items: [] }),
    'GET /offers/o1': stamped,
    'POST /offers/o1/shown': () => null,
    'PUT /me/push-token': () => null,
    [ACCEPT]: () => ({ id: 'l1' }),
  };
  requests = answerWith(routes);
});

afterEach(async () => {
  await act(async () => {
    stopServices();
    setEarningsHidden(false);
  });
  jest.useRealTimers();
});

test('one offer by socket, push and fetch is one sheet that rings once and holds the screen', async () => {
  await startWithOffer();
  routes['GET /offers'] = () => ({ items: [stamped()] });
  pushGateway.fire(pushed(false));
  await hear('ready');
  await hear('offer.new', offer);
  expect(screen.getByRole('timer')).toHaveTextContent('59');
  expect(createAudioPlayer).toHaveBeenCalledTimes(1);
  expect(Vibration.vibrate.mock.calls).toEqual([[expect.any(Array), true]]);
  expect(sent('POST /offers/o1/shown')).toHaveLength(1);
  expect(sent('PUT /me/push-token')).toEqual([]);
  expect(useKeepAwake).toHaveBeenCalled();
  expect(Keyboard.dismiss).toHaveBeenCalled();

  const layer = screen.UNSAFE_getByType(Platform.OS === 'ios' ? FullWindowOverlay : Modal);
  await act(async () => layer.props.onRequestClose?.());
  expect(sheet()).toBeOnTheScreen();

  await hear('offer.withdrawn', { id: 'o1' });
  await hear('ready');
  expect(sheet()).toBeNull();
  for (const step of ['play', 'remove', 'release']) expect(player()[step]).toHaveBeenCalledTimes(1);
  expect(Vibration.cancel).toHaveBeenCalled();
});

test('an offer still shows and vibrates when the phone refuses to play its sound', async () => {
  const refused = createAudioPlayer();
  refused.play.mockImplementation(() => {
    throw new Error('Session activation failed');
  });
  createAudioPlayer.mockReturnValueOnce(refused);
  await startWithOffer();
  expect(refused.play).toHaveBeenCalled();
  expect(sheet()).toBeOnTheScreen();
  expect(Vibration.vibrate).toHaveBeenCalled();
});

test('the chime waits for its audio mode, and stays silent if the offer has ended by then', async () => {
  setAudioModeAsync.mockImplementationOnce(() => new Promise((set) => setTimeout(set, 2 * SECOND)));
  await startWithOffer();
  await hear('offer.withdrawn', { id: 'o1' });
  await pass(2 * SECOND);
  expect(player().play).not.toHaveBeenCalled();
});

test('a screen reader hears the offer, then 30 and 10 seconds; with no server it ends at zero', async () => {
  await startWithOffer();
  routes['GET /offers/o1'] = unreachable;
  for (let second = 0; second < 60; second++) await pass(SECOND);
  expect(spoken()).toEqual([
    'Earn about ₹1,19,000. Sample Heights, Whitefield. 18 minutes away. Tomorrow, 11 am – 12 pm. Allow about 30 min at that hour. 60 seconds to answer',
    '30 seconds left',
    '10 seconds left',
  ]);
  expect([sheet(), snackbar()]).toEqual([null, 'Time ran out on that offer']);
});

test('an offer that spent 8 s on its way is set right once shown', async () => {
  await start();
  await pass(8 * SECOND);
  await hear('offer.new', offer);
  expect(screen.getByRole('timer')).toHaveTextContent('52');
});

test('with sound and vibration off it is silent, also after a restart', async () => {
  await start();
  for (const name of ['Offer sound', 'Offer vibration'])
    fireEvent(screen.getByLabelText(name), 'valueChange', false);
  await pass(1);
  screen.unmount();
  stopServices();
  await startWithOffer();
  expect(sheet()).toBeOnTheScreen();
  expect(createAudioPlayer).not.toHaveBeenCalled();
  expect(Vibration.vibrate).not.toHaveBeenCalled();
});

test('in the background an offer is a notification until it ends, and its ending waits', async () => {
  await start();
  await navigation('background');
  await hear('offer.new', offer);
  expect([...pushGateway.tray.keys()]).toEqual(['offer.new:o1']);
  expect(createAudioPlayer).not.toHaveBeenCalled();
  expect(sent('POST /offers/o1/shown').map(({ body }) => body)).toEqual([{ how: 'notification' }]);
  await hear('offer.expired', { id: 'o1' });
  expect([pushGateway.tray.size, snackbar()]).toEqual([0, '']);
  await navigation('active');
  expect(snackbar()).toBe('Time ran out on that offer');
});

test.each([
  ['active', ['notice.new:n1']],
  ['background', ['offer.new:o1', 'notice.new:n1']],
])('a start that is %s leaves %j of what a killed app left in the tray', async (state, keys) => {
  for (const key of ['offer.new:ended', 'offer.new:o1', 'notice.new:n1']) pushGateway.tray.set(key, null);
  routes['GET /offers'] = () => ({ items: [stamped()] });
  AppState.currentState = state;
  await start();
  await hear('ready');
  await pass(1);
  expect([...pushGateway.tray.keys()]).toEqual(keys);
});

test('a tap that starts the app opens the sheet, deaf at first, and the device is registered', async () => {
  routes['GET /config'] = () => ({ push_relay: true });
  pushGateway.fire(pushed(true));
  await start();
  press('Accept');
  await pass(SECOND);
  expect(sent(ACCEPT)).toEqual([]);
  expect(sent('PUT /me/push-token')).toHaveLength(1);
  press('Accept');
  press('Accept');
  await pass(1);
  expect(sent(ACCEPT)).toHaveLength(1);
  expect(pushScreen.mock.calls).toEqual([['LeadDetail', { id: 'l1' }]]);
});

test('a tap that comes too late says what became of the offer', async () => {
  offer.state = 'withdrawn';
  pushGateway.fire(pushed(true));
  await start();
  expect([sheet(), snackbar()]).toEqual([null, 'Offer withdrawn']);
});

test('an accept that gets no reply in 3 s is sent again', async () => {
  await startWithOffer();
  routes[ACCEPT] = ({ signal }) => new Promise((_, fail) => signal.addEventListener('abort', fail));
  press('Accept');
  await pass(3 * SECOND);
  expect(screen.getByText(/Sending your accept again/)).toBeOnTheScreen();
  routes[ACCEPT] = () => ({ id: 'l1' });
  await pass(SECOND);
  expect(snackbar()).toBe('Lead locked to you');
});

test.each([
  ['Lead locked to you', () => ({ id: 'l1' })],
  ['Offer expired', () => Promise.reject(conflict('OFFER_EXPIRED', 'Offer expired'))],
])('an accept cut off past the deadline claims nothing, then ends in "%s"', async (ending, reply) => {
  await startWithOffer();
  routes[ACCEPT] = routes['GET /offers/o1'] = unreachable;
  press('Accept');
  await pass(MINUTE);
  expect([sheet(), snackbar()]).toEqual([null, expect.stringContaining('No reply yet')]);
  routes[ACCEPT] = reply;
  await pass(3 * SECOND);
  expect(snackbar()).toBe(ending);
  expect(pushScreen).not.toHaveBeenCalled();
});

test('a decline with no connection frees the screen and goes out later, but not after sign-out', async () => {
  await startWithOffer();
  routes['POST /offers/o1/decline'] = unreachable;
  press('Decline');
  await pass(SECOND);
  await hear('offer.new', offer);
  expect(sheet()).toBeNull();
  const tries = sent('POST /offers/o1/decline').length;
  expect(tries).toBeGreaterThan(1);
  await act(clearSession);
  await pass(MINUTE);
  expect(sent('POST /offers/o1/decline')).toHaveLength(tries);
});

test('the next offer shows how the last one ended, since it covers the snackbar', async () => {
  await startWithOffer();
  routes['GET /offers/o2'] = routes['POST /offers/o2/shown'] = unreachable;
  press('Accept');
  await pass(1);
  await hear('offer.new', { ...offer, id: 'o2' });
  expect(screen.getByText('Your last offer: Lead locked to you')).toBeOnTheScreen();
});

test.each([
  [[], ['notice.new:n2', 'message.new:l1']],
  [['chat'], ['notice.new:n2']],
])("with %j muted, notices and buyers' messages raise %j in the background", async (muted_kinds, keys) => {
  routes['GET /me'] = () => ({ muted_kinds });
  await start();
  await hear('notice.new', { id: 'n1', title: 'Seen in the app', muted: false });
  await hear('message.new', { lead_id: 'l0', sender: 'buyer' });
  await navigation('background');
  await hear('notice.new', { id: 'n2', title: 'Rings', muted: false });
  await hear('notice.new', { id: 'n3', title: 'Muted', muted: true });
  await hear('message.new', { lead_id: 'l1', sender: 'buyer' });
  await hear('message.new', { lead_id: 'l2', sender: 'agent' });
  expect([...pushGateway.tray.keys()]).toEqual(keys);
  expect(snackbar()).toBe('Seen in the app');
  pushGateway.fire({ type: 'message.new', data: { id: 'l1' }, tapped: true });
  expect(pushScreen).toHaveBeenCalledWith('Chat', { id: 'l1' });
});

test('shown to a buyer, the earning is neither seen, spoken nor in the tray until it is asked for', async () => {
  setEarningsHidden(true);
  await startWithOffer();
  await navigation('background');
  expect(JSON.stringify([spoken(), [...pushGateway.tray.values()]])).not.toMatch(/₹|earn/i);
  expect(pushGateway.tray.get('offer.new:o1').title).toBe('Site visit offer');
  await navigation('active');
  expect(screen.queryByText(/1,19,000|commission/)).toBeNull();
  press('Show earning');
  expect(screen.getByText('₹1,19,000')).toBeOnTheScreen();
});

test('swiped away, the app still rings for an offer, and its sheet is there when the app is reopened', async () => {
  await start();
  await navigation('background');
  screen.unmount();
  await hear('offer.new', offer);
  expect([...pushGateway.tray.keys()]).toEqual(['offer.new:o1']);
  await navigation('active');
  renderInApp(<OfferHost />);
  await pass(1);
  expect([sheet() !== null, pushGateway.tray.size]).toEqual([true, 0]);
  expect(sent('POST /offers/o1/shown').map(({ body }) => body.how)).toEqual(['notification', 'sheet']);
});
