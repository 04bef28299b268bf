import { screen } from '@testing-library/react-native';
import { answerWith, renderInApp } from '../../testing/render';
import { EarningsFigure } from '../EarningsFigure';

test.each([
  ['2027-01-31T18:20:00Z', '₹70,000', '₹14,700'],
  ['2027-01-31T18:30:00Z', '₹0', '₹0'],
])("at %s, January's earnings show as %s for this month", async (server_time, shown, received) => {
  answerWith({
    'GET /auth/session': () => ({ server_time }),
    'GET /me/earnings': () => ({ month: '2027-01', commission: 70_000, paid: 15_000, received: 14_700 }),
  });
  renderInApp(<EarningsFigure />);
  await screen.findByText(`Earned this month ${received} received this month`, {}, { timeout: 20_000 });
  expect(screen.getByText(shown)).toBeTruthy();
});
