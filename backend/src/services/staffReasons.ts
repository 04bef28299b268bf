import { hidePhones } from '@rel/domain/hiddenPhones';
import type { Context } from '../context';
import { findBuyerContact } from '../models/buyerLinks';
import type { Trx } from '../models/tables';

/** A reason as the lead's agent may read it. Staff know the buyer's number, and may have written it in any way. */
export async function reasonForAgent(ctx: Context, trx: Trx, leadId: string, typed: string): Promise<string> {
  return hidePhones(typed, ctx.vault.open((await findBuyerContact(trx, leadId)).phone_sealed));
}
