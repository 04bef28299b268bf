import { DAY } from '@rel/domain/rules/ist';
import { SHEET_TEMPLATE } from '@rel/domain/rules/projectSheet';
import { addProject } from '../testing/fixtures';
import { refusal, startTestService } from '../testing/harness';
import { reraNumber, SHEET_HEADER, sheetRow, toCsv, TWO_BHK } from '../testing/projects';
import { farCellWorkbook, withCells, workbook } from '../testing/workbooks';

let service;
beforeAll(async () => void (service = await startTestService()));
beforeEach(() => service.db.deleteFrom('projects').execute());
afterAll(() => service.stop());

const send = (content, query = {}) =>
  service.admin.api('POST /ops/projects/import', { query, file: new Blob([content]) });
const sheet = (...rows) => toCsv([SHEET_HEADER, ...rows]);
const stored = () => service.db.selectFrom('projects').selectAll().orderBy('regulator_id').execute();

const SECOND = {
  Project: 'Oak & Ash',
  'Commission %': 2.25,
  Latitude: 13.2498889,
  'Min price': 7_482_000,
  'Max price': 12_500_000,
};
const ROWS = [sheetRow(1), sheetRow(2, SECOND), sheetRow(1, { Configuration: '3 BHK' })];
const CLEAN = sheet(...ROWS);

test('a preview saves nothing, an import counts projects, and a second import changes nothing', async () => {
  expect(await send(CLEAN, { dry_run: 'true' })).toMatchObject({ created: 2, updated: 0, errors: [] });
  expect((await refusal(send(CLEAN, { dryrun: 'true' }))).status).toBe(400);
  expect(await stored()).toEqual([]);
  expect(await send(CLEAN)).toMatchObject({ created: 2, updated: 0, errors: [] });
  const first = await stored();
  expect(first).toMatchObject([
    { verified: false, commission_bp: 200, configurations: [TWO_BHK, { ...TWO_BHK, type: '3 BHK' }] },
    { name: 'Oak & Ash', commission_bp: 225, lat: 13.2498889, possession: '2028-12-31' },
  ]);
  expect(await send(CLEAN)).toMatchObject({ created: 0, updated: 0, unchanged: 2 });
  expect(await stored()).toEqual(first);
});

test('the template imports as it is', async () => expect((await send(SHEET_TEMPLATE)).created).toBe(1));

test('two imports at once create each project once', async () => {
  const outcomes = await Promise.all([send(CLEAN), send(CLEAN)]);
  expect(outcomes.map(({ created }) => created).sort()).toEqual([0, 2]);
});

const TYPED = sheetRow(2, {
  Project: ' Oak &amp;\u00a0Ash ',
  'RERA number': reraNumber(2).toLowerCase(),
  Locality: 'WHITEFIELD',
  Latitude: `13°14'59.6"N`,
  Possession: 'Dec 2028',
  'Commission %': '2.25%',
  Configuration: '2 Bedroom',
  'Min price': '74.82 lakh',
  'Max price': '₹ 1,25,00,000',
});
const dated = (iso, format) => ({ value: new Date(iso), format });

