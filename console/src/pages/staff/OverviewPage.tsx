import { Alert, Box, Card, CardActionArea, Typography } from '@mui/material';
import type { Waiting } from '@rel/domain/api/staff';
import { SECOND } from '@rel/domain/rules/ist';
import { groupDigits } from '@rel/domain/rules/money';
import { type ReactElement, use, useEffect } from 'react';
import { Link } from 'react-router';
import { QueryState } from '../../components/QueryState';
import { Page } from '../../components/Page';
import { MayOpenContext } from '../../hooks/useAccess';
import { useApiQuery } from '../../hooks/useApi';

const REFETCH_INTERVAL = 30 * SECOND;

const AREAS: { count: keyof Waiting; label: string; to: string }[] = [
  { count: 'new_buyers', label: 'New enquiries', to: '/buyers' },
  { count: 'unassigned_leads', label: 'Visits with no offer out', to: '/board' },
  { count: 'buyer_requests', label: "Buyers' requests", to: '/leads?view=requests' },
  { count: 'overdue_visits', label: 'Visits with no outcome', to: '/leads?view=overdue' },
  { count: 'pending_registrations', label: 'Own clients to decide', to: '/registrations' },
  { count: 'unverified_projects', label: 'Unverified projects', to: '/projects?view=unverified' },
  { count: 'unsigned_agreements', label: 'Agreements to record', to: '/bookings?view=agreement' },
  { count: 'submitted_invoices', label: 'Invoices to approve', to: '/bookings?view=approve' },
  { count: 'approved_invoices', label: 'Invoices to pay', to: '/bookings?view=pay' },
  { count: 'agency_requests', label: 'Agency requests', to: '/agencies' },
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
    <Page title="Waiting for you">
      {settings === null && (
        <Alert severity="warning">No agent can raise an invoice until an admin fills in Settings.</Alert>
      )}
      <QueryState query={query}>
        {(waiting) => (
          <Box sx={{ display: 'grid', gridTemplateColumns: 'repeat(auto-fill, minmax(220px, 1fr))', gap: 2 }}>
            {AREAS.filter(({ to }) => mayOpen(to)).map(({ count, label, to }) => (
              <Card key={count}>
                <CardActionArea component={Link} to={to} sx={{ p: 2, height: '100%' }}>
                  <Typography component="p" variant="overline" color="textSecondary">
                    {label}
                  </Typography>
                  <Typography
                    component="p"
                    variant="h4"
                    color={waiting[count] ? 'primary' : 'textSecondary'}
                    sx={{ fontWeight: 700 }}
                  >
                    {groupDigits(waiting[count])}
                  </Typography>
                </CardActionArea>
              </Card>
            ))}
          </Box>
        )}
      </QueryState>
    </Page>
  );
}
