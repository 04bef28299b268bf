import type { ButtonProps } from '@mui/material';
import { useSubmission } from '@rel/domain/client/forms';
import type { ReactElement, ReactNode } from 'react';
import type { Control, DefaultValues, FieldValues } from 'react-hook-form';
import type { z } from 'zod';
import { useSchemaForm } from '../hooks/useSchemaForm';
import { showSnackbar } from '../services/snackbar';
import { DialogButton } from './DialogButton';
import { FormDialog } from './FormDialog';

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

function SchemaFormDialog<Input extends FieldValues, Output extends FieldValues>(
  props: FormDialogButtonProps<Input, Output> & { onClose(): void },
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
    onClose,
  } = props;
  const form = useSchemaForm(schema, defaults);
  const submission = useSubmission(form, async (values) => {
    await send(values);
    showSnackbar(successMessage);
    onClose();
  });
  return (
    <FormDialog
      title={title}
      submitLabel={submitLabel}
      submitColor={props.button?.color}
      submission={submission}
      dirty={form.formState.isDirty}
      onClose={onClose}
    >
      {children(form.control)}
    </FormDialog>
  );
}

/** A button that opens a form in a dialog. With an empty schema it is a confirmation. */
export function FormDialogButton<Input extends FieldValues, Output extends FieldValues>(
  props: FormDialogButtonProps<Input, Output>,
): ReactElement {
  return (
    <DialogButton label={props.label} button={props.button}>
      {(onClose) => <SchemaFormDialog {...props} onClose={onClose} />}
    </DialogButton>
  );
}
