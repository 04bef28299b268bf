import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { answerWith, renderInApp } from '../../../testing/render';
import { PinMap, PlaceMap } from '../PinMap';
import { placeLabels } from '../pins';

const mockCamera = { animateToRegion: jest.fn(), animateCamera: jest.fn() };
jest.mock('react-native-maps', () => {
  const { createElement, useImperativeHandle } = require('react');
  function MapView({ ref, ...props }) {
    useImperativeHandle(ref, () => mockCamera);
    return createElement('MapView', props);
  }
  return { __esModule: true, default: MapView, Marker: 'Marker', UrlTile: 'UrlTile' };
});
// What Babel turns a DOM component into. The browser tests run the page itself.
jest.mock('expo/dom/internal', () => ({ WebView: 'DomWebView' }));
jest.mock('../../common/lazyComponent', () => ({
  lazyComponent: () => (props) => require('../MapCanvas').default(props),
}));

const PINS = [
  { id: 'first', lat: 13, lng: 77.6, label: '₹2 L', accessibilityLabel: 'First' },
  { id: 'beside', lat: 13.001, lng: 77.601, label: '₹1 L', accessibilityLabel: 'Beside the first' },
  { id: 'far', lat: 12.8, lng: 77.8, label: '₹90,000', accessibilityLabel: 'Far' },
];
const LOGO = 'data:image/png;base64,c2FtcGxl';
const WHITEFIELD = { name: 'Whitefield', lat: 12.97, lng: 77.75 };

async function show(map, { token, googleKey }) {
  process.env.EXPO_PUBLIC_GOOGLE_MAPS_KEY = googleKey;
  answerWith({
    'GET /config': () => ({ mapbox_token: token, mapbox_logo: LOGO, cities: [{ localities: [WHITEFIELD] }] }),
  });
  renderInApp(map);
  if (token) await screen.findByText('© Mapbox');
}

const only = (type) => screen.UNSAFE_queryByType(type);

test("without a token, pins stand on a plain ground and the phone's own map never mounts", async () => {
  await show(<PinMap label="Map" pins={PINS} />, { token: null, googleKey: 'sample' });
  await waitFor(() =>
    expect(only('DomWebView').props).toMatchObject({ tiles: null, pins: PINS, landmarks: [WHITEFIELD] }),
  );
  expect(only('MapView')).toBeNull();
  expect(screen.queryByText('© Mapbox')).toBeNull();
  expect(screen.queryByLabelText('Mapbox')).toBeNull();
});

test("the webview is Expo's own, which can take props with quotation marks", async () => {
  await show(<PinMap label="Map" pins={PINS} framing='{"sort":"score"}' />, { token: null, googleKey: '' });
  await waitFor(() => expect(only('DomWebView').props.landmarks).toEqual([WHITEFIELD]));
  expect(only('DomWebView').props.dom.useExpoDOMWebView).not.toBe(false);
});

test('without a Google key, Android shows the tiles in a webview and iOS in its map view', async () => {
  await show(<PlaceMap place={WHITEFIELD} />, { token: 'pk.sample', googleKey: '' });
  const tiles =
    Platform.OS === 'android' ? only('DomWebView').props.tiles : only('UrlTile').props.urlTemplate;
  expect(tiles).toBe(
    'https://api.mapbox.com/styles/v1/mapbox/streets-v12/tiles/256/{z}/{x}/{y}@2x?access_token=pk.sample',
  );
  expect(only(Platform.OS === 'android' ? 'MapView' : 'DomWebView')).toBeNull();
  expect(screen.getByLabelText('Mapbox')).toHaveProp('source', { uri: LOGO });
});

test("the map view replaces its maker's map, makes room between labels, and reports taps and moves", async () => {
  const [onChoose, onMove] = [jest.fn(), jest.fn()];
  await show(<PinMap label="Map" pins={PINS} onChoose={onChoose} onMove={onMove} />, {
    token: 'pk.sample',
    googleKey: 'sample',
  });
  const map = only('MapView');
  expect(map.props.mapType).toBe(Platform.OS === 'android' ? 'none' : 'standard');
  expect(only('UrlTile').props.shouldReplaceMapContent).toBe(true);
  expect(map.props.initialRegion.longitude).toBeCloseTo(77.7);

  const labels = () => screen.getAllByText(/₹/).map(({ props }) => props.children);
  fireEvent(map, 'layout', { nativeEvent: { layout: { width: 390 } } });
  expect(labels()).toEqual(['₹2 L', '₹90,000']);
  fireEvent(map, 'regionChangeComplete', {
    latitude: 13,
    longitude: 77.5,
    latitudeDelta: 2 ** -8,
    longitudeDelta: 2 ** -8,
  });
  expect(labels()).toEqual(['₹2 L', '₹1 L', '₹90,000']);
  expect(onMove).toHaveBeenCalledWith({
    south: 13 - 2 ** -9,
    north: 13 + 2 ** -9,
    west: 77.5 - 2 ** -9,
    east: 77.5 + 2 ** -9,
  });

  fireEvent.press(screen.getByLabelText('Far'));
  fireEvent.press(map, { nativeEvent: { action: 'marker-press' } });
  fireEvent.press(map, { nativeEvent: {} });
  expect(onChoose.mock.calls).toEqual([['far'], [null]]);
  expect(mockCamera.animateCamera).toHaveBeenCalledWith({ center: { latitude: 12.8, longitude: 77.8 } });
});

test('a label takes the first of its places that has room', () => {
  const spot = (id, y) => ({ id, label: id, x: 0, y });
  const placed = placeLabels([spot('pin', 0), spot('name', 10), spot('name', 30), spot('name', -30)]);
  expect([...placed.values()]).toEqual([spot('pin', 0), spot('name', 30)]);
});
