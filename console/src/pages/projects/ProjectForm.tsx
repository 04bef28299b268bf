import { Box, Button, FormHelperText, Stack } from '@mui/material';
import { groupDigits } from '@rel/domain/rules/money';
import { EXAMPLE_REGULATOR_ID } from '@rel/domain/rules/regulator';
import { projectFields, type StaffProject } from '@rel/domain/schemas/project';
import { typedProjectFields } from '@rel/domain/schemas/typedProject';
import type { ReactElement } from 'react';
import { type Control, useFieldArray, useFormState } from 'react-hook-form';
import { useNavigate } from 'react-router';
import { z } from 'zod';
import { CheckboxField } from '../../components/CheckboxField';
import { EditDialogButton } from '../../components/EditDialog';
import { Field } from '../../components/Field';
import { FormDialogButton } from '../../components/FormDialogButton';
import { useApiMutation } from '../../hooks/useApi';

const { type, carpet_sqft, price_min, price_max, ...shared } = typedProjectFields;

const projectForm = z.object({
  ...shared,
  configurations: z
    .array(z.object({ type, carpet_sqft, price_min, price_max, sold_out: z.boolean().optional() }))
    .pipe(projectFields.configurations),
});
type Input = z.input<typeof projectForm>;
type Output = z.output<typeof projectForm>;
type FormControl = Control<Input, unknown, Output>;

const EMPTY_CONFIGURATION = { type: '', carpet_sqft: '', price_min: '', price_max: '', sold_out: false };

function toProjectInput(project?: StaffProject): Input {
  const { name = '', developer = '', regulator_id = '', locality = '', possession = '' } = project ?? {};
  return {
    ...{ name, developer, regulator_id, locality, possession },
    lat: String(project?.lat ?? ''),
    lng: String(project?.lng ?? ''),
    score: String(project?.score ?? ''),
    commission_pct: project ? `${project.commission_pct}%` : '',
    configurations: project?.configurations.map((unit) => ({
      type: unit.type,
      carpet_sqft: groupDigits(unit.carpet_sqft),
      price_min: groupDigits(unit.price_min),
      price_max: groupDigits(unit.price_max),
      sold_out: unit.sold_out,
    })) ?? [EMPTY_CONFIGURATION],
  };
}

/** Sending an unchanged score would drop the five factors, so only what changed is sent. */
function changedFields(values: Output, base: StaffProject): Partial<Output> {
  const before = projectForm.safeParse(toProjectInput(base)).data;
  return Object.fromEntries(
    Object.entries(values).filter(
      ([field, value]) => JSON.stringify(value) !== JSON.stringify(before?.[field as keyof Output]),
    ),
  );
}

const twoColumns = { display: 'grid', gap: 2, gridTemplateColumns: { sm: '1fr 1fr' } };

function ConfigurationFields({ control }: { control: FormControl }): ReactElement {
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
          <Field
            control={control}
            name={`configurations.${index}.type`}
            label="Type"
            placeholder="2 BHK, Villa, Plot"
          />
          <Field control={control} name={`configurations.${index}.carpet_sqft`} label="Carpet sq ft" />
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

function ProjectFields({ control, project }: { control: FormControl; project?: StaffProject }): ReactElement {
  return (
    <>
      <Field control={control} name="name" label="Project" autoFocus />
      <Field
        control={control}
        name="regulator_id"
        label="RERA number"
        placeholder={EXAMPLE_REGULATOR_ID}
        helperText={project?.verified && 'Changing it takes the verification back'}
      />
      <Box sx={twoColumns}>
        <Field control={control} name="developer" label="Developer" />
        <Field control={control} name="locality" label="Locality" />
        <Field control={control} name="lat" label="Latitude" placeholder="12.9698" />
        <Field control={control} name="lng" label="Longitude" placeholder="77.75" />
        <Field control={control} name="possession" label="Possession" placeholder="31-12-2028 or Dec 2028" />
        <Field control={control} name="commission_pct" label="Commission %" />
      </Box>
      <Field
        control={control}
        name="score"
        label="Score"
        helperText={
          project?.score_factors
            ? 'Changing it here drops the five factors'
            : 'From 0 to 100. Rating the five factors later replaces it'
        }
      />
      <ConfigurationFields control={control} />
    </>
  );
}

export function NewProjectButton(): ReactElement {
  const create = useApiMutation('POST /ops/projects');
  const navigate = useNavigate();
  return (
    <FormDialogButton
      label="New project"
      submitLabel="Create"
      successMessage="Project created. Agents see it once it is verified"
      button={{ variant: 'contained' }}
      schema={projectForm}
      defaults={toProjectInput()}
      send={async (body) => navigate(`/projects/${(await create.mutateAsync({ body })).id}`)}
    >
      {(control) => <ProjectFields control={control} />}
    </FormDialogButton>
  );
}

export function EditProjectButton({ project }: { project: StaffProject }): ReactElement {
  const edit = useApiMutation('PATCH /ops/projects/{id}');
  return (
    <EditDialogButton
      title="Edit project"
      successMessage="Project saved"
      schema={projectForm}
      record={project}
      toInput={toProjectInput}
      send={({ version, ...values }, base) =>
        edit.mutateAsync({ params: { id: project.id }, body: { ...changedFields(values, base), version } })
      }
    >
      {(control) => <ProjectFields control={control} project={project} />}
    </EditDialogButton>
  );
}
