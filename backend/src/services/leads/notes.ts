import { hidePhones } from '@rel/domain/rules/hiddenPhones';
import type { Note, NoteDraft } from '@rel/domain/schemas/leadWork';
import type { Context } from '../../context';
import { transact } from '../../database';
import { emit } from '../../events';
import { insertNoteOnce } from '../../models/leads/timeline';
import { lockOwnLead, type OwnLead } from './guards';

/** A closed lead takes notes too, so that one written offline is not refused for arriving late. */
export function addNote(ctx: Context, own: OwnLead, draft: NoteDraft): Promise<Note> {
  // Notes pass to the lead's next agent, and a buyer's number must not pass with them.
  const text = hidePhones(draft.text);
  return transact(ctx, async (trx) => {
    await lockOwnLead(trx, own);
    const note = await insertNoteOnce(trx, { ...draft, text, lead_id: own.id, author_id: own.agent_id });
    await emit(trx, 'note.added', own);
    return note;
  });
}
