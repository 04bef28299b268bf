import { Alert, AlertTitle, Button, type ButtonProps, Stack } from '@mui/material';
import type { Submission } from '@rel/domain/client/forms';
import type { FormEvent, ReactElement, ReactNode } from 'react';
import { ignoreClicksBriefly } from '../services/clickGuard';
import { BulletList } from './BulletList';
import { ErrorAlert } from './QueryState';

export interface FormProps {
  submission: Submission;
  submitLabel: string;
  submitColor?: ButtonProps['color'];
  /** A colleague's changes that stopped the last save. */
  conflicts?: string[];
  onCancel?: () => void;
  children: ReactNode;
}

function scrollIntoView(element: HTMLElement | null): void {
  element?.scrollIntoView({ block: 'center' });
}

function ConflictAlert({ conflicts }: { conflicts: string[] }): ReactElement {
  return (
    <Alert ref={scrollIntoView} severity="warning">
      <AlertTitle>Not saved yet: someone else changed this meanwhile</AlertTitle>
      <BulletList items={conflicts} />
      What you typed is kept, and the other fields are now up to date. Check them and save again.
    </Alert>
  );
}

export function Form({
  submission,
  submitLabel,
  submitColor,
  conflicts = [],
  onCancel,
  children,
}: FormProps): ReactElement {
  function handle(event: FormEvent): void {
    event.preventDefault();
    // React passes a dialog's events on to a form that the dialog was opened from.
    event.stopPropagation();
    submission.submit();
  }
  return (
    <Stack component="form" noValidate onSubmit={handle} sx={{ gap: 2, pt: 1 }}>
      {children}
      {conflicts.length > 0 && <ConflictAlert conflicts={conflicts} />}
      <ErrorAlert failure={submission.failure} />
      <Stack direction="row" sx={{ gap: 1, justifyContent: 'flex-end' }}>
        {onCancel && <Button onClick={onCancel}>Cancel</Button>}
        <Button
          type="submit"
          variant="contained"
          color={submitColor}
          loading={submission.busy}
          // A double click must not save past a warning that its first half raised.
          onClick={({ currentTarget }) => ignoreClicksBriefly(currentTarget)}
        >
          {submitLabel}
        </Button>
      </Stack>
    </Stack>
  );
}
