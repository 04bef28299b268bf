import type { ReactElement } from 'react';
import type { Control, FieldValues, Path } from 'react-hook-form';
import { Field } from './common/Field';

/** For a form that has `bank_ifsc` and `bank_account`. */
export function BankFields<Typed extends FieldValues, Valid>({
  control,
}: {
  control: Control<Typed, unknown, Valid>;
}): ReactElement {
  return (
    <>
      <Field
        control={control}
        name={'bank_ifsc' as Path<Typed>}
        label="IFSC"
        autoCapitalize="characters"
        autoCorrect={false}
      />
      <Field
        control={control}
        name={'bank_account' as Path<Typed>}
        label="Account number"
        inputMode="numeric"
      />
    </>
  );
}
