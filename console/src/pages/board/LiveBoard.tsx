import { Link, Stack, Typography } from '@mui/material';
import { type Stamped, useServerTime } from '@rel/domain/client/serverTime';
import { ageInWords, SECOND, slotInWords } from '@rel/domain/ist';
import { DISPATCH_STATUS, MISSES_TO_SWITCH_OFF, type Slot } from '@rel/domain/queue';
import type { Board } from '@rel/domain/schemas/offer';
import { driveInWords } from '@rel/domain/turns';
import { type ReactElement, type ReactNode, useState } from 'react';
import { Link as RouterLink } from 'react-router';
import { Pill } from '../../components/Facts';
import { Grid } from '../../components/Grid';
import { Loaded } from '../../components/Loaded';
import { Page, Section } from '../../components/Page';
import { useLiveEvent, useReply } from '../../hooks/useApi';
import { link } from '../../services/api';
import { LocationAge, StandingButton, TwoLines } from './AgentCells';
import { LeadActions, StepButton } from './LeadActions';
import { TimeLeft } from './TimeLeft';
import { deliveryInWords } from './trailSteps';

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
  return <TwoLines first={name} second={slotInWords(lead, now)} />;
}

function Part(props: { title: string; shown: number; total: number; children: ReactNode }): ReactElement {
  const { title, shown, total, children } = props;
  return (
    <Section title={`${title} (${total})`}>
      {children}
      {total > shown && (
        <Typography variant="body2" color="textSecondary">
          Showing the first {shown}.
        </Typography>
      )}
    </Section>
  );
}

function Offers({ board, now, reply }: PartProps & { reply: Stamped }): ReactElement {
  return (
    <Part title="Offers counting down" shown={board.offers.length} total={board.offer_count}>
      <Grid
        label="Offers counting down"
        empty="No offer is waiting for an answer."
        rows={board.offers}
        columns={{
          Visit: (offer) => <Visit lead={offer} now={now} />,
          'Offered to': (offer) => <TwoLines first={offer.agent_name} second={driveInWords(offer)} />,
          Delivery: (offer) => (
            <Pill label={deliveryInWords(offer)} tone={offer.shown_at ? 'success' : 'warning'} />
          ),
          'Time left': (offer) => <TimeLeft offer={offer} reply={reply} />,
          Actions: ({ lead_id }) => <StepButton id={lead_id} step="withdraw" />,
        }}
      />
    </Part>
  );
}

function Waiting({ board, now }: PartProps): ReactElement {
  return (
    <Part title="Waiting leads" shown={board.waiting.length} total={board.waiting_count}>
      <Grid
        label="Waiting leads"
        empty="No lead is waiting for an agent."
        // Keyed by lead, so that an open dialog stays with its lead while the rows move.
        rows={board.waiting.map((lead) => ({ ...lead, id: lead.lead_id }))}
        columns={{
          Visit: (lead) => <Visit lead={lead} now={now} />,
          Since: ({ since }) => (
            <Typography variant="body2" noWrap>
              {ageInWords(since, now)}
            </Typography>
          ),
          Cause: ({ state, cause }) => (
            <TwoLines first={<Pill {...DISPATCH_STATUS[state]} />} second={cause} />
          ),
          Actions: (lead) => <LeadActions id={lead.id} dispatch={lead} />,
        }}
      />
    </Part>
  );
}

function Queue({ board, now }: PartProps): ReactElement {
  return (
    <Part title="Agents in the queue" shown={board.queue.length} total={board.queue_size}>
      <Grid
        label="Agents in the queue"
        empty="Nobody is taking leads."
        rows={board.queue}
        columns={{
          Place: ({ position }) => <strong>{position}</strong>,
          Agent: ({ name, phone }) => <TwoLines first={name} second={phone} />,
          'In line since': ({ queue_joined_at }) => queue_joined_at && ageInWords(queue_joined_at, now),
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
    </Part>
  );
}

function LinkState(): ReactElement {
  const [live, setLive] = useState(link.ready);
  useLiveEvent('ready', () => setLive(true));
  useLiveEvent('lost', () => setLive(false));
  return (
    <span role="status">
      {live ? <Pill label="Live" tone="success" /> : <Pill label="Connecting…" tone="warning" />}
    </span>
  );
}

export function LiveBoard(): ReactElement {
  const reply = useReply('GET /ops/board', {}, { staleTime: 0 });
  const now = useServerTime(reply, 15 * SECOND);
  return (
    <Page title="Live board" actions={<LinkState />}>
      <Loaded query={reply}>
        {(board) => (
          <>
            <Offers board={board} now={now} reply={reply} />
            <Waiting board={board} now={now} />
            <Queue board={board} now={now} />
          </>
        )}
      </Loaded>
    </Page>
  );
}
