import { Typography } from '@mui/material';
import { reasonEntry } from '@rel/domain/schemas/fields';
import type { ReactElement } from 'react';
import { Field } from './Field';
import { FormDialogButton } from './FormDialogButton';

interface ReasonDialogButtonProps {
  label: string;
  title?: string;
  /** The action's effect, shown above the field. */
  consequence: string;
  /** Under the field, such as who will read it. */
  hint?: string;
  successMessage: string;
  send(body: { reason: string }): Promise<unknown>;
}

/** A button for a destructive action that asks for a reason first. */
export function ReasonDialogButton({ consequence, hint, ...props }: ReasonDialogButtonProps): ReactElement {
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
          <Field control={control} name="reason" label="Reason" helperText={hint} multiline autoFocus />
        </>
      )}
    </FormDialogButton>
  );
}
