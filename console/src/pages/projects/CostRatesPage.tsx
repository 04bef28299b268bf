import { Box, Button, FormHelperText, Stack, Typography } from '@mui/material';
import type { CityRates } from '@rel/domain/api/catalogue';
import { COST_RATE_FIELDS, COST_RATE_LABELS, formatCostRate } from '@rel/domain/rules/costRates';
import { groupDigits } from '@rel/domain/rules/money';
import { readNumber } from '@rel/domain/rules/spellings';
import { costRatesSchema, stampDutySlabSchema } from '@rel/domain/schemas/costSheet';
import { typed, typedAmount } from '@rel/domain/schemas/fields';
import type { ReactElement } from 'react';
import { type Control, useFieldArray, useFormState } from 'react-hook-form';
import { z } from 'zod';
import { DescriptionList } from '../../components/DescriptionList';
import { EditDialogButton } from '../../components/EditDialog';
import { Field } from '../../components/Field';
import { Page, Section } from '../../components/Page';
import { QueryState } from '../../components/QueryState';
import { useApiMutation, useApiQuery } from '../../hooks/useApi';

const { shape } = costRatesSchema;
const percent = typed((input) => readNumber(input, /%$/), 'Use a percentage, such as 5 or 0.5%');

const ratesForm = z.object({
  as_of: shape.as_of,
  stamp_duty_pct: percent.pipe(shape.stamp_duty_pct),
  flat_slabs: z
    .array(z.object({ up_to: typedAmount, pct: percent.pipe(stampDutySlabSchema.shape.pct) }))
    .pipe(shape.flat_slabs),
  cess_pct: percent.pipe(shape.cess_pct),
  surcharge_pct: percent.pipe(shape.surcharge_pct),
  registration_pct: percent.pipe(shape.registration_pct),
  gst_pct: percent.pipe(shape.gst_pct),
  affordable_gst_pct: percent.pipe(shape.affordable_gst_pct),
  affordable_price_max: typedAmount,
  affordable_carpet_sqm: typed((input) => readNumber(input, /sqm$/i), 'Use square metres, such as 60').pipe(
    shape.affordable_carpet_sqm,
  ),
  loan_rate_pct: percent.pipe(shape.loan_rate_pct),
});
type Input = z.input<typeof ratesForm>;
type FormControl = Control<Input, unknown, z.output<typeof ratesForm>>;

const SINGLE_FIELDS = COST_RATE_FIELDS.filter((field) => field !== 'as_of' && field !== 'flat_slabs');

function toRatesInput({ rates }: CityRates): Input {
  return {
    ...Object.fromEntries(SINGLE_FIELDS.map((field) => [field, rates ? formatCostRate(rates, field) : ''])),
    as_of: rates?.as_of ?? '',
    flat_slabs:
      rates?.flat_slabs.map(({ up_to, pct }) => ({ up_to: groupDigits(up_to), pct: `${pct}%` })) ?? [],
  } as Input;
}

function SlabFields({ control }: { control: FormControl }): ReactElement {
  const { fields, append, remove } = useFieldArray({ control, name: 'flat_slabs' });
  const problem = useFormState({ control }).errors.flat_slabs;
  return (
    <Stack
      component="fieldset"
      sx={{ gap: 2, m: 0, p: 2, pb: 1, border: 1, borderColor: 'divider', borderRadius: 1 }}
    >
      <legend>{COST_RATE_LABELS.flat_slabs}</legend>
      {fields.map(({ id }, index) => (
        <Stack key={id} direction="row" sx={{ gap: 2, alignItems: 'start' }}>
          <Field
            control={control}
            name={`flat_slabs.${index}.up_to`}
            label={`Slab ${index + 1}: up to`}
            placeholder="45 L"
          />
          <Field
            control={control}
            name={`flat_slabs.${index}.pct`}
            label={`Slab ${index + 1}: duty`}
            placeholder="3%"
          />
          <Button
            aria-label={`Remove slab ${index + 1}`}
            onClick={() => remove(index)}
            sx={{ flexShrink: 0 }}
          >
            Remove
          </Button>
        </Stack>
      ))}
      <div>
        <FormHelperText error>{(problem?.root ?? problem)?.message}</FormHelperText>
        <Button onClick={() => append({ up_to: '', pct: '' })}>Add a slab</Button>
      </div>
    </Stack>
  );
}

function CitySection({ record }: { record: CityRates }): ReactElement {
  const save = useApiMutation('PUT /ops/cost-rates');
  const { city, rates } = record;
  const edit = (
    <EditDialogButton
      label={rates ? 'Edit' : 'Add rates'}
      title={`Rates of ${city}`}
      successMessage="Rates saved"
      schema={ratesForm}
      record={record}
      toInput={toRatesInput}
      send={(values) => save.mutateAsync({ body: { ...values, city } })}
    >
      {(control) => (
        <>
          <Field
            control={control}
            name="as_of"
            type="date"
            label={COST_RATE_LABELS.as_of}
            helperText="Buyers see it on every cost sheet. Move it whenever you check the rates"
          />
          <Box sx={{ display: 'grid', gap: 2, gridTemplateColumns: { sm: '1fr 1fr' } }}>
            {SINGLE_FIELDS.map((field) => (
              <Field key={field} control={control} name={field} label={COST_RATE_LABELS[field]} />
            ))}
          </Box>
          <SlabFields control={control} />
        </>
      )}
    </EditDialogButton>
  );
  return (
    <Section title={city} actions={edit}>
      {rates ? (
        <DescriptionList
          items={Object.fromEntries(
            COST_RATE_FIELDS.map((field) => [COST_RATE_LABELS[field], formatCostRate(rates, field)]),
          )}
        />
      ) : (
        <Typography color="textSecondary">
          Agents here can make no cost sheet until the rates are entered.
        </Typography>
      )}
    </Section>
  );
}

export function CostRatesPage(): ReactElement {
  return (
    <Page title="Cost sheet rates">
      <Stack sx={{ gap: 2, maxWidth: 640 }}>
        <QueryState query={useApiQuery('GET /ops/cost-rates')}>
          {({ cities }) => cities.map((record) => <CitySection key={record.city} record={record} />)}
        </QueryState>
      </Stack>
    </Page>
  );
}
