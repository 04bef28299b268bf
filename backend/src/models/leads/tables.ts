import type { CallOutcome, NoteKind } from '@rel/domain/rules/leadWork';
import type { Slot } from '@rel/domain/rules/queue';
import type { ACTOR_ROLES, LeadAction, LeadStage } from '@rel/domain/rules/stages';
import type { BuyerRequest } from '@rel/domain/rules/visits';
import type { BuyerCard } from '@rel/domain/schemas/buyerCard';
import type { Buyer } from '@rel/domain/schemas/lead';
import type { Message } from '@rel/domain/schemas/leadWork';
import type { Generated, GeneratedAlways, JSONColumnType } from 'kysely';

interface OfLead {
  lead_id: string;
  seq: Generated<number>;
}

export interface LeadTables {
  leads: {
    id: Generated<string>;
    version: Generated<number>;
    buyer_id: string;
    project_id: string;
    agent_id: string | null;
    phone_digest: string;
    source: Buyer['source'];
    visit_slot_start: string;
    visit_slot_end: string;
    /** No time is chosen yet, so the slot is the whole day. */
    all_day: Generated<boolean>;
    /** The buyer's needs for this visit, which a later edit of the buyer leaves alone. */
    config_wanted: string | null;
    budget_max: number | null;
    est_earning: number;
    /** What the estimate was worked out from, since prices and rates change later. */
    earning_basis: JSONColumnType<{
      type: string;
      price_min: number;
      price_max: number;
      commission_bp: number;
    }>;
    stage: LeadStage;
    lost_reason: string | null;
    /** The buyer's proof of the visit. No reply to an agent holds it. */
    visit_code: Generated<string>;
    wrong_codes: Generated<number>;
    code_required: Generated<boolean>;
    visited_at: string | null;
    visit_confirmed: Generated<boolean>;
    visit_distance_m: number | null;
    /** The slot was set after the first visit was done. */
    visit_again: Generated<boolean>;
    visit_pending: GeneratedAlways<boolean>;
    buyer_request: BuyerRequest | null;
    reminded: Generated<boolean>;
    outcome_asked: Generated<boolean>;
    /** When to text the buyer about a message that they have not read. */
    buyer_alert_at: string | null;
    /** How many such texts went on the day of the last one. */
    buyer_alerts: Generated<number>;
    buyer_alerted_on: string | null;
    created_at: Generated<string>;
  };
  stage_changes: {
    id: Generated<number>;
    lead_id: string;
    /** Who holds the lead afterwards. */
    agent_id: string | null;
    /** Null where it stayed. */
    stage: LeadStage | null;
    action: LeadAction | 'open' | null;
    actor: (typeof ACTOR_ROLES)[number] | null;
    actor_id: string | null;
    staff_name: string | null;
    reason: string | null;
    slot: JSONColumnType<Slot | null, string | null | undefined>;
    created_at: Generated<string>;
  };
  buyer_links: { token_digest: string; lead_id: string; expires_at: string };
  notes: OfLead & {
    id: string;
    author_id: string;
    kind: NoteKind;
    text: string;
    created_at: Generated<string>;
  };
  follow_ups: OfLead & {
    id: Generated<string>;
    due_at: string;
    reminded: Generated<boolean>;
    done_at: string | null;
    done_by: string | null;
  };
  messages: OfLead & {
    id: string;
    sender: Message['sender'];
    agent_id: string | null;
    text: string;
    /** As it was sent. */
    project_card: JSONColumnType<BuyerCard | null, string | null | undefined>;
    unread: boolean;
    alert_at: string | null;
    created_at: Generated<string>;
  };
  call_logs: OfLead & {
    id: Generated<string>;
    agent_id: string;
    dial_target: string;
    started_at: Generated<string>;
    reached_switch: Generated<boolean>;
    duration_s: Generated<number>;
    outcome: CallOutcome | null;
  };
}
