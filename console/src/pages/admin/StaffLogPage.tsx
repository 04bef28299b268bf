import { dateInWords, timeInWords } from '@rel/domain/ist';
import type { ReactElement } from 'react';
import { PagedGrid } from '../../components/Grid';
import { Page } from '../../components/Page';
import { usePages } from '../../hooks/useApi';

export function StaffLogPage(): ReactElement {
  return (
    <Page title="Staff log">
      <PagedGrid
        label="Staff log"
        pages={usePages('GET /ops/log', {}, { staleTime: 0 })}
        empty="Each change that staff make shows here."
        columns={{
          'When (IST)': ({ created_at }) => `${dateInWords(created_at)}, ${timeInWords(created_at)}`,
          Who: ({ staff_name }) => staff_name,
          What: ({ action }) => action,
          Where: ({ path }) => path,
        }}
      />
    </Page>
  );
}
