import { Typography } from '@mui/material';
import { reasonEntry } from '@rel/domain/schemas/fields';
import type { ReactElement } from 'react';
import { Field } from './Field';
import { FormButton } from './FormButton';

interface ReasonButtonProps {
  label: string;
  title?: string;
  /** What will follow, said before it is done. */
  consequence: string;
  /** Under the field, such as who will read it. */
  hint?: string;
  done: string;
  send(body: { reason: string }): Promise<unknown>;
}

/** A step that costs someone their work, so it needs a reason. */
export function ReasonButton({ consequence, hint, ...props }: ReasonButtonProps): ReactElement {
  return (
    <FormButton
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
    </FormButton>
  );
}
