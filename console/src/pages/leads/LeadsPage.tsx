import { Link, Stack } from '@mui/material';
import { formatSlot } from '@rel/domain/rules/ist';
import type { LeadView } from '@rel/domain/rules/leadWork';
import { LEAD_STATUS } from '@rel/domain/rules/stages';
import type { ReactElement } from 'react';
import { Link as RouterLink } from 'react-router';
import { DownloadButton } from '../../components/DownloadButton';
import { Pill } from '../../components/Pill';
import { PagedTable } from '../../components/DataTable';
import { Page } from '../../components/Page';
import { SearchBox } from '../../components/SearchBox';
import { ViewToggle } from '../../components/ViewToggle';
import { useNow, useApiList } from '../../hooks/useApi';
import { useSearch, useView } from '../../hooks/useListParams';
import { LeadFilterFields, useLeadFilters } from './LeadFilterFields';
import { VisitPill } from './VisitPill';

const VIEWS: Record<LeadView, { label: string; empty: string }> = {
  all: { label: 'All', empty: 'No leads yet. Book a visit for a qualified buyer.' },
  overdue: { label: 'No outcome', empty: 'Every visit that is over has an outcome.' },
  requests: {
    label: "Buyers' requests",
    empty: 'No buyer is running late, or asking for another day or to cancel.',
  },
  unconfirmed: { label: 'Unconfirmed', empty: "No visit was marked done without the buyer's code." },
};

export function LeadsPage(): ReactElement {
  const [q] = useSearch();
  const [show, setShow] = useView(VIEWS);
  const now = useNow();
  const filters = useLeadFilters();
  const input = { query: { q, show, ...filters } };
  const leads = useApiList('GET /ops/leads', input, { keepPrevious: true });
  return (
    <Page title="Leads" actions={<DownloadButton route="GET /ops/downloads/leads" input={input} />}>
      <Stack direction="row" sx={{ gap: 2, flexWrap: 'wrap', alignItems: 'center' }}>
        <SearchBox label="Buyer, reference, phone or project" />
        <ViewToggle views={VIEWS} view={show} onChange={setShow} />
      </Stack>
      <LeadFilterFields />
      <PagedTable
        label="Leads"
        pages={leads}
        empty={q || Object.values(filters).some(Boolean) ? 'No lead matches.' : VIEWS[show].empty}
        columns={{
          Buyer: ({ id, buyer }) => (
            <Link component={RouterLink} to={`/leads/${id}`}>
              {buyer.first_name}
            </Link>
          ),
          Reference: ({ buyer }) => buyer.masked_ref,
          Project: ({ project }) => project.name,
          Visit: (lead) => formatSlot(lead, now),
          Agent: ({ agent_name }) => agent_name,
          Stage: ({ stage }) => <Pill {...LEAD_STATUS[stage]} />,
          Outcome: (lead) => <VisitPill lead={lead} now={now} />,
        }}
      />
    </Page>
  );
}
