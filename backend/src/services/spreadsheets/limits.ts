import { Failure } from '@rel/domain/failure';
import { groupDigits } from '@rel/domain/money';
import { MOST_SHEET_ROWS } from '@rel/domain/projectSheet';

/** The header must be among this many rows from the top. */
export const HEADER_SEARCH_ROWS = 50;
export const MOST_FILLED_ROWS = MOST_SHEET_ROWS + HEADER_SEARCH_ROWS;

export function tooManyRows(): Failure {
  return new Failure(
    413,
    'TOO_LARGE',
    `The file has more than ${groupDigits(MOST_SHEET_ROWS)} rows. Split it`,
  );
}
