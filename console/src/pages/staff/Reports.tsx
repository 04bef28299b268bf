import { Button, LinearProgress, Typography } from '@mui/material';
import type { Funnel, UntakenVisits } from '@rel/domain/api/reports';
import { MINUTE } from '@rel/domain/rules/ist';
import { groupDigits } from '@rel/domain/rules/money';
import { formatShare, FUNNEL_LABELS, FUNNEL_STEPS, type FunnelStep } from '@rel/domain/rules/reports';
import { lazy, type ReactElement, Suspense, useState } from 'react';
import { DataTable, type DataTableProps } from '../../components/DataTable';
import { Section } from '../../components/Page';
import { PageLink } from '../../components/PageLink';
import { PeriodFields, usePeriod } from '../../components/PeriodFields';
import { QueryState } from '../../components/QueryState';
import { useApiQuery } from '../../hooks/useApi';

// No other page needs the chart library.
const FunnelBars = lazy(async () => ({ default: (await import('./FunnelBars')).FunnelBars }));

const READ_OPTIONS = { keepPrevious: true, staleTime: MINUTE, refetchInterval: 5 * MINUTE };
const FIRST_ROWS = 10;
const WEEKDAYS = ['Mon', 'Tue', 'Wed', 'Thu', 'Fri', 'Sat', 'Sun'];

function FoldedTable<Row extends object>({
  rows,
  ...table
}: DataTableProps<Row> & { rows: Row[] }): ReactElement {
  const [unfolded, setUnfolded] = useState(false);
  return (
    <>
      <DataTable {...table} rows={unfolded ? rows : rows.slice(0, FIRST_ROWS)} />
      {rows.length > FIRST_ROWS && (
        <Button onClick={() => setUnfolded(!unfolded)} sx={{ alignSelf: 'center' }}>
          {unfolded ? 'Show fewer' : `Show all ${groupDigits(rows.length)}`}
        </Button>
      )}
    </>
  );
}

function stepColumns<Step extends FunnelStep>(
  steps: readonly Step[],
): Record<string, (row: Record<Step, number>) => string> {
  return Object.fromEntries(
    steps.map((step) => [FUNNEL_LABELS[step], (row: Record<Step, number>) => groupDigits(row[step])]),
  );
}

function FunnelReport({ total, by_source, by_project }: Funnel): ReactElement {
  if (!total.enquiries) return <Typography color="textSecondary">No enquiry came in this period.</Typography>;
  return (
    <>
      <Suspense fallback={<LinearProgress aria-label="Loading" />}>
        <FunnelBars total={total} />
      </Suspense>
      <FoldedTable<Funnel['by_source'][number]>
        label="Funnel by source"
        rows={by_source}
        empty="No enquiry came in this period."
        columns={{
          Source: ({ source }) => source,
          ...stepColumns(FUNNEL_STEPS),
          Conversion: (row) => formatShare(row.bookings, row.enquiries),
        }}
      />
      <FoldedTable<Funnel['by_project'][number]>
        label="Funnel by project"
        rows={by_project}
        empty="No visit has been booked for these enquiries."
        columns={{
          Project: ({ id, name }) => <PageLink to={`/projects/${id}`}>{name}</PageLink>,
          ...stepColumns(FUNNEL_STEPS.filter((step) => step !== 'enquiries' && step !== 'qualified')),
          Conversion: (row) => formatShare(row.bookings, row.visits_booked),
        }}
      />
    </>
  );
}

function UntakenReport({ localities }: UntakenVisits): ReactElement {
  type Row = (typeof localities)[number];
  const weekdays = WEEKDAYS.map((name, index) => [name, ({ by_weekday }: Row) => by_weekday[index] || '–']);
  return (
    <FoldedTable<Row>
      label="Untaken visits by locality and weekday"
      rows={localities}
      empty="No visit's time came without an agent in this period."
      columns={{
        Locality: ({ locality, city }) => `${locality}, ${city}`,
        ...Object.fromEntries(weekdays),
        Total: ({ total }) => <strong>{groupDigits(total)}</strong>,
      }}
    />
  );
}

export function Reports(): ReactElement {
  const input = { query: usePeriod() };
  const funnel = useApiQuery('GET /ops/reports/funnel', input, READ_OPTIONS);
  const untaken = useApiQuery('GET /ops/reports/untaken-visits', input, READ_OPTIONS);
  return (
    <>
      <Section title="Funnel" actions={<PeriodFields shown={funnel.data} />}>
        <Typography variant="body2" color="textSecondary">
          The enquiries of these days, and what has come of them so far. Agents' own clients are left out.
        </Typography>
        <QueryState query={funnel}>{(report) => <FunnelReport {...report} />}</QueryState>
      </Section>
      <Section title="Visits that no agent took">
        <QueryState query={untaken}>{(report) => <UntakenReport {...report} />}</QueryState>
      </Section>
    </>
  );
}
