import { Typography } from '@mui/material';
import type { StaffLogEntry } from '@rel/domain/api/staff';
import { formatIstDate, formatIstTime } from '@rel/domain/rules/ist';
import type { ReactElement } from 'react';
import { BulletList } from '../../components/BulletList';
import { PagedTable } from '../../components/DataTable';
import { Page } from '../../components/Page';
import { PageLink } from '../../components/PageLink';
import { useApiList } from '../../hooks/useApi';

const RECORD_WITH_A_PAGE = /^\/ops(\/(?:bookings|buyers|leads|projects)\/[\da-f-]{36})/;

/** An entry from before descriptions were stored has only its route's summary and its path. */
function Description({ description, action, path }: StaffLogEntry): ReactElement {
  const page = RECORD_WITH_A_PAGE.exec(path)?.[1];
  const text = description ?? `${action}: ${path}`;
  return page ? <PageLink to={page}>{text}</PageLink> : <>{text}</>;
}

function formatChange({ field, from, to }: StaffLogEntry['changes'][number]): string {
  return `${field}: ${from ?? 'none'} → ${to ?? 'none'}`;
}

export function StaffLogPage(): ReactElement {
  return (
    <Page title="Staff log">
      <PagedTable
        label="Staff log"
        pages={useApiList('GET /ops/log', {}, { staleTime: 0 })}
        empty="Each change that staff make shows here."
        columns={{
          'When (IST)': ({ created_at }) => (
            <Typography variant="body2" noWrap>
              {formatIstDate(created_at)}, {formatIstTime(created_at)}
            </Typography>
          ),
          Who: ({ staff_name }) => staff_name,
          What: (entry) => <Description {...entry} />,
          Changes: ({ changes }) => changes.length > 0 && <BulletList items={changes.map(formatChange)} />,
        }}
      />
    </Page>
  );
}
