import { Link, Typography } from '@mui/material';
import { formatIstDate, formatIstTime } from '@rel/domain/rules/ist';
import type { ReactElement } from 'react';
import { Link as RouterLink } from 'react-router';
import { PagedTable } from '../../components/DataTable';
import { Page } from '../../components/Page';
import { useApiList } from '../../hooks/useApi';

const RECORD_WITH_A_PAGE = /^\/ops(\/(?:bookings|buyers|leads|projects)\/[\da-f-]{36})/;

function RecordLink({ path }: { path: string }): ReactElement {
  const page = RECORD_WITH_A_PAGE.exec(path)?.[1];
  return page ? (
    <Link component={RouterLink} to={page}>
      {path}
    </Link>
  ) : (
    <>{path}</>
  );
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
          What: ({ action }) => action,
          Where: ({ path }) => <RecordLink path={path} />,
        }}
      />
    </Page>
  );
}
