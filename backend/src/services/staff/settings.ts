import type { Reply } from '@rel/domain/api/contract';
import type { SettingsChange } from '@rel/domain/api/staff';
import type { IfVersion } from '@rel/domain/schemas/fields';
import type { Context } from '../../context';
import { advisoryLock, requireVersion, transact } from '../../database';
import { emit } from '../../events';
import { findPlatformSettings, writePlatformSettings } from '../../models/staff/settings';

export async function showPlatformSettings(ctx: Context): Promise<Reply<'GET /ops/settings'>> {
  return { settings: (await findPlatformSettings(ctx.db)) ?? null };
}

export async function showPlatformToAgent(ctx: Context): Promise<Reply<'GET /platform'>> {
  const {
    legal_name = null,
    regulator_agent_id = null,
    operations_phone,
  } = (await findPlatformSettings(ctx.db)) ?? {};
  return { legal_name, regulator_agent_id, operations_phone: operations_phone || null };
}

export function savePlatformSettings(
  ctx: Context,
  { version, ...change }: IfVersion<SettingsChange>,
): Promise<Reply<'PUT /ops/settings'>> {
  return transact(ctx, async (trx) => {
    await advisoryLock(trx, 'settings');
    const before = await findPlatformSettings(trx);
    requireVersion(before, version);
    const settings = await writePlatformSettings(trx, change);
    await emit(trx, 'settings.saved', { settings, before });
    return settings;
  });
}
