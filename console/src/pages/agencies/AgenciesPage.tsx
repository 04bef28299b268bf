import { type ReactElement, useEffect } from 'react';
import { PagedGrid } from '../../components/Grid';
import { Loaded } from '../../components/Loaded';
import { Page, Section } from '../../components/Page';
import { usePages } from '../../hooks/useApi';
import { AgencySection } from './AgencySection';
import { RequestActions } from './RequestActions';

export function AgenciesPage(): ReactElement {
  const requests = usePages('GET /ops/agency-requests');
  const agencies = usePages('GET /ops/agencies', { query: { limit: 100 } });
  const { hasNextPage, isFetching, isError, fetchNextPage } = agencies;
  // A request may be for any agency, so all of them are loaded.
  useEffect(() => {
    if (hasNextPage && !isFetching && !isError) void fetchNextPage();
  }, [hasNextPage, isFetching, isError, fetchNextPage]);
  return (
    <Page title="Agencies">
      <Section title="Requests">
        <PagedGrid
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
      <Loaded query={agencies}>
        {() => agencies.items.map((agency) => <AgencySection key={agency.id} agency={agency} />)}
      </Loaded>
    </Page>
  );
}
