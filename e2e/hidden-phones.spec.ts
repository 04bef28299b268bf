import { addAgent, addLockedLead } from '../backend/src/testing/fixtures';
import { on } from '../backend/src/testing/leads';
import { button, expect, expectAccessible, test } from './fixtures';

const warning = (page) => page.getByText(/will be hidden as/).filter({ visible: true });

test('an agent sees what will be hidden before sending, and can reword it', async ({ service, openApp }) => {
  const agent = await addAgent(service, { phone: '+919845671230' });
  const lead = await addLockedLead(service, agent);
  const page = await openApp(agent, { path: `/leads/lead-detail?id=${lead.id}` });

  const note = page.getByLabel('Note', { exact: true });
  await note.fill('EMI 60000-65000. Saw 701 702 1203');
  await expect(warning(page)).toContainText('“701 702 1203” will be hidden as a phone number');
  await warning(page).scrollIntoViewIfNeeded();
  await expectAccessible(page, 'hidden-phones-note');
  const reworded = 'EMI 60000-65000. Saw 701, 702, 1203';
  await note.fill(reworded);
  await expect(warning(page)).toBeHidden();
  await button(page, 'Save note').click();
  await expect.poll(async () => (await on(agent, lead)('GET /notes')).items[0]?.text).toBe(reworded);

  await button(page, 'Mark lost').click();
  await page.getByLabel('Reason').fill('Now on 98450 12345');
  await expect(warning(page)).toContainText('“98450 12345”');
  await button(page, 'Cancel').click();

  await button(page, 'Chat').click();
  await page.getByLabel('Message', { exact: true }).fill('Use 98456 then 71230');
  await expect(warning(page)).toContainText('“456 then 71230”');
  await expectAccessible(page, 'hidden-phones-chat');

  await page.goto('/leads/register-client');
  await page.getByLabel("Client's name").fill('Ravi 98450 12345');
  await expect(warning(page)).toContainText('“98450 12345”');
});
