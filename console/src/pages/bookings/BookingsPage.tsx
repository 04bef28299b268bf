import { Link, Tab, Tabs } from '@mui/material';
import { bookingStatus, standingInvoice } from '@rel/domain/bookingStages';
import { dateInWords } from '@rel/domain/ist';
import { rupees } from '@rel/domain/money';
import type { ReactElement } from 'react';
import { Link as RouterLink, useSearchParams } from 'react-router';
import { Pill } from '../../components/Facts';
import { PagedGrid } from '../../components/Grid';
import { Page } from '../../components/Page';
import { usePages } from '../../hooks/useApi';

const ALL = {
  name: 'all',
  label: 'All',
  query: {},
  empty: 'A booking shows here when an agent marks a lead as booked.',
} as const;
const VIEWS = [
  ALL,
  {
    name: 'agreement',
    label: 'Awaiting agreement',
    query: { stage: 'booked' },
    empty: 'No booking awaits its agreement.',
  },
  {
    name: 'approve',
    label: 'To approve',
    query: { invoice: 'submitted' },
    empty: 'No invoice awaits approval.',
  },
  { name: 'pay', label: 'To pay', query: { invoice: 'approved' }, empty: 'No invoice awaits its payout.' },
] as const;

export function BookingsPage(): ReactElement {
  const [search, setSearch] = useSearchParams();
  const view = VIEWS.find(({ name }) => name === search.get('view')) ?? ALL;
  const pages = usePages('GET /ops/bookings', { query: view.query });
  return (
    <Page title="Bookings">
      <Tabs
        value={view.name}
        variant="scrollable"
        onChange={(_event, name: string) => setSearch({ view: name })}
      >
        {VIEWS.map(({ name, label }) => (
          <Tab key={name} value={name} label={label} />
        ))}
      </Tabs>
      <PagedGrid
        label="Bookings"
        pages={pages}
        empty={view.empty}
        columns={{
          Booking: ({ id, buyer, project }) => (
            <Link component={RouterLink} to={`/bookings/${id}`}>
              {buyer.first_name} at {project.name}
            </Link>
          ),
          Agent: ({ agent }) => agent.name,
          Booked: ({ booked_at }) => dateInWords(booked_at),
          'Unit value': ({ unit_value }) => rupees(unit_value),
          Commission: ({ commission }) => rupees(commission),
          Invoice: (booking) => standingInvoice(booking)?.number,
          Status: (booking) => <Pill {...bookingStatus(booking)} />,
        }}
      />
    </Page>
  );
}
