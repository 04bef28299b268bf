import { addBooking } from '../backend/src/testing/bookings';
import { addAgent, addLockedLead, addVisit } from '../backend/src/testing/fixtures';
import { buyerOf } from '../backend/src/testing/leads';
import { PHONE } from './browser';
import { button, expect, expectAccessible, test } from './fixtures';
import { submitDialog } from './queueing';

const warning = (page) => page.getByRole('status').filter({ hasText: 'will be hidden' });

test('a writer sees what will be hidden before it is sent', async ({ service, open, openConsole }) => {
  const enquiry = await open(null, { ...PHONE, path: '/enquiry' });
  await enquiry.getByLabel('First name').fill('Asha 60000-65000');
  await expect(warning(enquiry)).toBeHidden();
  await enquiry.getByLabel('Mobile number').fill('60000 65000');
  await expect(warning(enquiry)).toContainText('65000');

  const { path } = await buyerOf(service, await addLockedLead(service, await addAgent(service)));
  const chat = await open(null, { ...PHONE, path });
  await chat.getByRole('textbox', { name: 'Message' }).fill('Call me on 98450 12345');
  await expect(warning(chat)).toContainText('“98450 12345” will be hidden');
  await expectAccessible(chat, 'chat-warning');

  const page = await openConsole(`/leads/${(await addVisit(service)).id}`);
  await button(page, 'Close lead').click();
  await page.getByLabel('Reason').fill('Saw 701 702 1203, EMI 60000-65000');
  await expect(warning(page)).toContainText('“701 702 1203” will be hidden');
  await expectAccessible(page, 'reason-warning');
  await page.getByLabel('Reason').fill('Saw 701, 702 and 1203, EMI 60000-65000');
  await expect(warning(page)).toBeHidden();
  await submitDialog(page, 'Close lead');
  await expect(page.getByRole('definition').last()).toHaveText('Saw 701, 702 and 1203, EMI 60000-65000');
});

test("staff delete a suspended agent's account once nothing stands in the way", async ({
  service,
  openConsole,
}) => {
  const { api } = service.admin;
  const agent = await addAgent(service, { name: 'Sample Asha' });
  await addBooking(service, agent);
  const lead = await addLockedLead(service, agent);
  await api('POST /ops/agents/{id}/suspend', { params: { id: agent.id }, body: { reason: 'No-shows' } });
  const page = await openConsole('/agents');
  const dialog = page.getByRole('dialog');
  const confirm = button(dialog, 'Delete account');
  await button(page, 'Delete account').click();
  await confirm.click();
  await expect(dialog.getByRole('listitem')).toHaveText([/Sample Heights is open/]);

  await api('POST /ops/leads/{id}/close', { params: { id: lead.id }, body: { reason: 'Agent left' } });
  await confirm.click();
  await expect(dialog.getByRole('listitem')).toHaveText([/₹70,000/]);
  await expectAccessible(page, 'delete-agent');
  await dialog.getByRole('checkbox').check();
  await confirm.click();
  await expect(page.getByText('Account deleted')).toBeVisible();
  await expect(page.getByText('Sample Asha')).toHaveCount(0);
});
