import { Button, Stack } from '@mui/material';
import { type Milestone, milestoneEntry } from '@rel/domain/api/leaderboard';
import { type ReactElement, useState } from 'react';
import type { Control } from 'react-hook-form';
import { z } from 'zod';
import { EditDialogButton } from '../../components/EditDialog';
import { Field } from '../../components/Field';
import { FormDialogButton } from '../../components/FormDialogButton';
import { PagedTable } from '../../components/DataTable';
import { Page } from '../../components/Page';
import { useApiMutation, useApiList } from '../../hooks/useApi';
import { DeleteButton } from '../../components/DeleteButton';

const milestoneForm = milestoneEntry.extend({
  closings_needed: z.string().transform(Number).pipe(milestoneEntry.shape.closings_needed),
});

type MilestoneControl = Control<z.input<typeof milestoneForm>, unknown, z.output<typeof milestoneForm>>;

function MilestoneFields({ control }: { control: MilestoneControl }): ReactElement {
  return (
    <>
      <Field control={control} name="closings_needed" label="Closings needed" />
      <Field control={control} name="reward" label="Reward" />
    </>
  );
}

function AddMilestoneButton(): ReactElement {
  const add = useApiMutation('POST /ops/milestones');
  return (
    <FormDialogButton
      label="Add milestone"
      title="Milestone"
      submitLabel="Save"
      successMessage="Milestone saved"
      schema={milestoneForm}
      defaults={{ reward: '', closings_needed: '' }}
      send={(body) => add.mutateAsync({ body })}
    >
      {(control) => <MilestoneFields control={control} />}
    </FormDialogButton>
  );
}

function EditMilestoneButton({ milestone }: { milestone: Milestone }): ReactElement {
  const edit = useApiMutation('PUT /ops/milestones/{id}');
  return (
    <EditDialogButton
      title="Milestone"
      successMessage="Milestone saved"
      schema={milestoneForm}
      record={milestone}
      toInput={({ reward, closings_needed }) => ({ reward, closings_needed: String(closings_needed) })}
      send={(body) => edit.mutateAsync({ params: { id: milestone.id }, body })}
    >
      {(control) => <MilestoneFields control={control} />}
    </EditDialogButton>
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
  const remove = useApiMutation('DELETE /ops/milestones/{id}');
  return (
    <Page title="Milestones" actions={<AddMilestoneButton />}>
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
              <EditMilestoneButton milestone={milestone} />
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
