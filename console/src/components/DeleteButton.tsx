import type { ReactElement } from 'react';
import { z } from 'zod';
import { FormDialogButton } from './FormDialogButton';

const NO_FIELDS = z.object({});

export function DeleteButton({
  name,
  warning,
  send,
}: {
  name: string;
  warning: string;
  send(): Promise<unknown>;
}): ReactElement {
  return (
    <FormDialogButton
      label="Delete"
      title={`Delete ${name}?`}
      successMessage="Deleted"
      button={{ color: 'error' }}
      schema={NO_FIELDS}
      defaults={{}}
      send={send}
    >
      {() => warning}
    </FormDialogButton>
  );
}
