import type { NoteDraft } from '@rel/domain/schemas/leadWork';
import { create } from 'zustand';

export interface QueuedNote extends NoteDraft {
  lead_id: string;
  /** Names the lead even after the agent has lost it. */
  about: string;
  /** Why the server will not take it. */
  refusal?: string;
}

/** The signed-in agent's notes that the server does not have, oldest first. */
export const useOutbox = create<{ notes: QueuedNote[] }>(() => ({ notes: [] }));
