import { HOUR } from '@rel/domain/rules/ist';
import { sql } from 'kysely';
import {
  addAgent,
  addBuyer,
  addLockedLead,
  addProject,
  addVisit,
  freshPhone,
  slotIn,
  WHITEFIELD,
} from '../testing/fixtures';
import { refusal, startTestService } from '../testing/harness';
import { buyerOf } from '../testing/leads';

let service, project;

beforeAll(async () => {
  service = await startTestService();
  project = await addProject(service);
});
afterAll(() => service.stop());

const NEEDS = { first_name: 'Asha', budget_max: 9_000_000, config_wanted: '2bhk' };
const enquire = (form = {}) =>
  service.anyone.api('POST /enquiries', { body: { ...NEEDS, phone: freshPhone(), consent: true, ...form } });
const list = async (query) => (await service.admin.api('GET /ops/buyers', { query })).items;
const onBuyer = (route, { id }, input = {}) => service.admin.api(route, { params: { id }, ...input });

test('new enquiries are ranked by readiness, page by page, with the reasons', async () => {
  await addProject(service, {
    verified: false,
    configurations: [{ type: 'Villa', price_min: 1, price_max: 2, sold_out: false }],
  });
  await enquire({ first_name: 'Villa', config_wanted: 'Villa' });
  await enquire({ first_name: 'Short', budget_max: 7_999_999, timing: '3_months' });
  await enquire({ first_name: 'Bare', budget_max: 8_000_000 });
  await enquire({ first_name: 'Ready', areas: ['Whitefield'], timing: '1_month' });

  const first = await service.admin.api('GET /ops/buyers', { query: { state: 'new', limit: 2 } });
  const ranked = [...first.items, ...(await list({ state: 'new', cursor: first.next_cursor }))];
  expect(ranked.map(({ first_name, readiness }) => `${first_name} ${readiness}`)).toEqual([
    'Ready 100',
    'Bare 50',
    'Short 30',
    'Villa 0',
  ]);
  expect(ranked[2].reasons).toEqual([
    { points: 0, text: 'Budget is too low: a verified 2 BHK starts at ₹80 L' },
    { points: 20, text: 'Plans to buy within 3 months' },
    { points: 10, text: 'Gave a timing' },
  ]);
  expect(ranked[3].reasons[0].text).toBe('No verified project has a Villa for sale');
});

test('one phone is one buyer, and a repeated enquiry neither overwrites nor reveals', async () => {
  const replies = [
    await enquire({ phone: '08123456789' }),
    await enquire({ phone: '+91 81234 56789', first_name: 'Other' }),
  ];
  expect(replies).toEqual([null, null]);
  const typedIn = service.admin.api('POST /ops/buyers', { body: { ...NEEDS, phone: '918123456789' } });
  expect((await refusal(typedIn)).code).toBe('BUYER_EXISTS');
  expect(await list({ q: '81234 56789' })).toMatchObject([
    { first_name: 'Asha', config_wanted: '2 BHK', consented_at: expect.any(String) },
  ]);
});

test('an enquiry needs consent, and a number in its name is hidden', async () => {
  expect((await refusal(enquire({ consent: false }))).details[0].field).toBe('consent');
  await enquire({ first_name: 'Ravi 98450 12345' });
  const [found] = await list({ q: 'rAV' });
  expect(found.first_name).toBe('Ravi [number hidden]');
  expect(await list({ q: found.masked_ref.toLowerCase() })).toEqual([found]);
});

test('the work list pages in order of readiness, through budgets that fit and those that do not', async () => {
  for (const budget_max of [100_000, 90_000_000])
    for (const timing of [undefined, 'later', '1_month'])
      for (const areas of [[], ['Whitefield']])
        await service.admin.api('POST /ops/buyers', {
          body: { ...NEEDS, phone: freshPhone(), budget_max, timing, areas },
        });
  const whole = await list({ state: 'new', limit: 100 });
  const scores = whole.map(({ readiness }) => readiness);
  expect(scores).toEqual(scores.toSorted((a, b) => b - a));
  expect([scores[0], scores.at(-1)]).toEqual([100, 0]);

  for (const limit of [1, 4]) {
    const page = (cursor) => service.admin.api('GET /ops/buyers', { query: { state: 'new', limit, cursor } });
    const pages = [await page()];
    while (pages.at(-1).next_cursor) pages.push(await page(pages.at(-1).next_cursor));
    expect(pages.flatMap(({ items }) => items)).toEqual(whole);
    expect(pages).toHaveLength(Math.ceil(whole.length / limit));
  }
});

