import { distanceKm } from '@rel/domain/rules/geo';
import { estimateEarning } from '@rel/domain/rules/money';
import { PROJECT_SORTS } from '@rel/domain/rules/projects';
import fc from 'fast-check';
import { addAgent, addProject, WHITEFIELD } from '../testing/fixtures';
import { refusal, startTestService } from '../testing/harness';
import { TWO_BHK } from '../testing/projects';
import { switchOff, switchOn } from '../testing/queueFixtures';

let service, agent;
beforeAll(async () => {
  service = await startTestService();
  agent = await addAgent(service);
});
beforeEach(() => service.db.updateTable('projects').set({ verified: false }).execute());
afterAll(() => service.stop());

const list = (query = {}) => agent.api('GET /projects', { query });
const names = async (query) => (await list(query)).items.map(({ name }) => name).sort();
const change = (id, columns) =>
  service.db.updateTable('projects').set(columns).where('id', '=', id).execute();

describe('against a naive filter', () => {
  const LOCALITIES = ['Whitefield', 'Hebbal', 'JP Nagar'];
  const TYPES = ['1 RK', '2 BHK', '3 BHK', 'Villa'];
  const WORDS = ['Amber', 'Cedar', 'Lotus'];
  // Few values, so that ties and exact boundaries are common.
  const price = fc.integer({ min: 4, max: 14 }).map((tens) => tens * 1_000_000);
  const score = fc.constantFrom(55, 60, 80, 81);
  const possession = fc.constantFrom('2027-06-30', '2028-12-31', '2029-01-01');
  const lat = fc.constantFrom(12.85, 12.95, 13.05);
  const lng = fc.constantFrom(77.55, 77.65, 77.75);
  const unit = fc.tuple(fc.constantFrom(...TYPES), price, price, fc.nat(4)).map(([type, a, b, luck]) => ({
    ...TWO_BHK,
    type,
    price_min: Math.min(a, b),
    price_max: Math.max(a, b),
    sold_out: !luck,
  }));
  const project = fc.record({
    name: fc.constantFrom(...WORDS),
    locality: fc.constantFrom(...LOCALITIES),
    verified: fc.constantFrom(true, true, true, false),
    commission_bp: fc.constantFrom(100, 225),
    configurations: fc.uniqueArray(unit, { minLength: 1, maxLength: 3, selector: ({ type }) => type }),
    ...{ score, possession, lat, lng },
  });
  const atTimes = (arbitrary) =>
    fc.oneof({ arbitrary: fc.constant(undefined), weight: 3 }, { arbitrary, weight: 1 });
  const query = fc.record({
    q: atTimes(fc.constantFrom(...WORDS)),
    locality: atTimes(fc.subarray(LOCALITIES, { minLength: 1 })),
    config: fc.option(fc.subarray(TYPES, { minLength: 1 }), { nil: undefined, freq: 2 }),
    price_min: atTimes(price),
    price_max: atTimes(price),
    score_min: atTimes(score),
    possession_by: atTimes(possession),
    saved: atTimes(fc.constant('true')),
    south: atTimes(lat),
    east: atTimes(lng),
    sort: fc.constantFrom(...PROJECT_SORTS),
    limit: fc.integer({ min: 3, max: 25 }),
  });

  function naive(rows, given) {
    const narrowed = given.config || given.price_min || given.price_max;
    return rows
      .filter((row) => row.verified && (!given.q || row.name === given.q) && (!given.saved || row.saved))
      .filter(
        (row) => (given.locality ?? LOCALITIES).includes(row.locality) && row.score >= (given.score_min ?? 0),
      )
      .filter(
        (row) =>
          row.possession <= (given.possession_by ?? '9') &&
          row.lat >= (given.south ?? 0) &&
          row.lng <= (given.east ?? 180),
      )
      .flatMap((row) => {
        const fitting = row.configurations
          .filter((one) => !one.sold_out && (given.config ?? TYPES).includes(one.type))
          .filter((one) => !(one.price_max < given.price_min) && !(one.price_min > given.price_max));
        if (narrowed && !fitting.length) return [];
        const units = fitting.length ? fitting : row.configurations;
        const earnings = units.map((one) => estimateEarning(one, row.commission_bp));
        const matching = {
          types: units.map(({ type }) => type),
          price_min: Math.min(...units.map((one) => one.price_min)),
          price_max: Math.max(...units.map((one) => one.price_max)),
          earning_min: Math.min(...earnings),
          earning_max: Math.max(...earnings),
        };
        const rank = {
          score: -row.score,
          earning: -matching.earning_max,
          price: matching.price_min,
          possession: Date.parse(row.possession),
          distance: distanceKm(WHITEFIELD, row),
        }[given.sort];
        return [{ id: row.id, matching, rank }];
      })
      .sort((a, b) => a.rank - b.rank || (a.id < b.id ? -1 : 1))
      .map(({ id, matching }) => ({ id, matching }));
  }

  test('every filter, sort and page sequence gives each match once, in order, while projects change', async () => {
    const rows = [];
    for (const [index, columns] of fc.sample(project, { seed: 5, numRuns: 60 }).entries()) {
      const row = { ...(await addProject(service, columns)), saved: columns.verified && index % 2 === 0 };
      if (row.saved) await agent.api('PUT /projects/{id}/saved', { params: row });
      rows.push(row);
    }
    let paged = 0;
    const property = fc.asyncProperty(query, fc.nat(59), project, async (given, index, columns) => {
      fc.pre(!(given.price_min > given.price_max));
      Object.assign(rows[index], columns);
      const labelled = columns.configurations.map((unit) => ({ label: unit.type, ...unit }));
      await change(rows[index].id, { ...columns, configurations: JSON.stringify(labelled) });
      const expected = naive(rows, given);
      const seen = [];
      let cursor;
      do {
        const page = await list({ ...given, ...WHITEFIELD, cursor });
        expect(page.total).toBe(expected.length);
        seen.push(...page.items.map(({ id, matching }) => ({ id, matching })));
        cursor = page.next_cursor;
        if (cursor) paged++;
      } while (cursor);
      expect(seen).toEqual(expected);
    });
    await fc.assert(property, { seed: 5, numRuns: 200 });
    expect(paged).toBeGreaterThan(30);
  });
});

