import type { TimelineEntry } from '../schemas/leadWork';
import { LEAD_STATUS } from './stages';

export const LEAD_TABS = ['active', 'own', 'closed'] as const;
export type LeadTab = (typeof LEAD_TABS)[number];

export const NOTE_KINDS = ['general', 'visit', 'call'] as const;
export type NoteKind = (typeof NOTE_KINDS)[number];
export const NOTE_TITLES: Record<NoteKind, string> = {
  general: 'Note',
  visit: 'Visit note',
  call: 'Call note',
};

export const CALL_OUTCOMES = ['answered', 'missed', 'failed'] as const;
export type CallOutcome = (typeof CALL_OUTCOMES)[number];
/** How long the switch honours a dial target. */
export const DIAL_WITHIN_MINUTES = 2;

export const LEAD_CLOSED_MESSAGE = 'This lead is closed';
export const CHAT_DISCLOSURE = 'Our operations team can read this chat. Phone numbers are hidden.';

export function entryTitle({ event }: TimelineEntry): string {
  switch (event.type) {
    case 'note':
      return NOTE_TITLES[event.kind];
    case 'stage':
      return `Stage: ${LEAD_STATUS[event.stage].label}`;
    case 'follow_up':
      return 'Follow-up done';
    case 'call': {
      if (event.outcome !== 'answered') return `Call ${event.outcome ?? 'started'}`;
      const minutes = Math.floor(event.duration_s / 60);
      return `Call answered, ${minutes ? `${minutes} min ` : ''}${event.duration_s % 60} s`;
    }
  }
}

/** A version 4 UUID. Browsers withhold their own `randomUUID` from plain HTTP, as on a LAN. */
export function randomId(source: { getRandomValues(bytes: Uint8Array<ArrayBuffer>): Uint8Array }): string {
  const nibbles = source.getRandomValues(new Uint8Array(36));
  return 'xxxxxxxx-xxxx-4xxx-yxxx-xxxxxxxxxxxx'.replace(/[xy]/g, (slot, at: number) => {
    const nibble = (nibbles[at] ?? 0) % 16;
    return (slot === 'x' ? nibble : 8 + (nibble % 4)).toString(16);
  });
}
