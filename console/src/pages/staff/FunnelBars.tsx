import { BarChart } from '@mui/x-charts/BarChart';
import type { Funnel } from '@rel/domain/api/reports';
import { groupDigits } from '@rel/domain/rules/money';
import { formatShare, FUNNEL_LABELS, FUNNEL_STEPS } from '@rel/domain/rules/reports';
import type { ReactElement } from 'react';
import { usePalette } from '../../hooks/usePalette';

/** Room beyond the longest bar for its label. */
const AXIS_SLACK = 1.25;

export function FunnelBars({ total }: Pick<Funnel, 'total'>): ReactElement {
  const { primary, success } = usePalette();
  const labels = FUNNEL_STEPS.map((step) => FUNNEL_LABELS[step]);
  const counts = FUNNEL_STEPS.map((step) => total[step]);
  const colors = FUNNEL_STEPS.map((step) => (step === 'bookings' ? success : primary));
  return (
    <BarChart
      layout="horizontal"
      height={300}
      borderRadius={6}
      skipAnimation
      yAxis={[
        {
          data: labels,
          width: 110,
          disableLine: true,
          disableTicks: true,
          colorMap: { type: 'ordinal', colors },
        },
      ]}
      xAxis={[{ position: 'none', max: Math.max(...counts) * AXIS_SLACK }]}
      series={[
        {
          data: counts,
          barLabelPlacement: 'outside',
          barLabel: ({ value, dataIndex }) =>
            `${groupDigits(value ?? 0)}${dataIndex ? ` (${formatShare(value ?? 0, total.enquiries)})` : ''}`,
        },
      ]}
      slotProps={{ tooltip: { trigger: 'none' } }}
    />
  );
}
