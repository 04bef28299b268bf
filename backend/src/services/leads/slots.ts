import { invalid } from '@rel/domain/failure';
import type { Slot } from '@rel/domain/rules/queue';
import { readClock, type Trx } from '../../database';

export async function checkSlot(
  trx: Trx,
  { visit_slot_start: start, visit_slot_end: end }: Slot,
): Promise<void> {
  if (start <= (await readClock(trx))) throw invalid('visit_slot_start', 'Choose a time in the future');
  if (end <= start) throw invalid('visit_slot_end', 'The visit must end after it starts');
}
