import fs from 'node:fs';
import { ROUTES } from '@rel/domain/api/contract';
import { routeUrl } from '@rel/domain/client/http';
import { DAY } from '@rel/domain/rules/ist';
import { smallPicture } from '@rel/domain/rules/projects';
import sharp from 'sharp';
import {
  addAgent,
  addBuyer,
  addLockedLead,
  addProject,
  addVisit,
  slotIn,
  WHITEFIELD,
} from '../testing/fixtures';
import { eventually, refusal, startTestService } from '../testing/harness';
import { projectBody, registerCsv, reraNumber, TWO_BHK } from '../testing/projects';

let service, agent;
let serial = 0;
beforeAll(async () => {
  service = await startTestService();
  agent = await addAgent(service);
});
afterEach(() => service.db.deleteFrom('register_import').execute());
afterAll(() => service.stop());

const FACTORS = {
  developer_record: 90,
  legal_approvals: 80,
  location: 70,
  value_for_money: 60,
  construction_progress: 100,
};
const create = (fields = {}) =>
  service.admin.api('POST /ops/projects', { body: projectBody(++serial, fields) });
const show = (params) => service.admin.api('GET /ops/projects/{id}', { params });
const edit = (params, body) => service.admin.api('PATCH /ops/projects/{id}', { params, body });
const verify = (params, body = { checked_with_regulator: true }) =>
  service.admin.api('POST /ops/projects/{id}/verify', { params, body });
const unverify = (params) =>
  service.admin.api('POST /ops/projects/{id}/unverify', { params, body: { reason: 'Stay order' } });
const importRegister = (entries, query = {}) =>
  service.admin.api('POST /ops/register/import', { query, file: new Blob([registerCsv(entries)]) });

describe('creating and editing', () => {
  test('a project starts unverified, with its fields in their stored form', async () => {
    const configurations = [{ type: '2-bhk', carpet_sqft: 900, price_min: 4_150_000, price_max: 4_150_000 }];
    const regulator_id = ` tor/${reraNumber(900).toLowerCase()}`;
    expect(
      await create({
        regulator_id,
        locality: 'j.p. nagar',
        commission_pct: 1,
        configurations,
        verified: true,
      }),
    ).toMatchObject({
      verified: false,
      regulator_id: `TOR/${reraNumber(900)}`,
      locality: 'JP Nagar',
      score_factors: null,
      configurations: [{ type: '2 BHK', est_earning: 29_100, sold_out: false }],
    });
    expect(await refusal(create({ regulator_id }))).toMatchObject({
      status: 409,
      code: 'REGULATOR_ID_TAKEN',
    });
  });

  test.each([
    ['Whitefield, Bengaluru', 'Whitefield'],
    ['whitefield Bangalore', 'Whitefield'],
    ['Whitefield (East Bangalore)', 'Whitefield'],
    ['Samplehalli, Bengaluru Rural, Karnataka - 562110', 'Samplehalli'],
    ['North Bengaluru', 'North Bengaluru'],
    ['Bengaluru', 'Bengaluru'],
  ])('the locality "%s" is %s', async (locality, name) =>
    expect((await create({ locality })).locality).toBe(name),
  );

  test("a lead's estimate is the midpoint of its type's whole range on sale", async () => {
    const unit = (label, lakhsFrom, lakhsTo, sold_out = false) => ({
      label,
      carpet_sqft: 900,
      price_min: lakhsFrom * 100_000,
      price_max: lakhsTo * 100_000,
      sold_out,
    });
    const configurations = [
      unit('2 BHK Compact', 50, 60, true),
      unit('2BHK+2T', 80, 90),
      unit('2BHK+2T+Study', 95, 120),
    ];
    const project = await verify(await create({ configurations }));
    expect(project.configurations).toMatchObject(
      configurations.map(({ label }) => ({ label, type: '2 BHK' })),
    );
    const visit = await addVisit(service, { project });
    await service.admin.api('POST /ops/leads/{id}/withdraw', { params: visit });
    const buyer = await addBuyer(service, { source: 'agent_own' });
    const own = await agent.api('PUT /leads/{id}/needs', {
      params: await addLockedLead(service, agent, { project, buyer }),
      body: { budget_max: 9_500_000, config_wanted: '2 BHK' },
    });
    expect([visit.est_earning, own.est_earning]).toEqual([140_000, 140_000]);
  });

  test('a project lies within 80 km of the centre', async () => {
    const north = (km) => ({ lat: 12.9716 + km / 111.195, lng: 77.5946 });
    const project = await create(north(79.9));
    expect((await refusal(create(north(80.1)))).message).toMatch(/more than 80 km/);
    expect((await refusal(edit(project, { lng: 78 }))).status).toBe(400);
  });

  test.each([
    [{ score: undefined }, 'score'],
    [{ score: 50, score_factors: FACTORS }, 'score'],
    [{ score_factors: { ...FACTORS, location: 101 } }, 'score_factors.location'],
    [{ regulator_id: 'RERA-1' }, 'regulator_id'],
    [{ lat: 77.75, lng: 12.97 }, 'lat'],
    [{ commission_pct: 2.125 }, 'commission_pct'],
    [{ configurations: [] }, 'configurations'],
    [{ configurations: [TWO_BHK, TWO_BHK] }, 'configurations.1.type'],
    [{ configurations: [TWO_BHK, { ...TWO_BHK, label: '2bhk' }] }, 'configurations.1.label'],
    [{ configurations: [{ ...TWO_BHK, label: '3 BHK Large' }] }, 'configurations.0.label'],
    [{ configurations: [{ ...TWO_BHK, type: undefined }] }, 'configurations.0.label'],
    [{ configurations: [{ ...TWO_BHK, type: 'Flats' }] }, 'configurations.0.type'],
    [{ payout_days: -1 }, 'payout_days'],
    [{ configurations: [{ ...TWO_BHK, price_max: 7_000_000 }] }, 'configurations.0.price_min'],
  ])('%j is refused at %s', async (fields, field) =>
    expect(await refusal(create(fields))).toMatchObject({ status: 400, details: [{ field }] }),
  );

  test('the dates of the rating and the prices move only with them', async () => {
    const project = await create({ score: undefined, score_factors: FACTORS });
    const { rated_at, priced_at } = project;
    await service.clock.advance(DAY);
    const renamed = await edit(project, { name: 'Renamed', score: 81, configurations: [TWO_BHK] });
    expect(renamed).toMatchObject({
      name: 'Renamed',
      score: 81,
      score_factors: FACTORS,
      rated_at,
      priced_at,
    });
    const changed = await edit(project, {
      score: 60,
      configurations: [{ ...TWO_BHK, price_max: 9_500_000 }],
    });
    expect(changed).toMatchObject({ score: 60, score_factors: null });
    expect([changed.rated_at > rated_at, changed.priced_at > priced_at]).toEqual([true, true]);
  });

  test("staff's search treats % as text, and pages by name", async () => {
    for (const name of ['b 100% Green', 'A 100% Green', '1000 Green']) await create({ name });
    const page = (cursor) =>
      service.admin.api('GET /ops/projects', { query: { q: 'green 100%', limit: 1, cursor } });
    const first = await page(undefined);
    expect([first.items[0].name, await page(first.next_cursor)]).toMatchObject([
      'A 100% Green',
      { items: [{ name: 'b 100% Green' }], next_cursor: null },
    ]);
  });
});

