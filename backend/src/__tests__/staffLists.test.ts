import { ROUTES } from '@rel/domain/api/contract';
import { routeUrl } from '@rel/domain/client/http';
import { DAY, istDay, istInstant, later } from '@rel/domain/rules/ist';
import { parse } from 'csv-parse/sync';
import { sql } from 'kysely';
import { addSignedBooking, fillInSettings, raise } from '../testing/bookings';
import { addAgent, addBuyer, addLockedLead, addProject, freshPhone } from '../testing/fixtures';
import { startTestService } from '../testing/harness';
import { doneWithCode, on } from '../testing/leads';

let service, ops, ravi, farah, lake, park;
beforeAll(async () => {
  service = await startTestService({ jobs: [] });
  ops = service.admin.api;
  await fillInSettings(service);
  [ravi, farah] = [
    await addAgent(service, { name: 'Ravi Kumar' }),
    await addAgent(service, { name: 'Farah Khan' }),
  ];
  [lake, park] = [
    await addProject(service, { name: 'Sample Lake' }),
    await addProject(service, { name: 'Sample Park' }),
  ];
});
afterAll(() => service.stop());

const idsOf = async (route, query) => (await ops(route, { query })).items.map(({ id }) => id).sort();
const ids = (...rows) => rows.map(({ id }) => id).sort();
const decide = (step, { id }) => ops(`POST /ops/registrations/{id}/${step}`, { params: { id } });

async function register(agent, project, buyer_name, buyer_phone = freshPhone()) {
  const expected_visit = istDay(later(await service.clock.now(), DAY));
  return agent.api('POST /registrations', {
    body: { buyer_name, buyer_phone, project_id: project.id, expected_visit },
  });
}

async function download(list, query = {}) {
  const response = await fetch(routeUrl(service.url, `GET /ops/downloads/${list}`, { query }), {
    headers: { Authorization: `Bearer ${service.admin.tokens().access_token}` },
  });
  expect(response.headers.get('Content-Disposition')).toMatch(
    /^attachment; filename="?[a-z-]+-[\d-]{10}\.csv"?$/,
  );
  const text = Buffer.from(await response.arrayBuffer()).toString();
  return { text, rows: parse(text, { bom: true, columns: true }) };
}

test("leads are filtered by stage, agent, project and the visit's day, also within a search", async () => {
  const lead = async (agent, project, first_name, day, clock) =>
    addLockedLead(service, agent, {
      project,
      buyer: await addBuyer(service, { first_name }),
      visit_slot_start: istInstant(day, clock),
      visit_slot_end: later(istInstant(day, clock), 60_000),
    });
  const a = await lead(ravi, lake, 'Meera', '2090-01-01', '23:59');
  const b = await lead(ravi, park, 'Meena', '2090-01-02', '00:00');
  const c = await lead(farah, lake, 'Meera', '2090-01-03', '00:00');
  await on(farah, c)('POST /stage', { stage: 'lost', reason: 'Bought elsewhere' });
  for (const [query, expected] of [
    [{ stage: 'lost' }, [c]],
    [{ agent_id: ravi.id }, [a, b]],
    [{ project_id: lake.id }, [a, c]],
    [{ from: '2090-01-02' }, [b, c]],
    [{ from: '2090-01-02', to: '2090-01-02' }, [b]],
    [{ q: 'mee', agent_id: ravi.id, project_id: lake.id }, [a]],
    // The newest match of the search fails the filter, and must not use up the page.
    [{ q: 'mee', to: '2090-01-01', limit: 1 }, [a]],
    [{ q: 'sample', to: '2090-01-01', limit: 1 }, [a]],
    [{ q: c.buyer.phone, stage: 'locked' }, []],
  ])
    expect([query, await idsOf('GET /ops/leads', query)]).toEqual([query, ids(...expected)]);
});

