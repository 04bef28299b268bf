import type { Offer } from '@rel/domain/schemas/offer';
import { create } from 'zustand';
import type { Deadline } from '../services/offers/deadline';

export type Answer = 'accept' | 'decline';

export interface OpenOffer {
  offer: Offer;
  deadline: Deadline;
  practice: boolean;
  /** Given, and not yet confirmed by the server. */
  answer: Answer | null;
  /** The answer has had to be sent again. */
  resending: boolean;
  /** The agent has stopped this one's ringing. */
  silenced?: boolean;
  /** How the offer before it ended, when this sheet covers that snackbar. */
  previous?: string;
}

interface OfferSheetState {
  open: OpenOffer | null;
  /** The offer just declined, while the agent may add a reason. */
  declinedId: string | null;
}

export const useOfferSheet = create<OfferSheetState>(() => ({ open: null, declinedId: null }));

/** The sheet's state, if it shows this offer. */
export function openOffer(id: string): OpenOffer | null {
  const { open } = useOfferSheet.getState();
  return open?.offer.id === id ? open : null;
}

export function changeOpenOffer(id: string, change: Partial<OpenOffer>): void {
  const open = openOffer(id);
  if (open) useOfferSheet.setState({ open: { ...open, ...change } });
}

export function closeSheet(id: string): void {
  if (openOffer(id)) useOfferSheet.setState({ open: null });
}
