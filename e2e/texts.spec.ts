import { addAgent, addLockedLead } from '../backend/src/testing/fixtures';
import { eventually } from '../backend/src/testing/harness';
import { buyerOf, textsTo } from '../backend/src/testing/leads';
import { PHONE } from './browser';
import { expect, expectAccessible, test } from './fixtures';

test.use({ assembly: { env: { SMS_ENTITY_ID: '1', SMS_TEMPLATE_IDS: 'code=2,visit=3,message=4' } } });

test("a buyer's token is in no referrer or log, and a link from 0.1.0 opens too", async ({
  service,
  open,
}) => {
  const { path } = await buyerOf(service, await addLockedLead(service, await addAgent(service)));
  const token = path.split('=')[1];
  const requests = [];
  const page = await open(null, {
    ...PHONE,
    path,
    before: (blank) => blank.on('request', (one) => requests.push(one)),
  });
  const visit = page.getByText('Your visit to Sample Heights');
  await expect(visit).toBeVisible();
  const referrers = await Promise.all(requests.map((request) => request.headerValue('referer')));
  expect(referrers.filter(Boolean)).toEqual([]);
  await expect(page).toHaveURL(`/chat#${token}`);
  await page.reload();
  await expect(visit).toBeVisible();
  expect(service.logLines.join()).not.toContain(token);

  const old = await open(null, { ...PHONE, path: `/chat#${token}` });
  await expect(old.getByText('Your visit to Sample Heights')).toBeVisible();
});

test('staff see which texts failed, and which kinds lack an id', async ({ service, openConsole }) => {
  const agent = await addAgent(service);
  const lead = await addLockedLead(service, agent);
  const { reportUrl } = await eventually(() => textsTo(service, lead)[0]);
  await fetch(`${reportUrl}&status=2&reply=stat:UNDELIV+err:001`);
  await service.anyone.api('POST /auth/otp', { body: { phone: agent.phone } });
  await fetch(`${service.sms.at(-1).reportUrl}&status=16&reply=NACK/validity+expired`);

  const page = await openConsole('/texts');
  await expect(page.getByRole('alert')).toContainText('“offer” in SMS_TEMPLATE_IDS');
  await expect(page.getByRole('alert')).not.toContainText('“code”');
  await expect(page.getByRole('row')).toContainText(['When', 'validity expired', 'stat:UNDELIV err:001']);
  await expectAccessible(page, 'failed-texts');
  await page.getByRole('link', { name: lead.buyer.first_name }).click();
  await expect(page).toHaveURL(`/ops/leads/${lead.id}`);
});
