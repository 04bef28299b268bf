import type { ReactElement } from 'react';
import { type Control, type FieldValues, type Path, useController } from 'react-hook-form';
import { TextBox, type TextBoxProps } from './TextBox';

type FieldProps<Typed extends FieldValues, Valid> = TextBoxProps & {
  control: Control<Typed, unknown, Valid>;
  name: Path<Typed>;
};

/** A text box that belongs to a form. */
export function Field<Typed extends FieldValues, Valid>({
  control,
  name,
  ...box
}: FieldProps<Typed, Valid>): ReactElement {
  const { field, fieldState } = useController({ control, name });
  return (
    <TextBox
      ref={field.ref}
      value={field.value ?? ''}
      onChangeText={field.onChange}
      onBlur={field.onBlur}
      error={fieldState.error?.message}
      {...box}
    />
  );
}
