import { Autocomplete, TextField } from '@mui/material';
import { COMMON_CONFIGURATIONS } from '@rel/domain/rules/configurations';
import { groupDigits } from '@rel/domain/rules/money';
import { TIMING_LABELS, TIMINGS } from '@rel/domain/rules/buyers';
import { toE164 } from '@rel/domain/rules/phone';
import { localityKey } from '@rel/domain/rules/projects';
import { buyerNeeds, type PlatformBuyer } from '@rel/domain/schemas/buyer';
import { configurationType } from '@rel/domain/schemas/fields';
import { typedHomePrice } from '@rel/domain/schemas/lead';
import { type ReactElement, useState } from 'react';
import { type Control, type Path, useController, useWatch } from 'react-hook-form';
import { z } from 'zod';
import { useApiQuery } from '../hooks/useApi';
import { useFieldLabel } from '../hooks/useFieldLabel';
import { Field } from './Field';
import { HiddenPhonesWarning } from './HiddenPhonesWarning';

/** A field that may be left empty. */
function orEmpty<Value>(schema: z.ZodType<Value, string>): z.ZodType<Value | null, string> {
  return z
    .string()
    .transform((typed): string | null => typed.trim() || null)
    .pipe(schema.nullable());
}

export const needsForm = buyerNeeds.extend({
  budget_max: orEmpty(typedHomePrice),
  config_wanted: orEmpty(configurationType),
  timing: z.enum(['', ...TIMINGS]).transform((timing) => timing || null),
});
type NeedsInput = z.input<typeof needsForm>;

export function toNeedsInput(buyer?: PlatformBuyer): NeedsInput {
  return {
    first_name: buyer?.first_name ?? '',
    budget_max: buyer?.budget_max ? groupDigits(buyer.budget_max) : '',
    config_wanted: buyer?.config_wanted ?? '',
    areas: buyer?.areas ?? [],
    timing: buyer?.timing ?? '',
    city: buyer?.city ?? '',
  };
}

const TIMING_OPTIONS = TIMINGS.map((value) => ({ value, label: TIMING_LABELS[value] }));

/** The listed areas that hold what is typed, however it is spaced, and then what is typed. */
function matchAreas(listed: string[], { inputValue }: { inputValue: string }): string[] {
  const key = localityKey(inputValue);
  const matches = listed.filter((area) => localityKey(area).includes(key));
  return !key || matches.some((area) => localityKey(area) === key)
    ? matches
    : [...matches, inputValue.trim()];
}

/** What the server will hide in the name. `phone` is the buyer's number, where the form has no field for it. */
export function BuyerNameWarning<Input extends NeedsInput, Output>({
  control,
  phone,
}: {
  control: Control<Input, unknown, Output>;
  phone?: string;
}): ReactElement {
  const values: { first_name?: string; phone?: string } = useWatch({ control });
  return (
    <HiddenPhonesWarning
      text={values.first_name ?? ''}
      knownPhone={phone ?? toE164(values.phone ?? '') ?? undefined}
    />
  );
}

/** What a buyer is looking for, on the enquiry page and in the console. */
export function NeedsFields<Input extends NeedsInput, Output>({
  control,
}: {
  control: Control<Input, unknown, Output>;
}): ReactElement {
  const named = (name: keyof NeedsInput): { control: typeof control; name: Path<Input> } => ({
    control,
    name: name as Path<Input>,
  });
  const areas = useController(named('areas'));
  useFieldLabel(control, 'areas', { label: 'Areas' });
  const [typingArea, setTypingArea] = useState(false);
  const chosenType = String(useWatch(named('config_wanted')));
  const cities = useApiQuery('GET /config').data?.cities ?? [];
  const city = useWatch(named('city'));
  const inCity = cities.filter(({ name }) => !city || name === city);
  return (
    <>
      <Field {...named('budget_max')} label="Budget" helperText="The most to spend, such as 85 L or 1.2 Cr" />
      <Field
        {...named('config_wanted')}
        label="Configuration"
        options={[...new Set([...COMMON_CONFIGURATIONS, chosenType])].filter(Boolean)}
      />
      {cities.length > 1 && (
        <Field {...named('city')} label="City" options={cities.map(({ name }) => name)} />
      )}
      <Autocomplete
        multiple
        freeSolo
        forcePopupIcon
        filterSelectedOptions
        // An area that is typed but not picked from the list would be dropped on leaving the field.
        autoHighlight={typingArea}
        autoSelect={typingArea}
        onInputChange={(_, typed) => setTypingArea(typed.trim() !== '')}
        filterOptions={matchAreas}
        size="small"
        options={[...new Set(inCity.flatMap(({ localities }) => localities.map(({ name }) => name)))]}
        value={areas.field.value as string[]}
        onChange={(_, chosen) => areas.field.onChange(chosen)}
        renderInput={(input) => (
          <TextField
            {...input}
            label="Areas"
            error={areas.fieldState.invalid}
            helperText={areas.fieldState.error?.message}
          />
        )}
      />
      <Field {...named('timing')} label="Planning to buy" options={TIMING_OPTIONS} />
    </>
  );
}
