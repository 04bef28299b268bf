import { act, render, screen } from '@testing-library/react-native';
import { PaperProvider } from 'react-native-paper';
import { queueSnackbar, showSnackbar } from '../../../stores/snackbar';
import { SnackbarHost } from '../SnackbarHost';

const result = () => showSnackbar('Moved to Booked');
const news = () => queueSnackbar('Booking recorded');
const waitOutOne = () => act(() => jest.advanceTimersByTime(5500));

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test.each([
  ['after', [result, news]],
  ['before', [news, result]],
])('a notice that arrives just %s a result shows once the result has been read', (_when, arrivals) => {
  render(<SnackbarHost />, { wrapper: PaperProvider });
  for (const arrive of arrivals) act(arrive);
  expect(screen.getByText('Moved to Booked')).toBeTruthy();
  expect(screen.queryByText('Booking recorded')).toBeNull();

  waitOutOne();
  expect(screen.getByText('Booking recorded')).toBeTruthy();
  waitOutOne();
  expect(screen.queryByText(/Book/)).toBeNull();
});
