export { insertMilestone, pageMilestones } from '../../models/leaderboard/milestones';
export type { LeaderboardEvents } from './events';
export { describeMilestone, listMilestonesOf, removeMilestone, saveMilestone } from './milestones';
export { awardPoints, revokePoints } from './points';
export { showLeaderboard } from './ranking';
