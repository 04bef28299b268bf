import { Button, type ButtonProps, Dialog, DialogContent, DialogTitle } from '@mui/material';
import { useSubmission } from '@rel/domain/client/forms';
import { type ReactElement, type ReactNode, useEffect, useState } from 'react';
import type { Control, DefaultValues, FieldValues } from 'react-hook-form';
import type { z } from 'zod';
import { useSchemaForm } from '../hooks/useSchemaForm';
import { useDialogOpen } from '../services/dialogs';
import { say } from '../services/snacks';
import { Form } from './Form';

interface FormButtonProps<Typed extends FieldValues, Valid> {
  label: string;
  title?: string;
  submitLabel?: string;
  /** Said in the snackbar afterwards. */
  done: string;
  button?: ButtonProps;
  schema: z.ZodType<Valid, Typed>;
  defaults: NoInfer<DefaultValues<Typed>>;
  send(values: NoInfer<Valid>): Promise<unknown>;
  children(control: NoInfer<Control<Typed, unknown, Valid>>): ReactNode;
}

function FormDialog<Typed extends FieldValues, Valid extends FieldValues>(
  props: FormButtonProps<Typed, Valid> & { close(): void },
): ReactElement {
  const { label, title = label, submitLabel = label, done, schema, defaults, send, children, close } = props;
  const form = useSchemaForm(schema, defaults);
  const submission = useSubmission(form, async (values) => {
    await send(values);
    say(done);
    close();
  });
  useEffect(() => {
    useDialogOpen.setState(true, true);
    return () => useDialogOpen.setState(false, true);
  }, []);
  // A stray click or Escape must not cost what was typed.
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
export function FormButton<Typed extends FieldValues, Valid extends FieldValues>(
  props: FormButtonProps<Typed, Valid>,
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
