import type { OfferState, OffReason, ShownHow, SkipReason, Slot, WaitReason } from '@rel/domain/rules/queue';
import type { Offer } from '@rel/domain/schemas/offer';
import type { Generated } from 'kysely';

export interface QueueTables {
  agents: {
    taking_leads: Generated<boolean>;
    queue_joined_at: string | null;
    last_lat: number | null;
    last_lng: number | null;
    last_located_at: string | null;
    located_by: string | null;
    misses: Generated<number>;
    off_reason: OffReason | null;
    off_at: string | null;
    /** Holds until `hours_check_at`, and is kept up only while taking leads. */
    off_hours: Generated<boolean>;
    hours_check_at: string | null;
  };
  /** `Slot` is the slot at the time, as it is in skips. */
  offers: Slot & {
    id: Generated<string>;
    seq: Generated<number>;
    lead_id: string;
    agent_id: string;
    sent_at: string;
    expires_at: string;
    drive_minutes: number;
    drive_approx: boolean;
    /** Null on offers from 0.1.0. */
    traffic_minutes: number | null;
    state: Generated<OfferState>;
    shown_at: string | null;
    shown_how: ShownHow | null;
    ended_at: string | null;
    decline_reason: Offer['decline_reason'];
    missed: Generated<boolean>;
    after_hours: Generated<boolean>;
    /** Keeps this agent from being offered the lead again, until a new round or slot lifts it. */
    bars_agent: Generated<boolean>;
    /** Accepted, and since then released back to the queue. */
    released: Generated<boolean>;
    /** Accepted, and since then closed by operations. */
    closed: Generated<boolean>;
  };
  skips: Slot & {
    id: Generated<string>;
    seq: Generated<number>;
    lead_id: string;
    agent_id: string;
    reason: SkipReason;
    drive_minutes: number | null;
    drive_approx: boolean;
    created_at: string;
  };
  dispatches: {
    lead_id: string;
    state: Generated<'ready' | 'offering' | 'waiting' | 'withdrawn' | 'unverified'>;
    reasons: Generated<WaitReason[]>;
    walk_again_at: string | null;
    skip_count: Generated<number>;
    since: Generated<string>;
  };
  test_offers: {
    agent_id: string;
    id: Generated<string>;
    sends_at: string;
    sent_at: string | null;
    expires_at: string | null;
  };
  rechecks: { id: Generated<number>; agent_id: string };
}