test("own clients and bookings are found by an agent's name, a surname, a project or an invoice number", async () => {
  const [gowda, iyer] = [await register(ravi, lake, 'Anil Gowda'), await register(farah, park, 'Sita Iyer')];
  for (const [q, expected] of [
    ['gowda', [gowda]],
    ['KHAN', [iyer]],
    ['park sita', [iyer]],
    ['gowda khan', []],
    ['%', []],
  ])
    expect([q, await idsOf('GET /ops/registrations', { q })]).toEqual([q, ids(...expected)]);

  const lead = { id: (await decide('accept', gowda)).lead_id };
  await on(ravi, lead)('POST /stage', await doneWithCode(service, lead));
  const { booking: own } = await on(ravi, lead)('POST /stage', { stage: 'booked', unit_value: 8_500_000 });
  const other = await addSignedBooking(service, farah, {
    project: park,
    buyer: await addBuyer(service, { first_name: 'Zoya' }),
  });
  const { number } = await raise(farah, other);
  for (const [q, expected] of [
    ['gowda', [own]],
    ['ravi kumar', [own]],
    ['zoya park', [other]],
    [number.toLowerCase(), [other]],
    ['nobody', []],
  ])
    expect([q, await idsOf('GET /ops/bookings', { q })]).toEqual([q, ids(...expected)]);
});

test("a pending registration shows staff's earlier rejection of that client at that project, and no other", async () => {
  const [rejected, duplicated] = [freshPhone(), freshPhone()];
  await decide('reject', await register(ravi, lake, 'Again', rejected));
  await register(ravi, lake, 'Twice', duplicated);
  expect((await register(farah, lake, 'Twice', duplicated)).state).toBe('rejected_duplicate');
  await register(farah, lake, 'Again', rejected);
  await register(farah, park, 'Again', rejected);
  const { items } = await ops('GET /ops/registrations', { query: { state: 'pending' } });
  expect(items.filter((row) => row.rejected_before_at)).toMatchObject([
    { buyer_name: 'Again', project_id: lake.id },
  ]);
});

test("every download has its list's rows, no buyer's phone, and an entry in the log", async () => {
  const downloads = Object.keys(ROUTES).filter((key) => key.includes('/ops/downloads/'));
  for (const list of downloads.map((key) => key.split('/').at(-1))) {
    const [{ id: last }] = (await ops('GET /ops/log')).items;
    const { text, rows } = await download(list);
    const logged = (await ops('GET /ops/log')).items.filter(({ id }) => id > last);
    expect(logged).toMatchObject([{ description: expect.stringMatching(/^Downloaded the list of/) }]);
    expect(rows.length).toBeGreaterThan(0);
    expect(rows).toHaveLength((await idsOf(`GET /ops/${list}`, { limit: 100 })).length);
    expect([list, /98450\d{5}/.test(text)]).toEqual([list, list === 'agents']);
  }
  expect((await download('leads', { stage: 'lost' })).rows).toMatchObject([
    { Buyer: 'Meera', Agent: 'Farah Khan', 'Visit (IST)': '2090-01-03 00:00' },
  ]);
});

test("a long download has one heading and every row once, and users' text stays text", async () => {
  await sql`insert into buyers (first_name, phone_sealed, phone_digest, source)
    select 'Bulk ' || n, '', 'bulk' || n, 'platform' from generate_series(1, 1100) as n`.execute(service.db);
  for (const first_name of ['=HYPERLINK("x")', 'ಮೀರಾ, "M"', '007']) await addBuyer(service, { first_name });
  const { text, rows } = await download('buyers');
  const names = rows.map((row) => row.Buyer);
  expect([text.lastIndexOf('\uFEFF'), names.includes('Buyer')]).toEqual([0, false]);
  const bulk = names.filter((name) => name.startsWith('Bulk'));
  expect([bulk.length, new Set(bulk).size]).toEqual([1100, 1100]);
  expect(names).toEqual(expect.arrayContaining(['\'=HYPERLINK("x")', 'ಮೀರಾ, "M"', '="007"']));
});
