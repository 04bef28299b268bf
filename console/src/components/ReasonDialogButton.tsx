import { Typography } from '@mui/material';
import { reasonEntry } from '@rel/domain/schemas/fields';
import type { ReactElement } from 'react';
import { Watch } from 'react-hook-form';
import { Field } from './Field';
import { FormDialogButton } from './FormDialogButton';
import { HiddenPhonesWarning } from './HiddenPhonesWarning';

interface ReasonDialogButtonProps {
  label: string;
  title?: string;
  /** The action's effect, shown above the field. */
  consequence: string;
  /** The server hides phone numbers in a reason that an agent reads. */
  shownToAgent?: boolean;
  successMessage: string;
  send(body: { reason: string }): Promise<unknown>;
}

/** A button for a destructive action that asks for a reason first. */
export function ReasonDialogButton({
  consequence,
  shownToAgent,
  ...props
}: ReasonDialogButtonProps): ReactElement {
  return (
    <FormDialogButton
      {...props}
      button={{ color: 'error', variant: 'text' }}
      schema={reasonEntry}
      defaults={{ reason: '' }}
    >
      {(control) => (
        <>
          <Typography variant="body2">{consequence}</Typography>
          <Field
            control={control}
            name="reason"
            label="Reason"
            helperText={shownToAgent && 'The agent reads this'}
            multiline
            autoFocus
          />
          {shownToAgent && (
            <Watch control={control} name="reason" render={(text) => <HiddenPhonesWarning text={text} />} />
          )}
        </>
      )}
    </FormDialogButton>
  );
}
