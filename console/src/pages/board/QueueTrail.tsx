import { Button, Stack, Typography } from '@mui/material';
import { useServerTime } from '@rel/domain/client/serverTime';
import { formatAge, MINUTE, formatIstDateTime } from '@rel/domain/rules/ist';
import { DISPATCH_STATUS } from '@rel/domain/rules/queue';
import { HELD_STAGES } from '@rel/domain/rules/stages';
import { countOf } from '@rel/domain/rules/text';
import { type ReactElement, useState } from 'react';
import { Pill } from '../../components/Facts';
import { Grid } from '../../components/Grid';
import { Loaded } from '../../components/Loaded';
import { Section } from '../../components/Page';
import { useApiQuery } from '../../hooks/useApi';
import { LeadActions } from './LeadActions';
import { TimeLeft } from './TimeLeft';
import { trailSteps } from './trailSteps';

/** More skips than this would bury the offers, so they start folded away. */
const SKIPS_SHOWN = 10;

/** Who was offered a lead, who was skipped and why, with the steps that staff can take. */
export function QueueTrail({ leadId }: { leadId: string }): ReactElement {
  const trail = useApiQuery('GET /ops/leads/{id}', { params: { id: leadId } });
  const now = useServerTime(trail, MINUTE);
  const [unfolded, setUnfolded] = useState(false);
  const lead = trail.data;
  const held = HELD_STAGES.some((stage) => stage === lead?.stage);
  const foldable = lead && lead.skips.length > SKIPS_SHOWN;
  const actions = lead && (held || lead.dispatch) && (
    <LeadActions id={leadId} dispatch={lead.dispatch} releasable={held && lead.buyer.source === 'platform'} />
  );
  return (
    <Section title="Queue trail" actions={actions}>
      <Loaded query={trail}>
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
            <Grid
              label="Offers and skips"
              empty="Nobody has been offered this lead."
              rows={trailSteps(loaded).filter(({ offer }) => offer || unfolded || !foldable)}
              columns={{
                When: ({ at }) => formatIstDateTime(at, now),
                Agent: ({ agent_name }) => agent_name,
                Outcome: ({ status, offer }) =>
                  offer?.state === 'pending' ? (
                    <TimeLeft offer={offer} reply={trail} />
                  ) : (
                    <Pill {...status} />
                  ),
                'What happened': ({ story }) => story,
              }}
            />
            {foldable && (
              <Button onClick={() => setUnfolded(!unfolded)} sx={{ alignSelf: 'flex-start' }}>
                {unfolded ? 'Hide' : 'Show'} {countOf(loaded.skips.length, 'skip')}
              </Button>
            )}
          </>
        )}
      </Loaded>
    </Section>
  );
}