test('projects that come and go between pages neither repeat nor hide the others', async () => {
  const rows = [];
  for (const score of [90, 80, 70, 60]) rows.push(await addProject(service, { score }));
  const { next_cursor: cursor } = await list({ limit: 2 });
  await change(rows[1].id, { verified: false });
  await addProject(service, { score: 95 });
  expect((await list({ cursor })).items.map(({ score }) => score)).toEqual([70, 60]);
  expect((await refusal(list({ cursor, sort: 'price' }))).details[0].field).toBe('cursor');
});

test('price and configuration must be met by one configuration, and a touching range overlaps', async () => {
  await addProject(service);
  expect((await list({ config: '3bhk', price_max: 9_000_000 })).total).toBe(0);
  const { items } = await list({ config: '3bhk', price_max: 12_000_000 });
  expect(items[0].matching).toMatchObject({ types: ['3 BHK'], price_min: 12_000_000, earning_max: 182_000 });
  expect(items[0].configurations.map(({ est_earning }) => est_earning)).toEqual([119_000, 182_000]);
});

test('search forgives case, spacing and one slip, in the name, developer and locality', async () => {
  await addProject(service, { name: 'Palm Hill', developer: "D'Souza & Sons" });
  await addProject(service, { name: 'Café Mill 2', developer: 'Lakeside', locality: 'JP Nagar' });
  await addProject(service, { name: 'Whitfield Arms', developer: 'ಮಾದರಿ ಮನೆ', locality: 'Hebbal' });
  const expected = {
    'Palm Hill': ['PALM', 'pal', 'plam', 'hill', 'palm whitfield', 'dsouza sons', 'white field'],
    'Café Mill 2': ['cafe', 'lakside', 'lakesidde', 'lakisid', 'j.p. nagar', 'jpnagar', 'mill 2'],
    'Whitfield Arms': ['hebal', 'ಮಾದರಿ'],
  };
  const found = async (q) => [q, await names({ q })];
  for (const [name, searches] of Object.entries(expected))
    for (const q of searches) expect(await found(q)).toEqual([q, [name]]);
  // Another project's misspelt name does not hide the locality.
  expect(await names({ q: 'whitfield' })).toEqual(['Palm Hill', 'Whitfield Arms']);
  for (const q of ['mill 3', 'palm hebbal', 'lksde', '%', "' or 1=1 --"])
    expect(await found(q)).toEqual([q, []]);
});

