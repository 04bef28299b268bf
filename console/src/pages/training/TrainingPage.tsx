import { Link, Stack } from '@mui/material';
import { TOPIC_NAMES } from '@rel/domain/rules/training';
import type { ReactElement } from 'react';
import { PagedTable } from '../../components/DataTable';
import { Page } from '../../components/Page';
import { useApiMutation, useApiList } from '../../hooks/useApi';
import { DeleteButton } from '../../components/DeleteButton';
import { AddModuleButton, EditModuleButton } from './ModuleForm';

export function TrainingPage(): ReactElement {
  const remove = useApiMutation('DELETE /ops/training/{id}');
  return (
    <Page title="Training" actions={<AddModuleButton />}>
      <PagedTable
        label="Modules"
        pages={useApiList('GET /ops/training')}
        empty="No modules yet."
        columns={{
          Module: ({ title }) => title,
          Topic: ({ topic }) => TOPIC_NAMES[topic],
          Questions: ({ quiz }) => quiz.length,
          Video: ({ video_url }) => (
            <Link href={video_url} target="_blank">
              Watch
            </Link>
          ),
          Actions: (module) => (
            <Stack direction="row" sx={{ gap: 1 }}>
              <EditModuleButton module={module} />
              <DeleteButton
                name={module.title}
                warning="Agents' progress in it goes too."
                send={() => remove.mutateAsync({ params: { id: module.id } })}
              />
            </Stack>
          ),
        }}
      />
    </Page>
  );
}
