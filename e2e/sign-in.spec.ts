import { DAY } from '@rel/domain/rules/ist';
import { addAgent } from '../backend/src/testing/fixtures';
import { ADMIN_PHONE } from '../backend/src/testing/harness';
import { DESK } from './browser';
import { button, expect, expectAccessible, test } from './fixtures';

const homeTab = (page) => page.getByRole('tab', { name: 'Home' });

async function askForCode(page, phone) {
  await page.getByLabel('Mobile number').fill(phone);
  await button(page, 'Send code').click();
  await expect(page.getByLabel('Code', { exact: true })).toBeVisible();
}

async function enterCode(page, code) {
  await page.getByLabel('Code', { exact: true }).fill(code);
  await button(page, 'Sign in').click();
}

test('a newcomer gets a wrong code inline, resends, onboards and stays signed in', async ({
  service,
  openApp,
}) => {
  const page = await openApp(null);
  await expect(page.getByLabel('Mobile number')).toBeVisible();
  await expectAccessible(page, 'sign-in');
  await askForCode(page, '081234 56789');
  await enterCode(page, service.lastCode('+918123456789') === '000000' ? '111111' : '000000');
  await expect(page.getByText('Wrong code')).toBeVisible();
  await button(page, 'Resend code').click();
  await expect(page.getByText('A new code is on its way')).toBeVisible();
  await enterCode(page, service.lastCode('+918123456789'));

  await page.getByLabel('Full name').fill('ಮಾದರಿ Sample');
  await page.getByLabel('PAN').fill('abcpe1234');
  await page.getByLabel('IFSC').fill('hdfc 0001234');
  await page.getByLabel('Account number').fill('0012 3456 7890');
  await page.getByRole('checkbox', { name: 'Hebbal' }).click();
  await button(page, 'Save and continue').click();
  await expect(page.getByText('A PAN has 5 letters')).toBeVisible();
  await expectAccessible(page, 'onboarding');
  await page.getByLabel('PAN').fill('abcpe1234f');
  await button(page, 'Save and continue').click();
  await expect(homeTab(page)).toBeVisible();
  expect(await service.db.selectFrom('agents').select(['name', 'areas']).execute()).toEqual([
    { name: 'ಮಾದರಿ Sample', areas: ['Hebbal'] },
  ]);

  await page.reload();
  await page.getByRole('tab', { name: 'More' }).click();
  await expect(page.getByRole('button', { name: /Profile/ })).toBeVisible();
  await expectAccessible(page, 'more');
});

test('a slow call shows a spinner, then Retry after 10 s', async ({ openApp }) => {
  const page = await openApp(null, { before: (blank) => blank.clock.install() });
  await page.route('**/auth/otp', () => undefined, { times: 1 });
  await page.getByLabel('Mobile number').fill('8123456789');
  await button(page, 'Send code').click();
  await expect(button(page, 'Send code').getByRole('progressbar')).toBeVisible();
  await page.clock.fastForward(10_000);
  await button(page, 'Retry').click();
  await expect(page.getByLabel('Code', { exact: true })).toBeVisible();
});

test('only a refused refresh returns to Sign-in', async ({ service, openApp }) => {
  const page = await openApp(await addAgent(service));
  await expect(homeTab(page)).toBeVisible();
  await page.route('**/auth/refresh', (route) => route.abort());
  await service.clock.advance(DAY);
  await Promise.all([
    page.waitForEvent('requestfailed', (request) => request.url().endsWith('/auth/refresh')),
    page.reload(),
  ]);
  await expect(homeTab(page)).toBeVisible();

  await service.db.deleteFrom('sessions').execute();
  await page.unrouteAll();
  await page.reload();
  await expect(page.getByLabel('Mobile number')).toBeVisible();
  expect(
    await page.evaluate(() => Object.keys(localStorage).filter((key) => /sign-in|queries/.test(key))),
  ).toEqual([]);
});

test('the offline pill comes and goes with the network', async ({ service, openApp }) => {
  const page = await openApp(await addAgent(service), { path: '/more' });
  const pill = page.getByRole('status').filter({ hasText: "You're offline" });
  await expect(page.getByRole('heading', { name: 'More' })).toBeVisible();
  await page.context().setOffline(true);
  await expect(pill).toBeVisible();
  await expectAccessible(page, 'offline');
  await page.context().setOffline(false);
  await expect(pill).toBeHidden();
});

test('the console lets staff in and out, and keeps agents out', async ({ service, open }) => {
  const agent = await addAgent(service);
  const page = await open(null, { ...DESK, path: '/ops' });
  await askForCode(page, agent.phone);
  await enterCode(page, service.lastCode(agent.phone));
  await expect(page.getByText('not on the staff list')).toBeVisible();
  await expectAccessible(page, 'console-sign-in');
  await button(page, 'Get a new code').click();
  await askForCode(page, ADMIN_PHONE);
  await enterCode(page, service.lastCode(ADMIN_PHONE));
  await button(page, 'Sign out').click();
  await expect(page.getByLabel('Mobile number')).toBeVisible();
});
