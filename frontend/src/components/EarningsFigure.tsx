import { istMonth } from '@rel/domain/rules/ist';
import { rupees } from '@rel/domain/rules/money';
import type { ReactElement } from 'react';
import { useNow, useApiQuery } from '../hooks/useApi';
import { useAppNavigation } from '../hooks/useAppNavigation';
import { useEarningsHidden } from '../stores/buyerMode';
import { FigureCard } from './common/FigureCard';

export function EarningsFigure(): ReactElement | null {
  const { data } = useApiQuery('GET /me/earnings', {}, { offline: true });
  const month = istMonth(useNow());
  // A cached reply from last month means zero: a booking or payout in this month would have refetched it.
  const earnings = data && data.month < month ? { commission: 0, received: 0 } : data;
  const { navigate } = useAppNavigation();
  if (useEarningsHidden()) return null;
  return (
    <FigureCard
      icon="currency-inr"
      label="Earnings"
      value={earnings ? rupees(earnings.commission) : '–'}
      subtitle={
        earnings ? `Earned this month\n${rupees(earnings.received)} received this month` : 'Earned this month'
      }
      tone="success"
      onPress={() => navigate('BookingsTab')}
    />
  );
}
