import { createLog } from '../config/log';
import { type Environment, readSettings, type Settings } from '../config/settings';
import type { Db } from '../database';
import { openEngine } from '../database/open';

export async function withDatabase(
  environment: Environment,
  work: (db: Db, settings: Settings) => Promise<void>,
): Promise<void> {
  const settings = readSettings(environment);
  const engine = await openEngine(settings, createLog('warn'));
  await work(engine.db, settings).finally(() => engine.close());
}
