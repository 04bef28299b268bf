import type { Reply } from '@rel/domain/api/contract';
import { StartupError } from '../../config/settings';
import type { Context } from '../../context';
import { findAgentByPhone } from '../../models/accounts/agents';
import {
  hasAdmin,
  insertStaffLog,
  listOpenCities,
  rememberKeyDigest,
  upsertAdmin,
} from '../../models/accounts/installation';

export async function checkDataKey({ db, vault }: Pick<Context, 'db' | 'vault'>): Promise<void> {
  const digest = vault.digest('key check');
  if ((await rememberKeyDigest(db, digest)) !== digest) {
    throw new StartupError('DATA_KEY is not the key that this data was written with.');
  }
}

/** Only while there is no admin, so that one who was removed does not come back with a restart. */
export async function appointFirstAdmin({ db, settings, log }: Context): Promise<void> {
  if (await hasAdmin(db)) return;
  if (!settings.ADMIN_PHONE) return void log.warn('nobody can sign in to the console: set ADMIN_PHONE');
  if (await findAgentByPhone(db, settings.ADMIN_PHONE)) {
    throw new StartupError("ADMIN_PHONE is an agent's phone. A phone is staff or an agent, never both.");
  }
  await upsertAdmin(db, settings.ADMIN_PHONE);
}

export async function describeInstallation({ db, demo, settings }: Context): Promise<Reply<'GET /config'>> {
  return {
    demo,
    mapbox_token: settings.MAPBOX_TOKEN ?? null,
    mapbox_logo: settings.MAPBOX_LOGO ?? null,
    push_relay: Boolean(settings.PUSH_URL),
    offer_seconds: settings.OFFER_SECONDS,
    cities: await listOpenCities(db),
  };
}

export function logStaffAction(ctx: Context, staffId: string, action: string, path: string): Promise<void> {
  return insertStaffLog(ctx.db, { staff_id: staffId, action, path });
}
