import { Button, Stack, Typography } from '@mui/material';
import { useServerTime } from '@rel/domain/client/serverTime';
import { formatAge, MINUTE, formatIstDateTime } from '@rel/domain/rules/ist';
import { DISPATCH_STATUS } from '@rel/domain/rules/queue';
import { HELD_STAGES } from '@rel/domain/rules/stages';
import { countOf } from '@rel/domain/rules/text';
import { type ReactElement, useState } from 'react';
import { Allowed } from '../../components/Allowed';
import { Pill } from '../../components/Pill';
import { DataTable } from '../../components/DataTable';
import { QueryState } from '../../components/QueryState';
import { Section } from '../../components/Page';
import { useApiQuery } from '../../hooks/useApi';
import { LeadActions } from './LeadActions';
import { OfferCountdown } from './OfferCountdown';
import { trailSteps } from './trailSteps';

/** More skips than this would bury the offers, so they start collapsed. */
const MAX_SKIPS_SHOWN = 10;

/** Who was offered a lead, who was skipped and why, with the actions that staff can take. */
export function QueueTrail({ leadId }: { leadId: string }): ReactElement {
  const trail = useApiQuery('GET /ops/leads/{id}', { params: { id: leadId } });
  const now = useServerTime(trail, MINUTE);
  const [expanded, setExpanded] = useState(false);
  const lead = trail.data;
  const held = HELD_STAGES.some((stage) => stage === lead?.stage);
  const collapsible = lead && lead.skips.length > MAX_SKIPS_SHOWN;
  const actions = lead && (held || lead.dispatch) && (
    <Allowed route="POST /ops/leads/{id}/close">
      <LeadActions
        id={leadId}
        dispatch={lead.dispatch}
        releasable={held && lead.buyer.source === 'platform'}
      />
    </Allowed>
  );
  return (
    <Section title="Queue trail" actions={actions}>
      <QueryState query={trail}>
        {(loaded) => (
          <>
            {loaded.dispatch && (
              <Stack direction="row" sx={{ gap: 1, alignItems: 'center', flexWrap: 'wrap' }}>
                <Pill {...DISPATCH_STATUS[loaded.dispatch.state]} />
                <Typography variant="body2">{loaded.dispatch.cause}</Typography>
                <Typography variant="body2" color="textSecondary">
                  Entered the queue {formatAge(loaded.dispatch.since, now)}
                </Typography>
              </Stack>
            )}
            <DataTable
              label="Offers and skips"
              empty="Nobody has been offered this lead."
              rows={trailSteps(loaded).filter(({ offer }) => offer || expanded || !collapsible)}
              columns={{
                When: ({ at }) => formatIstDateTime(at, now),
                Agent: ({ agent_name }) => agent_name,
                Outcome: ({ status, offer }) =>
                  offer?.state === 'pending' ? (
                    <OfferCountdown offer={offer} reply={trail} />
                  ) : (
                    <Pill {...status} />
                  ),
                'What happened': ({ description }) => description,
              }}
            />
            {collapsible && (
              <Button onClick={() => setExpanded(!expanded)} sx={{ alignSelf: 'flex-start' }}>
                {expanded ? 'Hide' : 'Show'} {countOf(loaded.skips.length, 'skip')}
              </Button>
            )}
          </>
        )}
      </QueryState>
    </Section>
  );
}
