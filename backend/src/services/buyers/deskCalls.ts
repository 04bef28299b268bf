import { conflict, invalid } from '@rel/domain/failure';
import { HOLD_MINUTES, RETRY_DELAYS } from '@rel/domain/rules/deskCalls';
import { hidePhones } from '@rel/domain/rules/hiddenPhones';
import { DAY, later } from '@rel/domain/rules/ist';
import type { PlatformBuyer } from '@rel/domain/schemas/buyer';
import type { DeskCallEntry } from '@rel/domain/schemas/enquiry';
import type { Context } from '../../context';
import { advisoryLock, lockRow, readClock, transact, type Trx } from '../../database';
import { emit } from '../../events';
import { type BuyerRow, lockBestDueBuyer, updatePlatformBuyer } from '../../models/buyers/buyers';
import { deleteHolds, findHold, holdBuyer, insertDeskCall } from '../../models/buyers/deskCalls';
import { AS_NEW } from '../../models/buyers/enquiries';
import { lockBuyer, requireCallable, settleBuyer } from './buyers';
import { readEntryPrices } from './readiness';

const CALL_BACK_WITHIN = 366 * DAY;

/** Holds the best buyer who is due for this caller, unless they have one already. */
export async function takeNextBuyer(ctx: Context, staffId: string): Promise<string | undefined> {
  const prices = await readEntryPrices(ctx.db);
  return transact(ctx, async (trx) => {
    await advisoryLock(trx, 'call list');
    const held = await findHold(trx, 'staff_id', staffId);
    const current = held && (await lockRow(trx, 'buyers', held.buyer_id));
    const buyer_id = current?.state === 'new' ? current.id : await lockBestDueBuyer(trx, prices);
    if (!buyer_id) return undefined;
    await holdBuyer(trx, buyer_id, staffId, HOLD_MINUTES);
    await emit(trx, 'buyer.taken', { buyer_id });
    return buyer_id;
  });
}

function afterNoAnswer(trx: Trx, buyer: BuyerRow, now: string): Promise<PlatformBuyer> {
  const unanswered_calls = buyer.unanswered_calls + 1;
  const delay = RETRY_DELAYS[buyer.unanswered_calls];
  // A decision that was made stands.
  if (buyer.state !== 'new') return updatePlatformBuyer(trx, buyer.id, { unanswered_calls });
  return delay
    ? updatePlatformBuyer(trx, buyer.id, { unanswered_calls, call_due_at: later(now, delay) })
    : settleBuyer(trx, buyer, `No answer to ${unanswered_calls} calls`, { unanswered_calls });
}

async function applyOutcome(trx: Trx, buyer: BuyerRow, entry: DeskCallEntry): Promise<PlatformBuyer> {
  const { outcome, note, call_back_at: call_due_at = '' } = entry;
  const now = await readClock(trx);
  switch (outcome) {
    case 'no_answer':
      return afterNoAnswer(trx, buyer, now);
    case 'call_back':
      requireCallable(buyer);
      if (call_due_at <= now || call_due_at > later(now, CALL_BACK_WITHIN))
        throw invalid('call_back_at', 'Choose a time in the coming year');
      return updatePlatformBuyer(trx, buyer.id, { ...AS_NEW, call_due_at });
    case 'not_interested':
      return settleBuyer(trx, buyer, 'Not interested');
    case 'do_not_call':
      return settleBuyer(trx, buyer, 'Asked not to be called', { do_not_call: true });
    case 'qualified': {
      const phone = trx.ctx.vault.open(buyer.phone_sealed);
      return settleBuyer(trx, buyer, null, note ? { handover_note: hidePhones(note, phone) } : {});
    }
  }
}

export function recordCall(
  ctx: Context,
  caller: { id: string; name: string },
  id: string,
  entry: DeskCallEntry,
): Promise<PlatformBuyer> {
  return transact(ctx, async (trx) => {
    const before = await lockBuyer(trx, id);
    const hold = await findHold(trx, 'buyer_id', id);
    // A wish not to be called counts whoever hears it.
    if (hold && hold.staff_id !== caller.id && entry.outcome !== 'do_not_call')
      throw conflict('BUYER_HELD', `${hold.name} is calling this buyer`);
    await deleteHolds(trx, [id]);
    const buyer = await applyOutcome(trx, before, entry);
    const call = await insertDeskCall(trx, {
      ...entry,
      note: entry.note || null,
      buyer_id: id,
      staff_name: caller.name,
    });
    await emit(trx, 'buyer.called', { buyer, call });
    return buyer;
  });
}

export function allowCalls(ctx: Context, id: string): Promise<PlatformBuyer> {
  return transact(ctx, async (trx) => {
    if (!(await lockBuyer(trx, id)).do_not_call)
      throw conflict('CALLS_ALLOWED', 'This buyer may be called already');
    const buyer = await updatePlatformBuyer(trx, id, {
      ...AS_NEW,
      do_not_call: false,
      consent_withdrawn_at: null,
    });
    await emit(trx, 'buyer.calls_allowed', { buyer });
    return buyer;
  });
}
