import type { Milestone, MilestoneEntry } from '@rel/domain/api/leaderboard';
import type { Page, PageQuery } from '@rel/domain/schemas/fields';
import { type Db, fetchPage } from '../../database';

export function pageMilestones(db: Db, page: PageQuery): Promise<Page<Milestone>> {
  return fetchPage(
    db.selectFrom('milestones').selectAll(),
    { keys: ['closings_needed', 'id'], direction: 'asc' },
    page,
  );
}

export function findMilestone(db: Db, id: string): Promise<Milestone | undefined> {
  return db.selectFrom('milestones').selectAll().where('id', '=', id).executeTakeFirst();
}

export function insertMilestone(db: Db, entry: MilestoneEntry): Promise<Milestone> {
  return db.insertInto('milestones').values(entry).returningAll().executeTakeFirstOrThrow();
}

export function updateMilestone(db: Db, id: string, entry: MilestoneEntry): Promise<Milestone | undefined> {
  return db.updateTable('milestones').set(entry).where('id', '=', id).returningAll().executeTakeFirst();
}

export function deleteMilestone(db: Db, id: string): Promise<Milestone | undefined> {
  return db.deleteFrom('milestones').where('id', '=', id).returningAll().executeTakeFirst();
}
