import type { ReactElement } from 'react';
import { z } from 'zod';
import { FormButton } from '../../components/FormButton';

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
    <FormButton
      label="Delete"
      title={`Delete ${name}?`}
      done="Deleted"
      button={{ color: 'error' }}
      schema={NO_FIELDS}
      defaults={{}}
      send={send}
    >
      {() => warning}
    </FormButton>
  );
}
