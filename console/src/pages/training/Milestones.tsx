import { Button, Stack } from '@mui/material';
import { type Milestone, milestoneEntry } from '@rel/domain/api/leaderboard';
import { type ReactElement, useState } from 'react';
import { z } from 'zod';
import { Field } from '../../components/Field';
import { FormButton } from '../../components/FormButton';
import { PagedGrid } from '../../components/Grid';
import { Page } from '../../components/Page';
import { useApiMutation, useApiList } from '../../hooks/useApi';
import { DeleteButton } from './DeleteButton';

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
    <FormButton
      label={milestone ? 'Edit' : 'Add milestone'}
      title="Milestone"
      submitLabel="Save"
      done="Milestone saved"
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
    </FormButton>
  );
}

function UnlockedBy({ id }: { id: string }): ReactElement {
  const [asked, setAsked] = useState(false);
  const closers = useApiList('GET /ops/milestones/{id}', { params: { id } }, { enabled: asked });
  if (!asked)
    return (
      <Button size="small" onClick={() => setAsked(true)}>
        Show agents
      </Button>
    );
  return (
    <PagedGrid
      label="Agents who unlocked it"
      pages={closers}
      empty="Nobody yet"
      columns={{ Agent: ({ name }) => name, Closings: ({ closings }) => closings }}
    />
  );
}

export function Milestones(): ReactElement {
  const remove = useApiMutation('DELETE /ops/milestones/{id}', ['GET /ops/milestones']);
  return (
    <Page title="Milestones" actions={<MilestoneButton />}>
      <PagedGrid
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
