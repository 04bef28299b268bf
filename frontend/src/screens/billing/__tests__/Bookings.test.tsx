import { act, screen } from '@testing-library/react-native';
import { EarningsFigure } from '../../../components/EarningsFigure';
import { setEarningsHidden } from '../../../stores/buyerMode';
import { answerWith, renderInApp } from '../../../testing/render';
import Bookings from '../Bookings';

const BOOKING = {
  id: 'sample',
  stage: 'booked',
  unit_value: 5_000_000,
  commission_pct: 2,
  commission: 70_000,
  booked_at: '2027-01-11T06:00:00Z',
  buyer: { first_name: 'Sample', masked_ref: 'B-1' },
  project: { name: 'Sample Heights' },
  invoices: [],
};

test('no amount shows while the phone is being shown to a buyer', async () => {
  answerWith({
    'GET /auth/session': () => ({ server_time: BOOKING.booked_at }),
    'GET /me/earnings': () => ({ month: '2027-01', commission: 70_000, paid: 0, received: 0 }),
    'GET /bookings': () => ({ items: [BOOKING], next_cursor: null, totals: { due: 70_000, paid: 0 } }),
  });
  renderInApp(
    <>
      <EarningsFigure />
      <Bookings />
    </>,
  );
  await screen.findByText('Statement', {}, { timeout: 20_000 });
  await screen.findByText(/received this month/);
  act(() => setEarningsHidden(true));
  expect(screen.queryAllByText(/₹/)).toEqual([]);
  expect(screen.getByText('Hidden for now')).toBeTruthy();
});
