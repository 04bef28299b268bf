import { Stack, Typography } from '@mui/material';
import { istInstant, formatSlot } from '@rel/domain/rules/ist';
import { isNightClock } from '@rel/domain/rules/visits';
import type { ReactElement } from 'react';
import { type Control, useWatch } from 'react-hook-form';
import { z } from 'zod';
import { useNow } from '../hooks/useApi';
import { CheckboxField } from './CheckboxField';
import { Field } from './Field';

const day = z.iso.date('Choose a day');
const clock = z.iso.time({ precision: -1, error: 'Choose a time' });

/** A visit slot as staff type it, in IST whatever the browser's zone. */
export const slotForm = z
  .object({ day, from: clock, to: clock, at_night: z.boolean() })
  .refine(({ from, to }) => to > from, { path: ['to'], error: 'The visit must end after it starts' })
  .refine(({ from, at_night }) => at_night || !isNightClock(from), {
    path: ['at_night'],
    error: 'Tick this, or choose a time in the day',
  })
  .transform((slot) => ({
    visit_slot_start: istInstant(slot.day, slot.from),
    visit_slot_end: istInstant(slot.day, slot.to),
  }));

export const SLOT_DEFAULTS = { day: '', from: '11:00', to: '12:00', at_night: false };

export function SlotFields({
  control,
}: {
  control: Control<z.input<typeof slotForm>, unknown, z.output<typeof slotForm>>;
}): ReactElement {
  const values = useWatch({ control });
  const slot = slotForm.safeParse({ ...values, at_night: true }).data;
  const now = useNow();
  return (
    <>
      <Stack direction={{ xs: 'column', sm: 'row' }} sx={{ gap: 2 }}>
        <Field control={control} name="day" label="Day" type="date" />
        <Field control={control} name="from" label="From (IST)" type="time" />
        <Field control={control} name="to" label="To (IST)" type="time" />
      </Stack>
      {/* A browser set to US English reads 07/01 as 1 July, so the slot is also shown in words. */}
      <Typography role="status" sx={{ fontWeight: 700, minHeight: '1lh' }}>
        {slot && formatSlot(slot, now)}
      </Typography>
      {values.from && isNightClock(values.from) && (
        <CheckboxField
          control={control}
          name="at_night"
          label="This visit is at night, and the buyer wants that"
        />
      )}
    </>
  );
}
