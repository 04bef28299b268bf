import { addPaidInvoice, addSignedBooking, fillInSettings } from '../backend/src/testing/bookings';
import { addLockedLead } from '../backend/src/testing/fixtures';
import { buyerOf } from '../backend/src/testing/leads';
import { PHONE } from './browser';
import { button, expect, expectAccessible, test } from './fixtures';
import { addCatalogue, card, checkbox, detailOf, group, SMALL_PHONE } from './projects';

const field = (page, name) => page.getByRole('dialog').getByLabel(name, { exact: true });
const buyerSwitch = (page) => page.getByRole('switch', { name: 'Show to buyer' });

test("a cost sheet follows what is typed and the city's rates, and reaches the buyer once", async ({
  service,
  open,
  openApp,
  openConsole,
}) => {
  const { agent, alder, birch } = await addCatalogue(service);
  const lead = await addLockedLead(service, agent, { project: birch });
  const page = await openApp(agent, { path: detailOf(alder), viewport: SMALL_PHONE });
  await button(page, 'Cost sheet for 3 BHK').click();
  await expect(group(page, 'Costs')).toContainText(/Price₹1,20,00,000.*All-in total₹1,35,12,000/);
  await expectAccessible(page, 'cost-sheet');
  await field(page, 'Price').fill('13');
  await expect(page.getByText('This is far from the listed ₹1.2 Cr – ₹1.4 Cr')).toBeVisible();
  await expect(group(page, 'Costs')).not.toContainText('₹');
  await expect(page.getByRole('dialog').getByRole('button', { name: 'Send to a buyer' })).toBeDisabled();
  await field(page, 'Price').fill('1.3');
  await field(page, 'Other charges, in rupees').fill('400000');
  await field(page, 'Years').fill('45');
  await expect(page.getByText('Years: Use whole years, from 1 to 30')).toBeVisible();
  await field(page, 'Years').fill('15');
  await field(page, 'Interest %').fill('9');
  await expect(group(page, 'Loan')).toContainText('Loan at 9% for 15 years₹1,04,00,000Monthly EMI₹1,05,484');
  await page.getByText('An estimate, not a quote. Rates as of 31 Aug 2025').scrollIntoViewIfNeeded();
  await expectAccessible(page, 'cost-sheet-loan');

  const desk = await openConsole('/cost-rates');
  await button(desk, 'Edit').click();
  await field(desk, 'Registration fee').fill('1');
  await field(desk, 'Rates as of').fill('2027-01-05');
  await expectAccessible(desk, 'cost-rates');
  await button(desk, 'Save').click();
  await expect(group(page, 'Costs')).toContainText(/Registration, 1%₹1,30,000.*All-in total₹1,49,08,000/);

  await page.getByRole('dialog').getByRole('button', { name: 'Send to a buyer' }).click();
  await page.getByRole('radio', { name: /Birch Bay/ }).click();
  await expectAccessible(page, 'project-send');
  const send = page.getByRole('dialog').getByRole('button', { name: /^Send to / });
  const loseReply = async (route) => (await route.fetch()) && route.abort();
  await page.route('**/project-cards', loseReply, { times: 1 });
  await send.click();
  await expect(page.getByText("Can't reach the server")).toBeVisible();
  await send.click();
  await button(page, 'Open chat').click();

  const buyer = await open(null, { ...PHONE, path: (await buyerOf(service, lead)).path });
  await desk.goto(`/ops/leads/${lead.id}`);
  for (const [name, viewer] of Object.entries({ page, buyer, desk })) {
    await expect(group(viewer, 'Alder Heights')).toContainText(
      'Prices₹80 L – ₹1.4 Cr3 BHK, all-inabout ₹1.49 Cr',
    );
    await expectAccessible(viewer, `project-card-${name}`);
    await button(viewer, 'Prices and cost sheet').click();
    const details = viewer.getByRole('dialog');
    await expect(details).toContainText(
      /2 BHK, 900 sq ft₹80 L – ₹90 L[^]*₹1,49,08,000.*₹1,05,484.*5 Jan 2027/,
    );
    await expect(details).not.toContainText(/earn|commission/i);
    await expectAccessible(viewer, `project-card-open-${name}`);
    await button(viewer, 'Close').last().click();
  }
  await expect(buyer.getByRole('link', { name: 'Brochure' })).toHaveAttribute('href', alder.brochure);
  await expect(buyer.getByRole('link', { name: 'Map' })).toHaveAttribute('href', /query=12.9698,77.75$/);
  await expect(buyer.getByRole('img', { name: 'Photo 1 of 2' })).toHaveAttribute('src', /-small\.webp$/);
  await service.admin.api('POST /ops/projects/{id}/unverify', {
    params: { id: alder.id },
    body: { reason: 'Lapsed' },
  });
  for (const viewer of [page, buyer])
    await expect(viewer.getByText('This project is no longer verified')).toBeVisible();
});

