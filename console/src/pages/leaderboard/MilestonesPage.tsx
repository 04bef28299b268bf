import { Button, Stack } from '@mui/material';
import { type Milestone, milestoneEntry } from '@rel/domain/api/leaderboard';
import { type ReactElement, useState } from 'react';
import { z } from 'zod';
import { Field } from '../../components/Field';
import { FormDialogButton } from '../../components/FormDialogButton';
import { PagedTable } from '../../components/DataTable';
import { Page } from '../../components/Page';
import { useApiMutation, useApiList } from '../../hooks/useApi';
import { DeleteButton } from '../../components/DeleteButton';

const milestoneForm = milestoneEntry.extend({
  closings_needed: z.string().transform(Number).pipe(milestoneEntry.shape.closings_needed),
});

function MilestoneButton({ milestone }: { milestone?: Milestone }): ReactElement {
  const add = useApiMutation('POST /ops/milestones', ['GET /ops/milestones']);
  const change = useApiMutation('PUT /ops/milestones/{id}', [
    'GET /ops/milestones',
    'GET /ops/milestones/{id}',
  ]);
  return (
    <FormDialogButton
      label={milestone ? 'Edit' : 'Add milestone'}
      title="Milestone"
      submitLabel="Save"
      successMessage="Milestone saved"
      schema={milestoneForm}
      defaults={{
        reward: milestone?.reward ?? '',
        closings_needed: String(milestone?.closings_needed ?? ''),
      }}
      send={(body) =>
        milestone ? change.mutateAsync({ params: { id: milestone.id }, body }) : add.mutateAsync({ body })
      }
    >
      {(control) => (
        <>
          <Field control={control} name="closings_needed" label="Closings needed" />
          <Field control={control} name="reward" label="Reward" />
        </>
      )}
    </FormDialogButton>
  );
}

function UnlockedBy({ id }: { id: string }): ReactElement {
  const [expanded, setExpanded] = useState(false);
  const agents = useApiList('GET /ops/milestones/{id}', { params: { id } }, { enabled: expanded });
  if (!expanded)
    return (
      <Button size="small" onClick={() => setExpanded(true)}>
        Show agents
      </Button>
    );
  return (
    <PagedTable
      label="Agents who unlocked it"
      pages={agents}
      empty="Nobody yet"
      columns={{ Agent: ({ name }) => name, Closings: ({ closings }) => closings }}
    />
  );
}

export function MilestonesPage(): ReactElement {
  const remove = useApiMutation('DELETE /ops/milestones/{id}', ['GET /ops/milestones']);
  return (
    <Page title="Milestones" actions={<MilestoneButton />}>
      <PagedTable
        label="Milestones"
        pages={useApiList('GET /ops/milestones')}
        empty="No milestones yet."
        columns={{
          'Closings needed': ({ closings_needed }) => closings_needed,
          Reward: ({ reward }) => reward,
          'Unlocked by': ({ id }) => <UnlockedBy id={id} />,
          Actions: (milestone) => (
            <Stack direction="row" sx={{ gap: 1 }}>
              <MilestoneButton milestone={milestone} />
              <DeleteButton
                name={milestone.reward}
                warning="Agents will no longer see it, even where they unlocked it."
                send={() => remove.mutateAsync({ params: { id: milestone.id } })}
              />
            </Stack>
          ),
        }}
      />
    </Page>
  );
}
