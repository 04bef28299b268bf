import { Readable } from 'node:stream';
import { setImmediate } from 'node:timers/promises';
import { invalid } from '@rel/domain/failure';
import { CsvError, type Options, parse } from 'csv-parse';
import { parse as parseAtOnce } from 'csv-parse/sync';
import { HEADER_SEARCH_ROWS, MAX_FILLED_ROWS, tooManyRows } from './limits';

export const DELIMITERS = [',', ';', '\t', '|'];
const CHUNK_BYTES = 64 * 1024;
/** The last row of a spreadsheet program. */
const MAX_ROWS_WITH_EMPTY = 2 ** 20;

const LENIENT: Options = {
  bom: true,
  record_delimiter: ['\r\n', '\n', '\r'],
  relax_column_count: true,
  // The seconds of 13°14'59.6"N.
  relax_quotes: true,
  ltrim: true,
};

/** The top rows, to see whether this delimiter shows a header. */
export function readCsvTop(content: Buffer, delimiter: string): string[][] {
  const options = { ...LENIENT, delimiter, to: HEADER_SEARCH_ROWS, skip_records_with_error: true };
  return parseAtOnce(content.subarray(0, CHUNK_BYTES), options);
}

async function* chunksOf(content: Buffer): AsyncGenerator<Buffer> {
  for (let start = 0; start < content.length; start += CHUNK_BYTES) {
    yield content.subarray(start, start + CHUNK_BYTES);
    await setImmediate();
  }
}

/** Empty rows are kept, so that a row's index gives its number in a spreadsheet program. */
export async function readCsv(content: Buffer, delimiter: string): Promise<string[][]> {
  const rows: string[][] = [];
  let filled = 0;
  try {
    for await (const row of Readable.from(chunksOf(content)).pipe(parse({ ...LENIENT, delimiter }))) {
      const cells = row as string[];
      if (cells.some(Boolean)) filled++;
      if (rows.push(cells) > MAX_ROWS_WITH_EMPTY || filled > MAX_FILLED_ROWS) throw tooManyRows();
    }
  } catch (error) {
    if (!(error instanceof CsvError)) throw error;
    throw invalid(
      'file',
      `Row ${Number(error.records) + 1} opens a quotation mark that is not closed properly`,
    );
  }
  return rows;
}
