import { MINUTE } from '@rel/domain/rules/ist';
import { demoRouter } from '../backend/src/demo/routes';
import { addAgent, addProject } from '../backend/src/testing/fixtures';
import { button, expect, expectAccessible, test } from './fixtures';
import { sheetOf } from './offerSheet';
import { takingLeads } from './queueing';

const LISBON = { latitude: 38.72, longitude: -9.14 };

test.use({ assembly: { demo: async (ctx) => demoRouter(ctx, () => undefined) } });

test('one tap brings a demo visit with no permission, and the real position never replaces the locality', async ({
  service,
  openApp,
}) => {
  await addProject(service);
  const agent = await addAgent(service);
  const before = (blank) => blank.clock.install();
  const page = await openApp(agent, { permissions: undefined, geolocation: LISBON, before });
  await expect(button(page, 'Send me a visit')).toBeInViewport();
  await expectAccessible(page, 'home-demo');
  await button(page, 'Send me a visit').click();
  await button(sheetOf(page), 'Decline').click();
  await expect(takingLeads(page)).toBeChecked();

  await button(page, 'Whitefield').click();
  await expectAccessible(page, 'demo-localities');
  await Promise.all([
    page.waitForResponse('**/me/location'),
    page.getByRole('radio', { name: 'Hebbal' }).click(),
  ]);
  await page.context().grantPermissions(['geolocation']);
  await page.reload();
  await expect(button(page, 'Hebbal')).toBeVisible();
  const [update] = await Promise.all([page.waitForRequest('**/me/location'), page.clock.fastForward(MINUTE)]);
  const { localities } = (await agent.api('GET /config')).cities[0];
  const { lat, lng } = update.postDataJSON();
  expect(localities).toContainEqual({ name: 'Hebbal', lat, lng });

  await button(page, 'Hebbal').click();
  await button(page, 'Use my real location').click();
  await expect(takingLeads(page)).not.toBeChecked();
  await page.context().grantPermissions(['notifications']);
  await takingLeads(page).click();
  await expect(page.getByText('No verified project is within 60 minutes')).toBeVisible();
});
