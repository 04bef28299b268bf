import type { ReactElement, ReactNode } from 'react';
import type { Control, FieldValues } from 'react-hook-form';
import { type EditFormOptions, useEditForm, type Versioned } from '../hooks/useEditForm';
import { showSnackbar } from '../services/snackbar';
import { DialogButton } from './DialogButton';
import { FormDialog } from './FormDialog';

interface EditDialogProps<Entity, Input extends FieldValues, Output> extends EditFormOptions<
  Entity,
  Input,
  Output
> {
  title: string;
  submitLabel?: string;
  /** Left out where `send` reports the result itself. */
  successMessage?: string;
  children(control: NoInfer<Control<Input, unknown, Output>>): ReactNode;
}

/** Edits a record that colleagues may be editing too. */
export function EditDialog<Entity extends Versioned, Input extends FieldValues, Output extends FieldValues>({
  title,
  submitLabel = 'Save',
  successMessage,
  children,
  onClose,
  ...options
}: EditDialogProps<Entity, Input, Output> & { onClose(): void }): ReactElement {
  const { form, submission, conflicts } = useEditForm<Entity, Input, Output>({
    ...options,
    async send(body, base) {
      await options.send(body, base);
      if (successMessage) showSnackbar(successMessage);
      onClose();
    },
  });
  return (
    <FormDialog
      title={title}
      submitLabel={submitLabel}
      submission={submission}
      conflicts={conflicts}
      dirty={form.formState.isDirty}
      onClose={onClose}
    >
      {children(form.control)}
    </FormDialog>
  );
}

export function EditDialogButton<
  Entity extends Versioned,
  Input extends FieldValues,
  Output extends FieldValues,
>({ label = 'Edit', ...dialog }: EditDialogProps<Entity, Input, Output> & { label?: string }): ReactElement {
  return (
    <DialogButton label={label}>{(onClose) => <EditDialog {...dialog} onClose={onClose} />}</DialogButton>
  );
}
