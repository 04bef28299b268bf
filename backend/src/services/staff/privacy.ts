import type { Reply } from '@rel/domain/api/contract';
import { DEFAULT_RETENTION_MONTHS } from '@rel/domain/rules/buyers';
import type { Context } from '../../context';
import { findPlatformSettings } from '../../models/staff/settings';

const BEFORE_SETTINGS = {
  legal_name: null,
  address: null,
  privacy_email: null,
  retention_months: DEFAULT_RETENTION_MONTHS,
};

export async function showPrivacySettings({ db }: Context): Promise<Reply<'GET /privacy'>> {
  const { legal_name, address, privacy_email, retention_months } =
    (await findPlatformSettings(db)) ?? BEFORE_SETTINGS;
  return { legal_name, address, privacy_email, retention_months };
}
