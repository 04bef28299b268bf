import type { Context } from '../../context';
import { transact } from '../../database';
import { claimDueFollowUps, findDueFollowUps } from '../../models/leads/followUps';
import { lockLead } from '../../models/leads/leads';
import { claimUnseenMessages, findUnseenMessages } from '../../models/leads/messages';
import { notify } from '../accounts';
import { describeLead } from './transitions';

const BATCH = 50;

const REMINDERS = {
  follow_up: { title: 'Follow-up due', find: findDueFollowUps, claim: claimDueFollowUps },
  chat: { title: 'New message from a buyer', find: findUnseenMessages, claim: claimUnseenMessages },
};

/** One notice for each lead, to whoever holds it now. True when more may be due. */
export async function sendReminders(ctx: Context, kind: keyof typeof REMINDERS): Promise<boolean> {
  const { title, find, claim } = REMINDERS[kind];
  const due = await find(ctx.db, BATCH);
  for (const lead_id of new Set(due.map((one) => one.lead_id)))
    await transact(ctx, async (trx) => {
      await lockLead(trx, lead_id);
      if (!(await claim(trx, lead_id))) return;
      const { agent_id, buyer, project } = await describeLead(trx, lead_id);
      const body = `${buyer.first_name} · ${project.name}`;
      if (agent_id) await notify(ctx, trx, { agent_id, kind, title, body, lead_id });
    });
  return due.length === BATCH;
}