test('any one slip in a word still finds it', async () => {
  await addProject(service, { name: 'Jacaranda' });
  const word = 'jacaranda';
  for (let at = 0; at < word.length; at++) {
    const [before, letter, after] = [word.slice(0, at), word[at], word.slice(at + 1)];
    for (const rest of [
      after,
      `x${after}`,
      `x${letter}${after}`,
      after.slice(0, 1) + letter + after.slice(1),
    ])
      expect([before + rest, await names({ q: before + rest })]).toEqual([before + rest, ['Jacaranda']]);
  }
});

test('facets, pins and distances describe the verified projects', async () => {
  await addProject(service, { locality: 'Hebbal', lat: 13.0358, lng: 77.597 });
  await addProject(service, {
    configurations: [
      { ...TWO_BHK, sold_out: true },
      { ...TWO_BHK, type: '1 RK' },
    ],
  });
  await addProject(service, { locality: 'Kengeri', verified: false });
  expect(await agent.api('GET /projects/facets')).toEqual({
    localities: ['Hebbal', 'Whitefield'].map((name) => ({ name, count: 1 })),
    configurations: ['1 RK', '2 BHK', '3 BHK'].map((name) => ({ name, count: 1 })),
    total: 2,
  });
  const { items } = await agent.api('GET /projects/map', { query: { sort: 'distance', ...WHITEFIELD } });
  expect(items.map(({ distance_km }) => distance_km)).toEqual([0, 18.1]);
  expect((await list({ locality: 'HEBBAL' })).total).toBe(1);
});

test("with no position sent, a distance is from the agent's last location, or else the city's centre", async () => {
  await addProject(service, { locality: 'Hebbal', lat: 13.0358, lng: 77.597 });
  await addProject(service);
  const nearest = async () => (await list({ sort: 'distance' })).items[0];
  await switchOn(agent, WHITEFIELD);
  expect(await nearest()).toMatchObject({ locality: 'Whitefield', distance_km: 0 });
  await switchOff(agent);
  expect(await nearest()).toMatchObject({ locality: 'Hebbal', distance_km: 7.1 });
});

test("the locality's median leaves out other kinds, other localities and unverified projects", async () => {
  const at = (perSqft, type = '2 BHK') => ({
    ...TWO_BHK,
    type,
    price_min: perSqft * 900,
    price_max: perSqft * 900,
  });
  const params = await addProject(service, { configurations: [at(9000), at(4000, 'Plot')] });
  await addProject(service, { configurations: [at(10_000), at(11_000, '3 BHK'), at(30_000, '4 BHK')] });
  await addProject(service, { configurations: [at(50_000)], locality: 'Hebbal' });
  await addProject(service, { configurations: [at(50_000)], verified: false });
  const { configurations } = await agent.api('GET /projects/{id}', { params });
  expect(configurations.map((one) => one.locality_median_per_sqft)).toEqual([10_500, null]);
});

test("a saved project is one agent's own, and saving twice is saving once", async () => {
  const [params, other] = [await addProject(service), await addAgent(service)];
  await Promise.all([1, 2].map(() => agent.api('PUT /projects/{id}/saved', { params })));
  expect((await list({ saved: 'true' })).items).toMatchObject([{ id: params.id, saved: true }]);
  expect((await other.api('GET /projects/{id}', { params })).saved).toBe(false);
  await agent.api('DELETE /projects/{id}/saved', { params });
  expect((await list({ saved: 'true' })).total).toBe(0);
});

test.each([
  [{ sort: 'distance', lng: 77.7 }, 'lat'],
  [{ lat: 12.9 }, 'lng'],
  [{ price_min: 2, price_max: 1 }, 'price_min'],
  [{ price_max: '85 L' }, 'price_max'],
  [{ config: 'castle' }, 'config.0'],
  [{ cursor: 'nonsense' }, 'cursor'],
])('%j is refused at %s', async (query, field) =>
  expect(await refusal(list(query))).toMatchObject({ status: 400, details: [{ field }] }),
);
