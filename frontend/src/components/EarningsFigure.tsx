import { istMonth } from '@rel/domain/rules/ist';
import { rupees } from '@rel/domain/rules/money';
import type { ReactElement } from 'react';
import { useNow, useApiQuery } from '../hooks/useApi';
import { useGoTo } from '../hooks/useGoTo';
import { FigureCard } from './common/FigureCard';

export function EarningsFigure(): ReactElement {
  const { data } = useApiQuery('GET /me/earnings', {}, { offline: true });
  const month = istMonth(useNow());
  // A reply kept from last month: the new one starts at nothing, and a booking would have refreshed it.
  const earnings = data && data.month < month ? { commission: 0, paid: 0 } : data;
  const { navigate } = useGoTo();
  return (
    <FigureCard
      icon="currency-inr"
      label="Earnings"
      value={earnings ? rupees(earnings.commission) : '–'}
      subtitle={earnings ? `This month · ${rupees(earnings.paid)} paid` : 'This month'}
      tone="success"
      onPress={() => navigate('BookingsTab')}
    />
  );
}
