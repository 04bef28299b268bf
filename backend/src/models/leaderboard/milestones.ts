import type { Milestone } from '@rel/domain/api/leaderboard';
import type { Page, PageQuery } from '@rel/domain/schemas/fields';
import { type Db, fetchPage, rowsOf } from '../../database';

export function pageMilestones(db: Db, page: PageQuery): Promise<Page<Milestone>> {
  return fetchPage(
    db.selectFrom('milestones').selectAll(),
    { keys: ['closings_needed', 'id'], direction: 'asc' },
    page,
  );
}

export const {
  find: findMilestone,
  insert: insertMilestone,
  update: updateMilestone,
  remove: deleteMilestone,
} = rowsOf('milestones');
