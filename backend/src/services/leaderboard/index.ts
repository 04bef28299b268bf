export { insertMilestone } from '../../models/leaderboard/milestones';
export {
  addMilestone,
  changeMilestone,
  describeMilestone,
  listMilestones,
  listMilestonesOf,
  removeMilestone,
} from './milestones';
export { awardPoints, revokeBookingPoints } from './points';
export { showLeaderboard } from './ranking';
