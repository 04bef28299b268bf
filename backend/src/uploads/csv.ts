import { invalid } from '@rel/domain/failure';
import { CsvError, type Options, parse } from 'csv-parse/sync';

export const DELIMITERS = [',', ';', '\t', '|'];
const TOP_BYTES = 64 * 1024;

const LENIENT: Options = {
  bom: true,
  record_delimiter: ['\r\n', '\n', '\r'],
  relax_column_count: true,
  // The seconds of 13°14'59.6"N.
  relax_quotes: true,
  ltrim: true,
};

/** The parser trims by the byte, which garbles UTF-16 text that starts with a space or with a letter such as उ. */
function asUtf8(content: Buffer): Buffer {
  return content.toString('hex', 0, 2) === 'fffe' ? Buffer.from(content.toString('utf16le')) : content;
}

/** The top rows, to see whether this delimiter shows a header. */
export function readCsvTop(content: Buffer, delimiter: string, to: number): string[][] {
  return parse(asUtf8(content.subarray(0, TOP_BYTES)), {
    ...LENIENT,
    delimiter,
    to,
    skip_records_with_error: true,
  });
}

/** Empty rows are kept, so that a row's index gives its number in a spreadsheet program. */
export function readCsv(content: Buffer, delimiter: string): string[][] {
  try {
    return parse(asUtf8(content), {
      ...LENIENT,
      delimiter,
      on_record: (row) => (row.some(Boolean) ? row : []),
    });
  } catch (error) {
    if (!(error instanceof CsvError)) throw error;
    const row = Number(error.records) + 1;
    throw invalid('file', `Row ${row} opens a quotation mark that is not closed properly`);
  }
}
