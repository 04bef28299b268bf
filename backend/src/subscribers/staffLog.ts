import type { StaffLogEntry } from '@rel/domain/api/staff';
import { MINUTE } from '@rel/domain/rules/ist';
import type { Buyer } from '@rel/domain/schemas/lead';
import type { Trx } from '../database';
import type { Listener } from '../events';
import { findAgent } from '../services/accounts';
import { insertLogEntry, isLoggedWithin } from '../services/staff';
import { refresh } from './refreshes';

/** An open page fetches itself again as things change, which is not another look. */
const ONE_LOOK_LASTS = 5 * MINUTE;

type Fields<Row> = Record<string, (row: Row) => string | number | boolean | null | undefined>;

export type FieldChanges = StaffLogEntry['changes'];

export interface LogEntry {
  text: string;
  changes?: FieldChanges;
  /** The agent whom it concerns. Their name follows the text. */
  agent_id?: string | null;
  /** Looked up unless given, which spares a list one statement for each of its rows. */
  agent_name?: string | null;
}

/** Logs the event if a staff member caused it. */
export function log<Event>(
  describe: (event: Event, trx: Trx) => LogEntry | string | Promise<LogEntry>,
  isLook = false,
): Listener<Event> {
  return async (trx, event) => {
    const { staffRequest } = trx.ctx;
    if (!staffRequest) return;
    const described = await describe(event, trx);
    const {
      text,
      changes = [],
      agent_id,
      agent_name = agent_id && (await findAgent(trx, agent_id))?.name,
    }: LogEntry = typeof described === 'string' ? { text: described } : described;
    const description = agent_name ? `${text} ${agent_name}` : text;
    const entry = { ...staffRequest, description, changes: JSON.stringify(changes), agent_id, agent_name };
    const repeatedLook = isLook && (await isLoggedWithin(trx, entry, ONE_LOOK_LASTS));
    if (!repeatedLook) {
      await insertLogEntry(trx, entry);
      await refresh(trx, ['staff log'], []);
    }
  };
}

export const buyerName = ({ first_name, masked_ref }: Pick<Buyer, 'first_name' | 'masked_ref'>): string =>
  `${first_name} (${masked_ref})`;

export const added = (field: string, to: string | null): FieldChanges => [{ field, from: null, to }];

function show(value: unknown): string | null {
  if (typeof value === 'boolean') return value ? 'Yes' : 'No';
  return value === '' || value === null || value === undefined ? null : String(value);
}

/** Lists the fields that differ between two states of a record. Only those named are read, so no secret is. */
export function comparing<Row>(
  fields: Fields<Row> | ((...rows: Row[]) => Fields<Row>),
): (after: Row, before?: Row) => FieldChanges {
  return (after, before) =>
    Object.entries(typeof fields === 'function' ? fields(after, before ?? after) : fields)
      .map(([field, read]) => ({ field, from: before ? show(read(before)) : null, to: show(read(after)) }))
      .filter(({ from, to }) => from !== to);
}

/** The entry for a record that was added, or changed from `before`. */
export function saved<Row>(
  what: string,
  changes: ReturnType<typeof comparing<Row>>,
  row: Row,
  before?: Row,
): LogEntry {
  return { text: `${before ? 'Changed' : 'Added'} the ${what}`, changes: changes(row, before) };
}
