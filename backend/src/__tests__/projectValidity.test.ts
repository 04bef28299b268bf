import { addDays, istInstant } from '@rel/domain/rules/ist';
import { allJobs } from '../jobs';
import { clearLapsedVerifications } from '../services/projects/verification';
import { addAgent, addProject, addVisit, WHITEFIELD } from '../testing/fixtures';
import { eventually, refusal, startTestService } from '../testing/harness';
import { projectBody, reraNumber, toCsv } from '../testing/projects';

const TODAY = '2027-03-01';
const YESTERDAY = addDays(TODAY, -1);
const ENDED = 'Its registration ended on 28 Feb 2027, and it is not marked completed';

let service;
async function start(options = {}) {
  service = await startTestService(options);
  await service.clock.freeze(istInstant(TODAY, '23:59'));
  Object.assign(service.admin, await service.signedIn(service.admin.phone));
}
afterEach(() => service.stop());

const show = (params) => service.admin.api('GET /ops/projects/{id}', { params });
const edit = (params, body) => service.admin.api('PATCH /ops/projects/{id}', { params, body });
const verify = (params) =>
  service.admin.api('POST /ops/projects/{id}/verify', { params, body: { checked_with_regulator: true } });
const listed = async (state) =>
  (await service.admin.api('GET /ops/projects', { query: { state } })).items.map(({ name }) => name);
const sendRegister = (rows, query = {}) =>
  service.admin.api('POST /ops/register/import', {
    query,
    file: new Blob([
      toCsv([
        ['rera_reg_no', 'project_name', 'promoter_name', 'status', 'completion_date', 'completed'],
        ...rows.map(([number, ...validity]) => [number, 'Name', 'Promoter', 'Approved', ...validity]),
      ]),
    ]),
  });
const lastLogged = async () => (await service.admin.api('GET /ops/log')).items[0];

test('as its last day ends a project loses its verification and its offer, unless completed or undated', async () => {
  await start();
  const project = await addProject(service, { name: 'Ending', rera_valid_until: TODAY });
  await addProject(service, { name: 'Completed', rera_valid_until: TODAY, completed: true });
  await addProject(service, { name: 'Soon', rera_valid_until: addDays(TODAY, 30) });
  await addProject(service, { name: 'Later', rera_valid_until: addDays(TODAY, 31) });
  await addProject(service, { name: 'Undated' });
  expect([await listed('ending'), await listed('undated')]).toEqual([['Ending', 'Soon'], ['Undated']]);

  await service.clock.advance(30_000);
  const agent = await addAgent(service);
  await agent.api('PUT /me/taking-leads', { body: { taking_leads: true, location: WHITEFIELD } });
  const lead = await addVisit(service, { project });
  await eventually(async () => (await agent.api('GET /offers')).items[0]);
  await service.clock.advance(30_000);
  await eventually(async () => !(await show(project)).verified);
  expect((await show(project)).verifications).toMatchObject([
    { verified: false, staff_name: 'Automatic', reason: expect.stringMatching(/ended on 1 Mar 2027/) },
  ]);
  expect((await service.admin.api('GET /ops/leads/{id}', { params: lead })).offers).toMatchObject([
    { state: 'withdrawn' },
  ]);
  expect((await agent.api('GET /projects')).items.map(({ name }) => name).sort()).toEqual([
    'Completed',
    'Later',
    'Soon',
    'Undated',
  ]);
});

test('no visit is booked before the job has run, and two runs at once take a verification back once', async () => {
  await start({ jobs: allJobs().filter(({ name }) => name !== 'verifications') });
  const project = await addProject(service, { rera_valid_until: YESTERDAY });
  expect((await refusal(addVisit(service, { project }))).code).toBe('PROJECT_NOT_VERIFIED');
  await Promise.all([1, 2].map(() => clearLapsedVerifications(service.ctx)));
  expect((await show(project)).verifications).toHaveLength(1);
  expect(await clearLapsedVerifications(service.ctx)).toBe(60_000);
});

test('a past date from the form or a sheet takes the verification back, until the project is completed', async () => {
  await start();
  const project = await addProject(service);
  expect((await edit(project, { rera_valid_until: TODAY, payout_days: 45 })).verified).toBe(true);
  expect((await lastLogged()).changes).toEqual([
    { field: 'RERA valid until', from: null, to: '1 Mar 2027' },
    { field: 'Days to payout', from: null, to: '45' },
  ]);
  expect(await edit(project, { rera_valid_until: YESTERDAY })).toMatchObject({
    verified: false,
    verify_obstacle: ENDED,
  });
  expect((await refusal(verify(project))).message).toBe(ENDED);

  const mark = (completed) =>
    service.admin.api('POST /ops/projects/import', {
      file: new Blob([`RERA number,Completed\n${project.regulator_id},${completed}`]),
    });
  await mark('Yes');
  expect((await verify(project)).verified).toBe(true);
  expect((await mark('No')).changes[0].details).toMatchObject([{ warning: expect.stringContaining(ENDED) }]);
  expect((await show(project)).verified).toBe(false);
});

test("the register's dates reach our projects, and its preview names those that would lose", async () => {
  await start();
  const ended = await addProject(service, { name: 'Ended' });
  const built = await addProject(service, { name: 'Built' });
  const dated = await addProject(service, { name: 'Dated', rera_valid_until: '2030-01-31' });
  const rows = [
    [ended.regulator_id, '28-02-2027', 'Ongoing'],
    [built.regulator_id, '28-02-2027', 'Completed'],
    [dated.regulator_id, 'NA', ''],
    [reraNumber(1), '28-02-2027', ''],
    [reraNumber(2), 'Dec 2029', ''],
  ];
  expect(await sendRegister(rows, { dry_run: 'true' })).toMatchObject({
    redated: 2,
    losing: [{ name: 'Ended', reason: ENDED }],
  });
  expect(await show(ended)).toMatchObject({ verified: true, rera_valid_until: null });
  await sendRegister(rows);
  expect(await Promise.all([ended, built, dated].map(show))).toMatchObject([
    { verified: false, rera_valid_until: YESTERDAY },
    { verified: true, completed: true },
    { verified: true, rera_valid_until: '2030-01-31' },
  ]);

  const add = (serial) => service.admin.api('POST /ops/projects', { body: projectBody(serial) });
  expect((await refusal(verify(await add(1)))).message).toBe(ENDED);
  expect((await verify(await add(2))).rera_valid_until).toBe('2029-12-31');
  expect((await refusal(sendRegister([[reraNumber(1), '31-02-2027', '']]))).message).toMatch(
    /^Row 2, RERA valid until: .*real date/,
  );
});

test('many projects are verified at once, and those that cannot be are named', async () => {
  await start();
  const projects = await Promise.all(
    [{ name: 'A' }, { name: 'B' }, { name: 'C', rera_valid_until: YESTERDAY }].map((columns) =>
      addProject(service, { ...columns, verified: false }),
    ),
  );
  const send = (checked_with_regulator) =>
    service.admin.api('POST /ops/projects/verify', {
      body: { project_ids: projects.map(({ id }) => id), checked_with_regulator },
    });
  expect((await refusal(send(false))).status).toBe(400);
  expect(await send(true)).toMatchObject({ verified: 2, refused: [{ name: 'C', reason: ENDED }] });
  expect(await listed('verified')).toEqual(['A', 'B']);
  expect((await send(true)).verified).toBe(0);
});
