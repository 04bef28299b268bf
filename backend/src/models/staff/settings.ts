import type { PlatformSettings, SettingsChange } from '@rel/domain/api/staff';
import type { Db } from '../../database';

const SETTINGS = [
  'legal_name',
  'address',
  'gstin',
  'regulator_agent_id',
  'operations_phone',
  'tax_pct',
  'tax_threshold',
  'bank_columns',
  'privacy_email',
  'retention_months',
  'version',
] as const;

type SettingsRow = PlatformSettings & { version: number };

export function findPlatformSettings(db: Db): Promise<SettingsRow | undefined> {
  return db.selectFrom('platform_settings').select(SETTINGS).executeTakeFirst();
}

export function writePlatformSettings(db: Db, change: SettingsChange): Promise<SettingsRow> {
  const row = { ...change, bank_columns: change.bank_columns && JSON.stringify(change.bank_columns) };
  return db
    .insertInto('platform_settings')
    .values(row)
    .onConflict((conflict) => conflict.column('only_row').doUpdateSet(row))
    .returning(SETTINGS)
    .executeTakeFirstOrThrow();
}
