import { type ReactElement, useState } from 'react';
import { Button } from '../../components/common/Button';
import { CardList } from '../../components/common/CardList';
import { RadioChips } from '../../components/common/Chip';
import { Row } from '../../components/common/Row';
import { EarningsHidden } from '../../components/EarningsHidden';
import { PayoutTotals } from '../../components/PayoutTotals';
import { useApiList } from '../../hooks/useApi';
import type { ScreenProps } from '../../navigation/params';
import { useEarningsHidden } from '../../stores/buyerMode';
import { BookingCard } from './BookingCard';
import { StatementDialog } from './StatementDialog';

const FILTERS = ['All', 'Due', 'Paid'] as const;
const QUERIES = { All: {}, Due: { query: { status: 'due' } }, Paid: { query: { status: 'paid' } } } as const;

export default function Bookings({ navigation }: ScreenProps<'Bookings'>): ReactElement {
  const [filter, setFilter] = useState<(typeof FILTERS)[number]>('All');
  const [statementOpen, setStatementOpen] = useState(false);
  const pages = useApiList('GET /bookings', QUERIES[filter], { offline: true });
  // The totals are the same under every filter, and must not blink while one loads.
  const all = useApiList('GET /bookings', QUERIES.All, { offline: true }).first;
  if (useEarningsHidden()) return <EarningsHidden />;
  const header = all?.items.length ? (
    <>
      <PayoutTotals {...all.totals} />
      <Row spread wrap>
        <RadioChips label="Show" options={FILTERS} value={filter} onChange={setFilter} />
        <Button mode="text" label="Statement" onPress={() => setStatementOpen(true)} />
      </Row>
    </>
  ) : undefined;
  return (
    <>
      <CardList
        pages={pages}
        listing={filter}
        header={header}
        // The key keeps a recycled card from inheriting another's open details.
        renderCard={(booking) => <BookingCard key={booking.id} booking={booking} />}
        empty={
          filter === 'All'
            ? {
                icon: 'file-document-outline',
                title: 'No bookings yet',
                hint: 'Mark a lead as booked, and follow its commission here until it is paid.',
                action: { label: 'See my leads', onPress: () => navigation.navigate('LeadsTab') },
              }
            : {
                icon: 'file-document-outline',
                title: filter === 'Due' ? 'Nothing is due' : 'Nothing is paid yet',
                action: { label: 'Show all', onPress: () => setFilter('All') },
              }
        }
      />
      {statementOpen && <StatementDialog onClose={() => setStatementOpen(false)} />}
    </>
  );
}
