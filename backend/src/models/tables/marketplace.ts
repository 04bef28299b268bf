import type { Buyer } from '@rel/domain/schemas/lead';
import type { LeadStage } from '@rel/domain/stages';
import type { Generated, JSONColumnType } from 'kysely';

export interface StoredConfiguration {
  type: string;
  carpet_sqft: number;
  price_min: number;
  price_max: number;
  sold_out: boolean;
}

export interface MarketplaceTables {
  projects: {
    id: Generated<string>;
    city: string;
    name: string;
    developer: string;
    regulator_id: string;
    verified: Generated<boolean>;
    score: number;
    locality: string;
    lat: number;
    lng: number;
    configurations: JSONColumnType<StoredConfiguration[]>;
    possession: string;
    commission_bp: number;
    photos: Generated<string[]>;
    created_at: Generated<string>;
  };
  buyers: {
    id: Generated<string>;
    first_name: string;
    masked_ref: Generated<string>;
    phone_sealed: string;
    phone_digest: string;
    budget_max: number | null;
    config_wanted: string | null;
    source: Buyer['source'];
    qualified_at: string | null;
    created_at: Generated<string>;
  };
  leads: {
    id: Generated<string>;
    buyer_id: string;
    project_id: string;
    agent_id: string | null;
    phone_digest: string;
    source: Buyer['source'];
    visit_slot_start: string;
    visit_slot_end: string;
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
}
