import type { Kysely, Transaction } from 'kysely';
import type { TrxContext } from '../context';
import type { AccountTables } from '../models/accounts/tables';
import type { BillingTables } from '../models/billing/tables';
import type { BuyerTables } from '../models/buyers/tables';
import type { LeaderboardTables } from '../models/leaderboard/tables';
import type { LeadTables } from '../models/leads/tables';
import type { ProjectTables } from '../models/projects/tables';
import type { QueueTables } from '../models/queue/tables';
import type { StaffTables } from '../models/staff/tables';
import type { TrainingTables } from '../models/training/tables';

/** Each subject declares the tables that it writes. The queue also owns its own columns of `agents`. */
export type Tables = AccountTables &
  StaffTables &
  ProjectTables &
  BuyerTables &
  LeadTables &
  QueueTables &
  BillingTables &
  TrainingTables &
  LeaderboardTables & { outbox: { created_at: string } };

/** The database, or a transaction on it. */
export type Db = Kysely<Tables>;
/** `ctx` is the request or job that opened it, less the database, which a transaction must not use. */
export type Trx = Transaction<Tables> & { ctx: TrxContext };
