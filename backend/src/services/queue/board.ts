import { orNotFound } from '@rel/domain/failure';
import type { DispatchStatus } from '@rel/domain/rules/dispatchCauses';
import type { Board, LeadTrail } from '@rel/domain/schemas/offer';
import type { Context } from '../../context';
import { type Db, readConsistently } from '../../database';
import {
  BOARD_ROWS,
  countBoard,
  findDispatchStatus,
  listPendingOffers,
  listWaitingLeads,
} from '../../models/queue/board';
import { listFrontOfQueue } from '../../models/queue/roster';
import { findTrailLead, listOffersOfLead, listSkipsOfLead } from '../../models/queue/turns';

export type BoardRows = Omit<Board, 'waiting'> & { waiting: Awaited<ReturnType<typeof listWaitingLeads>> };
export type TrailRows = Omit<LeadTrail, 'dispatch'> & { dispatch?: DispatchStatus };

export function describeBoard(ctx: Context): Promise<BoardRows> {
  return readConsistently(ctx.db, async (db) => {
    const front = await listFrontOfQueue(db, BOARD_ROWS);
    const queue = front.map((agent, index) => ({
      ...agent,
      position: index - front.findIndex(({ city }) => city === agent.city) + 1,
    }));
    const offers = await listPendingOffers(db);
    const waiting = await listWaitingLeads(db);
    return { queue, offers, waiting, ...(await countBoard(db)) };
  });
}

async function readTrail(db: Db, leadId: string): Promise<TrailRows> {
  return {
    ...orNotFound(await findTrailLead(db, leadId), 'Lead'),
    dispatch: await findDispatchStatus(db, leadId),
    offers: await listOffersOfLead(db, leadId),
    skips: await listSkipsOfLead(db, leadId),
  };
}

export function describeTrail(ctx: Context, leadId: string): Promise<TrailRows> {
  return readConsistently(ctx.db, (db) => readTrail(db, leadId));
}
