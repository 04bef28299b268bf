import type { Failure } from '@rel/domain/failure';
import type { ReactElement } from 'react';
import { Button } from '../../../components/common/Button';
import { ErrorCard } from '../../../components/common/Callout';
import { TextField, type TextFieldProps } from '../../../components/common/TextField';

type SingleFieldFormProps = TextFieldProps & {
  submitLabel: string;
  onSubmit(): void;
  call: { error: Failure | null; isPending: boolean };
};

/**
 * One field and its button. The server alone checks it, which keeps the phone-number rules out of the
 * first load.
 */
export function SingleFieldForm({
  submitLabel,
  onSubmit,
  call: { error, isPending },
  ...box
}: SingleFieldFormProps): ReactElement {
  const inline = error?.details[0]?.message;
  return (
    <>
      <TextField {...box} error={inline} onSubmitEditing={isPending ? undefined : onSubmit} />
      {!inline && <ErrorCard failure={error} onRetry={error?.retryable ? onSubmit : undefined} />}
      <Button label={submitLabel} busy={isPending} onPress={onSubmit} />
    </>
  );
}
