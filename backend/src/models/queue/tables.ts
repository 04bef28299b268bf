import type { OfferState, OffReason, SkipReason, WaitReason } from '@rel/domain/rules/queue';
import type { Offer } from '@rel/domain/schemas/offer';
import type { Generated } from 'kysely';

export interface QueueTables {
  agents: {
    misses: Generated<number>;
    off_reason: OffReason | null;
    off_at: string | null;
    suspended_reason: string | null;
  };
  offers: {
    id: Generated<string>;
    seq: Generated<number>;
    lead_id: string;
    agent_id: string;
    sent_at: string;
    expires_at: string;
    drive_minutes: number;
    drive_approx: boolean;
    state: Generated<OfferState>;
    shown_at: string | null;
    ended_at: string | null;
    decline_reason: Offer['decline_reason'];
    missed: Generated<boolean>;
    /** Keeps this agent from being offered the lead again, until a new round lifts it. */
    bars_agent: Generated<boolean>;
    /** Accepted, and since then released back to the queue. */
    released: Generated<boolean>;
  };
  skips: {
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
    state: 'ready' | 'offering' | 'waiting' | 'withdrawn' | 'unverified';
    reasons: WaitReason[];
    walk_again_at: string | null;
    since: string;
  };
  rechecks: { id: Generated<number>; agent_id: string };
}
