import type { ScoreFactors } from '@rel/domain/rules/projects';
import type { CostRates } from '@rel/domain/schemas/costSheet';
import type { FullProject } from '@rel/domain/schemas/project';
import type { Generated, JSONColumnType } from 'kysely';

export interface StoredConfiguration {
  type: string;
  label: string;
  carpet_sqft: number;
  price_min: number;
  price_max: number;
  sold_out: boolean;
}

export interface ProjectTables {
  projects: {
    id: Generated<string>;
    version: Generated<number>;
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
    floor_plans: JSONColumnType<FullProject['floor_plans'], string | undefined>;
    brochure: string | null;
    score_factors: JSONColumnType<ScoreFactors | null, string | null | undefined, string | null>;
    rated_at: Generated<string>;
    priced_at: Generated<string>;
    verified_at: string | null;
    rera_valid_until: string | null;
    completed: Generated<boolean>;
    payout_days: number | null;
  };
  verifications: {
    id: Generated<number>;
    project_id: string;
    verified: boolean;
    staff_id: string | null;
    staff_name: string;
    reason: string;
    created_at: Generated<string>;
  };
  register_import: { only_row: Generated<boolean>; imported_at: string; rows: number; registered: number };
  register_entries: {
    regulator_id: string;
    name: string;
    promoter: string;
    status: string;
    approved: boolean;
    rera_valid_until: string | null;
    completed: boolean | null;
  };
  cost_rates: { city: string; rates: JSONColumnType<CostRates>; version: Generated<number> };
  saved_projects: { agent_id: string; project_id: string };
}
