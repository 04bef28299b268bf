import { Link } from '@mui/material';
import { bookingStatus, currentInvoice } from '@rel/domain/rules/bookingStages';
import { formatIstDate } from '@rel/domain/rules/ist';
import { rupees } from '@rel/domain/rules/money';
import type { ReactElement } from 'react';
import { Link as RouterLink } from 'react-router';
import { Pill } from '../../components/Pill';
import { PagedTable } from '../../components/DataTable';
import { Page } from '../../components/Page';
import { ViewToggle } from '../../components/ViewToggle';
import { useApiList } from '../../hooks/useApi';
import { useView } from '../../hooks/useListParams';

const VIEWS = {
  all: { label: 'All', query: {}, empty: 'A booking shows here when an agent marks a lead as booked.' },
  agreement: {
    label: 'Awaiting agreement',
    query: { stage: 'booked' },
    empty: 'No booking awaits its agreement.',
  },
  approve: { label: 'To approve', query: { invoice: 'submitted' }, empty: 'No invoice awaits approval.' },
  pay: { label: 'To pay', query: { invoice: 'approved' }, empty: 'No invoice awaits its payout.' },
} as const;

export function BookingsPage(): ReactElement {
  const [view, setView] = useView(VIEWS);
  const pages = useApiList('GET /ops/bookings', { query: VIEWS[view].query });
  return (
    <Page title="Bookings">
      <ViewToggle views={VIEWS} view={view} onChange={setView} />
      <PagedTable
        label="Bookings"
        pages={pages}
        empty={VIEWS[view].empty}
        columns={{
          Booking: ({ id, buyer, project }) => (
            <Link component={RouterLink} to={`/bookings/${id}`}>
              {buyer.first_name} at {project.name}
            </Link>
          ),
          Agent: ({ agent }) => agent.name,
          Booked: ({ booked_at }) => formatIstDate(booked_at),
          'Unit value': ({ unit_value }) => rupees(unit_value),
          Commission: ({ commission }) => rupees(commission),
          Invoice: (booking) => currentInvoice(booking)?.number,
          Status: (booking) => <Pill {...bookingStatus(booking)} />,
        }}
      />
    </Page>
  );
}
