import type { Context } from '../../context';
import { lockRow, transact } from '../../database';
import { emit } from '../../events';
import { claimDueFollowUps, findDueFollowUps } from '../../models/leads/followUps';
import { claimUnseenMessages, findUnseenMessages } from '../../models/leads/messages';
import { describeLead } from './reading';

const BATCH = 50;

const REMINDERS = {
  follow_up: { event: 'follow_up.due', find: findDueFollowUps, claim: claimDueFollowUps },
  chat: { event: 'messages.unseen', find: findUnseenMessages, claim: claimUnseenMessages },
} as const;

/** One notice for each lead, to whoever holds it now. True when more may be due. */
export async function sendReminders(ctx: Context, kind: keyof typeof REMINDERS): Promise<boolean> {
  const { event, find, claim } = REMINDERS[kind];
  const due = await find(ctx.db, BATCH);
  for (const lead_id of new Set(due.map((one) => one.lead_id)))
    await transact(ctx, async (trx) => {
      await lockRow(trx, 'leads', lead_id);
      if (await claim(trx, lead_id)) await emit(trx, event, { lead: await describeLead(trx, lead_id) });
    });
  return due.length === BATCH;
}
