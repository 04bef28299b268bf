import type { OfferState } from '@rel/domain/rules/queue';
import type { Answer } from '../../stores/offerSheet';

export type EndState = Exclude<OfferState, 'pending'>;

/** How an offer ended, by the code with which the server refuses an answer. */
export const STATE_BY_ERROR_CODE: Record<string, EndState | undefined> = {
  OFFER_EXPIRED: 'expired',
  OFFER_WITHDRAWN: 'withdrawn',
  OFFER_DECLINED: 'declined',
  OFFER_ACCEPTED: 'accepted',
};

/** `answer` is what the agent pressed on this device, if anything. */
export function describeOutcome(state: EndState, answer: Answer | undefined): string {
  switch (state) {
    case 'accepted':
      return answer === 'accept' ? 'Lead locked to you' : 'Answered on another device: accepted';
    case 'declined':
      return answer === 'decline' ? 'Offer declined' : 'Answered on another device: declined';
    case 'expired':
      return answer === 'accept' ? 'Offer expired' : 'Time ran out on that offer';
    case 'withdrawn':
      return 'Offer withdrawn';
  }
}

export const UNCONFIRMED: Record<Answer, string> = {
  accept: "No reply yet. You'll be told if the lead is yours once you're connected",
  decline: "No reply yet. Your decline goes out once you're connected",
};
