import { useDebounced } from '@rel/domain/client/forms';
import { LEAD_TABS, type LeadTab } from '@rel/domain/rules/leadWork';
import { type ReactElement, useState } from 'react';
import { Button } from '../../components/common/Button';
import { CardList } from '../../components/common/CardList';
import { RadioChips } from '../../components/common/Chip';
import type { EmptyViewProps } from '../../components/common/EmptyView';
import { SearchField } from '../../components/common/SearchField';
import { RegistrationList } from '../../components/RegistrationList';
import { useNow } from '../../hooks/useApi';
import { useLeadsIn } from '../../hooks/useLeads';
import type { ScreenProps } from '../../navigation/params';
import { useOutbox } from '../../stores/outbox';
import { LeadRow } from './LeadRow';
import { RefusedNotes } from './RefusedNotes';

const TAB_NAMES: Record<LeadTab, string> = { active: 'Active', own: 'Own clients', closed: 'Closed' };

export default function LeadsList({ navigation, route }: ScreenProps<'LeadsList'>): ReactElement {
  const tab = LEAD_TABS.find((known) => known === route.params?.tab) ?? 'active';
  const [typed, setTyped] = useState('');
  const q = useDebounced(typed.trim());
  const leads = useLeadsIn(tab, q);
  const { notes } = useOutbox();
  const now = useNow();

  function registerClient(): void {
    // A search left standing would hide the new registration.
    setTyped('');
    navigation.navigate('RegisterClient');
  }

  const emptyByTab: Record<LeadTab, EmptyViewProps> = {
    active: {
      icon: 'account-group-outline',
      title: 'No leads yet — turn on Taking leads',
      action: { label: 'Go to Home', onPress: () => navigation.navigate('HomeTab', { screen: 'Home' }) },
    },
    own: {
      icon: 'account-plus-outline',
      title: 'No open leads of your own',
      hint: 'A client becomes a lead once their registration is accepted.',
    },
    closed: {
      icon: 'archive-outline',
      title: 'No closed leads',
      hint: 'Booked and lost leads are kept here.',
    },
  };
  const noMatch: EmptyViewProps = {
    icon: 'magnify',
    title: tab === 'own' ? 'No open lead matches' : `No match in ${TAB_NAMES[tab]}`,
    hint: "Try another tab, or part of the buyer's or project's name.",
  };

  return (
    <CardList
      pages={leads}
      empty={q ? noMatch : emptyByTab[tab]}
      renderCard={(lead) => (
        <LeadRow lead={lead} now={now} onPress={() => navigation.navigate('LeadDetail', { id: lead.id })} />
      )}
      header={
        <>
          <SearchField label="Search by buyer or project" value={typed} onChange={setTyped} />
          <RadioChips
            label="Leads to show"
            options={LEAD_TABS}
            value={tab}
            getLabel={(option) => TAB_NAMES[option]}
            onChange={(chosen) => navigation.setParams({ tab: chosen })}
          />
          <RefusedNotes notes={notes} />
          {tab === 'own' && (
            <Button
              mode="outlined"
              icon="account-plus-outline"
              label="Register own client"
              onPress={registerClient}
            />
          )}
          {tab === 'own' && <RegistrationList q={q} />}
        </>
      }
    />
  );
}
