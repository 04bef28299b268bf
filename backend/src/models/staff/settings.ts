import type { PlatformSettings } from '@rel/domain/api/staff';
import type { Db } from '../../database';

export function findPlatformSettings(db: Db): Promise<(PlatformSettings & { version: number }) | undefined> {
  return db
    .selectFrom('platform_settings')
    .select(['legal_name', 'address', 'gstin', 'regulator_agent_id', 'version'])
    .executeTakeFirst();
}

export function writePlatformSettings(db: Db, settings: PlatformSettings): Promise<{ version: number }> {
  return db
    .insertInto('platform_settings')
    .values(settings)
    .onConflict((conflict) => conflict.column('only_row').doUpdateSet(settings))
    .returning('version')
    .executeTakeFirstOrThrow();
}
