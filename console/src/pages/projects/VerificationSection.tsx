import { Alert, DialogContentText, Typography } from '@mui/material';
import { projectRoutes } from '@rel/domain/api/projects';
import { formatIstDate, formatIstTime } from '@rel/domain/rules/ist';
import type { StaffProject } from '@rel/domain/schemas/project';
import type { ReactElement } from 'react';
import { z } from 'zod';
import { Pill } from '../../components/Pill';
import { Field } from '../../components/Field';
import { FormDialogButton } from '../../components/FormDialogButton';
import { DataTable } from '../../components/DataTable';
import { Section } from '../../components/Page';
import { useApiMutation } from '../../hooks/useApi';
import { projectStatus } from './projectStatus';
import { ValidUntil } from './ValidUntil';

interface ProjectProps {
  project: StaffProject;
}

function RegisterComparison({ project }: ProjectProps): ReactElement {
  const { register } = project;
  if (!register)
    return <Typography color="textSecondary">The regulator's register has not been imported.</Typography>;
  const { entry } = register;
  if (!entry)
    return (
      <Typography color="textSecondary">
        The register imported on {formatIstDate(register.imported_at)} does not list this number.
      </Typography>
    );
  const status = <Pill label={entry.status} tone={entry.approved ? 'success' : 'error'} />;
  return (
    <DataTable
      label="Our record beside the register"
      empty=""
      rows={[
        { detail: 'Name', ours: project.name, theirs: entry.name },
        { detail: 'Promoter', ours: project.developer, theirs: entry.promoter },
        ...(entry.rera_valid_until || entry.completed
          ? [{ detail: 'Valid until', ours: <ValidUntil {...project} />, theirs: <ValidUntil {...entry} /> }]
          : []),
        { detail: 'Status', ours: <Pill {...projectStatus(project)} />, theirs: status },
      ]}
      columns={{
        Detail: (row) => row.detail,
        Ours: (row) => row.ours,
        [`Register of ${formatIstDate(register.imported_at)}`]: (row) => row.theirs,
      }}
    />
  );
}

function VerifyButton({ project }: ProjectProps): ReactElement {
  const verify = useApiMutation('POST /ops/projects/{id}/verify');
  const checkedManually = !project.register;
  return (
    <FormDialogButton
      label="Verify"
      title={`Verify ${project.name}`}
      submitLabel={checkedManually ? 'I checked it with the regulator' : 'This is the same project'}
      successMessage="Verified. Agents can see it now"
      button={{ variant: 'contained', disabled: Boolean(project.verify_obstacle) }}
      schema={z.object({})}
      defaults={{}}
      send={() =>
        verify.mutateAsync({ params: { id: project.id }, body: { checked_with_regulator: checkedManually } })
      }
    >
      {() => (
        <>
          <RegisterComparison project={project} />
          <DialogContentText>
            {checkedManually &&
              `Check with Karnataka RERA that ${project.regulator_id} is this project's and is approved. `}
            Agents will see the project, and it can have leads.
          </DialogContentText>
        </>
      )}
    </FormDialogButton>
  );
}

function UnverifyButton({ project: { id } }: ProjectProps): ReactElement {
  const unverify = useApiMutation('POST /ops/projects/{id}/unverify');
  return (
    <FormDialogButton
      label="Take back"
      title="Take back the verification"
      successMessage="Verification taken back"
      schema={projectRoutes['POST /ops/projects/{id}/unverify'].body}
      defaults={{ reason: '' }}
      send={(body) => unverify.mutateAsync({ params: { id }, body })}
    >
      {(control) => (
        <>
          <DialogContentText>
            Agents stop seeing the project, except through a lead that they hold. Leads still being offered
            pause.
          </DialogContentText>
          <Field control={control} name="reason" label="Reason" autoFocus />
        </>
      )}
    </FormDialogButton>
  );
}

export function VerificationSection({ project }: ProjectProps): ReactElement {
  const { verified, verify_obstacle, verifications } = project;
  return (
    <Section
      title="Verification"
      actions={verified ? <UnverifyButton project={project} /> : <VerifyButton project={project} />}
    >
      {verify_obstacle && <Alert severity="warning">{verify_obstacle}</Alert>}
      <RegisterComparison project={project} />
      {verifications.length > 0 && (
        <DataTable
          label="History of verification"
          rows={verifications}
          empty=""
          columns={{
            When: ({ created_at }) => `${formatIstDate(created_at)}, ${formatIstTime(created_at)}`,
            What: (change) => (change.verified ? 'Verified' : 'Taken back'),
            Who: (change) => change.staff_name,
            Why: (change) => change.reason,
          }}
        />
      )}
    </Section>
  );
}
