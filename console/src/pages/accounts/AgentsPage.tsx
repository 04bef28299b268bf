import { Stack } from '@mui/material';
import { formatIstDate } from '@rel/domain/rules/ist';
import type { Status } from '@rel/domain/palette';
import type { RosterAgent } from '@rel/domain/schemas/offer';
import type { ReactElement } from 'react';
import { Pill } from '../../components/Pill';
import { PagedTable } from '../../components/DataTable';
import { Page } from '../../components/Page';
import { DownloadButton } from '../../components/DownloadButton';
import { PageLink } from '../../components/PageLink';
import { SearchBox } from '../../components/SearchBox';
import { ViewToggle } from '../../components/ViewToggle';
import { useMayCall } from '../../hooks/useAccess';
import { useNow, useApiList } from '../../hooks/useApi';
import { useSearch, useView } from '../../hooks/useListParams';
import { LocationAge } from '../../components/LocationAge';
import { TwoLineCell } from '../../components/TwoLineCell';
import { AgentActions } from './AgentActions';

const VIEWS = {
  all: { label: 'All', empty: 'No agent has joined yet.' },
  taking_leads: { label: 'Taking leads', empty: 'Nobody is taking leads.' },
  suspended: { label: 'Suspended', empty: 'Nobody is suspended.' },
};

function agentStatus({ status, taking_leads }: RosterAgent): Status {
  if (status === 'suspended') return { label: 'Suspended', tone: 'error' };
  return taking_leads ? { label: 'Taking leads', tone: 'success' } : { label: 'Off', tone: 'neutral' };
}

export function AgentsPage(): ReactElement {
  const [q] = useSearch();
  const [show, setShow] = useView(VIEWS);
  const pages = useApiList('GET /ops/agents', { query: { q, show } }, { keepPrevious: true });
  const mayCall = useMayCall();
  const now = useNow();
  return (
    <Page
      title="Agents"
      actions={<DownloadButton route="GET /ops/downloads/agents" input={{ query: { q, show } }} />}
    >
      <Stack direction="row" sx={{ gap: 2, flexWrap: 'wrap' }}>
        <SearchBox label="Search by name or phone" />
        <ViewToggle views={VIEWS} view={show} onChange={setShow} />
      </Stack>
      <PagedTable
        label="Agents"
        pages={pages}
        empty={q ? 'No agent matches that search.' : VIEWS[show].empty}
        columns={{
          Agent: ({ id, name, phone }) => (
            <TwoLineCell first={<PageLink to={`/agents/${id}`}>{name}</PageLink>} second={phone} />
          ),
          Standing: (agent) => (
            <TwoLineCell first={<Pill {...agentStatus(agent)} />} second={agent.suspended_reason} />
          ),
          Location: ({ taking_leads, located_at }) => (
            <LocationAge at={taking_leads ? located_at : null} now={now} />
          ),
          'Open leads': ({ open_leads }) => open_leads,
          Joined: ({ created_at }) => formatIstDate(created_at),
          ...(mayCall('POST /ops/agents/{id}/suspend') && {
            Actions: (agent: RosterAgent) => <AgentActions agent={agent} />,
          }),
        }}
      />
    </Page>
  );
}
