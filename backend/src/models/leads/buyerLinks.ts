import type { Insertable } from 'kysely';
import { type Db, hasId, NOW, type Tables } from '../../database';

export async function insertBuyerLink(db: Db, link: Insertable<Tables['buyer_links']>): Promise<void> {
  await db.insertInto('buyer_links').values(link).execute();
}

export function findBuyerLink(db: Db, tokenDigest: string): Promise<{ lead_id: string } | undefined> {
  return db
    .selectFrom('buyer_links')
    .select('lead_id')
    .where('token_digest', '=', tokenDigest)
    .where('expires_at', '>=', NOW)
    .executeTakeFirst();
}

export async function deleteBuyerLinks(db: Db, leadIds: string[]): Promise<void> {
  await db.deleteFrom('buyer_links').where(hasId('lead_id', leadIds)).execute();
}

export function findBuyerContact(
  db: Db,
  leadId: string,
): Promise<{ phone_sealed: string; project_name: string }> {
  return db
    .selectFrom('leads')
    .innerJoin('buyers', 'buyers.id', 'leads.buyer_id')
    .innerJoin('projects', 'projects.id', 'leads.project_id')
    .select(['buyers.phone_sealed', 'projects.name as project_name'])
    .where('leads.id', '=', leadId)
    .executeTakeFirstOrThrow();
}
