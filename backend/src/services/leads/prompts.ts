import { istDay, later, MINUTE } from '@rel/domain/rules/ist';
import { remindUpTo } from '@rel/domain/rules/visits';
import type { Context } from '../../context';
import { lockRow, readClock, transact, type Trx } from '../../database';
import { emit } from '../../events';
import { amendLead, type LeadColumns, type LeadRow } from '../../models/leads/leads';
import {
  BUYER_ALERT_DUE,
  claimLeadDue,
  clearBuyerAlert,
  type DueCondition,
  FURTHER_VISIT_OVER,
  listLeadsDue,
  OUTCOME_DUE,
  reminderDue,
} from '../../models/leads/prompts';
import type { LeadEvents } from './events';

const BATCH = 50;
/** Long enough for a buyer whose page is open to read the message, which spares them a text. */
const ALERT_BUYER_AFTER = 2 * MINUTE;
const BUYER_ALERTS_PER_DAY = 3;

/** Runs `prompt` once for each lead that is due, however many processes look. True when more may be due. */
async function forEachDue(
  ctx: Context,
  due: DueCondition,
  done: LeadColumns,
  prompt: (trx: Trx, lead: LeadRow) => Promise<void>,
): Promise<boolean> {
  const ids = await listLeadsDue(ctx.db, due, BATCH);
  for (const id of ids)
    await transact(ctx, async (trx) => {
      await lockRow(trx, 'leads', id);
      const lead = await claimLeadDue(trx, id, due, done);
      if (lead) await prompt(trx, lead);
    });
  return ids.length === BATCH;
}

/** Reminds both sides of a coming visit, and asks the agent about one that is over. Neither goes at night. */
export async function promptVisits(ctx: Context): Promise<boolean> {
  const upTo = remindUpTo(await readClock(ctx.db));
  if (!upTo) return false;
  const more = await forEachDue(ctx, reminderDue(upTo), { reminded: true }, (trx, lead) =>
    emit(trx, 'visit.soon', { lead }),
  );
  const moreOverdue = await forEachDue(ctx, OUTCOME_DUE, { outcome_asked: true }, (trx, lead) =>
    emit(trx, 'visit.overdue', { lead }),
  );
  return more || moreOverdue;
}

/** A further visit has no stage of its own to end it, so its slot does. */
export function endFurtherVisits(ctx: Context): Promise<boolean> {
  return forEachDue(ctx, FURTHER_VISIT_OVER, { visit_again: false, buyer_request: null }, (trx, lead) =>
    emit(trx, 'visit.further_ended', { lead }),
  );
}

/** The first unread message sets the time, and an answer shows that the buyer has read it. */
export async function trackUnreadByBuyer(
  trx: Trx,
  { lead, message }: LeadEvents['message.sent'],
): Promise<void> {
  if (message.sender === 'buyer') await clearBuyerAlert(trx, lead.id);
  else if (!lead.buyer_alert_at)
    await amendLead(trx, lead.id, { buyer_alert_at: later(message.created_at, ALERT_BUYER_AFTER) });
}

export function alertBuyers(ctx: Context): Promise<boolean> {
  return forEachDue(ctx, BUYER_ALERT_DUE, { buyer_alert_at: null }, async (trx, lead) => {
    const today = istDay(await readClock(trx));
    const sentToday = lead.buyer_alerted_on === today ? lead.buyer_alerts : 0;
    if (sentToday >= BUYER_ALERTS_PER_DAY) return;
    await amendLead(trx, lead.id, { buyer_alerted_on: today, buyer_alerts: sentToday + 1 });
    await emit(trx, 'messages.unread_by_buyer', { lead });
  });
}
