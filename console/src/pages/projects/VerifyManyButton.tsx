import { DialogContentText } from '@mui/material';
import { Failure } from '@rel/domain/failure';
import { countOf } from '@rel/domain/rules/text';
import type { StaffProjectRow } from '@rel/domain/schemas/project';
import type { ReactElement } from 'react';
import { z } from 'zod';
import { DataTable } from '../../components/DataTable';
import { FormDialogButton } from '../../components/FormDialogButton';
import { TwoLineCell } from '../../components/TwoLineCell';
import { useApiMutation } from '../../hooks/useApi';

export function VerifyManyButton({ projects }: { projects: StaffProjectRow[] }): ReactElement {
  const verify = useApiMutation('POST /ops/projects/verify');
  const checkedManually = projects.some(({ register }) => !register);

  async function send(): Promise<void> {
    const body = { project_ids: projects.map(({ id }) => id), checked_with_regulator: checkedManually };
    const { verified, refused } = await verify.mutateAsync({ body });
    const reasons = refused.map(({ name, reason }) => `${name}: ${reason}.`).join(' ');
    if (reasons)
      throw new Failure(
        409,
        'NOT_VERIFIABLE',
        `Verified ${countOf(verified, 'project')}, but not these. ${reasons}`,
      );
  }

  return (
    <FormDialogButton
      label={projects.length ? `Verify ${countOf(projects.length, 'project')}` : 'Verify'}
      submitLabel={checkedManually ? 'I checked each with the regulator' : 'These are the same projects'}
      successMessage="Verified. Agents can see them now"
      button={{ variant: 'contained', disabled: !projects.length }}
      schema={z.object({})}
      defaults={{}}
      send={send}
    >
      {() => (
        <>
          <DialogContentText>
            {checkedManually &&
              "Check with Karnataka RERA that each number is its project's and is approved. "}
            Agents will see these projects, and they can have leads.
          </DialogContentText>
          <DataTable
            label="Projects to verify"
            rows={projects}
            empty=""
            columns={{
              Ours: ({ name, developer }) => <TwoLineCell first={name} second={developer} />,
              [checkedManually ? 'RERA number' : 'In the register']: ({ register, regulator_id }) =>
                register?.entry ? (
                  <TwoLineCell first={register.entry.name} second={register.entry.promoter} />
                ) : (
                  regulator_id
                ),
            }}
          />
        </>
      )}
    </FormDialogButton>
  );
}
