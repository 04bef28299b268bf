import type { CallOutcome, NoteKind } from '@rel/domain/rules/leadWork';
import type { LeadStage } from '@rel/domain/rules/stages';
import type { BuyerCard } from '@rel/domain/schemas/buyerCard';
import type { Buyer } from '@rel/domain/schemas/lead';
import type { Message } from '@rel/domain/schemas/leadWork';
import type { Generated, JSONColumnType } from 'kysely';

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
    created_at: Generated<string>;
  };
  stage_changes: {
    id: Generated<number>;
    lead_id: string;
    agent_id: string | null;
    stage: LeadStage;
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
