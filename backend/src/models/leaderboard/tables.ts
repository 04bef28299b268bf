import type { Generated } from 'kysely';

export interface LeaderboardTables {
  points: {
    lead_id: string;
    event: 'visit_done' | 'booked';
    agent_id: string;
    points: number;
    month: Generated<string>;
    earned_at: Generated<string>;
  };
  scores: { agent_id: string; month: string; points: number; closings: number };
  careers: { agent_id: string; closings: number };
  milestones: { id: Generated<string>; version: Generated<number>; closings_needed: number; reward: string };
}