test('staff correct a buyer, set them aside with a reason, and qualify them', async () => {
  const phone = freshPhone();
  const buyer = await service.admin.api('POST /ops/buyers', { body: { ...NEEDS, phone } });
  await onBuyer('PUT /ops/buyers/{id}', buyer, { body: { ...NEEDS, config_wanted: '3 BHK' } });
  await onBuyer('POST /ops/buyers/{id}/set-aside', buyer, { body: { reason: 'No answer' } });
  expect(await list({ state: 'set_aside' })).toMatchObject([{ id: buyer.id, set_aside_reason: 'No answer' }]);
  expect((await refusal(addVisit(service, { project, buyer }))).code).toBe('BUYER_NOT_QUALIFIED');

  await onBuyer('POST /ops/buyers/{id}/qualify', buyer);
  const lead = await addVisit(service, { project, buyer });
  expect(lead).toMatchObject({ stage: 'offered', est_earning: 182_000 });
  expect(await onBuyer('GET /ops/buyers/{id}', buyer)).toMatchObject({
    phone,
    state: 'qualified',
    set_aside_reason: null,
    leads: [{ id: lead.id }],
  });
});

test('a visit is refused in the past, without the configuration or verification, and a second time', async () => {
  const buyer = await addBuyer(service);
  const refused = (visit) => refusal(addVisit(service, { project, buyer, ...visit }));
  expect((await refused({ slot: await slotIn(service, -HOUR) })).details[0].field).toBe('visit_slot_start');
  expect((await refused({ buyer: await addBuyer(service, { config_wanted: 'Plot' }) })).code).toBe(
    'CONFIGURATION_MISSING',
  );
  expect((await refused({ project: await addProject(service, { verified: false }) })).code).toBe(
    'PROJECT_NOT_VERIFIED',
  );
  await addVisit(service, { project, buyer });
  expect((await refused({})).code).toBe('LEAD_EXISTS');
});

test('the configuration cannot change while a visit is on offer at its estimate', async () => {
  const buyer = await addBuyer(service);
  await addVisit(service, { project, buyer });
  const edit = (change) => onBuyer('PUT /ops/buyers/{id}', buyer, { body: { ...NEEDS, ...change } });
  expect((await edit({ first_name: 'Usha' })).first_name).toBe('Usha');
  expect((await refusal(edit({ config_wanted: '3 BHK' }))).code).toBe('VISIT_ON_OFFER');
  expect((await onBuyer('GET /ops/buyers/{id}', buyer)).config_wanted).toBe('2 BHK');
});

test('suggestions are verified, in budget and for sale, wanted areas first, with the agents in reach', async () => {
  const offering = (name, { price_min = 5_000_000, sold_out = false, ...columns }) =>
    addProject(service, {
      name,
      configurations: [{ type: '1 BHK', carpet_sqft: 600, price_min, price_max: 7_000_000, sold_out }],
      ...columns,
    });
  await offering('Best', { score: 95 });
  await offering('Wanted', { score: 60, locality: 'Devanahalli', lat: 13.2437, lng: 77.7172 });
  await offering('Dear', { price_min: 5_000_001 });
  await offering('Gone', { sold_out: true });
  await offering('Unverified', { verified: false });
  await addAgent(service);
  await (
    await addAgent(service)
  ).api('PUT /me/taking-leads', { body: { taking_leads: true, location: WHITEFIELD } });

  const buyer = await addBuyer(service, {
    config_wanted: '1 BHK',
    budget_max: 5_000_000,
    areas: ['devanahalli'],
  });
  const suggest = (query) => onBuyer('GET /ops/buyers/{id}/suggestions', buyer, { query });
  const first = await suggest({ limit: 1 });
  expect([...first.items, ...(await suggest({ cursor: first.next_cursor })).items]).toMatchObject([
    { project: { name: 'Wanted' }, in_wanted_area: true, agents_in_reach: 0 },
    { project: { name: 'Best' }, in_wanted_area: false, agents_in_reach: 1 },
  ]);

  // The far ones come first, so that the near ones are found only by reading on.
  await sql`insert into agents (phone, name, city, pan_sealed, bank_ifsc, bank_account_sealed, areas,
      taking_leads, queue_joined_at, last_lat, last_lng)
    select 'crowd' || n, 'Sample', 'Bengaluru', '', '', '', '{}', true, now(), case when n > 500 then 13.24 else 12.8 end, 77.72
    from generate_series(1, 560) as n`.execute(service.db);
  expect((await suggest({})).items.map(({ agents_in_reach }) => agents_in_reach)).toEqual([60, 100]);
});

