import { Box, Button, FormHelperText, Stack } from '@mui/material';
import { toConfigurationType } from '@rel/domain/rules/configurations';
import { groupDigits } from '@rel/domain/rules/money';
import { readArea } from '@rel/domain/rules/spellings';
import type { ReactElement } from 'react';
import { useFieldArray, useFormState, useWatch } from 'react-hook-form';
import { CheckboxField } from '../../components/CheckboxField';
import { Field } from '../../components/Field';
import { EMPTY_CONFIGURATION, type FormControl } from './projectValues';

export const twoColumns = { display: 'grid', gap: 2, gridTemplateColumns: { sm: '1fr 1fr' } };

/** The two fields that are read rather than stored as typed. Each says how, unless that is plain. */
function ReadFields({ control, index }: { control: FormControl; index: number }): ReactElement {
  const names = [`configurations.${index}.label`, `configurations.${index}.carpet_sqft`] as const;
  const [label = '', area = ''] = useWatch({ control, name: names });
  const [type, sqft] = [toConfigurationType(label), readArea(area)];
  return (
    <>
      <Field
        control={control}
        name={names[0]}
        label="Type"
        placeholder="3 BHK + 2 Toilet, Villa, Plot"
        helperText={type && type !== label.trim() && `Listed under ${type}`}
      />
      <Field
        control={control}
        name={names[1]}
        label="Carpet sq ft"
        placeholder="1,250 or 116 sq m"
        helperText={sqft && /[^\d,]/.test(area.trim()) ? `Read as ${groupDigits(sqft)} sq ft` : null}
      />
    </>
  );
}

export function ConfigurationFields({ control }: { control: FormControl }): ReactElement {
  const { fields, append, remove } = useFieldArray({ control, name: 'configurations' });
  const problem = useFormState({ control }).errors.configurations;
  return (
    <>
      {fields.map(({ id }, index) => (
        <Box
          key={id}
          component="fieldset"
          sx={{ ...twoColumns, m: 0, p: 2, pb: 0.5, border: 1, borderColor: 'divider', borderRadius: 1 }}
        >
          <legend>Configuration {index + 1}</legend>
          <ReadFields control={control} index={index} />
          <Field
            control={control}
            name={`configurations.${index}.price_min`}
            label="Min price"
            placeholder="85 L"
          />
          <Field
            control={control}
            name={`configurations.${index}.price_max`}
            label="Max price"
            placeholder="1.25 Cr"
          />
          <Stack direction="row" sx={{ gridColumn: '1 / -1', mt: -1.5, justifyContent: 'space-between' }}>
            <CheckboxField control={control} name={`configurations.${index}.sold_out`} label="Sold out" />
            {fields.length > 1 && <Button onClick={() => remove(index)}>Remove</Button>}
          </Stack>
        </Box>
      ))}
      <FormHelperText error>{(problem?.root ?? problem)?.message}</FormHelperText>
      <Button onClick={() => append(EMPTY_CONFIGURATION)} sx={{ alignSelf: 'start', mt: -2 }}>
        Add a configuration
      </Button>
    </>
  );
}
