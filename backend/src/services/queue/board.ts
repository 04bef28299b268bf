import {
  type DispatchState,
  MAX_DRIVE_MINUTES,
  WAIT_REASONS,
  type WaitReason,
} from '@rel/domain/rules/queue';
import type { Board, Dispatch, LeadTrail } from '@rel/domain/schemas/offer';
import type { Context } from '../../context';
import { type Db, readClock, readConsistently } from '../../database';
import {
  BOARD_ROWS,
  countBoard,
  type DispatchStatus,
  findDispatchStatus,
  listPendingOffers,
  listWaitingLeads,
} from '../../models/queue/board';
import { listFrontOfQueue } from '../../models/queue/roster';
import { listOffersOfLead, listSkipsOfLead } from '../../models/queue/turns';
import { findAgent } from '../accounts';
import { describeLead } from '../leads';

const STATE_CAUSES: Record<DispatchState, string> = {
  offering: 'An agent is deciding',
  waiting: 'Looking for an agent',
  slot_begun: 'Its slot began before anyone took it',
  withdrawn: 'Withdrawn by operations',
  unverified: "Its project's verification was taken back",
};

const REASON_CAUSES: Record<WaitReason, string> = {
  too_far: `is over ${MAX_DRIVE_MINUTES} min away`,
  clash: 'has a visit then',
  busy: 'holds another offer',
  already_offered: 'was already offered it',
};

function causeOf({ state, reasons, queue_empty }: DispatchStatus): string {
  if (state === 'waiting' && queue_empty) return 'Nobody is taking leads';
  if (state !== 'waiting' || !reasons.length) return STATE_CAUSES[state];
  const causes = WAIT_REASONS.filter((reason) => reasons.includes(reason)).map((one) => REASON_CAUSES[one]);
  return `Every agent in the queue ${causes.join(' or ')}`;
}

function inWords<Row extends DispatchStatus>(row: Row): Omit<Row, 'queue_empty'> & Pick<Dispatch, 'cause'> {
  const { queue_empty, ...shown } = row;
  return { ...shown, cause: causeOf(row) };
}

export function describeBoard(ctx: Context): Promise<Board> {
  return readConsistently(ctx.db, async (db) => {
    const front = await listFrontOfQueue(db, BOARD_ROWS);
    const queue = front.map((agent, index) => ({
      ...agent,
      position: index - front.findIndex(({ city }) => city === agent.city) + 1,
    }));
    const offers = await listPendingOffers(db);
    const waiting = (await listWaitingLeads(db)).map(inWords);
    return { queue, offers, waiting, ...(await countBoard(db)) };
  });
}

export async function readTrail(db: Db, leadId: string): Promise<LeadTrail> {
  const lead = await describeLead(db, leadId);
  const owner = lead.agent_id ? await findAgent(db, lead.agent_id) : undefined;
  const dispatch = await findDispatchStatus(db, leadId);
  return {
    ...lead,
    version: (
      await db.selectFrom('leads').select('version').where('id', '=', leadId).executeTakeFirstOrThrow()
    ).version,
    agent_name: owner?.name ?? null,
    dispatch: dispatch ? inWords(dispatch) : null,
    offers: await listOffersOfLead(db, leadId),
    skips: await listSkipsOfLead(db, leadId),
    server_time: await readClock(db),
  };
}

export function describeTrail(ctx: Context, leadId: string): Promise<LeadTrail> {
  return readConsistently(ctx.db, (db) => readTrail(db, leadId));
}
