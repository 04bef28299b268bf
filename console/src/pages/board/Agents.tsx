import { Stack } from '@mui/material';
import { formatIstDate } from '@rel/domain/rules/ist';
import type { Status } from '@rel/domain/palette';
import type { RosterAgent } from '@rel/domain/schemas/offer';
import type { ReactElement } from 'react';
import { Pill } from '../../components/Facts';
import { PagedGrid } from '../../components/Grid';
import { Page } from '../../components/Page';
import { SearchBox } from '../../components/SearchBox';
import { ViewToggle } from '../../components/ViewToggle';
import { useNow, useApiList } from '../../hooks/useApi';
import { useSearch, useView } from '../../hooks/useListChoices';
import { LocationAge, StandingButton, TwoLines } from './AgentCells';

const VIEWS = {
  all: { label: 'All', empty: 'No agent has joined yet.' },
  taking_leads: { label: 'Taking leads', empty: 'Nobody is taking leads.' },
  suspended: { label: 'Suspended', empty: 'Nobody is suspended.' },
};

function standingOf({ status, taking_leads }: RosterAgent): Status {
  if (status === 'suspended') return { label: 'Suspended', tone: 'error' };
  return taking_leads ? { label: 'Taking leads', tone: 'success' } : { label: 'Off', tone: 'neutral' };
}

export function Agents(): ReactElement {
  const [q] = useSearch();
  const [show, setShow] = useView(VIEWS);
  const pages = useApiList('GET /ops/agents', { query: { q, show } }, { keepPrevious: true });
  const now = useNow();
  return (
    <Page title="Agents">
      <Stack direction="row" sx={{ gap: 2, flexWrap: 'wrap' }}>
        <SearchBox label="Search by name or phone" />
        <ViewToggle views={VIEWS} view={show} onChange={setShow} />
      </Stack>
      <PagedGrid
        label="Agents"
        pages={pages}
        empty={q ? 'No agent matches that search.' : VIEWS[show].empty}
        columns={{
          Agent: ({ name, phone }) => <TwoLines first={name} second={phone} />,
          Standing: (agent) => (
            <TwoLines first={<Pill {...standingOf(agent)} />} second={agent.suspended_reason} />
          ),
          Location: ({ taking_leads, located_at }) => (
            <LocationAge at={taking_leads ? located_at : null} now={now} />
          ),
          'Open leads': ({ open_leads }) => open_leads,
          Joined: ({ created_at }) => formatIstDate(created_at),
          Actions: (agent) => <StandingButton agent={agent} />,
        }}
      />
    </Page>
  );
}
