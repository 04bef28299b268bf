import { type ReactElement, useState } from 'react';
import { CardList } from '../../components/common/CardList';
import { OneOf } from '../../components/common/Choice';
import { Panel } from '../../components/common/Panel';
import { Words } from '../../components/common/Words';
import { PayoutTotals } from '../../components/PayoutTotals';
import { useApiList, useApiQuery } from '../../hooks/useApi';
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
        <Panel title={agency.name} icon="domain">
          <Words tone="neutral">Members: {agency.members.map(({ name }) => name).join(', ')}</Words>
        </Panel>
      )}
      <OneOf label="Show" options={VIEWS} value={view} onChange={(chosen) => setView(chosen)} />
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
