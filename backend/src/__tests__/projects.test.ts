import { ROUTES } from '@rel/domain/api/contract';
import { routeUrl } from '@rel/domain/client/http';
import { DAY } from '@rel/domain/rules/ist';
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
