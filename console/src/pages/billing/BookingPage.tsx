import { Link } from '@mui/material';
import type { OpsBooking } from '@rel/domain/api/billing';
import { bookingStatus, bookingTimeline } from '@rel/domain/rules/bookingStages';
import { formatIstDate, MINUTE } from '@rel/domain/rules/ist';
import { AGENT_SHARE_PCT, rupees } from '@rel/domain/rules/money';
import type { ReactElement } from 'react';
import { Link as RouterLink, useParams } from 'react-router';
import { DescriptionList } from '../../components/DescriptionList';
import { Pill } from '../../components/Pill';
import { QueryState } from '../../components/QueryState';
import { Page, Section } from '../../components/Page';
import { useApiQuery } from '../../hooks/useApi';
import { BookingActions } from './BookingActions';
import { InvoiceSection } from './InvoiceSection';

/** The links to the invoice and the agreement last ten minutes. */
const LINK_REFRESH_INTERVAL = 5 * MINUTE;

function Details({ booking }: { booking: OpsBooking }): ReactElement {
  const { buyer, project, document_url } = booking;
  const steps = bookingTimeline(booking).map(({ label, at }) => [label, at && formatIstDate(at)]);
  return (
    <Page title={`${buyer.first_name} at ${project.name}`}>
      <Section title="Booking" actions={<BookingActions booking={booking} />}>
        <DescriptionList
          items={{
            Status: <Pill {...bookingStatus(booking)} />,
            'Cancelled because': booking.cancel_reason,
            Agent: booking.agent.name,
            Lead: (
              <Link component={RouterLink} to={`/leads/${booking.lead_id}`}>
                {buyer.masked_ref}
              </Link>
            ),
            Unit: booking.unit_number,
            'Unit value': rupees(booking.unit_value),
            Commission: `${rupees(booking.commission)} (${booking.commission_pct}% × the agent's ${AGENT_SHARE_PCT}%)`,
            ...Object.fromEntries(steps),
            'Payment expected': booking.expected_on && formatIstDate(booking.expected_on),
            'Date changed because': booking.expected_reason,
            Document: document_url && (
              <Link href={document_url} target="_blank" rel="noreferrer">
                Open the agreement
              </Link>
            ),
          }}
        />
      </Section>
      {booking.invoices.map((invoice) => (
        <InvoiceSection key={invoice.id} invoice={invoice} commission={booking.commission} />
      ))}
    </Page>
  );
}

export function BookingPage(): ReactElement {
  const { id = '' } = useParams();
  const query = useApiQuery(
    'GET /ops/bookings/{id}',
    { params: { id } },
    { refetchInterval: LINK_REFRESH_INTERVAL },
  );
  return <QueryState query={query}>{(booking) => <Details booking={booking} />}</QueryState>;
}
