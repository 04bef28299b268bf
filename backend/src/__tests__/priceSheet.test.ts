import { DAY } from '@rel/domain/rules/ist';
import { addProject } from '../testing/fixtures';
import { startTestService } from '../testing/harness';
import { reraNumber, SHEET_HEADER, sheetRow, toCsv, TWO_BHK } from '../testing/projects';
import { workbook } from '../testing/workbooks';

let service, project;
const SMALL = {
  ...TWO_BHK,
  type: '3 BHK',
  label: '3 BHK + 2 Toilet',
  price_min: 10_000_000,
  price_max: 10_600_000,
};
const LARGE = { ...SMALL, label: '3 BHK + 3 Toilet + Study', carpet_sqft: 1500 };
const PRICES = ['RERA number', 'Configuration', 'Min price', 'Max price'];
const NUMBER = reraNumber(1);

beforeAll(async () => void (service = await startTestService()));
beforeEach(async () => {
  await service.db.deleteFrom('projects').execute();
  project = await addProject(service, {
    regulator_id: NUMBER,
    configurations: [TWO_BHK, SMALL, LARGE],
    priced_at: new Date(Date.now() - 61 * DAY).toISOString(),
  });
});
afterAll(() => service.stop());

const upload = (content, query = {}) =>
  service.admin.api('POST /ops/projects/import', { query, file: new Blob([content]) });
const send = (...rows) => upload(toCsv(rows));
const stored = () => service.db.selectFrom('projects').selectAll().orderBy('regulator_id').execute();
const inWords = ({ errors }) => errors.map(({ row, column, message }) => `${row} ${column}: ${message}`);
const withOldPrices = async () =>
  (await service.admin.api('GET /ops/projects', { query: { state: 'old_prices' } })).items.length;

test('a number, a configuration and prices change those prices alone, and the log keeps the old ones', async () => {
  const { changes } = await send(PRICES, [NUMBER, '3BHK+2T', '', '1.1 Cr']);
  const moved = { field: '3 BHK + 2 Toilet, Max price', from: '₹1.06 Cr', to: '₹1.1 Cr' };
  expect(changes).toMatchObject([{ name: 'Sample Heights', details: [{ ...moved, warning: null }] }]);
  const [after] = await stored();
  expect(after).toEqual({
    ...project,
    configurations: project.configurations.with(1, { ...SMALL, price_max: 11_000_000 }),
    ...{ version: after.version, txid: after.txid, priced_at: after.priced_at },
  });
  const [entry] = (await service.admin.api('GET /ops/log')).items;
  expect(entry.changes).toEqual([{ ...moved, field: `Sample Heights, ${moved.field}` }]);
});

test('stating a price confirms it, and marking a unit sold out does not', async () => {
  await send([...PRICES, 'Sold out'], [NUMBER, '2 BHK', '80 L', '90 L', 'Yes']);
  expect((await stored())[0].configurations.map(({ sold_out }) => sold_out)).toEqual([true, false, false]);
  expect(await withOldPrices()).toBe(1);
  const same = [PRICES, [NUMBER, SMALL.label, '1 Cr', '1.06 Cr']];
  expect(await send(...same)).toMatchObject({ updated: 0, unchanged: 1, confirmed: 1, changes: [] });
  expect(await withOldPrices()).toBe(0);
  expect((await send(...same)).confirmed).toBe(0);
});

test('the form moves the date of prices only with a price, and a button confirms them', async () => {
  const edit = (...configurations) =>
    service.admin.api('PATCH /ops/projects/{id}', { params: project, body: { configurations } });
  await edit({ ...LARGE, sold_out: true }, { ...SMALL, label: '3 BHK Compact' });
  expect(await withOldPrices()).toBe(1);
  await service.admin.api('POST /ops/projects/{id}/confirm-prices', { params: project, body: {} });
  expect(await withOldPrices()).toBe(0);
});

