import { hidePhones } from '@rel/domain/rules/hiddenPhones';
import type { Context } from '../../context';
import type { Trx } from '../../database';
import { openBuyerPhone } from './buyerLinks';

/** A reason as the lead's agent may read it. Staff know the buyer's number, and may have written it in any way. */
export async function reasonForAgent(ctx: Context, trx: Trx, leadId: string, typed: string): Promise<string> {
  return hidePhones(typed, await openBuyerPhone(ctx, trx, leadId));
}
