import { Button, type ButtonProps, Dialog, DialogContent, DialogTitle } from '@mui/material';
import { useSubmission } from '@rel/domain/client/forms';
import { type ReactElement, type ReactNode, useEffect, useState } from 'react';
import type { Control, DefaultValues, FieldValues } from 'react-hook-form';
import type { z } from 'zod';
import { useSchemaForm } from '../hooks/useSchemaForm';
import { useDialogOpen } from '../services/dialogs';
import { showSnackbar } from '../services/snackbar';
import { Form } from './Form';

interface FormDialogButtonProps<Input extends FieldValues, Output> {
  label: string;
  title?: string;
  submitLabel?: string;
  /** Shown in the snackbar on success. */
  successMessage: string;
  button?: ButtonProps;
  schema: z.ZodType<Output, Input>;
  defaults: NoInfer<DefaultValues<Input>>;
  send(values: NoInfer<Output>): Promise<unknown>;
  children(control: NoInfer<Control<Input, unknown, Output>>): ReactNode;
}

function FormDialog<Input extends FieldValues, Output extends FieldValues>(
  props: FormDialogButtonProps<Input, Output> & { close(): void },
): ReactElement {
  const {
    label,
    title = label,
    submitLabel = label,
    successMessage,
    schema,
    defaults,
    send,
    children,
    close,
  } = props;
  const form = useSchemaForm(schema, defaults);
  const submission = useSubmission(form, async (values) => {
    await send(values);
    showSnackbar(successMessage);
    close();
  });
  useEffect(() => {
    useDialogOpen.setState(true, true);
    return () => useDialogOpen.setState(false, true);
  }, []);
  // A stray click or Escape must not discard what was typed.
  const { isDirty } = form.formState;
  return (
    <Dialog open fullWidth onClose={isDirty ? undefined : close}>
      <DialogTitle>{title}</DialogTitle>
      <DialogContent>
        <Form
          submission={submission}
          submitLabel={submitLabel}
          submitColor={props.button?.color}
          onCancel={close}
        >
          {children(form.control)}
        </Form>
      </DialogContent>
    </Dialog>
  );
}

/** A button that opens a form in a dialog. With an empty schema it is a confirmation. */
export function FormDialogButton<Input extends FieldValues, Output extends FieldValues>(
  props: FormDialogButtonProps<Input, Output>,
): ReactElement {
  const [open, setOpen] = useState(false);
  return (
    <>
      <Button variant="outlined" size="small" {...props.button} onClick={() => setOpen(true)}>
        {props.label}
      </Button>
      {open && <FormDialog {...props} close={() => setOpen(false)} />}
    </>
  );
}
