import { refreshRoutes } from '@rel/domain/client/queries';
import { isHeld } from '@rel/domain/rules/stages';
import { useQueryClient } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { Loaded } from '../../components/common/Loaded';
import { Page } from '../../components/common/Page';
import { LEAD_ROUTES, useLead } from '../../hooks/useLeads';
import type { ScreenProps } from '../../navigation/params';
import { useOutbox } from '../../stores/outbox';
import { BuyerPanel } from './BuyerPanel';
import { FollowUpsPanel } from './FollowUpsPanel';
import { LeadGone } from './LeadGone';
import { NotePanel } from './NotePanel';
import { RefusedNote } from './RefusedNote';
import { StagePanel } from './StagePanel';
import { TimelinePanel } from './TimelinePanel';
import { VisitPanel } from './VisitPanel';

export default function LeadDetail({ route }: ScreenProps<'LeadDetail'>): ReactElement {
  const { id } = route.params;
  const cache = useQueryClient();
  const query = useLead(id);
  const unsent = useOutbox().notes.filter(({ lead_id }) => lead_id === id);
  return (
    // Keyed, so that a draft for one buyer never shows under another.
    <Page key={id} onRefresh={() => refreshRoutes(cache, [...LEAD_ROUTES])}>
      {unsent.map((note) => note.refusal && <RefusedNote key={note.id} note={note} />)}
      {query.error?.status === 404 ? (
        <LeadGone />
      ) : (
        <Loaded query={query}>
          {(lead) => (
            <>
              <BuyerPanel lead={lead} />
              <VisitPanel lead={lead} />
              {isHeld(lead.stage) && <StagePanel lead={lead} />}
              {isHeld(lead.stage) && <FollowUpsPanel leadId={id} />}
              <NotePanel lead={lead} />
              <TimelinePanel leadId={id} pending={unsent.filter(({ refusal }) => !refusal)} />
            </>
          )}
        </Loaded>
      )}
    </Page>
  );
}
