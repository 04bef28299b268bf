import { Checkbox, FormControl, FormControlLabel, FormHelperText } from '@mui/material';
import type { ReactElement } from 'react';
import { type Control, type FieldValues, type Path, useController } from 'react-hook-form';
import { useFieldLabel } from '../hooks/useFieldLabel';

interface CheckboxFieldProps<Input extends FieldValues, Output> {
  control: Control<Input, unknown, Output>;
  name: Path<Input>;
  label: string;
}

/** A form's tick box with its error beside it. */
export function CheckboxField<Input extends FieldValues, Output>({
  label,
  ...named
}: CheckboxFieldProps<Input, Output>): ReactElement {
  const { field, fieldState } = useController(named);
  useFieldLabel(named.control, named.name, { label });
  return (
    <FormControl error={fieldState.invalid}>
      <FormControlLabel
        label={label}
        control={<Checkbox checked={Boolean(field.value)} onChange={field.onChange} />}
      />
      {fieldState.error && <FormHelperText role="alert">{fieldState.error.message}</FormHelperText>}
    </FormControl>
  );
}
