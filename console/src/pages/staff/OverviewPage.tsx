import {
  mdiAccountCheckOutline,
  mdiAccountSearchOutline,
  mdiBankTransfer,
  mdiCalendarAlertOutline,
  mdiDomain,
  mdiFileDocumentOutline,
  mdiFileSign,
  mdiMessageAlertOutline,
  mdiOfficeBuildingOutline,
  mdiTimerOutline,
} from '@mdi/js';
import { Alert } from '@mui/material';
import type { Waiting } from '@rel/domain/api/staff';
import { SECOND } from '@rel/domain/rules/ist';
import { groupDigits } from '@rel/domain/rules/money';
import { type ReactElement, use, useEffect } from 'react';
import { FigureCard, FigureGrid } from '../../components/FigureCard';
import { QueryState } from '../../components/QueryState';
import { Page } from '../../components/Page';
import { MayOpenContext } from '../../hooks/useAccess';
import { useApiQuery } from '../../hooks/useApi';
import { Reports } from './Reports';

const REFETCH_INTERVAL = 30 * SECOND;

const AREAS: { count: keyof Waiting; icon: string; label: string; to: string }[] = [
  { count: 'new_buyers', icon: mdiAccountSearchOutline, label: 'New enquiries', to: '/buyers' },
  { count: 'unassigned_leads', icon: mdiTimerOutline, label: 'Visits with no offer out', to: '/board' },
  {
    count: 'buyer_requests',
    icon: mdiMessageAlertOutline,
    label: "Buyers' requests",
    to: '/leads?view=requests',
  },
  {
    count: 'overdue_visits',
    icon: mdiCalendarAlertOutline,
    label: 'Visits with no outcome',
    to: '/leads?view=overdue',
  },
  {
    count: 'pending_registrations',
    icon: mdiAccountCheckOutline,
    label: 'Own clients to decide',
    to: '/registrations',
  },
  {
    count: 'unverified_projects',
    icon: mdiOfficeBuildingOutline,
    label: 'Unverified projects',
    to: '/projects?view=unverified',
  },
  {
    count: 'unsigned_agreements',
    icon: mdiFileSign,
    label: 'Agreements to record',
    to: '/bookings?view=agreement',
  },
  {
    count: 'submitted_invoices',
    icon: mdiFileDocumentOutline,
    label: 'Invoices to approve',
    to: '/bookings?view=approve',
  },
  { count: 'approved_invoices', icon: mdiBankTransfer, label: 'Invoices to pay', to: '/bookings?view=pay' },
  { count: 'agency_requests', icon: mdiDomain, label: 'Agency requests', to: '/agencies' },
];

export function OverviewPage(): ReactElement {
  const query = useApiQuery('GET /ops/waiting', {}, { staleTime: 0 });
  const settings = useApiQuery('GET /ops/settings').data?.settings;
  const mayOpen = use(MayOpenContext);
  const { refetch } = query;

  useEffect(() => {
    const timer = setInterval(() => void refetch(), REFETCH_INTERVAL);
    return () => clearInterval(timer);
  }, [refetch]);

  return (
    <Page title="Overview">
      {settings === null && (
        <Alert severity="warning">No agent can raise an invoice until an admin fills in Settings.</Alert>
      )}
      <QueryState query={query}>
        {(waiting) => (
          <FigureGrid>
            {AREAS.filter(({ to }) => mayOpen(to)).map(({ count, ...area }) => (
              <FigureCard key={count} {...area} value={groupDigits(waiting[count])} />
            ))}
          </FigureGrid>
        )}
      </QueryState>
      <Reports />
    </Page>
  );
}
