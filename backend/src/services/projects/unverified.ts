import type { ProjectBrief } from '@rel/domain/schemas/lead';
import type { Db } from '../../database';
import { isOpenToAgent } from '../../models/projects/catalogue';

const HIDDEN_DETAILS = {
  name: 'A project that is no longer verified',
  developer: '',
  locality: '',
  lat: 0,
  lng: 0,
  score: 0,
  verified: false,
  photo: null,
};

/** An agent keeps their own offer or registration, but sees its unverified project only through a lead. */
export async function hideUnverifiedDetails<Owned extends { project: ProjectBrief }>(
  db: Db,
  agentId: string,
  owned: Owned,
): Promise<Owned> {
  const { id, verified } = owned.project;
  return verified || (await isOpenToAgent(db, id, agentId))
    ? owned
    : { ...owned, project: { id, ...HIDDEN_DETAILS } };
}
