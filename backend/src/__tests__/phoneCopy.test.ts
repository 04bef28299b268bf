import { BUCKET_COUNT, EMPTY_DIGEST } from '@rel/domain/rules/catalogue';
import { sql } from 'kysely';
import { addAgent, addProject } from '../testing/fixtures';
import { startTestService } from '../testing/harness';

let service, agent;
beforeEach(async () => {
  service = await startTestService({ jobs: [] });
  agent = await addAgent(service);
});
afterEach(() => service.stop());

/** Holds buckets as the app does. `sync` gives all its cards, and how many came over the wire. */
function phoneOf(user) {
  const held = Array.from({ length: BUCKET_COUNT }, () => ({ digest: EMPTY_DIGEST, cards: [] }));
  return async function sync(keep = undefined) {
    let [fetched, replies] = [0, 0];
    for (;;) {
      const digests = held.map(({ digest }) => digest).join('');
      const { buckets, more, ...summary } = await user.api('GET /catalogue', { query: { digests, keep } });
      for (const bucket of buckets) [held[bucket.index], fetched] = [bucket, fetched + bucket.cards.length];
      replies++;
      if (!more) return { ...summary, fetched, replies, cards: held.flatMap(({ cards }) => cards) };
    }
  };
}

const copies = (model, count) =>
  sql`insert into projects (city, name, developer, regulator_id, verified, score, locality, lat, lng, possession, commission_bp, configurations)
    select city, name || ' ' || copy, developer, regulator_id || copy, true, 20 + copy % 60, locality, lat, lng, possession, commission_bp, configurations
    from projects, generate_series(1, ${count}::int) as copy where id = ${model.id}`.execute(service.db);
const unverify = ({ id }) =>
  service.admin.api('POST /ops/projects/{id}/unverify', { params: { id }, body: { reason: 'Lapsed' } });
const idsOf = ({ cards }) => cards.map(({ id }) => id);

test('a phone fetches its city once, and then only the buckets of what was edited, revoked or added', async () => {
  const project = await addProject(service, { photos: ['/first.webp', '/second.webp'] });
  await copies(project, 300);
  await addProject(service, { verified: false });
  await sql`insert into cities values ('Mysuru', 12.2958, 76.6394, '29', true)`.execute(service.db);
  await addProject(service, { city: 'Mysuru' });
  const sync = phoneOf(agent);
  const first = await sync();
  expect(first).toMatchObject({ total: 301, fetched: 301 });
  expect(first.cards.find(({ id }) => id === project.id).photos).toEqual(['/first.webp']);
  expect((await sync()).fetched).toBe(0);

  await service.admin.api('PATCH /ops/projects/{id}', {
    params: { id: project.id },
    body: { name: 'Renamed' },
  });
  const edited = await sync();
  expect(edited.cards.find(({ id }) => id === project.id).name).toBe('Renamed');
  expect(edited.fetched).toBeLessThan(20);

  await agent.api('PUT /projects/{id}/saved', { params: { id: project.id } });
  expect(await sync()).toMatchObject({ saved: [project.id], fetched: 0 });
  await unverify(project);
  const added = await addProject(service);
  const last = await sync([project.id]);
  expect(last).toMatchObject({ total: 301, saved: [] });
  expect(idsOf(last)).toContain(added.id);
  expect(idsOf(last)).not.toContain(project.id);
  expect(idsOf(last).sort()).toEqual(idsOf(await phoneOf(agent)()).sort());
});

test('the last card of a bucket is revoked too', async () => {
  const [project, sync] = [await addProject(service), phoneOf(agent)];
  expect(idsOf(await sync())).toEqual([project.id]);
  await unverify(project);
  expect(await sync()).toMatchObject({ cards: [], total: 0 });
});

test('of a large city a phone keeps the best 2,000, and what its own agent saved or compares', async () => {
  const [saved, compared] = [
    await addProject(service, { score: 1 }),
    await addProject(service, { score: 2 }),
  ];
  await copies(saved, 2100);
  await agent.api('PUT /projects/{id}/saved', { params: { id: saved.id } });
  const mine = await phoneOf(agent)([compared.id]);
  expect(mine.total).toBe(2102);
  expect(mine.replies).toBeGreaterThan(1);
  expect(mine.cards).toHaveLength(2002);
  expect(
    mine.cards
      .filter(({ score }) => score < 22)
      .map(({ score }) => score)
      .sort(),
  ).toEqual([1, 2]);
  expect((await phoneOf(await addAgent(service))()).cards).toHaveLength(2000);
});

test('with long price lists it keeps fewer, but never under 1,000', async () => {
  const configurations = Array.from({ length: 20 }, (_, at) => ({
    type: '3 BHK',
    label: `3 BHK, type ${at}`,
    carpet_sqft: 1300,
    price_min: 12_000_000,
    price_max: 14_000_000,
    sold_out: false,
  }));
  await copies(await addProject(service, { configurations }), 1100);
  expect((await phoneOf(agent)()).cards).toHaveLength(1000);
});
