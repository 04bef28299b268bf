import { type RawBuilder, sql } from 'kysely';
import { type Db, exists, hasId, NOW, type Trx } from '../../database';
import { deleteHolds } from './deskCalls';
import { AS_NEW } from './enquiries';
import type { RegistrationRow } from './registrations';

/** The platform's buyer with this phone, and each agent's own client. */
export async function listBuyerIdsOfPhone(db: Db, phoneDigest: string): Promise<string[]> {
  // Each source has its own index.
  const { rows } = await sql<{ id: string }>`
    select id from buyers where phone_digest = ${phoneDigest} and (source = 'platform' or source = 'agent_own')`.execute(
    db,
  );
  return rows.map(({ id }) => id);
}

export function listRegistrationsOfPhone(db: Db, phoneDigest: string): Promise<RegistrationRow[]> {
  return db
    .selectFrom('registrations')
    .selectAll()
    .where('phone_digest', '=', phoneDigest)
    .orderBy('project_id')
    .execute();
}

export async function listEnquiredNames(db: Db, buyerIds: string[]): Promise<string[]> {
  const enquiries = await db
    .selectFrom('enquiries')
    .select('asked')
    .where(hasId('buyer_id', buyerIds))
    .execute();
  return enquiries.flatMap(({ asked }) => [asked.first_name ?? [], asked.full_name ?? []].flat());
}

export async function markConsentWithdrawn(trx: Trx, buyerIds: string[]): Promise<void> {
  await trx
    .updateTable('buyers')
    .set({ ...AS_NEW, set_aside_reason: 'Withdrew consent', do_not_call: true, consent_withdrawn_at: NOW })
    .where(hasId('id', buyerIds))
    .execute();
  await deleteHolds(trx, buyerIds);
}

/** What stays of a buyer is a reference, a city, a budget and a configuration; of an enquiry, its time and origin. */
export async function eraseBuyerRows(
  trx: Trx,
  { buyerIds, registrationIds }: { buyerIds: string[]; registrationIds: string[] },
  blank: { name: string; phone_sealed: string },
): Promise<void> {
  const noPhone = { phone_digest: sql<string>`id::text`, phone_sealed: blank.phone_sealed };
  const ofBuyers = hasId('buyer_id', buyerIds);
  await trx
    .updateTable('buyers')
    .set({
      ...noPhone,
      ...AS_NEW,
      first_name: blank.name,
      areas: [],
      timing: null,
      handover_note: null,
      set_aside_reason: 'Erased',
      erased_at: NOW,
    })
    .where(hasId('id', buyerIds))
    .execute();
  await trx.updateTable('enquiries').set({ asked: '{}', earlier_status: null }).where(ofBuyers).execute();
  await trx.deleteFrom('desk_calls').where(ofBuyers).execute();
  await deleteHolds(trx, buyerIds);
  const stillHolds = sql`lapses_at is not null
    and not exists (select from bookings where lead_id = registrations.lead_id and stage = 'paid')`;
  await trx
    .updateTable('registrations')
    .set({
      ...noPhone,
      buyer_name: blank.name,
      state: sql`case when ${stillHolds} then 'expired' else state end`,
      lapses_at: null,
    })
    .where(hasId('id', registrationIds))
    .execute();
}

/** Whether `digest` has an open lead or an unpaid booking, or anything has happened for it since `cutoff`. */
function isActive(digest: RawBuilder<unknown>, cutoff: RawBuilder<unknown>): RawBuilder<boolean> {
  return sql`(
    exists (select from buyers where phone_digest = ${digest} and source = 'platform' and (created_at > ${cutoff}
      or exists (select from enquiries where buyer_id = buyers.id and enquired_at > ${cutoff})
      or exists (select from desk_calls where buyer_id = buyers.id and created_at > ${cutoff})))
    or exists (select from registrations where phone_digest = ${digest} and (created_at > ${cutoff} or lapses_at is not null))
    or exists (select from leads where phone_digest = ${digest} and (stage not in ('booked', 'lost')
      or exists (select from stage_changes where lead_id = leads.id and created_at > ${cutoff})
      or exists (select from bookings where lead_id = leads.id
        and (stage not in ('paid', 'cancelled') or updated_at > ${cutoff})))))`;
}

const monthsAgo = (months: number): RawBuilder<string> => sql`(${NOW} - make_interval(months => ${months}))`;

export function isPhoneActive(db: Db, phoneDigest: string, months: number): Promise<boolean> {
  return exists(db, sql`clock where ${isActive(sql`${phoneDigest}`, monthsAgo(months))}`);
}

/** The phones for which nothing has happened in this many months. An erased row has its id for a digest. */
export async function listIdlePhones(db: Db, months: number, limit: number): Promise<string[]> {
  const cutoff = monthsAgo(months);
  const { rows } = await sql<{ digest: string }>`
    select digest from (
      select phone_digest as digest from buyers where created_at <= ${cutoff} and erased_at is null
      union select phone_digest from registrations where created_at <= ${cutoff} and phone_digest <> id::text) as old
    where not ${isActive(sql`digest`, cutoff)} limit ${limit}`.execute(db);
  return rows.map(({ digest }) => digest);
}
