import type { Point } from './geo';
import { millis, MINUTE } from './ist';
import type { Status } from '../palette';
import { type Traffic, trafficMinutes } from './traffic';

export const MAX_DRIVE_MINUTES = 60;
export const MISSES_TO_SWITCH_OFF = 3;

export const OFFER_STATES = ['pending', 'accepted', 'declined', 'expired', 'withdrawn'] as const;
export type OfferState = (typeof OFFER_STATES)[number];

export const OFFER_STATUS: Record<OfferState, Status> = {
  pending: { label: 'Pending', tone: 'warning' },
  accepted: { label: 'Accepted', tone: 'success' },
  declined: { label: 'Declined', tone: 'neutral' },
  expired: { label: 'Ran out', tone: 'error' },
  withdrawn: { label: 'Withdrawn', tone: 'neutral' },
};

/** How a phone acknowledged an offer. */
export const SHOWN_WAYS = ['sheet', 'notification'] as const;
export type ShownHow = (typeof SHOWN_WAYS)[number];

/** What became of an accepted lead. Its agent marks it `lost`; operations has `closed` or `released` it. */
export const LEAD_FATES = ['held', 'booked', 'lost', 'closed', 'released'] as const;
export type LeadFate = (typeof LEAD_FATES)[number];

export const DECLINE_REASONS = ['too_far', 'bad_time', 'low_earning', 'unfamiliar_project'] as const;
export type DeclineReason = (typeof DECLINE_REASONS)[number];

export const DECLINE_LABELS: Record<DeclineReason, string> = {
  too_far: 'Too far',
  bad_time: 'Bad time',
  low_earning: 'Low earning',
  unfamiliar_project: 'Unfamiliar project',
};

/** `clash` is a pending visit at another project in an overlapping slot; `busy` is another pending offer. */
export const SKIP_REASONS = ['too_far', 'clash', 'busy', 'off_hours'] as const;
export type SkipReason = (typeof SKIP_REASONS)[number];

export const WAIT_REASONS = [...SKIP_REASONS, 'already_offered'] as const;
export type WaitReason = (typeof WAIT_REASONS)[number];

export const OFF_REASONS = ['by_agent', 'location_revoked', 'misses', 'suspended', 'signed_out'] as const;
export type OffReason = (typeof OFF_REASONS)[number];

/** Where a lead at stage `offered` stands. */
export const DISPATCH_STATES = ['offering', 'waiting', 'slot_begun', 'withdrawn', 'unverified'] as const;
export type DispatchState = (typeof DISPATCH_STATES)[number];

export const DISPATCH_STATUS: Record<DispatchState, Status> = {
  offering: { label: 'Being offered', tone: 'primary' },
  waiting: { label: 'Waiting', tone: 'warning' },
  slot_begun: { label: 'Needs a new slot', tone: 'error' },
  withdrawn: { label: 'Paused', tone: 'neutral' },
  unverified: { label: 'Paused', tone: 'neutral' },
};

export interface Slot {
  visit_slot_start: string;
  visit_slot_end: string;
}

export interface LateRisk {
  leg: 'from_here' | 'from_visit' | 'to_visit';
  minutes_short: number;
  project_name: string | null;
}

/** The worst leg of the day that an offered visit would make too tight in its hour's traffic, or null. */
export function lateRisk(
  offer: Slot & { project: Point & { id: string }; traffic_minutes: number; sent_at: string },
  visits: (Slot & Point & { project_id: string; project_name: string })[],
  traffic: Traffic | null,
): LateRisk | null {
  const shortBy = (drive: number, from: string, to: string): number =>
    Math.ceil(drive - (millis(to) - millis(from)) / MINUTE);
  const fromHere: LateRisk = {
    leg: 'from_here',
    minutes_short: shortBy(offer.traffic_minutes, offer.sent_at, offer.visit_slot_start),
    project_name: null,
  };
  const betweenVisits = visits
    .filter(({ project_id }) => project_id !== offer.project.id)
    .map((visit): LateRisk => {
      const comesFirst = visit.visit_slot_start < offer.visit_slot_start;
      const [first, second] = comesFirst ? [visit, offer] : [offer, visit];
      const drive = trafficMinutes(traffic, visit, offer.project, second.visit_slot_start);
      return {
        leg: comesFirst ? 'from_visit' : 'to_visit',
        minutes_short: shortBy(drive, first.visit_slot_end, second.visit_slot_start),
        project_name: visit.project_name,
      };
    });
  const worst = betweenVisits.reduce((a, b) => (b.minutes_short > a.minutes_short ? b : a), fromHere);
  return worst.minutes_short > 0 ? worst : null;
}
