import type { Point } from '@rel/domain/rules/geo';
import type { Traffic } from '@rel/domain/rules/traffic';
import { sql } from 'kysely';
import { jsonArrayFrom } from 'kysely/helpers/postgres';
import { type Db, exists } from '../../database';

type NamedPoint = Point & { name: string };
export type City = NamedPoint & { localities: NamedPoint[]; traffic: Traffic | null };

export function listOpenCities(db: Db): Promise<City[]> {
  return db
    .selectFrom('cities')
    .select(({ selectFrom }) => [
      'name',
      'lat',
      'lng',
      'traffic',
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

/** Stores the digest on the first start, and returns the stored one on every start. */
export async function rememberKeyDigest(db: Db, digest: string): Promise<string> {
  await db
    .insertInto('key_check')
    .values({ digest })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
  return (await db.selectFrom('key_check').select('digest').executeTakeFirstOrThrow()).digest;
}

export function isActiveStaff(db: Db, phone: string): Promise<boolean> {
  return exists(db, sql`staff where phone = ${phone} and active`);
}
