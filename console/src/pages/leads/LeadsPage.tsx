import { Link } from '@mui/material';
import { formatSlot } from '@rel/domain/rules/ist';
import { LEAD_STATUS } from '@rel/domain/rules/stages';
import type { ReactElement } from 'react';
import { Link as RouterLink } from 'react-router';
import { Pill } from '../../components/Pill';
import { PagedTable } from '../../components/DataTable';
import { Page } from '../../components/Page';
import { SearchBox } from '../../components/SearchBox';
import { useNow, useApiList } from '../../hooks/useApi';
import { useSearch } from '../../hooks/useListParams';

export function LeadsPage(): ReactElement {
  const [q] = useSearch();
  const now = useNow();
  const leads = useApiList('GET /ops/leads', { query: { q } }, { keepPrevious: true });
  return (
    <Page title="Leads">
      <SearchBox label="Buyer, reference, phone or project" />
      <PagedTable
        label="Leads"
        pages={leads}
        empty={q ? 'No lead matches.' : 'No leads yet. Book a visit for a qualified buyer.'}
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
        }}
      />
    </Page>
  );
}
