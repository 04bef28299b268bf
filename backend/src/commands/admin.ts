import { toE164 } from '@rel/domain/rules/phone';
import { type Environment, getsCodes, StartupError } from '../config/settings';
import { advisoryLock } from '../database';
import { storedKeyDigest } from '../database/dump';
import { findAgentByPhone } from '../services/accounts';
import { upsertAdmin } from '../services/staff';
import { withDatabase } from './withDatabase';

export function admin(environment: Environment, typed: string): Promise<void> {
  const phone = toE164(typed);
  if (!phone) throw new StartupError(`${typed} is not a mobile number.`);
  return withDatabase(environment, async (db, settings) => {
    if (!getsCodes(settings, phone))
      throw new StartupError('Use an Indian number, or add its country to SMS_COUNTRIES.');
    if (!(await storedKeyDigest(db)))
      throw new StartupError('The service has never run on this database. Check DATA_DIR and DATABASE_URL.');
    await db.transaction().execute(async (trx) => {
      await advisoryLock(trx, 'phone', phone);
      if (await findAgentByPhone(trx, phone))
        throw new StartupError(`${phone} is an agent's phone. A phone is staff or an agent, never both.`);
      await upsertAdmin(trx, phone);
    });
    console.log(`${phone} is an admin. Sign in at /ops, and remove any mistyped phone under Staff.`);
  });
}
