import type { TimelineEntry } from '../schemas/leadWork';
import { formatSlot, type Instant } from './ist';
import { LEAD_STATUS, type LeadAction } from './stages';

export const LEAD_TABS = ['active', 'own', 'closed'] as const;
export type LeadTab = (typeof LEAD_TABS)[number];

/** The lists of leads that staff work from. */
export const LEAD_VIEWS = ['all', 'overdue', 'requests', 'unconfirmed'] as const;
export type LeadView = (typeof LEAD_VIEWS)[number];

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

/** The other actions are named by the stage that they lead to. */
const ACTION_TITLES: Partial<Record<LeadAction | 'open', string>> = {
  move_visit: 'Visit moved',
  new_slot: 'Visit moved',
  reschedule: 'Visit moved',
  hand_back: 'Handed back',
  no_show_move: 'The buyer did not come: new time set',
  no_show_return: 'The buyer did not come: returned to the desk',
  reopen_visit: 'Reopened',
  reopen_follow_up: 'Reopened',
  running_late: 'The buyer is running late',
  another_day: 'The buyer asked for another day',
  cancel: 'The buyer asked to cancel',
  confirm_visit: 'Visit confirmed',
  confirm_done_visit: 'Visit confirmed',
  unbook: 'Booking cancelled',
  unbook_and_close: 'Booking cancelled and lead closed',
  release: 'Released to the queue',
};

/** Who acted. `viewerId` is the agent who reads it. */
export function entryActor({ actor }: TimelineEntry, viewerId?: string): string | null {
  switch (actor?.role) {
    case 'agent':
      return actor.agent_id === viewerId ? 'You' : actor.name;
    case 'staff':
      return actor.name ? `${actor.name} (operations)` : 'Operations';
    case 'buyer':
      return 'The buyer';
    case 'system':
      return 'Automatic';
    default:
      return null;
  }
}

/** What goes under the title: a note's text, or a change's slot and reason. */
export function entryDetail({ event }: TimelineEntry, now: Instant): string {
  if (event.type === 'note') return event.text;
  if (event.type !== 'stage' && event.type !== 'visit') return '';
  return [event.slot && formatSlot(event.slot, now), event.reason].filter(Boolean).join(' · ');
}

export function entryTitle({ event }: TimelineEntry): string {
  switch (event.type) {
    case 'note':
      return NOTE_TITLES[event.kind];
    case 'stage':
      return (event.action && ACTION_TITLES[event.action]) ?? `Stage: ${LEAD_STATUS[event.stage].label}`;
    case 'visit':
      return (event.action && ACTION_TITLES[event.action]) ?? 'Visit changed';
    case 'follow_up':
      return 'Follow-up done';
    case 'call': {
      if (event.outcome !== 'answered') return `Call ${event.outcome ?? 'started'}`;
      const minutes = Math.floor(event.duration_s / 60);
      return `Call answered, ${minutes ? `${minutes} min ` : ''}${event.duration_s % 60} s`;
    }
  }
}
