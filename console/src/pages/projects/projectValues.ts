import { groupDigits } from '@rel/domain/rules/money';
import { readNumber } from '@rel/domain/rules/spellings';
import { typed } from '@rel/domain/schemas/fields';
import { projectFields, type StaffProject } from '@rel/domain/schemas/project';
import { typedProjectFields } from '@rel/domain/schemas/typedProject';
import type { Control } from 'react-hook-form';
import { z } from 'zod';

const { carpet_sqft, price_min, price_max } = typedProjectFields;

function orEmpty<Value>(field: z.ZodType<Value, string>): z.ZodType<Value | null, string> {
  return z
    .string()
    .transform((input) => input.trim() || null)
    .pipe(field.nullable());
}

const configuration = z.object({
  label: typedProjectFields.label.transform(({ label }) => label),
  carpet_sqft,
  price_min,
  price_max,
  sold_out: z.boolean().optional(),
});

export const projectForm = z
  .object(typedProjectFields)
  .omit({ label: true, carpet_sqft: true, price_min: true, price_max: true, sold_out: true })
  .extend({
    rera_valid_until: orEmpty(typedProjectFields.rera_valid_until),
    completed: projectFields.completed,
    payout_days: orEmpty(
      typed((input) => readNumber(input, /days?$/i), 'Use a number of days, such as 45').pipe(
        projectFields.payout_days.unwrap(),
      ),
    ),
    configurations: z
      .array(configuration)
      .transform((units): z.input<typeof projectFields.configurations> => units)
      .pipe(projectFields.configurations),
  });
type Input = z.input<typeof projectForm>;
type Output = z.output<typeof projectForm>;
export type FormControl = Control<Input, unknown, Output>;

export const EMPTY_CONFIGURATION = {
  label: '',
  carpet_sqft: '',
  price_min: '',
  price_max: '',
  sold_out: false,
};

export function toProjectInput(project?: StaffProject): Input {
  const {
    name = '',
    developer = '',
    regulator_id = '',
    locality = '',
    possession = '',
    completed = false,
  } = project ?? {};
  return {
    ...{ name, developer, regulator_id, locality, possession, completed },
    lat: String(project?.lat ?? ''),
    lng: String(project?.lng ?? ''),
    score: String(project?.score ?? ''),
    commission_pct: project ? `${project.commission_pct}%` : '',
    rera_valid_until: project?.rera_valid_until ?? '',
    payout_days: String(project?.payout_days ?? ''),
    configurations: project?.configurations.map((unit) => ({
      label: unit.label,
      carpet_sqft: groupDigits(unit.carpet_sqft),
      price_min: groupDigits(unit.price_min),
      price_max: groupDigits(unit.price_max),
      sold_out: unit.sold_out,
    })) ?? [EMPTY_CONFIGURATION],
  };
}

/** Only what changed is sent, so that a stored value is never read again from its text. */
export function changedFields(values: Output, base: StaffProject): Partial<Output> {
  const before = projectForm.safeParse(toProjectInput(base)).data;
  return Object.fromEntries(
    Object.entries(values).filter(
      ([field, value]) => JSON.stringify(value) !== JSON.stringify(before?.[field as keyof Output]),
    ),
  );
}
