import { Link, Stack } from '@mui/material';
import type { CallInput } from '@rel/domain/api/contract';
import type { OpsBooking } from '@rel/domain/api/billing';
import { bookingAmount, bookingStatus, currentInvoice, waitingFor } from '@rel/domain/rules/bookingStages';
import { formatIstDate } from '@rel/domain/rules/ist';
import { rupees } from '@rel/domain/rules/money';
import type { ReactElement } from 'react';
import { Link as RouterLink } from 'react-router';
import { Pill } from '../../components/Pill';
import { PagedTable } from '../../components/DataTable';
import { Page } from '../../components/Page';
import { DownloadButton } from '../../components/DownloadButton';
import { SearchBox } from '../../components/SearchBox';
import { TwoLineCell } from '../../components/TwoLineCell';
import { ViewToggle } from '../../components/ViewToggle';
import { useApiList } from '../../hooks/useApi';
import { useSearch, useView } from '../../hooks/useListParams';
import { shortfall } from './payableWarnings';
import { ToPay } from './ToPay';

const VIEWS = {
  all: { label: 'All', query: {}, empty: 'A booking shows here when an agent marks a lead as booked.' },
  agreement: {
    label: 'Awaiting agreement',
    query: { stage: 'booked' },
    empty: 'No booking awaits its agreement.',
  },
  approve: { label: 'To approve', query: { invoice: 'submitted' }, empty: 'No invoice awaits approval.' },
  pay: { label: 'To pay', query: { invoice: 'approved' } },
  overdue: { label: 'Overdue', query: { overdue: 'true' }, empty: 'No payment is past its expected day.' },
} as const;

function Amount({ booking }: { booking: OpsBooking }): ReactElement {
  const amount = bookingAmount(booking);
  return <TwoLineCell first={rupees(amount)} second={shortfall({ ...booking, amount })} />;
}

function BookingsTable({
  query,
  empty,
}: {
  query: CallInput<'GET /ops/bookings'>['query'];
  empty: string;
}): ReactElement {
  return (
    <PagedTable
      label="Bookings"
      pages={useApiList('GET /ops/bookings', { query })}
      empty={empty}
      columns={{
        Booking: ({ id, buyer, project }) => (
          <Link component={RouterLink} to={`/bookings/${id}`}>
            {buyer.first_name} at {project.name}
          </Link>
        ),
        Agent: ({ agent }) => agent.name,
        Booked: ({ booked_at }) => formatIstDate(booked_at),
        'Unit value': ({ unit_value }) => rupees(unit_value),
        Amount: (booking) => <Amount booking={booking} />,
        Invoice: (booking) => currentInvoice(booking)?.number,
        'Payment expected': (booking) =>
          waitingFor(booking) && (
            <TwoLineCell
              first={booking.expected_on ? formatIstDate(booking.expected_on) : 'Not set'}
              second={`Waits for: ${waitingFor(booking)}`}
            />
          ),
        Status: (booking) => <Pill {...bookingStatus(booking)} />,
      }}
    />
  );
}

export function BookingsPage(): ReactElement {
  const [view, setView] = useView(VIEWS);
  const [q] = useSearch();
  const list = q ? { query: { q }, empty: 'No booking matches.' } : VIEWS[view];
  return (
    <Page
      title="Bookings"
      actions={<DownloadButton route="GET /ops/downloads/bookings" input={{ query: list.query }} />}
    >
      <Stack direction="row" sx={{ gap: 2, flexWrap: 'wrap' }}>
        <SearchBox label="Buyer, agent, project or invoice" />
        {!q && <ViewToggle views={VIEWS} view={view} onChange={setView} />}
      </Stack>
      {'empty' in list ? <BookingsTable query={list.query} empty={list.empty} /> : <ToPay />}
    </Page>
  );
}
