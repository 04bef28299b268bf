import type { Status } from '../palette';

export const LEAD_STAGES = ['offered', 'locked', 'visit_done', 'follow_up', 'booked', 'lost'] as const;
export type LeadStage = (typeof LEAD_STAGES)[number];

/** The stages in which an agent holds the lead and still works on it. */
export const HELD_STAGES = ['locked', 'visit_done', 'follow_up'] as const;
const OPEN_STAGES = ['offered', ...HELD_STAGES] as const;

export const LEAD_STATUS: Record<LeadStage, Status> = {
  offered: { label: 'Being offered', tone: 'warning' },
  locked: { label: 'Visit booked', tone: 'primary' },
  visit_done: { label: 'Visit done', tone: 'primary' },
  follow_up: { label: 'Follow-up', tone: 'warning' },
  booked: { label: 'Booked', tone: 'success' },
  lost: { label: 'Lost', tone: 'neutral' },
};

export const ACTOR_ROLES = ['agent', 'staff', 'buyer', 'system'] as const;

interface Transition {
  by: (typeof ACTOR_ROLES)[number];
  from: readonly LeadStage[];
  /** Left out where the stage stays. */
  to?: LeadStage;
  event: `lead.${string}`;
}

/** Every change to a lead's stage, owner or slot, and what its buyer can ask for. Each is a line in its timeline. */
export const LEAD_TRANSITIONS = {
  accept: { by: 'agent', from: ['offered'], to: 'locked', event: 'lead.accepted' },
  visit_done: { by: 'agent', from: ['locked'], to: 'visit_done', event: 'lead.visited' },
  follow_up: { by: 'agent', from: ['visit_done'], to: 'follow_up', event: 'lead.followed_up' },
  booked: { by: 'agent', from: ['visit_done', 'follow_up'], to: 'booked', event: 'lead.booked' },
  lost: { by: 'agent', from: HELD_STAGES, to: 'lost', event: 'lead.lost' },
  move_visit: { by: 'agent', from: HELD_STAGES, event: 'lead.visit_moved' },
  hand_back: { by: 'agent', from: ['locked'], to: 'offered', event: 'lead.handed_back' },
  no_show_move: { by: 'agent', from: ['locked'], event: 'lead.visit_moved' },
  no_show_return: { by: 'agent', from: ['locked'], to: 'offered', event: 'lead.handed_back' },
  reopen_visit: { by: 'agent', from: ['lost'], to: 'locked', event: 'lead.reopened' },
  reopen_follow_up: { by: 'agent', from: ['lost'], to: 'follow_up', event: 'lead.reopened' },
  running_late: { by: 'buyer', from: OPEN_STAGES, event: 'lead.buyer_asked' },
  another_day: { by: 'buyer', from: OPEN_STAGES, event: 'lead.buyer_asked' },
  cancel: { by: 'buyer', from: OPEN_STAGES, event: 'lead.buyer_asked' },
  new_slot: { by: 'staff', from: ['offered'], event: 'lead.slot_changed' },
  reschedule: { by: 'staff', from: HELD_STAGES, event: 'lead.rescheduled' },
  confirm_visit: { by: 'staff', from: ['locked'], to: 'visit_done', event: 'lead.visit_confirmed' },
  confirm_done_visit: {
    by: 'staff',
    from: ['visit_done', 'follow_up', 'booked', 'lost'],
    event: 'lead.visit_confirmed',
  },
  unbook: { by: 'staff', from: ['booked'], to: 'follow_up', event: 'lead.unbooked' },
  unbook_and_close: { by: 'staff', from: ['booked'], to: 'lost', event: 'lead.unbooked' },
  release: { by: 'staff', from: HELD_STAGES, to: 'offered', event: 'lead.released' },
  close: { by: 'staff', from: OPEN_STAGES, to: 'lost', event: 'lead.closed' },
  withdraw_consent: { by: 'buyer', from: OPEN_STAGES, to: 'lost', event: 'lead.consent_withdrawn' },
  expire: { by: 'system', from: HELD_STAGES, to: 'lost', event: 'lead.expired' },
} as const satisfies Record<string, Transition>;
export type LeadAction = keyof typeof LEAD_TRANSITIONS;

export const LEAD_ACTIONS = Object.keys(LEAD_TRANSITIONS) as LeadAction[];

export function transitionOf(action: LeadAction): Transition {
  return LEAD_TRANSITIONS[action];
}

/** The actions in an agent's stage changer, each named after the stage that it leads to. */
export const STAGE_ACTIONS = ['visit_done', 'follow_up', 'booked', 'lost'] as const;

/** Where an agent may move a lead from each stage. */
export const NEXT_STAGES = Object.fromEntries(
  LEAD_STAGES.map((stage): [LeadStage, LeadStage[]] => [
    stage,
    STAGE_ACTIONS.filter((action) => transitionOf(action).from.includes(stage)),
  ]),
) as Record<LeadStage, LeadStage[]>;

export function isHeld(stage: LeadStage): boolean {
  return HELD_STAGES.some((held) => held === stage);
}

export function isOpen(stage: LeadStage): boolean {
  return stage === 'offered' || isHeld(stage);
}