describe('verification', () => {
  test('without a register staff confirm that they checked, and who and when are kept', async () => {
    const project = await create();
    expect((await refusal(verify(project, { checked_with_regulator: false }))).status).toBe(400);
    await verify(project);
    const { verified_at } = await verify(project);
    expect(await agent.api('GET /projects/{id}', { params: project })).toMatchObject({
      verified_at,
      register: null,
    });
    expect(await unverify(project)).toMatchObject({
      verified: false,
      verified_at: null,
      verifications: [
        { verified: false, staff_name: 'Admin', reason: 'Stay order' },
        { verified: true, staff_name: 'Admin', reason: 'Checked with the regulator' },
      ],
    });
  });

  test.each([
    'ACK/KA/RERA/1251/310/PR/080322/005756',
    'TOR/ACK/KA/RERA/1251/310/PR/080322/005756',
    'PR/KN/170731/000123',
    'PRM/KA/RERA/1251/309/AG/170824/000123',
  ])('%s cannot be verified, even if the register approves it', async (regulator_id) => {
    const project = await create({ regulator_id });
    expect((await refusal(verify(project))).code).toBe('NOT_VERIFIABLE');
    expect(await importRegister([[regulator_id, 'Approved']])).toMatchObject({ rows: 1, registered: 0 });
    expect((await refusal(verify(project))).code).toBe('NOT_VERIFIABLE');
  });

  test("with a register the number must be approved in it, whatever staff's word", async () => {
    const [approved, applied, absent] = [await create(), await create(), await create()];
    await importRegister([
      [approved.regulator_id.toLowerCase(), 'APPROVED.'],
      [applied.regulator_id, 'Not approved'],
    ]);
    expect((await refusal(verify(applied))).message).toMatch(/“Not approved”/);
    expect((await refusal(verify(absent))).message).toMatch(/not in the register/);
    await verify(approved, { checked_with_regulator: undefined });
    const { register } = await agent.api('GET /projects/{id}', { params: approved });
    expect(register.entry).toMatchObject({
      name: 'SAMPLE HEIGHTS & PARK',
      promoter: 'SAMPLE PROMOTER LLP',
      approved: true,
    });
  });

  test('changing the number clears the verification, and retyping it does not', async () => {
    const project = await verify(await create());
    expect((await edit(project, { regulator_id: project.regulator_id.toLowerCase() })).verified).toBe(true);
    expect((await edit(project, { regulator_id: reraNumber(901) })).verified).toBe(false);
  });

  test('a newer register clears what it does not approve, and flags what it lacks', async () => {
    const [kept, revoked, lacking] = [
      await verify(await create()),
      await verify(await create()),
      await verify(await create()),
    ];
    const entries = [
      [kept.regulator_id, 'Approved'],
      [revoked.regulator_id, 'Revoked'],
    ];
    expect((await importRegister(entries, { dry_run: 'true' })).unverified).toBe(1);
    expect(await show(revoked)).toMatchObject({ verified: true, register: null });
    await importRegister(entries);
    expect(await Promise.all([kept, revoked, lacking].map(show))).toMatchObject([
      { verified: true, flagged: false },
      { verified: false, flagged: false },
      { verified: true, flagged: true },
    ]);
    const { items } = await service.admin.api('GET /ops/projects', {
      query: { state: 'flagged', q: lacking.regulator_id },
    });
    expect(items).toMatchObject([{ id: lacking.id, flagged: true }]);
  });

  test.each([
    [[[reraNumber(1), '']], /Row 2, status: The status is empty/],
    [
      [
        [reraNumber(1), 'Approved'],
        [reraNumber(1), 'Revoked'],
      ],
      /Row 3.*another status/,
    ],
    [[['Total', '']], /No row holds/],
    [[], /no rows/],
    [Array(30_001).fill([reraNumber(1), 'Approved']), /more than 30,000 rows/],
  ])('a doubtful or overlong register is refused whole (%#)', async (entries, message) => {
    expect((await refusal(importRegister(entries))).message).toMatch(message);
    expect(await service.admin.api('GET /ops/register')).toEqual({ latest: null });
  });

  test.each([
    ['taking it back', unverify],
    ['a new number', (project) => edit(project, { regulator_id: reraNumber(902) })],
    ['a newer register', (project) => importRegister([[project.regulator_id, 'Revoked']])],
  ])('losing a verification by %s withdraws the offer that is out', async (_how, lose) => {
    const [project, taker] = [await addProject(service), await addAgent(service)];
    await taker.api('PUT /me/taking-leads', { body: { taking_leads: true, location: WHITEFIELD } });
    const lead = await addVisit(service, { project });
    const offer = await eventually(async () => (await taker.api('GET /offers')).items[0]);
    await lose(project);
    expect((await refusal(taker.api('POST /offers/{id}/accept', { params: offer }))).message).toBe(
      'Offer withdrawn',
    );
    const { stage, offers } = await service.admin.api('GET /ops/leads/{id}', { params: lead });
    expect([stage, offers.map(({ state }) => state)]).toEqual(['offered', ['withdrawn']]);
    await taker.api('PUT /me/taking-leads', { body: { taking_leads: false } });
  });
});

