import { Box } from '@mui/material';
import { EXAMPLE_REGULATOR_ID } from '@rel/domain/rules/regulator';
import type { StaffProject } from '@rel/domain/schemas/project';
import type { ReactElement } from 'react';
import { useNavigate } from 'react-router';
import { CheckboxField } from '../../components/CheckboxField';
import { EditDialogButton } from '../../components/EditDialog';
import { Field } from '../../components/Field';
import { FormDialogButton } from '../../components/FormDialogButton';
import { useApiMutation } from '../../hooks/useApi';
import { ConfigurationFields, twoColumns } from './ConfigurationFields';
import { changedFields, type FormControl, projectForm, toProjectInput } from './projectValues';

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
        <Field
          control={control}
          name="rera_valid_until"
          label="RERA valid until"
          placeholder="30-06-2029"
          helperText="After this day it loses its verification, unless it is completed"
        />
        <Field
          control={control}
          name="payout_days"
          label="Days to payout"
          placeholder="45"
          helperText="The usual days from an agent's invoice to its payment"
        />
      </Box>
      <CheckboxField control={control} name="completed" label="The project is completed" />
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
