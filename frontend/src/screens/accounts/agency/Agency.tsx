import { type ReactElement, useState } from 'react';
import { Card } from '../../../components/common/Card';
import { CardList } from '../../../components/common/CardList';
import { RadioChips } from '../../../components/common/Chip';
import { Text } from '../../../components/common/Text';
import { PayoutTotals } from '../../../components/PayoutTotals';
import { useApiList, useApiQuery } from '../../../hooks/useApi';
import { MemberLeadCard, MemberPayoutCard } from './MemberCards';

const VIEWS = ['Leads', 'Payouts'] as const;

export default function Agency(): ReactElement {
  const [view, setView] = useState<(typeof VIEWS)[number]>('Leads');
  const agency = useApiQuery('GET /agency').data;
  const leads = useApiList('GET /agency/leads', {}, { enabled: view === 'Leads' });
  const payouts = useApiList('GET /agency/payouts', {}, { enabled: view === 'Payouts' });
  const header = (
    <>
      {agency && (
        <Card title={agency.name} icon="domain">
          <Text tone="neutral">Members: {agency.members.map(({ name }) => name).join(', ')}</Text>
        </Card>
      )}
      <RadioChips label="Show" options={VIEWS} value={view} onChange={(chosen) => setView(chosen)} />
      {view === 'Payouts' && payouts.first && <PayoutTotals {...payouts.first.totals} />}
    </>
  );
  return view === 'Leads' ? (
    <CardList
      key={view}
      pages={leads}
      header={header}
      renderCard={(lead) => <MemberLeadCard lead={lead} />}
      empty={{
        icon: 'account-group-outline',
        title: 'No leads yet',
        hint: 'Leads show here as members take them.',
      }}
    />
  ) : (
    <CardList
      key={view}
      pages={payouts}
      header={header}
      renderCard={(booking) => <MemberPayoutCard booking={booking} />}
      empty={{
        icon: 'currency-inr',
        title: 'No payouts yet',
        hint: "Members' bookings show here, with what is paid on each.",
      }}
    />
  );
}
