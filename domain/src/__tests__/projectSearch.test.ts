import { searchProjects } from '../rules/projectSearch';
import { countFacets, entryPrices } from '../rules/projectStatistics';

const unit = (type, price, sold_out = false) => ({
  type,
  carpet_sqft: 1000,
  price_min: price,
  price_max: price,
  sold_out,
  est_earning: price / 100,
  price_per_sqft: price / 1000,
});

const project = (id, fields = {}) => ({
  id,
  name: 'Palm Hill',
  developer: 'Sample Builders',
  regulator_id: id,
  verified: true,
  score: 70,
  locality: 'Hebbal',
  lat: 13,
  lng: 77.6,
  possession: '2028-12-31',
  commission_pct: 2,
  photos: [],
  configurations: [unit('2 BHK', 8_000_000)],
  ...fields,
});

const ids = (projects, search) =>
  searchProjects(projects, { sort: 'score', ...search }).items.map(({ id }) => id);

test('with no limit every match comes in order, and the given array keeps its own', () => {
  const projects = Object.freeze([project('c'), project('a'), project('b', { score: 90 })]);
  expect(searchProjects(projects, { sort: 'score' })).toMatchObject({
    items: [{ id: 'b' }, { id: 'a' }, { id: 'c' }],
    total: 3,
    next: null,
  });
});

test('a replaced project is found by its new name only', () => {
  const projects = [project('a')];
  expect(ids(projects, { q: 'palm' })).toEqual(['a']);
  projects[0] = { ...projects[0], name: 'Cedar Court' };
  expect([ids(projects, { q: 'palm' }), ids(projects, { q: 'cedar' })]).toEqual([[], ['a']]);
});

test('a short word that exists is no typo, even where a filter hides its project', () => {
  const projects = [project('hill'), project('mill', { name: 'Old Mill', score: 90 })];
  expect(ids(projects, { q: 'hill', score_min: 80 })).toEqual([]);
  expect(ids(projects.slice(1), { q: 'hill' })).toEqual(['mill']);
});

test('one typo is forgiven and two are not, in the longest search too', () => {
  const name = 'abcdefghij'.repeat(10);
  const projects = [project('a', { name })];
  expect(ids(projects, { q: name.replace('c', 'x') })).toEqual(['a']);
  expect(ids(projects, { q: name.replace('c', 'x').replace('h', 'x') })).toEqual([]);
});

test('spellings of a locality count as one, and what is sold out has no count or entry price', () => {
  const projects = [
    project('a', { locality: 'JP Nagar' }),
    project('b', { locality: 'J.P. Nagar', configurations: [unit('2 BHK', 5_000_000, true)] }),
  ];
  expect(countFacets(projects)).toEqual({
    localities: [{ name: 'JP Nagar', count: 2 }],
    configurations: [{ name: '2 BHK', count: 1 }],
    total: 2,
  });
  expect(entryPrices(projects)).toEqual({ '2 BHK': 8_000_000 });
});

const NUMBERED = [
  project('a', { regulator_id: 'PRM/KA/RERA/1251/446/PR/190826/008878', locality: 'Sarjapur Road' }),
  project('b', { regulator_id: 'PRM/KA/RERA/1251/309/PR/210331/004084', name: 'Prime 2100 Ph 2' }),
  project('c', { regulator_id: 'PRM/KA/RERA/1250/303/PR/220105/005555', locality: 'Hosa Rd' }),
];

test.each([
  ['PRM/KA/RERA/1251/446/PR/190826/008878', 'a'],
  ['prm ka rera 1251 446 pr 190826 008878', 'a'],
  ['RERA number: PRM/KA/RERA/1251/309/PR/210331/004084.', 'b'],
  ['PRM/KA/RERA/1251/446/PR/190826/008879', ''],
  ['prm/ka/rera/1251', 'ab'],
  ['prm', 'abc'],
  ['190826/008878', 'a'],
  ['4084', 'b'],
  ['2100', 'b'],
  ['pr', 'b'],
  ['ka', ''],
  ['sarjapur rd', 'a'],
  ['Sarjapura Rd.', 'a'],
  ['hosa road', 'c'],
  ['prime phase 2', 'b'],
  ['constructor', ''],
])('searching for "%s" finds "%s"', (q, found) => {
  expect(ids(NUMBERED, { q }).join('')).toBe(found);
});

test('several configurations of one type count once', () => {
  const units = [unit('3 BHK', 9_000_000, true), unit('3 BHK', 10_000_000), unit('3 BHK', 12_000_000)];
  const projects = [project('a', { configurations: units })];
  expect(countFacets(projects).configurations).toEqual([{ name: '3 BHK', count: 1 }]);
  expect(searchProjects(projects, { sort: 'score' }).items[0].matching).toMatchObject({
    types: ['3 BHK'],
    price_min: 10_000_000,
    price_max: 12_000_000,
  });
});
