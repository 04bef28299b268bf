import { SHEET_HEADINGS } from '@rel/domain/rules/projectSheet';
import { WHITEFIELD } from './fixtures';

export const reraNumber = (serial) => `PRM/KA/RERA/1251/446/PR/190826/${String(serial).padStart(6, '0')}`;

export const TWO_BHK = {
  type: '2 BHK',

  carpet_sqft: 900,
  price_min: 8_000_000,
  price_max: 9_000_000,
  sold_out: false,
};

/** The body of `POST /ops/projects`. */
export function projectBody(serial, fields = {}) {
  return {
    name: 'Sample Heights',
    developer: 'Sample Builders',
    regulator_id: reraNumber(serial),
    score: 84,
    locality: 'Whitefield',
    ...WHITEFIELD,
    configurations: [TWO_BHK],
    possession: '2028-12-31',
    commission_pct: 2,
    ...fields,
  };
}

/** The columns that a new project needs. */
export const SHEET_HEADER = Object.values(SHEET_HEADINGS)
  .map(([heading]) => heading)
  .slice(0, 13);

/** A clean row of a project sheet. `cells`, keyed by heading, replace its own. */
export function sheetRow(serial, cells = {}) {
  const clean = [
    'Sample Heights',
    'Sample Builders',
    reraNumber(serial),
    'Whitefield',
    12.9698,
    77.75,
    '2028-12-31',
    2,
    84,
    '2 BHK',
    900,
    8_000_000,
    9_000_000,
  ];
  return SHEET_HEADER.map((heading, index) => cells[heading] ?? clean[index]);
}

export function toCsv(rows, delimiter = ',') {
  const quote = (cell) =>
    cell.includes(delimiter) || /["\n]/.test(cell) ? `"${cell.replaceAll('"', '""')}"` : cell;
  return rows.map((row) => row.map((cell) => quote(String(cell))).join(delimiter)).join('\r\n');
}

/** A register from pairs of a number and its status. */
export function registerCsv(entries) {
  return toCsv([
    ['rera_reg_no', 'project_name', 'promoter_name', 'district', 'taluk', 'status'],
    ...entries.map(([number, status]) => [
      number,
      'SAMPLE HEIGHTS &amp; PARK ',
      'SAMPLE PROMOTER LLP',
      '',
      '',
      status,
    ]),
  ]);
}