test('with no open lead, sending offers to share the text', async ({ service, openApp }) => {
  const { agent, dune } = await addCatalogue(service);
  const page = await openApp(agent, { path: detailOf(dune) });
  await button(page, 'Send to a buyer').click();
  await button(page, 'Share as text').click();
  await expect(page.getByRole('dialog')).toContainText(/Stamp duty, 5%: ₹2,00,000[^]*GST: None on a plot/);
});

/** The words, and each earning and commission that this test's data gives rise to. */
const PRIVATE =
  /you earn|highest earning|[,·] earn|× 2%|× 70%|1,19,000|1\.19\sL|1,82,000|1\.82\sL|2,94,000|2\.94\sL|58,800|70,000|68,600|1,400(?! sq)|1,40,000|1\.4\sL/i;

/** What is on screen or spoken, hidden screens included. */
const everyWord = (page) =>
  page.evaluate(() =>
    [
      document.querySelector('#root').textContent,
      ...[...document.querySelectorAll('[aria-label]')].map((one) => one.ariaLabel),
    ].join('\n'),
  );

function goWithoutLoading(path) {
  history.pushState(null, '', path);
  dispatchEvent(new PopStateEvent('popstate'));
}

test('Show to buyer leaves no earning on any screen, also after a restart', async ({ service, openApp }) => {
  const { agent, alder } = await addCatalogue(service);
  await fillInSettings(service);
  const lead = await addLockedLead(service, agent, { project: alder });
  const invoice = await addPaidInvoice(
    service,
    agent,
    await addSignedBooking(service, agent, { project: alder }),
  );
  const signed = await addSignedBooking(service, agent, { project: alder });
  const page = await openApp(agent, { path: '/projects', viewport: SMALL_PHONE });
  async function expectNothingPrivate(sign) {
    await expect(page.getByText(sign).filter({ visible: true }).first()).toBeVisible();
    await expect(page.getByRole('progressbar', { name: 'Loading' })).toHaveCount(0);
    expect(await everyWord(page)).not.toMatch(PRIVATE);
  }

  await page.getByRole('button', { name: /^Sort/ }).click();
  await page.getByRole('radio', { name: 'Highest earning' }).click();
  await checkbox(page, 'Compare Birch Bay').click();
  expect(await everyWord(page)).toMatch(PRIVATE);
  await buyerSwitch(page).click();
  await expectNothingPrivate('Per sq ft, from');
  await expectAccessible(page, 'buyer-mode');
  await page.getByRole('button', { name: /^Sort/ }).click();
  await expectNothingPrivate('Lowest price');
  await page.keyboard.press('Escape');
  await button(page, 'Map').click();
  await expectNothingPrivate('₹2 Cr');
  await button(page, 'List').click();
  await card(page, 'Alder').click();
  await expectNothingPrivate('Rated 10 Dec 2026');
  await checkbox(page, 'Compare').click();
  await expectAccessible(page, 'buyer-mode-project');
  await button(page, 'Share').click();
  await expectNothingPrivate('RERA number:');
  expect(await everyWord(page)).not.toMatch(/commission|earning/i);
  await page.keyboard.press('Escape');
  await button(page, 'Compare 2').first().click();
  await expectNothingPrivate('At a glance');
  expect(await everyWord(page)).not.toMatch(/commission/i);

  const screens = {
    '/': 'Taking leads',
    '/inbox': 'Invoice paid',
    '/your-turns': 'Your turns',
    '/leads': 'Alder Heights',
    [`/leads/lead-detail?id=${lead.id}`]: 'Budget',
    '/bookings': 'Hidden for now',
    [`/bookings/invoice-form?booking_id=${signed.id}`]: 'Hidden for now',
    [`/bookings/invoice-pdf?id=${invoice.id}`]: 'Hidden for now',
    '/more/leaderboard': 'points',
    '/more/agency': 'Hidden for now',
    '/more/profile': 'Profile',
  };
  await page.reload();
  await expectNothingPrivate('At a glance');
  for (const [path, sign] of Object.entries(screens)) {
    await page.evaluate(goWithoutLoading, path);
    await test.step(path, () => expectNothingPrivate(sign));
    await expect(page.locator('iframe')).toHaveCount(0);
  }

  await page.goto('/projects');
  await buyerSwitch(page).click();
  await button(page, 'Cancel').click();
  await expectNothingPrivate('Per sq ft, from');
  await buyerSwitch(page).click();
  await button(page, 'Switch off').click();
  await expect(page.getByText('₹2,94,000')).toBeVisible();
});
