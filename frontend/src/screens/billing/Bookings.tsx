import type { ReactElement } from 'react';
import { CardList } from '../../components/common/CardList';
import { PayoutTotals } from '../../components/PayoutTotals';
import { useApiList } from '../../hooks/useApi';
import type { ScreenProps } from '../../navigation/params';
import { BookingCard } from './BookingCard';

export default function Bookings({ navigation }: ScreenProps<'Bookings'>): ReactElement {
  const pages = useApiList('GET /bookings', {}, { offline: true });
  return (
    <CardList
      pages={pages}
      header={pages.first?.items.length ? <PayoutTotals {...pages.first.totals} /> : undefined}
      renderCard={(booking) => <BookingCard booking={booking} />}
      empty={{
        icon: 'file-document-outline',
        title: 'No bookings yet',
        hint: 'Mark a lead as booked, and follow its commission here until it is paid.',
        action: { label: 'See my leads', onPress: () => navigation.navigate('LeadsTab') },
      }}
    />
  );
}
