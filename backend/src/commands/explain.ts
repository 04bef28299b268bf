import { Failure } from '@rel/domain/failure';
import { StartupError } from '../config/settings';
import { sqlState } from '../database';
import { DatabaseUnavailable } from '../database/postgres';

const INSUFFICIENT_PRIVILEGE = '42501';

/** What the operator can mend becomes one line. Anything else keeps its stack. */
export function explain(error: unknown): unknown {
  if (!(error instanceof Error)) return error;
  if (error instanceof DatabaseUnavailable)
    return `Cannot reach the database at DATABASE_URL: ${error.message}`;
  if (sqlState(error) === INSUFFICIENT_PRIVILEGE)
    return `The user in DATABASE_URL must own the database: ${error.message}`;
  return error instanceof StartupError || error instanceof Failure || 'syscall' in error
    ? error.message
    : error;
}
