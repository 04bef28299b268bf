import type {
  ClientRegistration,
  OwnRegistrationQuery,
  RegistrationQuery,
  StaffRegistration,
} from '@rel/domain/api/buyers';
import type { Page } from '@rel/domain/schemas/fields';
import { type Selectable, type SelectQueryBuilder, sql, type Updateable } from 'kysely';
import {
  contains,
  countRows,
  type Db,
  everyWord,
  exists,
  fetchPage,
  NOW,
  pointsToName,
  type Rewrite,
  rewriteText,
  rowsOf,
  type Tables,
  type Trx,
} from '../../database';
import { PROJECT_BRIEF } from '../projects';

export type RegistrationChange = Updateable<Tables['registrations']>;
export type RegistrationRow = Selectable<Tables['registrations']>;
/** One phone at one project: what a lead or a registration holds. */
export type Claim = Pick<RegistrationRow, 'phone_digest' | 'project_id'>;
/** With `buyer_phone` still sealed. */
export type SealedRegistration = StaffRegistration;

function selectRegistrations(db: Db): SelectQueryBuilder<Tables, 'registrations', SealedRegistration> {
  const ofLead = sql<ClientRegistration['lead_stage']>`(select stage from leads where id = lead_id)`;
  const platformNumber = sql<
    string | null
  >`(select regulator_agent_id from platform_settings where state = 'accepted')`;
  const rejectedBefore = sql<string | null>`case when state = 'pending' then (
    select max(staff_rejected_at) from registrations as earlier
    where earlier.phone_digest = registrations.phone_digest and earlier.project_id = registrations.project_id) end`;
  return db
    .selectFrom('registrations')
    .select([
      'id',
      'agent_id',
      'buyer_name',
      'phone_sealed as buyer_phone',
      'project_id',
      'expected_visit',
      'state',
      'valid_until',
      'lead_id',
      'created_at',
      ofLead.as('lead_stage'),
      platformNumber.as('regulator_agent_id'),
      rejectedBefore.as('rejected_before_at'),
      sql<string>`(select name from agents where id = agent_id)`.as('agent_name'),
      sql<ClientRegistration['project']>`(select ${PROJECT_BRIEF} from projects where id = project_id)`.as(
        'project',
      ),
    ]);
}

export function readRegistration(db: Db, id: string): Promise<SealedRegistration> {
  return selectRegistrations(db).where('id', '=', id).executeTakeFirstOrThrow();
}

export function pageRegistrationsOf(
  db: Db,
  agentId: string,
  { q, ...page }: OwnRegistrationQuery,
): Promise<Page<SealedRegistration>> {
  const own = selectRegistrations(db).where('agent_id', '=', agentId);
  const names = sql`concat_ws(' ', buyer_name, (select name from projects where id = project_id and verified))`;
  const query = q ? own.where(contains(names, q)) : own;
  return fetchPage(query, { keys: ['seq'], direction: 'desc' }, page);
}

export function pageRegistrations(
  db: Db,
  { state, q = '', ...page }: RegistrationQuery,
): Promise<Page<SealedRegistration>> {
  const all = selectRegistrations(db).where(
    everyWord(
      q,
      (word) => sql`${contains(sql`buyer_name`, word)}
        or ${pointsToName('agent_id', 'agents', word)} or ${pointsToName('project_id', 'projects', word)}`,
    ),
  );
  const query = state ? all.where('state', '=', sql.lit(state)) : all;
  return fetchPage(query, { keys: ['seq'], direction: state === 'pending' ? 'asc' : 'desc' }, page);
}

export const {
  find: findRegistrationRow,
  insert: insertRegistration,
  update: updateRegistration,
} = rowsOf('registrations');

export function readRegistrationOfLead(db: Db, leadId: string): Promise<RegistrationRow> {
  return db.selectFrom('registrations').selectAll().where('lead_id', '=', leadId).executeTakeFirstOrThrow();
}

/** The pending or valid registration of a claim, if there is one. */
export function findHolder(trx: Trx, claim: Claim): Promise<RegistrationRow | undefined> {
  return trx
    .selectFrom('registrations')
    .selectAll()
    .where('phone_digest', '=', claim.phone_digest)
    .where('project_id', '=', claim.project_id)
    .where('lapses_at', 'is not', null)

    .executeTakeFirst();
}

/** An open lead of any age, or a platform lead made since `since`. */
export function hasRivalLead(db: Db, { phone_digest, project_id }: Claim, since: string): Promise<boolean> {
  const rival = sql`(stage not in ('booked', 'lost') or (source = 'platform' and created_at >= ${since}))`;
  return exists(
    db,
    sql`leads where phone_digest = ${phone_digest} and project_id = ${project_id} and ${rival}`,
  );
}

export function hasLiveBooking(db: Db, leadId: string): Promise<boolean> {
  return exists(db, sql`bookings where lead_id = ${leadId} and stage <> 'cancelled'`);
}

export function countRegistrationsSince(db: Db, agentId: string, since: string): Promise<number> {
  return countRows(db, sql`registrations where agent_id = ${agentId} and created_at >= ${since}`);
}

export function listLapsedClaims(db: Db, limit: number): Promise<Claim[]> {
  return db
    .selectFrom('registrations')
    .select(['phone_digest', 'project_id'])
    .where('lapses_at', '<=', NOW)
    .orderBy('lapses_at')
    .limit(limit)
    .execute();
}

/** Also for the registration that people make with their own number, to try the form. */
export async function eraseRegistrations(
  trx: Trx,
  agentId: string,
  own: { digest: string; sealedBlank: string; name: string },
  rewrite: Rewrite,
): Promise<void> {
  await trx
    .updateTable('registrations')
    .set({ state: 'expired', lapses_at: null })
    .where('agent_id', '=', agentId)
    .where('state', '=', 'pending')
    .execute();
  const noPhone = sql`phone_digest = id::text, phone_sealed = ${own.sealedBlank}`;
  await sql`
    with own as (update registrations set ${noPhone}, buyer_name = ${own.name}
      where agent_id = ${agentId} and phone_digest = ${own.digest} returning lead_id)
    update buyers set ${noPhone}, first_name = ${own.name}
    where id in (select buyer_id from own join leads on leads.id = lead_id)`.execute(trx);
  await rewriteText(trx, ['registrations', 'buyer_name'], sql`agent_id = ${agentId}`, rewrite);
}
