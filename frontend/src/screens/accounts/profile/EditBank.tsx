import { useSubmission } from '@rel/domain/client/forms';
import { type Agent, onboardingSchema, oneTimeCode } from '@rel/domain/schemas/agent';
import type { ReactElement } from 'react';
import { z } from 'zod';
import { BankFields } from '../../../components/BankFields';
import { Button } from '../../../components/common/Button';
import { ErrorCard } from '../../../components/common/Callout';
import { ControlledField } from '../../../components/common/ControlledField';
import { Dialog } from '../../../components/common/Dialog';
import { Text } from '../../../components/common/Text';
import { useApiMutation } from '../../../hooks/useApi';
import { useDemoCode } from '../../../hooks/useDemoCode';
import { useSaveProfile } from '../../../hooks/useProfile';
import { useSchemaForm } from '../../../hooks/useSchemaForm';
import { showSnackbar } from '../../../stores/snackbar';

function keptIfEmpty(field: z.ZodType<string, string>): z.ZodType<string | undefined, string> {
  return z
    .string()
    .transform((typed) => typed.trim() || undefined)
    .pipe(field.optional());
}

const { pan, bank_ifsc, bank_account } = onboardingSchema.shape;
const payoutDetails = z
  .object({
    pan: keptIfEmpty(pan),
    bank_ifsc: keptIfEmpty(bank_ifsc),
    bank_account: keptIfEmpty(bank_account),
    code: oneTimeCode,
  })
  .refine((typed) => typed.pan ?? typed.bank_ifsc ?? typed.bank_account, {
    path: ['bank_account'],
    error: 'Fill in what you want to change',
  });

export function EditBank({ me, onClose }: { me: Agent; onClose(): void }): ReactElement {
  const form = useSchemaForm(payoutDetails, { pan: '', bank_ifsc: '', bank_account: '', code: '' });
  const save = useSaveProfile();
  const sms = useApiMutation('POST /auth/otp');
  const demoNote = useDemoCode(me.phone);
  const { submit, busy, failure } = useSubmission(form, async (body) => {
    await save(body);
    showSnackbar('Payout details saved');
    onClose();
  });
  const { control } = form;
  return (
    <Dialog
      title="Change payout details"
      onClose={onClose}
      confirm={{ label: 'Save', onPress: submit, busy, needsNetwork: true }}
    >
      <Text tone="neutral">
        Leave empty what stays the same. Invoices that you already raised keep the old details.
      </Text>
      <BankFields control={control} />
      <ControlledField
        control={control}
        name="pan"
        label="PAN"
        autoCapitalize="characters"
        autoCorrect={false}
      />
      <Button
        mode="outlined"
        label={sms.isSuccess ? 'Resend code' : 'Send code'}
        busy={sms.isPending}
        onPress={() => sms.mutate({ body: { phone: me.phone } })}
      />
      <ControlledField
        control={control}
        name="code"
        label="Code"
        inputMode="numeric"
        autoComplete="one-time-code"
        hint={sms.isSuccess ? (demoNote ?? `Sent to ${me.phone}`) : 'A code by SMS shows that it is you'}
      />
      <ErrorCard failure={failure ?? sms.error} />
    </Dialog>
  );
}
