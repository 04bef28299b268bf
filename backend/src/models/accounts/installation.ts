import type { PlatformSettings } from '@rel/domain/api/staff';
import type { Point } from '@rel/domain/rules/geo';
import { jsonArrayFrom } from 'kysely/helpers/postgres';
import type { Db } from '../../database';

type Place = Point & { name: string };
export type City = Place & { localities: Place[] };

export function listOpenCities(db: Db): Promise<City[]> {
  return db
    .selectFrom('cities')
    .select(({ selectFrom }) => [
      'name',
      'lat',
      'lng',
      jsonArrayFrom(
        selectFrom('localities')
          .select(['localities.name', 'localities.lat', 'localities.lng'])
          .whereRef('city', '=', 'cities.name')
          .orderBy('localities.name'),
      ).as('localities'),
    ])
    .where('open', '=', true)
    .orderBy('name')
    .execute();
}

export function findPlatformSettings(db: Db): Promise<(PlatformSettings & { version: number }) | undefined> {
  return db
    .selectFrom('platform_settings')
    .select(['legal_name', 'address', 'gstin', 'regulator_agent_id', 'version'])
    .executeTakeFirst();
}

/** Stores the digest on the first start, and returns the stored one on every start. */
export async function rememberKeyDigest(db: Db, digest: string): Promise<string> {
  await db
    .insertInto('key_check')
    .values({ digest })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
  return (await db.selectFrom('key_check').select('digest').executeTakeFirstOrThrow()).digest;
}

export async function isActiveStaff(db: Db, phone: string): Promise<boolean> {
  return Boolean(
    await db
      .selectFrom('staff')
      .select('id')
      .where('phone', '=', phone)
      .where('active', '=', true)
      .executeTakeFirst(),
  );
}

export async function hasAdmin(db: Db): Promise<boolean> {
  return Boolean(
    await db
      .selectFrom('staff')
      .select('id')
      .where('admin', '=', true)
      .where('active', '=', true)
      .executeTakeFirst(),
  );
}

export async function upsertAdmin(db: Db, phone: string): Promise<void> {
  await db
    .insertInto('staff')
    .values({ phone, name: 'Admin', admin: true })
    .onConflict((conflict) => conflict.column('phone').doUpdateSet({ admin: true, active: true }))
    .execute();
}

export async function insertStaffLog(
  db: Db,
  entry: { staff_id: string; action: string; path: string },
): Promise<void> {
  await db.insertInto('staff_log').values(entry).execute();
}
