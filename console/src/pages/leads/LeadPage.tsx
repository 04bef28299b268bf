import { Box, Typography } from '@mui/material';
import { refreshRoutes } from '@rel/domain/client/queries';
import { formatIstDateTime, formatSlot } from '@rel/domain/rules/ist';
import { entryActor, entryDetail, entryTitle } from '@rel/domain/rules/leadWork';
import { rupees, rupeesShort } from '@rel/domain/rules/money';
import { LEAD_STATUS } from '@rel/domain/rules/stages';
import { distanceLabel } from '@rel/domain/rules/visits';
import { useQueryClient } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useParams } from 'react-router';
import { ChatLog } from '../../components/ChatLog';
import { DescriptionList } from '../../components/DescriptionList';
import { Pill } from '../../components/Pill';
import { PagedTable } from '../../components/DataTable';
import { QueryState } from '../../components/QueryState';
import { Page, Section } from '../../components/Page';
import { PageLink } from '../../components/PageLink';
import { useSocketEvent, useNow, useApiList, useApiQuery } from '../../hooks/useApi';
import { QueueTrail } from '../queue/QueueTrail';
import { VisitActions } from './VisitActions';
import { VisitPill } from './VisitPill';

export function LeadPage(): ReactElement {
  const { id = '' } = useParams();
  const now = useNow();
  const queryClient = useQueryClient();
  const query = useApiQuery('GET /ops/leads/{id}', { params: { id } });
  const timeline = useApiList('GET /ops/leads/{id}/timeline', { params: { id } });
  const thread = useApiList('GET /ops/leads/{id}/messages', { params: { id } });
  useSocketEvent(
    'chat.changed',
    ({ lead_id }) => lead_id === id && void refreshRoutes(queryClient, ['GET /ops/leads/{id}/messages']),
  );
  return (
    <Page title={query.data ? `${query.data.buyer.first_name} · ${query.data.project.name}` : 'Lead'}>
      <QueryState query={query}>
        {({ buyer, project, ...lead }) => (
          <>
            <Section
              title="Lead"
              actions={
                <>
                  <Pill {...LEAD_STATUS[lead.stage]} />
                  <VisitPill lead={{ ...lead, buyer, project }} now={now} />
                  <VisitActions lead={{ ...lead, buyer, project }} now={now} />
                </>
              }
            >
              <DescriptionList
                items={{
                  Buyer:
                    buyer.source === 'platform' ? (
                      <PageLink to={`/buyers/${lead.buyer_id}`}>{buyer.masked_ref}, platform buyer</PageLink>
                    ) : (
                      `${buyer.masked_ref}, the agent's own client`
                    ),
                  Budget: buyer.budget_max && `Up to ${rupeesShort(buyer.budget_max)}`,
                  'Looking for': buyer.config_wanted,
                  Project: <PageLink to={`/projects/${project.id}`}>{project.name}</PageLink>,
                  Visit: formatSlot(lead, now),
                  'Marked done':
                    lead.visited_at &&
                    [
                      formatIstDateTime(lead.visited_at, now),
                      ...(lead.visit_distance_m === null ? [] : [distanceLabel(lead.visit_distance_m)]),
                    ].join(', '),
                  Agent: lead.agent_name,
                  'Estimated earning': rupees(lead.est_earning),
                  'Lost because': lead.lost_reason,
                }}
              />
            </Section>
            <QueueTrail leadId={id} />
            <Box
              sx={{ display: 'grid', gap: 2, gridTemplateColumns: { lg: '1fr 1fr' }, alignItems: 'start' }}
            >
              <Section title="Timeline">
                <PagedTable
                  label="Timeline"
                  pages={timeline}
                  empty="Nothing yet."
                  columns={{
                    When: ({ created_at }) => formatIstDateTime(created_at, now),
                    What: (entry) => (
                      <>
                        {entryTitle(entry)}
                        {entryDetail(entry, now) && (
                          <Typography
                            variant="body2"
                            color="textSecondary"
                            sx={{ whiteSpace: 'pre-wrap', overflowWrap: 'anywhere' }}
                          >
                            {entryDetail(entry, now)}
                          </Typography>
                        )}
                      </>
                    ),
                    Who: (entry) => entryActor(entry),
                  }}
                />
              </Section>
              <Section title="Chat">
                <Typography variant="body2" color="textSecondary">
                  The agent and the buyer are both told that operations can read this.
                </Typography>
                <ChatLog thread={thread} side="agent" buyerName="Buyer" now={now} />
              </Section>
            </Box>
          </>
        )}
      </QueryState>
    </Page>
  );
}
