import type { ProjectRow } from '../../models/projects/projects';

export interface ProjectEvents {
  'project.created': { project: ProjectRow };
  /** Its fields, pictures or brochure. */
  'project.edited': { project: ProjectRow; before: ProjectRow };
  'project.verified': { project: ProjectRow };
  'projects.unverified': { projects: { id: string; name: string; reason: string }[] };
  'project.saved': { agent_id: string };
  'projects.imported': { created: number; updated: number; project_ids: string[] };
  'register.imported': { rows: number; registered: number };
}
