import type { Kysely, Transaction } from 'kysely';
import type { AccountTables } from './accounts';
import type { MarketplaceTables } from './marketplace';
import type { ProjectTables } from './projects';
import type { QueueTables } from './queue';
import type { LeadTables } from './leads';
import type { PresalesTables } from './presales';
import type { BookingTables } from './bookings';
import type { TrainingTables } from './training';
import type { LeaderboardTables } from './leaderboard';

/** One part for each migration. A part that names another's table adds columns to it. */
export type Tables = AccountTables &
  MarketplaceTables &
  ProjectTables &
  QueueTables &
  LeadTables &
  PresalesTables &
  BookingTables &
  TrainingTables &
  LeaderboardTables;

/** The database, or a transaction on it. */
export type Db = Kysely<Tables>;
export type Trx = Transaction<Tables>;
