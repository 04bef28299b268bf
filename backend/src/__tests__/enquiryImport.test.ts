import writeWorkbook from 'write-excel-file/node';
import { addBuyer } from '../testing/fixtures';
import { refusal, startTestService } from '../testing/harness';
import { everyRow } from '../testing/world';

let service;
beforeAll(async () => {
  service = await startTestService({ jobs: [] });
});
afterAll(() => service.stop());

const lines = (rows, separator = ',') => rows.map((row) => row.join(separator)).join('\r\n');
const send = (content, query = {}) =>
  service.admin.api('POST /ops/buyers/import', { query, file: new Blob([content]) });

async function buyerWith(phone) {
  const [{ id }] = (await service.admin.api('GET /ops/buyers', { query: { q: phone } })).items;
  return service.admin.api('GET /ops/buyers/{id}', { params: { id } });
}

async function stored() {
  const { buyers, enquiries } = await everyRow(service.db);
  return { buyers, enquiries };
}

test("Meta's export is previewed, imported with its bad rows listed, and changes nothing a second time", async () => {
  const rows = [
    [
      'created_time',
      'ad_name',
      'campaign_name',
      'form_id',
      'your_budget?',
      'which_home_do_you_want?',
      'full_name',
      'phone_number',
    ],
    [
      '2026-03-04T10:00:00+05:30',
      'Ad',
      '"Spring"',
      'f:2',
      '₹70_lakh_-_₹90_lakh',
      '2_bhk',
      '"Asha Rao"',
      'p:+919000020001',
    ],
    ['2026-03-04T01:00:00-06:00', 'Ad', '"Spring"', 'f:2', 'above_2_cr', '', ' उमा राव', 'p:9000020002'],
    ['2026-03-04T13:00:00+05:30', 'Ad', '"Spring"', 'f:2', '', '', '"Short"', 'p:4321'],
    [
      '2026-03-04T15:00:00+05:30',
      'Ad',
      '"Spring"',
      'f:2',
      '1.2_cr',
      '3_bhk',
      '"Asha Rao"',
      'p:+919000020001',
    ],
  ];
  const file = Buffer.from(`\ufeff${lines(rows, '\t')}`, 'utf16le');
  const outcome = {
    source: 'meta',
    created: 2,
    repeats: 1,
    errors: [{ row: 4, column: 'Mobile number', message: '“p:4321” is not a mobile number' }],
    unread: [{ row: 3, column: 'Budget' }],
  };
  const empty = await stored();
  expect(await send(file, { dry_run: 'true' })).toMatchObject(outcome);
  expect(await stored()).toEqual(empty);
  expect(await send(file)).toMatchObject(outcome);

  const asha = await buyerWith('9000020001');
  expect(asha).toMatchObject({
    first_name: 'Asha',
    budget_max: 9_000_000,
    config_wanted: '2 BHK',
    enquiries: [
      { enquired_at: '2026-03-04T09:30:00.000Z', asked: { budget_max: 12_000_000, config_wanted: '3 BHK' } },
      { enquired_at: '2026-03-04T04:30:00.000Z', source: 'meta', campaign: 'Spring', consent: null },
    ],
  });
  expect(await buyerWith('9000020002')).toMatchObject({
    first_name: 'उमा',
    budget_max: null,
    enquiries: [{ asked: { full_name: 'उमा राव', notes: ['Budget: above 2 cr'] } }],
  });

  await service.admin.api('POST /ops/buyers/{id}/qualify', { params: { id: asha.id } });
  const before = await stored();
  expect(await send(file, { source: 'Another name' })).toMatchObject({
    created: 0,
    repeats: 3,
    already_imported: 3,
  });
  expect(await stored()).toEqual(before);
});

