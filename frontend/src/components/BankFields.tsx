import type { ReactElement } from 'react';
import type { Control, FieldValues, Path } from 'react-hook-form';
import { ControlledField } from './common/ControlledField';

/** For a form that has `bank_ifsc` and `bank_account`. */
export function BankFields<Typed extends FieldValues, Valid>({
  control,
}: {
  control: Control<Typed, unknown, Valid>;
}): ReactElement {
  return (
    <>
      <ControlledField
        control={control}
        name={'bank_ifsc' as Path<Typed>}
        label="IFSC"
        autoCapitalize="characters"
        autoCorrect={false}
      />
      <ControlledField
        control={control}
        name={'bank_account' as Path<Typed>}
        label="Account number"
        inputMode="numeric"
      />
    </>
  );
}
