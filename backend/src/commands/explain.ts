import { StartRefused } from '../config/settings';
import { DatabaseAway } from '../database/postgres';
import { sqlState } from '../models/transaction';

const INSUFFICIENT_PRIVILEGE = '42501';

/** What the operator can mend becomes one line. Anything else keeps its stack. */
export function explain(error: unknown): unknown {
  if (!(error instanceof Error)) return error;
  if (error instanceof DatabaseAway) return `Cannot reach the database at DATABASE_URL: ${error.message}`;
  if (sqlState(error) === INSUFFICIENT_PRIVILEGE)
    return `The user in DATABASE_URL must own the database: ${error.message}`;
  return error instanceof StartRefused || 'syscall' in error ? error.message : error;
}
