import { Stack, Typography } from '@mui/material';
import { istInstant, formatSlot } from '@rel/domain/rules/ist';
import type { ReactElement } from 'react';
import { type Control, useWatch } from 'react-hook-form';
import { z } from 'zod';
import { useNow } from '../hooks/useApi';
import { Field } from './Field';

const day = z.iso.date('Choose a day');
const clock = z.iso.time({ precision: -1, error: 'Choose a time' });

/** A visit slot as staff type it, in IST whatever the browser's zone. */
export const slotForm = z
  .object({ day, from: clock, to: clock })
  .refine(({ from, to }) => to > from, { path: ['to'], error: 'The visit must end after it starts' })
  .transform((slot) => ({
    visit_slot_start: istInstant(slot.day, slot.from),
    visit_slot_end: istInstant(slot.day, slot.to),
  }));

export const SLOT_DEFAULTS = { day: '', from: '11:00', to: '12:00' };

export function SlotFields({
  control,
}: {
  control: Control<z.input<typeof slotForm>, unknown, z.output<typeof slotForm>>;
}): ReactElement {
  const slot = slotForm.safeParse(useWatch({ control })).data;
  const now = useNow();
  return (
    <>
      {' '}
      <Stack direction={{ xs: 'column', sm: 'row' }} sx={{ gap: 2 }}>
        <Field control={control} name="day" label="Day" type="date" />
        <Field control={control} name="from" label="From (IST)" type="time" />
        <Field control={control} name="to" label="To (IST)" type="time" />
      </Stack>
      {/* A browser set to US English reads 07/01 as 1 July, so the slot is also shown in words. */}
      <Typography role="status" sx={{ fontWeight: 700, minHeight: '1lh' }}>
        {slot && formatSlot(slot, now)}
      </Typography>
    </>
  );
}