test('a returning buyer is among the new again, with what they asked beside what the desk knew', async () => {
  const phone = freshPhone();
  await enquire({
    phone,
    source: 'Hoarding',
    campaign: 'Diwali',
    areas: ['J P Nagar', 'Kadugodi', 'jp nagar'],
  });
  const [buyer] = await list({ q: phone });
  await onBuyer('POST /ops/buyers/{id}/qualify', buyer);
  await enquire({ phone, config_wanted: 'Villa' });
  expect(await onBuyer('GET /ops/buyers/{id}', buyer)).toMatchObject({
    state: 'new',
    config_wanted: '2 BHK',
    areas: ['JP Nagar', 'Kadugodi'],
    last_enquiry: { source: 'website', count: 2 },
    enquiries: [
      { source: 'website', consent: true, asked: { config_wanted: 'Villa' }, earlier_status: 'Qualified' },
      { source: 'hoarding', campaign: 'Diwali', earlier_status: null },
    ],
  });
  const stamps =
    await sql`select qualified_at from enquiries where buyer_id = ${buyer.id} order by id`.execute(
      service.db,
    );
  expect(stamps.rows).toEqual([{ qualified_at: expect.any(String) }, { qualified_at: null }]);
});

test('a phone is enough to enquire, and needs are required to be qualified', async () => {
  const phone = freshPhone();
  await service.anyone.api('POST /enquiries', { body: { phone, consent: true } });
  const [buyer] = await list({ q: phone });
  expect(buyer.reasons.map(({ text }) => text)).toEqual([
    'The configuration is not known yet',
    'Areas and timing are not known yet',
  ]);
  expect((await refusal(onBuyer('POST /ops/buyers/{id}/qualify', buyer))).code).toBe('NEEDS_MISSING');
  await onBuyer('PUT /ops/buyers/{id}', buyer, { body: NEEDS });
  await onBuyer('POST /ops/buyers/{id}/qualify', buyer);
  expect((await refusal(onBuyer('PUT /ops/buyers/{id}', buyer, { body: {} }))).code).toBe('NEEDS_MISSING');
});

test("a corrected phone gets the visit's text and holds its lead, and the wrong one's link ends", async () => {
  const agent = await addAgent(service);
  const lead = await addLockedLead(service, agent, { project });
  const stranger = await buyerOf(service, lead);
  const correct = (phone) => onBuyer('PUT /ops/buyers/{id}', lead.buyer, { body: { ...NEEDS, phone } });
  const register = (buyer_phone) =>
    agent.api('POST /registrations', {
      body: { buyer_name: 'Sample', buyer_phone, project_id: project.id, expected_visit: '2100-01-01' },
    });
  const [phone, registered] = [freshPhone(), freshPhone()];
  await register(registered);
  expect((await refusal(correct(registered))).code).toBe('CLIENT_REGISTERED');
  expect((await refusal(correct((await addBuyer(service)).phone))).code).toBe('BUYER_EXISTS');

  await correct(phone);
  expect((await refusal(stranger.api('GET /buyer/visit'))).status).toBe(401);
  await (await buyerOf(service, { buyer: { phone } })).say('Hello');
  expect((await register(phone)).state).toBe('rejected_duplicate');
  expect((await register(lead.buyer.phone)).state).toBe('pending');
});

test("a buyer is scored on, and offered, their own city's projects", async () => {
  await sql`insert into cities (name, lat, lng, gst_state_code, open) values ('Mysuru', 12.3, 76.65, '29', true)`.execute(
    service.db,
  );
  await sql`insert into localities values ('Mysuru', 'Gokulam', 12.33, 76.63)`.execute(service.db);
  const configurations = [
    { type: '4 BHK', carpet_sqft: 2000, price_min: 8_000_000, price_max: 9_000_000, sold_out: false },
  ];
  await addProject(service, { name: 'Sample Palace', city: 'Mysuru', locality: 'Gokulam', configurations });
  const add = (more) =>
    service.admin.api('POST /ops/buyers', {
      body: { ...NEEDS, config_wanted: '4 BHK', phone: freshPhone(), ...more },
    });
  const seen = [];
  for (const more of [{ areas: ['Whitefield'] }, { areas: ['gokulam'] }, { city: 'Mysuru' }]) {
    const { city, reasons, id } = await onBuyer('GET /ops/buyers/{id}', await add(more));
    seen.push([
      city,
      reasons[0].points,
      (await onBuyer('GET /ops/buyers/{id}/suggestions', { id })).items.length,
    ]);
  }
  expect(seen).toEqual([
    ['Bengaluru', 0, 0],
    ['Mysuru', 50, 1],
    ['Mysuru', 50, 1],
  ]);
  expect((await refusal(add({ city: 'Atlantis' }))).details[0].field).toBe('city');
});

test('enquiries from one address are limited', async () => {
  const tries = await Promise.allSettled(Array.from({ length: 31 }, () => enquire()));
  expect(tries.some(({ reason }) => reason?.status === 429)).toBe(true);
});
