import { rupees } from '@rel/domain/money';
import type { ReactElement } from 'react';
import { useReply } from '../hooks/useApi';
import { useGoTo } from '../hooks/useGoTo';
import { FigureCard } from './common/FigureCard';

export function EarningsFigure(): ReactElement {
  const { data } = useReply('GET /me/earnings', {}, { offline: true });
  const { navigate } = useGoTo();
  return (
    <FigureCard
      icon="currency-inr"
      label="Earnings"
      value={data ? rupees(data.commission) : '–'}
      subtitle={data ? `This month · ${rupees(data.paid)} paid` : 'This month'}
      tone="success"
      onPress={() => navigate('BookingsTab')}
    />
  );
}
