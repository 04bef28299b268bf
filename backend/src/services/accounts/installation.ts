import type { Reply } from '@rel/domain/api/contract';
import { StartupError } from '../../config/settings';
import type { Context } from '../../context';
import { listOpenCities, rememberKeyDigest } from '../../models/accounts/installation';

export async function checkDataKey({ db, vault }: Pick<Context, 'db' | 'vault'>): Promise<void> {
  const digest = vault.digest('key check');
  if ((await rememberKeyDigest(db, digest)) !== digest) {
    throw new StartupError('DATA_KEY is not the key that this data was written with.');
  }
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