test('a price that moves by over 30 % is called out, however far down the sheet', async () => {
  const others = Array.from({ length: 250 }, (_, at) => sheetRow(at + 2));
  const { warned, changes } = await upload(
    toCsv([
      SHEET_HEADER,
      ...others,
      sheetRow(1, { 'Min price': '56 L', 'Max price': '1.17 Cr' }),
      sheetRow(1, { Configuration: SMALL.label, 'Min price': '69 L', 'Max price': '106 Cr' }),
      sheetRow(1, { Configuration: 'Villa', 'Max price': '90 Cr' }),
    ]),
    { dry_run: 'true' },
  );
  expect([warned, changes.length]).toEqual([1, 201]);
  expect(changes[0].details.map(({ warning }) => warning)).toEqual([
    null,
    null,
    'The price falls by 31 %',
    'The price rises by 9,900 %',
    'This is over ₹1 L a sq ft',
  ]);
});

test("a row with another project's number is refused, and names that project", async () => {
  const other = { Project: 'Oak Court', Developer: 'Oak Homes' };
  const refusal = [expect.stringMatching(/^2 RERA number: .*Sample Heights, by Sample Builders/)];
  expect(inWords(await send(SHEET_HEADER, sheetRow(1, other)))).toEqual(refusal);
  expect(inWords(await send(['Project', ...PRICES], ['Oak Court', NUMBER, '2 BHK', '70 L', '80 L']))).toEqual(
    refusal,
  );
  expect(await stored()).toEqual([project]);
  const { changes } = await send(SHEET_HEADER, sheetRow(1, { Project: 'Oak Court' }));
  expect(changes[0].details).toMatchObject([
    { to: 'Oak Court', warning: expect.stringMatching(/RERA number/) },
  ]);
});

test('new units keep their labels, and the preview shows how types and areas were read', async () => {
  const { changes } = await send(
    [...SHEET_HEADER, 'Carpet Area (Sq Mtr)', 'Remarks'],
    sheetRow(2, {
      Configuration: '3B - 2T',
      'Carpet sqft': '1133 - 1384',
      Locality: 'Whitefield, Bengaluru',
    }),
    [...sheetRow(2, { Configuration: '3B - 3T', 'Carpet sqft': '', Project: '', Score: '' }), '140.5'],
  );
  expect(changes[0].details.map(({ reading }) => reading)).toEqual([
    'The type is 3 BHK. “1133 - 1384” is read as 1,259 sq ft',
    'The type is 3 BHK. “140.5 sq m” is read as 1,512 sq ft',
  ]);
  expect((await stored())[1]).toMatchObject({
    locality: 'Whitefield',
    configurations: [
      { type: '3 BHK', label: '3B - 2T', carpet_sqft: 1259 },
      { type: '3 BHK', label: '3B - 3T', carpet_sqft: 1512 },
    ],
  });
});

test('the columns and tabs that were not read are named', async () => {
  const content = await workbook(
    [
      [...PRICES, 'Sold?'],
      [NUMBER, '2 BHK', '80 L', '90 L', 'Yes'],
    ],
    [
      ['RERA number', 'Score'],
      [NUMBER, 70],
    ],
  );
  expect((await upload(content)).ignored).toEqual(['the tab “Tab 2”', 'the column “Sold?”']);
});

test("one round lists a row's every error, and those that depend on what is stored", async () => {
  const outcome = await send(
    SHEET_HEADER,
    sheetRow(2, {
      Latitude: 77.75,
      Longitude: 12.97,
      Score: 101,
      Configuration: 'Flats',
      'Min price': '1 Cr',
    }),
    sheetRow(1, { Latitude: 19.07, Longitude: '', 'Min price': '95 L', 'Max price': '' }),
    sheetRow(1, { Latitude: '', Configuration: '3 BHK', 'Carpet sqft': '', Longitude: '' }),
    sheetRow(3, { Developer: '', Configuration: '2 & 3 BHK' }),
  );
  expect(inWords(outcome)).toEqual(
    [
      /^2 Latitude: .*swapped/,
      /^2 Score/,
      /^2 Configuration: .*names no type/,
      /^2 Min price: .*above the maximum/,
      /^3 Latitude: .*outside the city/,
      /^3 Min price: .*above the maximum/,
      /^4 Carpet sqft: .*3 BHK is new to Sample Heights, which has 2 BHK, 3 BHK \+ 2 Toilet/,
      /^5 Developer: This is required/,
      /^5 Configuration: .*more than one type: 2 BHK, 3 BHK/,
    ].map((pattern) => expect.stringMatching(pattern)),
  );
  expect(await stored()).toEqual([project]);
});
