import { refreshRoutes } from '@rel/domain/client/queries';
import { isHeld } from '@rel/domain/rules/stages';
import { useQueryClient } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { Page } from '../../components/common/Page';
import { QueryView } from '../../components/common/QueryView';
import { LEAD_ROUTES, useLead } from '../../hooks/useLeads';
import type { ScreenProps } from '../../navigation/params';
import { useOutbox } from '../../stores/outbox';
import { BuyerCard } from './BuyerCard';
import { FollowUpsCard } from './FollowUpsCard';
import { LeadHeader } from './LeadHeader';
import { LeadUnavailable } from './LeadUnavailable';
import { NextStepCard } from './NextStepCard';
import { NoteCard } from './NoteCard';
import { OtherProjectsCard } from './OtherProjectsCard';
import { RefusedNotes } from './RefusedNotes';
import { TimelineCard } from './TimelineCard';
import { VisitCard } from './VisitCard';

export default function LeadDetail({ route }: ScreenProps<'LeadDetail'>): ReactElement {
  const { id } = route.params;
  const cache = useQueryClient();
  const query = useLead(id);
  const unsent = useOutbox().notes.filter(({ lead_id }) => lead_id === id);
  return (
    // Keyed, so that a draft for one buyer never shows under another.
    <Page key={id} onRefresh={() => refreshRoutes(cache, [...LEAD_ROUTES])}>
      <RefusedNotes notes={unsent} />
      {query.error?.status === 404 ? (
        <LeadUnavailable />
      ) : (
        <QueryView query={query}>
          {(lead) => (
            <>
              <LeadHeader lead={lead} />
              <NextStepCard lead={lead} />
              <VisitCard lead={lead} />
              <BuyerCard lead={lead} />
              {isHeld(lead.stage) && <FollowUpsCard leadId={id} />}
              <OtherProjectsCard lead={lead} />
              <NoteCard lead={lead} />
              <TimelineCard leadId={id} pending={unsent.filter(({ refusal }) => !refusal)} />
            </>
          )}
        </QueryView>
      )}
    </Page>
  );
}
