import { DAY, HOUR, later, MINUTE } from '@rel/domain/rules/ist';
import { addAgent, addBuyer, addLockedLead, addProject, freshPhone } from '../testing/fixtures';
import { refusal, startTestService } from '../testing/harness';

let service, callers;
beforeAll(async () => {
  service = await startTestService({ jobs: [] });
  await service.clock.freeze();
  await addProject(service);
  callers = [];
  for (let number = 1; number <= 10; number++) {
    const body = { name: `Sample Caller ${number}`, phone: freshPhone(), admin: true };
    callers.push(await service.signedIn((await service.admin.api('POST /ops/staff', { body })).phone));
  }
});
afterEach(async () => {
  await service.db.updateTable('buyers').set({ set_aside_reason: 'From an earlier test' }).execute();
});
afterAll(() => service.stop());

const addNew = (columns = {}) => addBuyer(service, { qualified_at: null, ...columns });
const next = async (caller = callers[0]) => (await caller.api('POST /ops/buyers/next')).buyer;
const record = ({ id }, body, caller = callers[0]) =>
  caller.api('POST /ops/buyers/{id}/calls', { params: { id }, body });
const onBuyer = (route, { id }) => service.admin.api(route, { params: { id } });

test('ten callers at once get the eight due buyers, one each, and each look is logged', async () => {
  const buyers = await Promise.all(Array.from({ length: 8 }, () => addNew()));
  const given = await Promise.all(callers.map(next));
  expect(given.flatMap((buyer) => buyer?.phone ?? []).sort()).toEqual(
    buyers.map(({ phone }) => phone).sort(),
  );
  const { items } = await service.admin.api('GET /ops/log');
  expect(items.filter(({ description }) => description.startsWith('Saw the phone number of'))).toHaveLength(
    8,
  );
});

test('a caller keeps the best buyer until they record a call or half an hour passes', async () => {
  const [poor, ready] = [await addNew({ budget_max: 1_000_000 }), await addNew({ timing: '1_month' })];
  expect(await next()).toMatchObject({ id: ready.id, caller: { name: 'Sample Caller 1' } });
  expect((await next()).id).toBe(ready.id);
  expect((await next(callers[1])).id).toBe(poor.id);
  expect(await next(callers[2])).toBeNull();
  expect(await refusal(record(ready, { outcome: 'no_answer' }, callers[2]))).toMatchObject({
    code: 'BUYER_HELD',
    message: 'Sample Caller 1 is calling this buyer',
  });
  await service.clock.advance(30 * MINUTE);
  expect((await next(callers[2])).id).toBe(ready.id);
  expect((await record(ready, { outcome: 'not_interested' }, callers[2])).set_aside_reason).toBe(
    'Not interested',
  );
  expect((await next(callers[2])).id).toBe(poor.id);
});

test('no answer comes back three times, later each time, and is then set aside', async () => {
  const buyer = await addNew();
  for (const wait of [2 * HOUR, DAY, 2 * DAY]) {
    await record(await next(), { outcome: 'no_answer' });
    await service.clock.advance(wait - 1);
    expect(await next()).toBeNull();
    await service.clock.advance(1);
  }
  expect(await record(await next(), { outcome: 'no_answer' })).toMatchObject({
    id: buyer.id,
    state: 'set_aside',
    set_aside_reason: 'No answer to 4 calls',
  });
});

test('a call back waits for its time, and then comes before a readier buyer', async () => {
  const [buyer, now] = [await addNew({ budget_max: null }), await service.clock.now()];
  for (const call_back_at of [undefined, now])
    expect((await refusal(record(buyer, { outcome: 'call_back', call_back_at }))).details[0].field).toBe(
      'call_back_at',
    );
  await record(buyer, { outcome: 'call_back', call_back_at: later(now, HOUR), note: 'Driving' });
  expect(await next()).toBeNull();
  await addNew({ timing: '1_month' });
  await service.clock.advance(HOUR);
  expect(await next()).toMatchObject({
    id: buyer.id,
    calls: [{ outcome: 'call_back', note: 'Driving', staff_name: 'Sample Caller 1' }],
  });
});

test('do not call outlasts a new enquiry, until staff allow calls again', async () => {
  const buyer = await addNew();
  await next();
  await record(buyer, { outcome: 'do_not_call' }, callers[1]);
  await service.anyone.api('POST /enquiries', { body: { phone: buyer.phone, consent: true } });
  expect(await next()).toBeNull();
  expect((await refusal(onBuyer('POST /ops/buyers/{id}/qualify', buyer))).code).toBe('DO_NOT_CALL');
  await onBuyer('POST /ops/buyers/{id}/allow-calls', buyer);
  expect(await next()).toMatchObject({ id: buyer.id, enquiries: [{ source: 'website' }] });
});

test('qualifying needs the needs, and the agent gets its note with numbers hidden', async () => {
  const call = { outcome: 'qualified', note: 'Wife decides. Ring 98450 54321' };
  expect(await refusal(record(await addNew({ config_wanted: null }), call))).toMatchObject({
    code: 'NEEDS_MISSING',
    details: [{ field: 'config_wanted' }],
  });
  const [buyer, agent] = [await addNew({ areas: ['Kadugodi'], timing: 'later' }), await addAgent(service)];
  await record(buyer, { outcome: 'no_answer', note: 'For staff only' });
  expect((await record(buyer, call)).state).toBe('qualified');
  const { id } = await addLockedLead(service, agent, { buyer });
  expect((await agent.api('GET /leads/{id}', { params: { id } })).handover).toEqual({
    areas: ['Kadugodi'],
    timing: 'later',
    note: 'Wife decides. Ring [number hidden]',
  });
});
