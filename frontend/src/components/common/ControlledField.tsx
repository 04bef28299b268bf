import type { ReactElement } from 'react';
import { type Control, type FieldValues, type Path, useController } from 'react-hook-form';
import { TextField, type TextFieldProps } from './TextField';

type ControlledFieldProps<Typed extends FieldValues, Valid> = TextFieldProps & {
  control: Control<Typed, unknown, Valid>;
  name: Path<Typed>;
};

/** A text box that belongs to a form. */
export function ControlledField<Typed extends FieldValues, Valid>({
  control,
  name,
  ...box
}: ControlledFieldProps<Typed, Valid>): ReactElement {
  const { field, fieldState } = useController({ control, name });
  return (
    <TextField
      ref={field.ref}
      value={field.value ?? ''}
      onChangeText={field.onChange}
      onBlur={field.onBlur}
      error={fieldState.error?.message}
      {...box}
    />
  );
}
