import type { Totals } from '@rel/domain/api/billing';
import { rupees } from '@rel/domain/rules/money';
import type { ReactElement } from 'react';
import { FigureCard } from './common/FigureCard';
import { Row } from './common/Row';

export function PayoutTotals({ due, paid }: Totals): ReactElement {
  return (
    <Row wrap>
      <FigureCard icon="clock-outline" label="Due" value={rupees(due)} subtitle="Before tax" />
      <FigureCard
        icon="check-circle-outline"
        label="Paid"
        value={rupees(paid)}
        subtitle="Before tax"
        tone="success"
      />
    </Row>
  );
}
