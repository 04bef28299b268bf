import type { FollowUpChange } from '@rel/domain/api/leads';
import { conflict, orNotFound } from '@rel/domain/failure';
import type { FollowUp } from '@rel/domain/schemas/leadWork';
import type { Context } from '../../context';
import { readClock, transact } from '../../database';
import { emit } from '../../events';
import {
  findFollowUp,
  findPendingFollowUps,
  insertFollowUp,
  writeFollowUp,
} from '../../models/leads/followUps';
import { lockOpenLead, type OwnLead, requireUpcoming } from './guards';

const MAX_PENDING = 20;

export function scheduleFollowUp(ctx: Context, own: OwnLead, dueAt: string): Promise<FollowUp> {
  return transact(ctx, async (trx) => {
    await lockOpenLead(trx, own);
    requireUpcoming('due_at', dueAt, await readClock(trx));
    const pending = await findPendingFollowUps(trx, [own.id]);
    const same = pending.find(({ due_at }) => due_at === dueAt);
    if (same) return same;
    requireRoom(pending);
    await emit(trx, 'follow_up.updated', own);
    return insertFollowUp(trx, own.id, dueAt);
  });
}

export function changeFollowUp(
  ctx: Context,
  own: OwnLead,
  id: string,
  change: FollowUpChange,
): Promise<FollowUp> {
  return transact(ctx, async (trx) => {
    await lockOpenLead(trx, own);
    const followUp = orNotFound(await findFollowUp(trx, own.id, id), 'Follow-up');
    if (followUp.done) {
      if (change.done && !change.due_at) return followUp;
      if (change.done !== false) throw conflict('FOLLOW_UP_DONE', 'This follow-up is done. Add a new one');
      requireRoom(await findPendingFollowUps(trx, [own.id]));
    }
    if (change.due_at) requireUpcoming('due_at', change.due_at, await readClock(trx));
    await emit(trx, 'follow_up.updated', own);
    return writeFollowUp(trx, id, change);
  });
}

function requireRoom(pending: FollowUp[]): void {
  if (pending.length >= MAX_PENDING)
    throw conflict('TOO_MANY_FOLLOW_UPS', `A lead holds ${MAX_PENDING} pending follow-ups. Finish one first`);
}
