import { Typography } from '@mui/material';
import { reasonGiven } from '@rel/domain/api/bookings';
import type { ReactElement } from 'react';
import { Field } from '../../components/Field';
import { FormButton } from '../../components/FormButton';

interface ReasonProps {
  label: string;
  done: string;
  consequence: string;
  send(body: { reason: string }): Promise<unknown>;
}

export function ReasonButton({ consequence, ...props }: ReasonProps): ReactElement {
  return (
    <FormButton {...props} button={{ color: 'error' }} schema={reasonGiven} defaults={{ reason: '' }}>
      {(control) => (
        <>
          <Typography>{consequence}</Typography>
          <Field
            control={control}
            name="reason"
            label="Reason"
            helperText="The agent reads this"
            multiline
            autoFocus
          />
        </>
      )}
    </FormButton>
  );
}
