import { Failure } from '@rel/domain/failure';
import { groupDigits } from '@rel/domain/rules/money';
import { MAX_SHEET_ROWS } from '@rel/domain/rules/projectSheet';

/** The header must be among this many rows from the top. */
export const HEADER_SEARCH_ROWS = 50;
export const MAX_FILLED_ROWS = MAX_SHEET_ROWS + HEADER_SEARCH_ROWS;

export function tooManyRows(): Failure {
  return new Failure(
    413,
    'TOO_LARGE',
    `The file has more than ${groupDigits(MAX_SHEET_ROWS)} rows. Split it`,
  );
}
