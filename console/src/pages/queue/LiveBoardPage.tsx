import { Button, Link, Stack, Typography } from '@mui/material';
import { type WithServerTime, useServerTime } from '@rel/domain/client/serverTime';
import { formatAge, SECOND, formatSlot } from '@rel/domain/rules/ist';
import type { Status } from '@rel/domain/palette';
import { DISPATCH_STATUS, MISSES_TO_SWITCH_OFF, type Slot } from '@rel/domain/rules/queue';
import type { Board } from '@rel/domain/schemas/offer';
import { driveLabel } from '@rel/domain/rules/turns';
import { memo, type ReactElement, useState } from 'react';
import { Link as RouterLink } from 'react-router';
import { Pill } from '../../components/Pill';
import { DataTable, type DataTableProps } from '../../components/DataTable';
import { QueryState } from '../../components/QueryState';
import { Page, Section } from '../../components/Page';
import { useSocketEvent, useApiQuery } from '../../hooks/useApi';
import { socket } from '../../services/api';
import { LocationAge } from '../../components/LocationAge';
import { TwoLineCell } from '../../components/TwoLineCell';
import { AgentActions } from '../accounts/AgentActions';
import { LeadActions, LeadActionButton } from './LeadActions';
import { OfferCountdown } from './OfferCountdown';
import { deliveryLabel } from './trailSteps';
import { usePausedUpdates } from './usePausedUpdates';

const COLLAPSED_ROWS = 10;
const TICK_MS = 15 * SECOND;

interface BoardSectionProps {
  board: Board;
  now: number;
}

interface VisitCellProps {
  lead: Slot & { lead_id: string; project_name: string; buyer_name: string };
  now: number;
}

function VisitCell({ lead, now }: VisitCellProps): ReactElement {
  const name = (
    <Link component={RouterLink} to={`/leads/${lead.lead_id}`}>
      {lead.buyer_name} · {lead.project_name}
    </Link>
  );
  return <TwoLineCell first={name} second={formatSlot(lead, now)} />;
}

/** Starts collapsed, so that the three tables fit a page and an update renders few rows. */
function CollapsibleTable<Row extends object>({
  total,
  rows,
  ...table
}: DataTableProps<Row> & { rows: Row[]; total: number }): ReactElement {
  const [expanded, setExpanded] = useState(false);
  const expandLabel = total > rows.length ? `Show the first ${rows.length}` : 'Show all';
  return (
    <Section title={`${table.label} (${total})`}>
      <DataTable {...table} rows={expanded ? rows : rows.slice(0, COLLAPSED_ROWS)} />
      {rows.length > COLLAPSED_ROWS && (
        <Button onClick={() => setExpanded(!expanded)} sx={{ alignSelf: 'center' }}>
          {expanded ? 'Show fewer' : expandLabel}
        </Button>
      )}
    </Section>
  );
}

function OffersTable({ board, now, reply }: BoardSectionProps & { reply: WithServerTime }): ReactElement {
  return (
    <CollapsibleTable
      total={board.offer_count}
      label="Offers counting down"
      empty="No offer is waiting for an answer."
      rows={board.offers}
      columns={{
        Visit: (offer) => <VisitCell lead={offer} now={now} />,
        'Offered to': (offer) => <TwoLineCell first={offer.agent_name} second={driveLabel(offer)} />,
        Delivery: (offer) => (
          <Pill label={deliveryLabel(offer)} tone={offer.shown_at ? 'success' : 'warning'} />
        ),
        'Time left': (offer) => <OfferCountdown offer={offer} reply={reply} />,
        Actions: ({ lead_id }) => <LeadActionButton id={lead_id} action="withdraw" />,
      }}
    />
  );
}

type WaitingProps = Pick<Board, 'waiting' | 'waiting_count'> & { now: number };

/** Memoised: its rows are the slowest to render, and most updates do not change them. */
const WaitingTable = memo(function WaitingTable({ waiting, waiting_count, now }: WaitingProps): ReactElement {
  return (
    <CollapsibleTable
      total={waiting_count}
      label="Waiting leads"
      empty="No lead is waiting for an agent."
      // Keyed by lead, so that an open dialog stays with its lead while the rows move.
      rows={waiting.map((lead) => ({ ...lead, id: lead.lead_id }))}
      columns={{
        Visit: (lead) => <VisitCell lead={lead} now={now} />,
        Since: ({ since }) => (
          <Typography variant="body2" noWrap>
            {formatAge(since, now)}
          </Typography>
        ),
        Cause: ({ state, cause }) => (
          <TwoLineCell first={<Pill {...DISPATCH_STATUS[state]} />} second={cause} />
        ),
        Actions: (lead) => <LeadActions id={lead.id} dispatch={lead} />,
      }}
    />
  );
});

function QueueTable({ board, now }: BoardSectionProps): ReactElement {
  return (
    <CollapsibleTable
      total={board.queue_size}
      label="Agents in the queue"
      empty="Nobody is taking leads."
      rows={board.queue}
      columns={{
        Place: ({ position }) => <strong>{position}</strong>,
        Agent: ({ name, phone }) => <TwoLineCell first={name} second={phone} />,
        'In line since': ({ queue_joined_at }) => queue_joined_at && formatAge(queue_joined_at, now),
        Location: ({ located_at }) => <LocationAge at={located_at} now={now} />,
        State: ({ has_offer, off_hours, misses }) => (
          <Stack direction="row" sx={{ gap: 1, flexWrap: 'wrap' }}>
            {has_offer ? (
              <Pill label="Has an offer" tone="primary" />
            ) : (
              <Pill label={off_hours ? 'Off hours' : 'Free'} tone="neutral" />
            )}
            {misses > 0 && (
              <Pill
                label={`${misses} missed`}
                tone={misses + 1 < MISSES_TO_SWITCH_OFF ? 'warning' : 'error'}
              />
            )}
          </Stack>
        ),
        Actions: (agent) => <AgentActions agent={agent} />,
      }}
    />
  );
}

function ConnectionStatus({ paused }: { paused: boolean }): ReactElement {
  const [live, setLive] = useState(socket.ready);
  useSocketEvent('ready', () => setLive(true));
  useSocketEvent('lost', () => setLive(false));
  const connected: Status = paused
    ? { label: 'Held while you choose', tone: 'neutral' }
    : { label: 'Live', tone: 'success' };
  return (
    <span role="status">{live ? <Pill {...connected} /> : <Pill label="Connecting…" tone="warning" />}</span>
  );
}

/** Memoised, so that pausing and resuming the board renders no rows. */
const BoardTables = memo(function BoardTables(reply: WithServerTime & { data: Board }): ReactElement {
  const now = Math.floor(useServerTime(reply, TICK_MS) / TICK_MS) * TICK_MS;
  return (
    <>
      <OffersTable board={reply.data} now={now} reply={reply} />
      <WaitingTable waiting={reply.data.waiting} waiting_count={reply.data.waiting_count} now={now} />
      <QueueTable board={reply.data} now={now} />
    </>
  );
});

export function LiveBoardPage(): ReactElement {
  const { paused, pointerHandlers } = usePausedUpdates();
  const reply = useApiQuery('GET /ops/board', {}, { staleTime: 0, enabled: !paused });
  return (
    <Page title="Live board" actions={<ConnectionStatus paused={paused} />}>
      <QueryState query={reply}>
        {(board) => (
          <Stack {...pointerHandlers} sx={{ gap: 2 }}>
            <BoardTables data={board} dataUpdatedAt={reply.dataUpdatedAt} />
          </Stack>
        )}
      </QueryState>
    </Page>
  );
}
