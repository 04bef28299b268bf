import 'react-native-gesture-handler/jestSetup';
import { toBuyerCard } from '@rel/domain/rules/buyerCard';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { BackHandler, Share } from 'react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { useSnackbar } from '../../../stores/snackbar';
import { renderInApp } from '../../../testing/render';
import { ShareSheet } from '../detail/ShareSheet';
import { PROJECT } from './sampleProject';

jest.mock('react-native-worklets', () => require('react-native-worklets/src/mock'));

let mockFocused = true;
jest.mock('@react-navigation/native', () => ({
  ...jest.requireActual('@react-navigation/native'),
  useIsFocused: () => mockFocused,
}));

function openSheet({ focused = true } = {}) {
  mockFocused = focused;
  const onClose = jest.fn();
  renderInApp(<ShareSheet card={toBuyerCard(PROJECT, null)} onClose={onClose} />);
  return onClose;
}

const drag = (translationY, velocityY) =>
  act(async () =>
    fireGestureHandler(getByGestureTestId('sheet drag'), [
      { state: State.BEGAN },
      { state: State.ACTIVE, translationY },
      { state: State.END, translationY, velocityY },
    ]),
  );

test("the phone's share sheet gets the buyer's summary and nothing more", async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
  const onClose = openSheet();
  fireEvent.press(screen.getByLabelText('Send'));
  await waitFor(() => expect(onClose).toHaveBeenCalled());
  expect(share.mock.calls[0][0].message.replaceAll('\u00a0', ' ').split('\n')).toEqual([
    'Sample Heights',
    'Whitefield, by Sample Builders',
    '',
    '• 2 BHK, 900 sq ft: ₹80 L – ₹90 L',
    '• 3 BHK, 1,300 sq ft: sold out',
    '',
    'Possession: Dec 2028',
    'RERA number: PRM/KA/RERA/1251/446/PR/190826/008878',
    'Check it at https://rera.karnataka.gov.in',
    'Location: https://www.google.com/maps/search/?api=1&query=12.9698,77.75',
  ]);
});

test('a share that fails says so and stays open for copying', async () => {
  jest.spyOn(Share, 'share').mockRejectedValue(new Error('No app'));
  const onClose = openSheet();
  fireEvent.press(screen.getByLabelText('Send'));
  await waitFor(() => expect(useSnackbar.getState().current.text).toMatch('Copy the text instead'));
  expect(onClose).not.toHaveBeenCalled();
});

test('a long drag, a flick and Back each close a sheet, and a nudge does not', async () => {
  const listen = jest.spyOn(BackHandler, 'addEventListener');
  const onClose = openSheet();
  await drag(40, 100);
  expect(onClose).not.toHaveBeenCalled();
  await drag(200, 0);
  await drag(40, 1500);
  listen.mock.calls.forEach(([, onBack]) => onBack());
  await waitFor(() => expect(onClose).toHaveBeenCalledTimes(3));
});

test('a sheet does not cover the lead that an accepted offer has opened', () => {
  openSheet({ focused: false });
  expect(screen.queryByText('Share with a buyer')).toBeNull();
});
