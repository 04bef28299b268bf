import { Box, Typography } from '@mui/material';
import { refreshRoutes } from '@rel/domain/client/queries';
import { formatIstDateTime, formatSlot } from '@rel/domain/rules/ist';
import { entryTitle } from '@rel/domain/rules/leadWork';
import { rupees, rupeesShort } from '@rel/domain/rules/money';
import { LEAD_STATUS } from '@rel/domain/rules/stages';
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
            <Section title="Lead" actions={<Pill {...LEAD_STATUS[lead.stage]} />}>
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
                        {entry.event.type === 'note' && (
                          <Typography
                            variant="body2"
                            color="textSecondary"
                            sx={{ whiteSpace: 'pre-wrap', overflowWrap: 'anywhere' }}
                          >
                            {entry.event.text}
                          </Typography>
                        )}
                      </>
                    ),
                  }}
                />
              </Section>
              <Section title="Chat">
                <Typography variant="body2" color="textSecondary">
                  The agent and the buyer are both told that operations can read this.
                </Typography>
                <ChatLog thread={thread} side="agent" names={{ buyer: 'Buyer', agent: 'Agent' }} now={now} />
              </Section>
            </Box>
          </>
        )}
      </QueryState>
    </Page>
  );
}
