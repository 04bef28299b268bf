import { Button, Link, Stack, Typography } from '@mui/material';
import { type WithServerTime, useServerTime } from '@rel/domain/client/serverTime';
import { formatAge, SECOND, formatSlot } from '@rel/domain/rules/ist';
import type { Status } from '@rel/domain/palette';
import { DISPATCH_STATUS, MISSES_TO_SWITCH_OFF, type Slot } from '@rel/domain/rules/queue';
import type { Board } from '@rel/domain/schemas/offer';
import { driveLabel } from '@rel/domain/rules/turns';
import { memo, type ReactElement, useState } from 'react';
import { Link as RouterLink } from 'react-router';
import { Pill } from '../../components/Facts';
import { Grid, type GridProps } from '../../components/Grid';
import { Loaded } from '../../components/Loaded';
import { Page, Section } from '../../components/Page';
import { useSocketEvent, useApiQuery } from '../../hooks/useApi';
import { link } from '../../services/api';
import { LocationAge, StandingButton, TwoLines } from './AgentCells';
import { LeadActions, StepButton } from './LeadActions';
import { TimeLeft } from './TimeLeft';
import { deliveryInWords } from './trailSteps';
import { useHold } from './useHold';

const FOLDED_ROWS = 10;
const TICK_MS = 15 * SECOND;

interface PartProps {
  board: Board;
  now: number;
}

interface VisitProps {
  lead: Slot & { lead_id: string; project_name: string; buyer_name: string };
  now: number;
}

function Visit({ lead, now }: VisitProps): ReactElement {
  const name = (
    <Link component={RouterLink} to={`/leads/${lead.lead_id}`}>
      {lead.buyer_name} · {lead.project_name}
    </Link>
  );
  return <TwoLines first={name} second={formatSlot(lead, now)} />;
}

/** A list that starts short, so that all three are within reach and an update draws little. */
function Part<Row extends object>({
  total,
  rows,
  ...grid
}: GridProps<Row> & { rows: Row[]; total: number }): ReactElement {
  const [unfolded, setUnfolded] = useState(false);
  const whole = total > rows.length ? `Show the first ${rows.length}` : 'Show all';
  return (
    <Section title={`${grid.label} (${total})`}>
      <Grid {...grid} rows={unfolded ? rows : rows.slice(0, FOLDED_ROWS)} />
      {rows.length > FOLDED_ROWS && (
        <Button onClick={() => setUnfolded(!unfolded)} sx={{ alignSelf: 'center' }}>
          {unfolded ? 'Show fewer' : whole}
        </Button>
      )}
    </Section>
  );
}

function Offers({ board, now, reply }: PartProps & { reply: WithServerTime }): ReactElement {
  return (
    <Part
      total={board.offer_count}
      label="Offers counting down"
      empty="No offer is waiting for an answer."
      rows={board.offers}
      columns={{
        Visit: (offer) => <Visit lead={offer} now={now} />,
        'Offered to': (offer) => <TwoLines first={offer.agent_name} second={driveLabel(offer)} />,
        Delivery: (offer) => (
          <Pill label={deliveryInWords(offer)} tone={offer.shown_at ? 'success' : 'warning'} />
        ),
        'Time left': (offer) => <TimeLeft offer={offer} reply={reply} />,
        Actions: ({ lead_id }) => <StepButton id={lead_id} step="withdraw" />,
      }}
    />
  );
}

type WaitingProps = Pick<Board, 'waiting' | 'waiting_count'> & { now: number };

/** Its rows cost the most to draw, and most updates leave them as they are. */
const Waiting = memo(function Waiting({ waiting, waiting_count, now }: WaitingProps): ReactElement {
  return (
    <Part
      total={waiting_count}
      label="Waiting leads"
      empty="No lead is waiting for an agent."
      // Keyed by lead, so that an open dialog stays with its lead while the rows move.
      rows={waiting.map((lead) => ({ ...lead, id: lead.lead_id }))}
      columns={{
        Visit: (lead) => <Visit lead={lead} now={now} />,
        Since: ({ since }) => (
          <Typography variant="body2" noWrap>
            {formatAge(since, now)}
          </Typography>
        ),
        Cause: ({ state, cause }) => <TwoLines first={<Pill {...DISPATCH_STATUS[state]} />} second={cause} />,
        Actions: (lead) => <LeadActions id={lead.id} dispatch={lead} />,
      }}
    />
  );
});

function Queue({ board, now }: PartProps): ReactElement {
  return (
    <Part
      total={board.queue_size}
      label="Agents in the queue"
      empty="Nobody is taking leads."
      rows={board.queue}
      columns={{
        Place: ({ position }) => <strong>{position}</strong>,
        Agent: ({ name, phone }) => <TwoLines first={name} second={phone} />,
        'In line since': ({ queue_joined_at }) => queue_joined_at && formatAge(queue_joined_at, now),
        Location: ({ located_at }) => <LocationAge at={located_at} now={now} />,
        State: ({ has_offer, misses }) => (
          <Stack direction="row" sx={{ gap: 1, flexWrap: 'wrap' }}>
            <Pill label={has_offer ? 'Has an offer' : 'Free'} tone={has_offer ? 'primary' : 'neutral'} />
            {misses > 0 && (
              <Pill
                label={`${misses} missed`}
                tone={misses + 1 < MISSES_TO_SWITCH_OFF ? 'warning' : 'error'}
              />
            )}
          </Stack>
        ),
        Actions: (agent) => <StandingButton agent={agent} />,
      }}
    />
  );
}

function LinkState({ held }: { held: boolean }): ReactElement {
  const [live, setLive] = useState(link.ready);
  useSocketEvent('ready', () => setLive(true));
  useSocketEvent('lost', () => setLive(false));
  const connected: Status = held
    ? { label: 'Held while you choose', tone: 'neutral' }
    : { label: 'Live', tone: 'success' };
  return (
    <span role="status">{live ? <Pill {...connected} /> : <Pill label="Connecting…" tone="warning" />}</span>
  );
}

/** Redrawn by a new reply, and not each time that the board is held or let go. */
const Lists = memo(function Lists(reply: WithServerTime & { data: Board }): ReactElement {
  const now = Math.floor(useServerTime(reply, TICK_MS) / TICK_MS) * TICK_MS;
  return (
    <>
      <Offers board={reply.data} now={now} reply={reply} />
      <Waiting waiting={reply.data.waiting} waiting_count={reply.data.waiting_count} now={now} />
      <Queue board={reply.data} now={now} />
    </>
  );
});

export function LiveBoard(): ReactElement {
  const { held, pointerWatch } = useHold();
  const reply = useApiQuery('GET /ops/board', {}, { staleTime: 0, enabled: !held });
  return (
    <Page title="Live board" actions={<LinkState held={held} />}>
      <Loaded query={reply}>
        {(board) => (
          <Stack {...pointerWatch} sx={{ gap: 2 }}>
            <Lists data={board} dataUpdatedAt={reply.dataUpdatedAt} />
          </Stack>
        )}
      </Loaded>
    </Page>
  );
}
