import type { Log } from '../config/log';
import type { Settings } from '../config/settings';
import type { Engine } from './engine';
import { openPostgres } from './postgres';

export async function openEngine({ DATABASE_URL, DATA_DIR }: Settings, log: Log): Promise<Engine> {
  if (DATABASE_URL) return openPostgres(DATABASE_URL, log);
  const { openEmbedded } = await import('./embedded');
  return openEmbedded(DATA_DIR, log);
}
