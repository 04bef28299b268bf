import { TextField, type TextFieldProps } from '@mui/material';
import type { ReactElement } from 'react';
import { type Control, type FieldValues, type Path, useController } from 'react-hook-form';
import { useFieldLabel } from '../hooks/useFieldLabel';

type FieldProps<Input extends FieldValues, Output> = Omit<TextFieldProps, 'name' | 'variant'> & {
  control: Control<Input, unknown, Output>;
  name: Path<Input>;
  label: string;
  /** Makes it a drop-down: values, or values with their labels. */
  options?: readonly (string | { value: string; label: string })[];
};

/** A form's field with its error beside it. Its value is always text. */
export function Field<Input extends FieldValues, Output>({
  control,
  name,
  options,
  helperText,
  ...props
}: FieldProps<Input, Output>): ReactElement {
  const {
    field: { ref, value, ...field },
    fieldState,
  } = useController({ control, name });
  const choices = options?.map((option) =>
    typeof option === 'string' ? { value: option, label: option } : option,
  );
  function format(shown: unknown): string {
    // A value that has a label, such as an id, means nothing by itself.
    if (!shown || typeof options?.[0] !== 'object') return String(shown);
    return choices?.find((choice) => choice.value === shown)?.label ?? 'No longer listed';
  }
  useFieldLabel(control, name, { label: props.label, format });
  const hasPlaceholder = Boolean(options) || /date|time|month/.test(props.type ?? '');
  return (
    <TextField
      size="small"
      fullWidth
      {...props}
      {...field}
      value={value ?? ''}
      inputRef={ref}
      error={fieldState.invalid}
      helperText={fieldState.error?.message ?? helperText}
      select={Boolean(options)}
      slotProps={{ select: { native: true }, inputLabel: hasPlaceholder ? { shrink: true } : {} }}
    >
      {choices &&
        [{ value: '', label: '' }, ...choices].map((option) => (
          <option key={option.value} value={option.value}>
            {option.label}
          </option>
        ))}
    </TextField>
  );
}
