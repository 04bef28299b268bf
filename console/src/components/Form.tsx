import { Button, type ButtonProps, Stack } from '@mui/material';
import type { Submission } from '@rel/domain/client/forms';
import type { FormEvent, ReactElement, ReactNode } from 'react';
import { ErrorAlert } from './QueryState';

interface FormProps {
  submission: Submission;
  submitLabel: string;
  submitColor?: ButtonProps['color'];
  onCancel?: () => void;
  children: ReactNode;
}

export function Form({ submission, submitLabel, submitColor, onCancel, children }: FormProps): ReactElement {
  function handle(event: FormEvent): void {
    event.preventDefault();
    // React passes a dialog's events on to a form that the dialog was opened from.
    event.stopPropagation();
    submission.submit();
  }
  return (
    <Stack component="form" noValidate onSubmit={handle} sx={{ gap: 2, pt: 1 }}>
      {children}
      <ErrorAlert failure={submission.failure} />
      <Stack direction="row" sx={{ gap: 1, justifyContent: 'flex-end' }}>
        {onCancel && <Button onClick={onCancel}>Cancel</Button>}
        <Button type="submit" variant="contained" color={submitColor} loading={submission.busy}>
          {submitLabel}
        </Button>
      </Stack>
    </Stack>
  );
}
