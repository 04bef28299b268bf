import { useSubmission } from '@rel/domain/client/forms';
import type { Failure } from '@rel/domain/failure';
import { hiddenPhonesWarning } from '@rel/domain/rules/hiddenPhones';
import { parseRupees, rupees, rupeesShort } from '@rel/domain/rules/money';
import { optionalText } from '@rel/domain/schemas/fields';
import { typedHomePrice } from '@rel/domain/schemas/lead';
import { type ReactElement, useState } from 'react';
import { z } from 'zod';
import { Callout, ErrorCard } from '../../../components/common/Callout';
import { ControlledField } from '../../../components/common/ControlledField';
import { Dialog } from '../../../components/common/Dialog';
import { useApiMutation } from '../../../hooks/useApi';
import { useSchemaForm } from '../../../hooks/useSchemaForm';
import { showSnackbar } from '../../../stores/snackbar';
import { blockTaps } from '../../../stores/tapShield';
import type { ActionProps } from './ActionButton';

const bookingForm = z.object({ unit_value: typedHomePrice, unit_number: optionalText(30) });

export function BookedDialog({ lead, onClose }: ActionProps): ReactElement {
  const move = useApiMutation('POST /leads/{id}/stage');
  const form = useSchemaForm(bookingForm, { unit_value: '', unit_number: '' });
  const [unusual, setUnusual] = useState<{ value: number; message: string }>();
  const value = parseRupees(form.watch('unit_value'));
  const doubt = unusual?.value === value ? unusual : undefined;

  const { submit, busy, failure } = useSubmission(form, (unit) => {
    const body = { ...unit, stage: 'booked', confirm_value: unit.unit_value === unusual?.value } as const;
    return move.mutateAsync({ params: { id: lead.id }, body }).then(
      () => {
        showSnackbar('Moved to Booked');
        onClose();
      },
      (refusal: Failure) => {
        if (refusal.code !== 'UNUSUAL_VALUE') throw refusal;
        // The second half of a double tap must not answer the question.
        blockTaps();
        setUnusual({ value: unit.unit_value, message: refusal.message });
      },
    );
  });

  return (
    <Dialog
      title="Mark booked?"
      onClose={onClose}
      confirm={{ label: doubt ? 'It is right' : 'Confirm', onPress: submit, busy, needsNetwork: true }}
    >
      <ControlledField
        control={form.control}
        name="unit_value"
        label="Unit value"
        hint={value ? `${rupees(value)} (${rupeesShort(value)})` : 'Such as 85 L or 1.25 Cr'}
      />
      {doubt && <Callout tone="error" icon="alert-outline" text={doubt.message} />}
      <ControlledField
        control={form.control}
        name="unit_number"
        label="Unit number (optional)"
        hint="Such as A-1203"
        warning={hiddenPhonesWarning(form.watch('unit_number'))}
        autoCapitalize="characters"
      />
      <ErrorCard failure={failure} />
    </Dialog>
  );
}