describe('an unverified project', () => {
  test('is shown by no route, except to an agent who has a lead for it', async () => {
    const [project, holder] = [
      await addProject(service, { name: 'Unseen', locality: 'Hiddenhalli' }),
      await addAgent(service),
    ];
    const lead = await addLockedLead(service, holder, { project });
    await agent.api('PUT /projects/{id}/saved', { params: project });
    await unverify(project);

    const showing = async (user) => {
      await user.api('GET /me');
      const headers = { Authorization: `Bearer ${user.tokens().access_token}` };
      const routes = new Set();
      for (const key of Object.keys(ROUTES).filter((route) => route.startsWith('GET ')))
        for (const id of key.includes('{') ? [project.id, lead.id] : [''])
          for (const query of [
            {},
            { q: 'Unseen', locality: 'Hiddenhalli' },
            { saved: true, state: 'all', project_id: project.id },
          ]) {
            const reply = await fetch(routeUrl(service.url, key, { params: { id }, query }), { headers });
            if (/Unseen|Hiddenhalli/.test(await reply.text())) routes.add(key);
          }
      return [...routes];
    };
    expect(await showing(agent)).toEqual([]);
    expect((await showing(holder)).filter((key) => key.startsWith('GET /projects'))).toEqual([
      'GET /projects/{id}',
    ]);
    expect((await refusal(agent.api('PUT /projects/{id}/saved', { params: project }))).status).toBe(404);
  });

  test('takes no new lead', async () => {
    const project_id = (await create()).id;
    const slot = await slotIn(service);
    const lead = service.admin.api('POST /ops/leads', {
      body: { project_id, buyer_id: (await addBuyer(service)).id, ...slot },
    });
    expect((await refusal(lead)).status).toBe(409);
  });
});

