import type { Validity } from '@rel/domain/rules/regulator';
import type { ProjectReason, SheetOutcome } from '@rel/domain/schemas/project';
import type { CostRates } from '@rel/domain/schemas/costSheet';
import type { ProjectRow } from '../../models/projects/projects';

export interface ProjectEvents {
  'project.created': { project: ProjectRow };
  /** Its fields, pictures or brochure. */
  'project.edited': { project: ProjectRow; before: ProjectRow };
  'project.prices_confirmed': { project: ProjectRow; before: ProjectRow };
  'projects.verified': { projects: ProjectReason[] };
  'projects.unverified': { projects: ProjectReason[] };
  'cost_rates.saved': { city: string; rates: CostRates; before?: CostRates };
  'project.saved': { agent_id: string };
  /** `project_ids` are those that existed and have changed. */
  'projects.imported': SheetOutcome & { project_ids: string[] };
  'register.imported': {
    rows: number;
    registered: number;
    redated: { name: string; before: Validity; after: Validity }[];
  };
}
