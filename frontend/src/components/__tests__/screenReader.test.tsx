import 'react-native-gesture-handler/jestSetup';
import { screen } from '@testing-library/react-native';
import { Sheet } from '../../screens/projects/parts/Sheet';
import { AnswerBar } from '../../screens/queue/offer/AnswerBar';
import { renderInApp } from '../../testing/render';
import { Dialog } from '../common/Dialog';
import { SwitchRow } from '../SwitchRow';

jest.mock('react-native-worklets', () => require('react-native-worklets/src/mock'));
jest.mock('@react-navigation/native', () => ({
  ...jest.requireActual('@react-navigation/native'),
  useIsFocused: () => true,
}));

// The queries accept aria-* props that React Native drops, so these tests name the props that reach a phone.

test('a switch has its name', () => {
  renderInApp(<SwitchRow label="Offer sound" value onChange={jest.fn()} />);
  expect(screen.getByLabelText('Offer sound')).toHaveProp('accessibilityLabel', 'Offer sound');
});

test.each([
  ['dialog', Dialog],
  ['sheet', Sheet],
])('a %s is modal for VoiceOver', (_name, Layer) => {
  renderInApp(<Layer title="Filters" onClose={jest.fn()} />);
  expect(screen.getByLabelText('Filters')).toHaveProp('accessibilityViewIsModal', true);
});

test("an offer's connection trouble is a live region", () => {
  renderInApp(<AnswerBar open={{ offer: {}, answer: 'accept', resending: true }} />);
  expect(screen.getByText(/Poor connection/)).toHaveProp('accessibilityLiveRegion', 'polite');
});
