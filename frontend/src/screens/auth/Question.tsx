import type { Failure } from '@rel/domain/failure';
import type { ReactElement } from 'react';
import { Action } from '../../components/common/Action';
import { FailureCard } from '../../components/common/Callout';
import { TextBox, type TextBoxProps } from '../../components/common/TextBox';

type QuestionProps = TextBoxProps & {
  submitLabel: string;
  onSubmit(): void;
  call: { error: Failure | null; isPending: boolean };
};

/** One field and its button. The server alone checks it, which keeps the phone-number rules out of the first load. */
export function Question({
  submitLabel,
  onSubmit,
  call: { error, isPending },
  ...box
}: QuestionProps): ReactElement {
  const inline = error?.details[0]?.message;
  return (
    <>
      <TextBox {...box} error={inline} onSubmitEditing={isPending ? undefined : onSubmit} />
      {!inline && <FailureCard failure={error} onRetry={error?.retryable ? onSubmit : undefined} />}
      <Action label={submitLabel} busy={isPending} onPress={onSubmit} />
    </>
  );
}
