import { Checkbox, FormControl, FormControlLabel, FormHelperText } from '@mui/material';
import type { ReactElement } from 'react';
import { type Control, type FieldValues, type Path, useController } from 'react-hook-form';

interface CheckFieldProps<Typed extends FieldValues, Valid> {
  control: Control<Typed, unknown, Valid>;
  name: Path<Typed>;
  label: string;
}

/** A form's tick box with its error beside it. */
export function CheckField<Typed extends FieldValues, Valid>({
  label,
  ...named
}: CheckFieldProps<Typed, Valid>): ReactElement {
  const { field, fieldState } = useController(named);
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