describe('pictures and the brochure', () => {
  const plain = (width, height, background = 'teal') =>
    sharp({ create: { width, height, channels: 3, background } });
  const addPicture = (params, content, query = {}) =>
    service.admin.api('POST /ops/projects/{id}/pictures', { params, query, file: new Blob([content]) });
  const download = async (path) => Buffer.from(await (await fetch(service.url + path)).arrayBuffer());
  const storedFiles = () => fs.readdirSync(service.ctx.files.path('projects')).length;

  test('a photo is turned upright, resized, stripped of metadata and cached for good', async () => {
    const project = await verify(await create());
    const taken = plain(3000, 2000)
      .withMetadata({ orientation: 6 })
      .withExifMerge({ IFD0: { Artist: 'Somebody' } });
    const [path] = (await addPicture(project, await taken.jpeg().toBuffer())).photos;
    const { width, height, exif } = await sharp(await download(path)).metadata();
    expect([width, height, exif]).toEqual([1067, 1600, undefined]);
    expect((await fetch(service.url + path, { method: 'HEAD' })).headers.get('cache-control')).toMatch(
      /immutable/,
    );
    const { items } = await agent.api('GET /projects', { query: { limit: 100 } });
    expect(items.find(({ id }) => id === project.id).cover).toBe(smallPicture(path));
  });

  test.each([
    ['transparent', () => plain(60, 40).ensureAlpha(0).png(), 255],
    ['16-bit grey', () => plain(60, 40, 'grey').toColourspace('grey16').png(), 128],
  ])('a %s picture keeps its shade on white', async (_kind, make, shade) => {
    const [path] = (await addPicture(await create(), await make().toBuffer())).photos;
    const [red] = await sharp(await download(path))
      .raw()
      .toBuffer();
    expect(Math.abs(red - shade)).toBeLessThan(4);
  });

  test("even a very busy photo fits a card's budget", async () => {
    const pixels = Buffer.from(Array.from({ length: 300 * 200 * 3 }, (_, at) => (at * at * 7919) % 251));
    const busy = sharp(pixels, { raw: { width: 300, height: 200, channels: 3 } }).resize(1200);
    const [path] = (await addPicture(await create(), await busy.jpeg().toBuffer())).photos;
    expect((await download(smallPicture(path))).length).toBeLessThanOrEqual(14_000);
  });

  test('photos are ordered, and a file that is removed or replaced is gone', async () => {
    const [params, png] = [await create(), await plain(60, 40).png().toBuffer()];
    await addPicture(params, png);
    await addPicture(params, png);
    const { photos, floor_plans } = await addPicture(params, png, { floor_plan: '2bhk' });
    expect(floor_plans).toMatchObject([{ type: '2 BHK' }]);
    const order = (paths) =>
      service.admin.api('PUT /ops/projects/{id}/photo-order', { params, body: { photos: paths } });
    expect((await order(photos.toReversed())).photos).toEqual(photos.toReversed());
    expect((await refusal(order([photos[0], 'https://example.com/a.png']))).status).toBe(409);

    const name = photos[0].split('/').at(-1);
    const after = await service.admin.api('DELETE /ops/projects/{id}/files/{name}', {
      params: { id: params.id, name },
    });
    expect(after.photos).toEqual([photos[1]]);
    const setBrochure = (text) =>
      service.admin.api('PUT /ops/projects/{id}/brochure', { params, file: new Blob([text]) });
    const [old, fresh] = [await setBrochure('%PDF-1.4 old'), await setBrochure('%PDF-1.4 new')];
    expect(String(await download(fresh.brochure))).toBe('%PDF-1.4 new');
    for (const path of [photos[0], smallPicture(photos[0]), old.brochure])
      expect((await fetch(service.url + path)).status).toBe(404);
    expect((await refusal(setBrochure('<html>'))).status).toBe(400);
  });

  test('what is no picture, is cut short or is too large is refused and leaves no file', async () => {
    const [project, jpeg] = [await create(), await plain(900, 600).jpeg().toBuffer()];
    await addPicture(project, jpeg);
    const before = storedFiles();
    const svg = '<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>';
    for (const content of ['', 'text', svg, jpeg.subarray(0, jpeg.length / 2)])
      expect((await refusal(addPicture(project, content))).status).toBe(400);
    const huge = Buffer.from(jpeg);
    // The frame header holds the height and the width.
    huge.writeUInt32BE(0x3000_3000, huge.indexOf('ffc0', 0, 'hex') + 5);
    expect((await refusal(addPicture(project, huge))).status).toBe(413);
    expect((await refusal(addPicture(project, jpeg, { floor_plan: 'Villa' }))).message).toMatch(/no Villa/);
    expect(storedFiles()).toBe(before);
  });
});
