/** Never holds buyer data: it passes through the phone maker's servers and shows on a locked screen. */
export interface PushContent {
  type: string;
  title: string;
  body: string;
  data: Record<string, string>;
}

export const OFFER_PUSH = 'offer.new';
/** A file in the phone build. */
export const OFFER_SOUND = 'offer_alert.wav';
/** The kind of notification that has Accept and Decline buttons. */
export const OFFER_CATEGORY = 'offer';

/** The relay's copy of a notification and the one that the socket raises share it, so the phone shows one. */
export function collapseKey({ type, data }: Pick<PushContent, 'type' | 'data'>): string {
  return `${type}:${data.id}`;
}

/** The Android channel. The app moves an offer to the channel that fits the agent's sound switches. */
export function channelOf({ type }: Pick<PushContent, 'type'>): 'offers' | 'updates' {
  return type === OFFER_PUSH ? 'offers' : 'updates';
}
