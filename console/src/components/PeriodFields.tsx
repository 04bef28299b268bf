import { Stack, TextField } from '@mui/material';
import type { Period, PeriodQuery } from '@rel/domain/api/reports';
import { day } from '@rel/domain/schemas/fields';
import { type ReactElement, useState } from 'react';
import { useSearchParam } from '../hooks/useListParams';

/** The days that the page's `PeriodFields` hold. */
export function usePeriod(): PeriodQuery {
  const [[from], [to]] = [useSearchParam('from'), useSearchParam('to')];
  return { from: day.safeParse(from).data, to: day.safeParse(to).data };
}

function DayField({
  name,
  label,
  fallback = '',
}: {
  name: keyof Period;
  label: string;
  fallback?: string;
}): ReactElement {
  const [chosen, choose] = useSearchParam(name);
  // A year that is being typed passes through 0002 and 0020.
  const [typed, setTyped] = useState<string | null>(null);
  return (
    <TextField
      type="date"
      size="small"
      label={label}
      value={typed ?? (chosen || fallback)}
      onChange={({ target: { value } }) => {
        setTyped(value);
        if (!value || day.safeParse(value).success) choose(value);
      }}
      onBlur={() => setTyped(null)}
      slotProps={{ inputLabel: { shrink: true } }}
    />
  );
}

/** `shown` is the period that the server chose where the address names none. */
export function PeriodFields({
  shown,
  labels = ['From', 'To'],
}: {
  shown?: Period;
  labels?: [string, string];
}): ReactElement {
  return (
    <Stack direction="row" sx={{ gap: 2, flexWrap: 'wrap' }}>
      <DayField name="from" label={labels[0]} fallback={shown?.from} />
      <DayField name="to" label={labels[1]} fallback={shown?.to} />
    </Stack>
  );
}
