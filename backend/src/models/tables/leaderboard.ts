import type { Generated } from 'kysely';

export interface LeaderboardTables {
  points: {
    lead_id: string;
    event: 'visit_done' | 'booked';
    agent_id: string;
    points: number;
    earned_at: Generated<string>;
  };
}
