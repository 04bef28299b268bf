import { countOf } from '@rel/domain/rules/text';
import { type ReactElement, useState } from 'react';
import { Card } from '../../../components/common/Card';
import { CardList } from '../../../components/common/CardList';
import { RadioChips } from '../../../components/common/Chip';
import { Row } from '../../../components/common/Row';
import { Text } from '../../../components/common/Text';
import { EarningsHidden } from '../../../components/EarningsHidden';
import { PayoutTotals } from '../../../components/PayoutTotals';
import { useApiList, useApiQuery } from '../../../hooks/useApi';
import { useEarningsHidden } from '../../../stores/buyerMode';
import { MemberLeadCard, MemberPayoutCard } from './MemberCards';
import { MemberFilter } from './MemberFilter';

const VIEWS = ['Leads', 'Payouts'] as const;

export default function Agency(): ReactElement {
  const [view, setView] = useState<(typeof VIEWS)[number]>('Leads');
  const agency = useApiQuery('GET /agency').data;
  const [chosen, setChosen] = useState('');
  // The chosen member may have left.
  const member = agency?.members.find(({ id }) => id === chosen);
  const query = { agent_id: member?.id };
  const leads = useApiList('GET /agency/leads', { query }, { enabled: view === 'Leads' });
  const payouts = useApiList('GET /agency/payouts', { query }, { enabled: view === 'Payouts' });
  if (useEarningsHidden()) return <EarningsHidden />;
  const header = (
    <>
      {agency && (
        <Card title={agency.name} icon="domain">
          <Text tone="neutral">{countOf(agency.members.length, 'member')}</Text>
        </Card>
      )}
      <Row spread wrap>
        <RadioChips label="Show" options={VIEWS} value={view} onChange={setView} />
        {agency && <MemberFilter members={agency.members} value={member?.id ?? ''} onChange={setChosen} />}
      </Row>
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
        title: member ? `${member.name} has no leads` : 'No leads yet',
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
        title: member ? `${member.name} has no bookings` : 'No payouts yet',
        hint: "Members' bookings show here, with what is paid on each.",
      }}
    />
  );
}