test.each([
  [
    'a title, empty rows and a byte-order mark',
    () =>
      `\ufeff${toCsv([['Projects, January'], [], SHEET_HEADER, ROWS[0], ['', ''], ...ROWS.slice(1), []])}`,
  ],
  ['semicolons', () => toCsv([SHEET_HEADER, ...ROWS], ';')],
  [
    "Excel's Unicode text",
    () =>
      Buffer.from(
        `\ufeff${toCsv(
          [SHEET_HEADER, ...ROWS].map((row) => ['', ...row]),
          '\t',
        )}`,
        'utf16le',
      ),
  ],
  [
    'other case, order and columns',
    () =>
      toCsv(
        [SHEET_HEADER.map((name) => name.toUpperCase()), ...ROWS].map((row) => [...row, 'Note'].toReversed()),
      ),
  ],
  ['a repeated header and rows in another order', () => sheet(ROWS[2], ROWS[1], SHEET_HEADER, ROWS[0])],
  ['values as people type them', () => sheet(ROWS[0], TYPED, ROWS[2])],
  ['unquoted seconds', () => CLEAN.replace('13.2498889', `13°14'59.6"N`)],
  ['xlsx text', () => workbook([SHEET_HEADER, ROWS[0], TYPED, ROWS[2]])],
  [
    'xlsx percent, date and month cells, on a second tab',
    () =>
      workbook(
        [['Notes']],
        [
          ['Price list'],
          [],
          SHEET_HEADER,
          sheetRow(1, {
            'Commission %': { value: 0.02, format: '0%' },
            Possession: dated('2028-12-31', 'dd/mm/yyyy'),
          }),
          sheetRow(2, {
            ...SECOND,
            'Commission %': { value: 0.0225, format: '0.00%' },
            Possession: dated('2028-12-01', 'mmm-yy'),
            'Min price': 74.82 * 100_000,
          }),
          sheetRow(1, { Configuration: '3 BHK', 'Commission %': { value: 2, format: '0"%"' } }),
        ],
      ),
  ],
])('a sheet with %s equals the clean one', async (_how, save) => {
  await send(CLEAN);
  expect(await send(await save())).toMatchObject({ errors: [], created: 0, updated: 0, unchanged: 2 });
});

test('an update names its columns, and keeps what a sheet has no column for', async () => {
  const score_factors = {
    developer_record: 84,
    legal_approvals: 84,
    location: 84,
    value_for_money: 84,
    construction_progress: 84,
  };
  const { rated_at, priced_at } = await addProject(service, {
    regulator_id: reraNumber(1),
    score_factors: JSON.stringify(score_factors),
    photos: ['/a.webp'],
    configurations: [
      { ...TWO_BHK, sold_out: true },
      { ...TWO_BHK, type: 'Villa' },
    ],
  });
  await service.clock.advance(DAY);
  const { changes } = await send(sheet(sheetRow(1, { 'Max price': '95 L' })));
  expect(changes).toMatchObject([{ row: 2, name: 'Sample Heights', created: false, columns: ['Max price'] }]);
  const [after] = await stored();
  expect(after).toMatchObject({
    verified: true,
    photos: ['/a.webp'],
    score_factors,
    rated_at,
    configurations: [{ sold_out: true, price_max: 9_500_000 }, { type: 'Villa' }],
  });
  expect(after.priced_at > priced_at).toBe(true);
  expect(await send(sheet(sheetRow(1, { 'Max price': '95 L', Score: 70 })))).toMatchObject({
    unchanged: 1,
    warned: 1,
    changes: [{ details: [{ field: 'Score', to: '84', warning: expect.stringMatching(/70 is not taken/) }] }],
  });
  expect(await stored()).toEqual([after]);
});

test.each([
  ['CSV', toCsv],
  ['xlsx', workbook],
])(
  "errors in %s name the spreadsheet's row, the column and the cause, and nothing is saved",
  async (_kind, save) => {
    const outcome = await send(
      await save([
        [],
        ['Price list'],
        SHEET_HEADER,
        sheetRow(1, { Project: 'Sample\nHeights' }),
        [],
        sheetRow(2, { 'Min price': 85 }),
        sheetRow(3, { Latitude: 77.75, Longitude: 12.9698 }),
        sheetRow(4, { Longitude: 72.87 }),
        sheetRow(5, { 'Min price': '1 Cr' }),
        sheetRow(6, { Developer: '', 'Commission %': 0.02 }),
        sheetRow(1),
        sheetRow(1, { Configuration: 'Plot', Score: 70 }),
        ['Total'],
      ]),
    );
    expect(outcome).toMatchObject({ created: 0, updated: 0, error_count: 9 });
    expect(outcome.errors.map(({ row, column, message }) => `${row} ${column}: ${message}`)).toEqual(
      [
        /^6 Min price: “85”: This is under ₹1 lakh/,
        /^7 Latitude: .*swapped/,
        /^8 Longitude: .*outside the city/,
        /^9 Min price: .*above the maximum/,
        /^10 Developer: This is required/,
        /^10 Commission %: .*fraction/,
        /^11 Configuration: 2 BHK is listed twice/,
        /^12 Score: This differs from row 4/,
        /^13 RERA number: .*delete totals and notes/,
      ].map((pattern) => expect.stringMatching(pattern)),
    );
    expect(await stored()).toEqual([]);
  },
);

