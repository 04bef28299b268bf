import { sql } from 'kysely';
import { NOW } from './clock';
import type { Db } from './tables';

export function readVitals(
  db: Db,
): Promise<{ waiting_leads: number; queued_agents: number; outbox_age: number }> {
  return db
    .selectNoFrom([
      sql<number>`(select count(*) from leads where stage = 'offered'
        and not exists (select from offers where lead_id = leads.id and state = 'pending'))`.as(
        'waiting_leads',
      ),
      sql<number>`(select count(*) from agents where taking_leads)`.as('queued_agents'),
      sql<number>`(select coalesce(extract(epoch from ${NOW} - min(created_at)), 0) from deliveries)`.as(
        'outbox_age',
      ),
    ])
    .executeTakeFirstOrThrow();
}
