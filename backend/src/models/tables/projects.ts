import type { ScoreFactors } from '@rel/domain/projects';
import type { FullProject } from '@rel/domain/schemas/project';
import type { Generated, JSONColumnType } from 'kysely';

export interface ProjectTables {
  projects: {
    floor_plans: JSONColumnType<FullProject['floor_plans'], string | undefined>;
    brochure: string | null;
    score_factors: JSONColumnType<ScoreFactors | null, string | null | undefined, string | null>;
    rated_at: Generated<string>;
    priced_at: Generated<string>;
    verified_at: string | null;
  };
  verifications: {
    id: Generated<number>;
    project_id: string;
    verified: boolean;
    staff_id: string;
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
  };
  saved_projects: { agent_id: string; project_id: string };
}