test('a row is the same row with another separator, case or date spelling, and in a workbook', async () => {
  const header = ['Name', 'Mobile No.', 'Received On', 'Budget', 'Locality'];
  const row = (time) => [
    'Mr. Kiran Das',
    '09000020011 / 9000020012',
    time,
    '80-90 L',
    'j p nagar / Kadugodi',
  ];
  const titled = [['Responses'], [], header, row('04/03/2026 11:42 AM'), ['Lost', '9.19E+11']];
  expect(await send(lines(titled), { source: 'Portal' })).toMatchObject({
    source: 'portal',
    created: 1,
    errors: [{ row: 5, message: expect.stringContaining('A spreadsheet has rounded this number') }],
  });
  expect(await buyerWith('9000020011')).toMatchObject({
    first_name: 'Kiran',
    areas: ['JP Nagar', 'Kadugodi'],
  });

  const cells = [header, row({ value: new Date('2026-03-04T11:42:00Z'), format: 'dd/mm/yyyy hh:mm' })];
  for (const again of [
    lines([header, row('4-Mar-26 11:42')], ';').toUpperCase(),
    await writeWorkbook(cells).toBuffer(),
  ])
    expect(await send(again)).toMatchObject({ created: 0, repeats: 1, already_imported: 1 });
});

test('staff map columns that are not recognised, and that is remembered for their source alone', async () => {
  const file = (phone) =>
    lines([
      ['Who', 'Ring', 'Extra'],
      ['Leela', phone, 'Has a loan'],
    ]);
  const unmapped = { created: 0, errors: [{ row: 1, message: expect.stringContaining('Choose the one') }] };
  expect(await send(file('9000020021'), { source: 'fair', dry_run: 'true' })).toMatchObject({
    ...unmapped,
    columns: ['Who', 'Ring', 'Extra'].map((heading) => ({ heading, field: 'ignored' })),
  });
  const columns = JSON.stringify({ Who: 'name', Ring: 'phone', Extra: 'note' });
  expect((await send(file('9000020021'), { source: 'fair', columns })).created).toBe(1);
  expect((await send(file('9000020022'), { source: 'Fair' })).created).toBe(1);
  expect((await buyerWith('9000020022')).enquiries[0].asked).toMatchObject({
    first_name: 'Leela',
    notes: ['Extra: Has a loan'],
  });
  expect(await send(file('9000020023'), { source: 'other' })).toMatchObject(unmapped);
  expect((await service.admin.api('GET /ops/enquiry-sources')).sources).toContain('fair');
  expect((await refusal(send(file(''), { columns: '{"Ring": "fax"}' }))).status).toBe(400);
});

test('a phone alone is enough, and a file with no header is refused', async () => {
  expect(await send('Phone\n9000020031')).toMatchObject({ created: 1, errors: [] });
  expect(await buyerWith('9000020031')).toMatchObject({ first_name: 'Buyer', state: 'new' });
  expect((await refusal(send('Asha,9000020032\nUma,9000020033'))).message).toMatch(/^No header row/);
});

test('a known buyer comes back among the new, unless they refused or asked not to be called', async () => {
  const aside = { qualified_at: null, set_aside_reason: 'Not interested' };
  const known = [
    await addBuyer(service, aside),
    await addBuyer(service, aside),
    await addBuyer(service, { ...aside, do_not_call: true }),
  ];
  const phones = [...known.map(({ phone }) => phone), '9000020041'];
  const rows = ['Yes', 'No', 'Yes', 'No'].map((consent, index) => [phones[index], consent, '12/31/2026']);
  expect(await send(lines([['Phone', 'Consent', 'Date'], ...rows]))).toMatchObject({
    created: 1,
    repeats: 3,
  });
  const buyers = await Promise.all(phones.map(buyerWith));
  expect(buyers.map(({ state }) => state)).toEqual(['new', 'set_aside', 'set_aside', 'set_aside']);
  expect(buyers[0].enquiries).toMatchObject([
    {
      consent: true,
      earlier_status: 'Set aside: Not interested',
      asked: { notes: ['Time of enquiry: 12/31/2026'] },
    },
  ]);
});