test.each([
  [CLEAN.replace('RERA number', 'Serial'), { row: 1, message: 'The RERA number column is missing' }],
  [
    sheet(ROWS[0]).replace('Score', 'Rating'),
    { row: 2, message: expect.stringMatching(/new project needs: Score$/) },
  ],
  [CLEAN.replace('Max price', 'Max price,Score'), { row: 1, message: 'There is more than one Score column' }],
  [
    CLEAN.replace('8000000', '80,00,000'),
    { row: 2, message: expect.stringMatching(/more cells than the header/) },
  ],
  [
    CLEAN.replace('Oak', 'x'.repeat(1001)),
    { row: 3, column: 'Project', message: 'This is longer than 1,000 characters' },
  ],
  [
    Buffer.from(CLEAN.replace('Oak', 'Café'), 'latin1'),
    { row: 3, column: 'Project', message: expect.stringMatching(/UTF-8/) },
  ],
])('a misshapen sheet is an error of its row (%#)', async (content, error) =>
  expect((await send(content)).errors).toMatchObject([error]),
);

test.each([
  ['is empty', () => '', 400, /No header row/],
  [
    'is no sheet',
    () => Buffer.from(Array.from({ length: 5000 }, (_, at) => (at * 131) % 256)),
    400,
    /No header row/,
  ],
  ['has only a header', () => sheet(), 400, /no rows/],
  ['has an open quotation', () => CLEAN.replace('Oak', '"Oak'), 400, /Row 3 opens a quotation mark/],
  ['is an .xls', () => Buffer.from('d0cf11e0a1b11ae1', 'hex'), 400, /\.xls file/],
  ['is a damaged workbook', async () => (await workbook([SHEET_HEADER])).subarray(0, 900), 400, /damaged/],
  [
    'has two tabs of projects',
    () => workbook([SHEET_HEADER, ROWS[0]], [SHEET_HEADER, ROWS[1]]),
    400,
    /“Tab 1” and “Tab 2”/,
  ],
  ['is over 20 MB', () => Buffer.alloc(21 * 2 ** 20), 413, /20 MB/],
  ['has 80,001 rows', () => sheet() + '\nx,,,,,,,,,,,,'.repeat(80_001), 413, /80,000 rows/],
  [
    'has too many rows in xlsx',
    async () =>
      withCells(
        await workbook([SHEET_HEADER]),
        Array.from({ length: 80_001 }, (_, at) => `A${at + 2}`),
      ),
    413,
    /80,000 rows/,
  ],
  [
    'has a far cell in each of eight tabs',
    () => farCellWorkbook(8, 'CZ199000'),
    413,
    /MB of memory.*stray cells/,
  ],
])('a file that %s is refused, and the service still answers', async (_what, save, status, message) => {
  expect(await refusal(send(await save()))).toMatchObject({
    status,
    message: expect.stringMatching(message),
  });
  expect((await service.admin.api('GET /ops/projects')).items).toEqual([]);
});

test('a sheet of several batches arrives whole and in order', async () => {
  const serials = Array.from({ length: 1201 }, (_, at) => at);
  const { created, changes } = await send(sheet(...serials.map((serial) => sheetRow(serial))));
  expect([created, changes[0].row]).toEqual([1201, 2]);
  expect((await stored()).map(({ regulator_id }) => regulator_id)).toEqual(serials.map(reraNumber));
});

test('the first 1,000 errors are shown, and all are counted', async () => {
  const { errors, error_count } = await send(sheet() + '\nTotal'.repeat(1200));
  expect([errors.length, errors.at(-1).row, error_count]).toEqual([1000, 1001, 1200]);
});
