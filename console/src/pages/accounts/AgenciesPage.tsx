import { Typography } from '@mui/material';
import type { Agency } from '@rel/domain/api/accounts';
import { type ReactElement, useEffect } from 'react';
import { PagedTable } from '../../components/DataTable';
import { QueryState } from '../../components/QueryState';
import { Page, Section } from '../../components/Page';
import { SearchBox } from '../../components/SearchBox';
import { useApiList } from '../../hooks/useApi';
import { useSearch } from '../../hooks/useListParams';
import { AgencySection } from './AgencySection';
import { RequestActions } from './RequestActions';

const MAX_SHOWN = 10;

function AgencyList({ agencies }: { agencies: Agency[] }): ReactElement {
  const search = useSearch()[0].toLowerCase();
  const found = agencies.filter((agency) =>
    [agency, ...agency.members].some(({ name }) => name.toLowerCase().includes(search)),
  );
  return (
    <>
      <SearchBox label="Search by agency or member" />
      {found.slice(0, MAX_SHOWN).map((agency) => (
        <AgencySection key={agency.id} agency={agency} />
      ))}
      {!found.length && <Typography color="textSecondary">No agency matches.</Typography>}
      {found.length > MAX_SHOWN && (
        <Typography color="textSecondary">
          Showing {MAX_SHOWN} of {found.length}. Search to find the others.
        </Typography>
      )}
    </>
  );
}

export function AgenciesPage(): ReactElement {
  const requests = useApiList('GET /ops/agency-requests');
  const agencies = useApiList('GET /ops/agencies', { query: { limit: 100 } });
  const { hasNextPage, isFetching, isError, fetchNextPage } = agencies;
  // A request may be for any agency, so all of them are loaded.
  useEffect(() => {
    if (hasNextPage && !isFetching && !isError) void fetchNextPage();
  }, [hasNextPage, isFetching, isError, fetchNextPage]);
  return (
    <Page title="Agencies">
      <Section title="Requests">
        <PagedTable
          label="Requests"
          pages={requests}
          empty="No agent is waiting. An agent asks by typing an agency's name in their profile."
          columns={{
            Agent: ({ name }) => name,
            Phone: ({ phone }) => phone,
            'Asked for': ({ agency_name }) => agency_name,
            Decision: (request) => <RequestActions request={request} agencies={agencies.items} />,
          }}
        />
      </Section>
      <QueryState query={agencies}>
        {() => agencies.items.length > 0 && <AgencyList agencies={agencies.items} />}
      </QueryState>
    </Page>
  );
}
