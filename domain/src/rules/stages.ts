import type { Status } from '../palette';

export const LEAD_STAGES = ['offered', 'locked', 'visit_done', 'follow_up', 'booked', 'lost'] as const;
export type LeadStage = (typeof LEAD_STAGES)[number];

/** The stages in which an agent holds the lead and still works on it. */
export const HELD_STAGES = ['locked', 'visit_done', 'follow_up'] as const;
export const OPEN_STAGES = ['offered', ...HELD_STAGES] as const;

export const LEAD_STATUS: Record<LeadStage, Status> = {
  offered: { label: 'Being offered', tone: 'warning' },
  locked: { label: 'Locked', tone: 'primary' },
  visit_done: { label: 'Visit done', tone: 'primary' },
  follow_up: { label: 'Follow-up', tone: 'warning' },
  booked: { label: 'Booked', tone: 'success' },
  lost: { label: 'Lost', tone: 'neutral' },
};

/** Where an agent may move a lead from each stage. */
export const NEXT_STAGES: Record<LeadStage, readonly LeadStage[]> = {
  offered: [],
  locked: ['visit_done', 'lost'],
  visit_done: ['follow_up', 'booked', 'lost'],
  follow_up: ['booked', 'lost'],
  booked: [],
  lost: [],
};

export function isHeld(stage: LeadStage): boolean {
  return HELD_STAGES.some((held) => held === stage);
}
