import { type Migration, Migrator, sql } from 'kysely';
import { StartRefused } from '../config/settings';
import type { Db } from '../models/tables';
import { accounts } from './001-accounts';
import { marketplace } from './002-marketplace';
import { projects } from './003-projects';
import { queue } from './004-queue';
import { leads } from './005-leads';
import { presales } from './006-presales';
import { bookings } from './007-bookings';
import { training } from './008-training';
import { leaderboard } from './009-leaderboard';

/** A released script never changes: add another. Statements end with a semicolon at the end of a line. */
const SCRIPTS: Record<string, string> = {
  '001-accounts': accounts,
  '002-marketplace': marketplace,
  '003-projects': projects,
  '004-queue': queue,
  '005-leads': leads,
  '006-presales': presales,
  '007-bookings': bookings,
  '008-training': training,
  '009-leaderboard': leaderboard,
};

function toMigration(script: string): Migration {
  return {
    async up(db): Promise<void> {
      for (const statement of script.split(/;\n/)) if (statement.trim()) await sql.raw(statement).execute(db);
    },
  };
}

const NEWEST_MIGRATION = Object.keys(SCRIPTS).at(-1) as string;

export const NEWER_DATA = 'This data was written by a newer release. Upgrade before opening it.';

export function isKnownMigration(name: string): boolean {
  return Object.hasOwn(SCRIPTS, name);
}

export async function migrate(db: Db, upTo = NEWEST_MIGRATION): Promise<void> {
  const migrations = Object.fromEntries(
    Object.entries(SCRIPTS).map(([name, script]) => [name, toMigration(script)]),
  );
  const provider = { getMigrations: () => Promise.resolve(migrations) };
  const { error } = await new Migrator({ db, provider }).migrateTo(upTo);
  if (error instanceof Error && /previously executed migration .* is missing/.test(error.message)) {
    throw new StartRefused(NEWER_DATA);
  }
  if (error) throw error;
}
