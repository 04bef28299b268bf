import { formatIstDate, DAY, MINUTE } from '@rel/domain/rules/ist';
import { addAgent, addLockedLead, slotIn } from '../testing/fixtures';
import { eventually, startTestService } from '../testing/harness';
import { on, textsTo } from '../testing/leads';

let service, agent;
beforeAll(async () => {
  service = await startTestService();
  agent = await addAgent(service);
});
afterAll(() => service.stop());

test('after an outage of SMS, a buyer hears only the last word on a visit', async () => {
  const { send } = service.ctx.sms;
  let refused = 0;
  service.ctx.sms.send = () => Promise.reject(new Error(`Refusal ${++refused}`));
  const [moved, lost] = [await addLockedLead(service, agent), await addLockedLead(service, agent)];
  await eventually(() => refused >= 2);
  const slot = await slotIn(service, 3 * DAY);
  await on(agent, moved)('PUT /slot', slot);
  await on(agent, lost)('POST /stage', { stage: 'lost', reason: 'Bought elsewhere' });

  service.ctx.sms.send = send;
  await eventually(async () => {
    await service.clock.advance(MINUTE);
    return !(await service.db.selectFrom('deliveries').select('id').executeTakeFirst());
  });
  expect(textsTo(service, moved)).toMatchObject([
    { text: expect.stringContaining(formatIstDate(slot.visit_slot_start).slice(0, -5)) },
  ]);
  expect(textsTo(service, lost)).toMatchObject([{ kind: 'cancelled' }]);
});

test('a day that has passed is left out of the text', async () => {
  const lead = await addLockedLead(service, agent, await slotIn(service, -2 * DAY));
  expect((await eventually(() => textsTo(service, lead)[0])).text).toMatch(
    /^Your visit to Sample Heights has the code \d{4}\. Chat/,
  );
});
