import { addDays, istDay } from '@rel/domain/rules/ist';
import { addAgent } from '../backend/src/testing/fixtures';
import { reraNumber } from '../backend/src/testing/projects';
import { button, expect, test } from './fixtures';
import { sheetOf } from './offerSheet';
import { placeInLine, submitDialog, takingLeads } from './queueing';

test('a visit booked in the console is declined by the first agent and locked by the second', async ({
  service,
  openConsole,
  openApp,
}) => {
  const desk = await openConsole('/projects');
  await button(desk, 'New project').click();
  await submitDialog(desk, 'Create', {
    Project: 'Sample Gardens',
    'RERA number': reraNumber(1),
    Developer: 'Sample Builders',
    Locality: 'Whitefield',
    Latitude: '12.97',
    Longitude: '77.75',
    Possession: 'Dec 2028',
    'Commission %': '2',
    Score: '84',
    Type: '2 BHK',
    'Carpet sq ft': '900',
    'Min price': '85 L',
    'Max price': '95 L',
  });
  await button(desk, 'Verify').click();
  await submitDialog(desk, 'I checked it with the regulator');

  const asha = await openApp(await addAgent(service, { name: 'Sample Asha' }));
  const bala = await openApp(await addAgent(service, { name: 'Sample Bala' }));
  await takingLeads(asha).click();
  await expect(placeInLine(asha, '1st of 1')).toBeVisible();
  await takingLeads(bala).click();
  await expect(placeInLine(bala, '2nd of 2')).toBeVisible();
  await bala.getByRole('tab', { name: 'Projects' }).click();
  await expect(bala.getByText('Sample Gardens')).toBeVisible();

  await desk.getByRole('link', { name: 'Buyers' }).click();
  await button(desk, 'Add buyer').click();
  await desk.getByLabel('Configuration').selectOption('2 BHK');
  await submitDialog(desk, 'Add buyer', {
    'First name': 'Sample',
    'Mobile number': '81234 56789',
    Budget: '95 L',
  });
  await button(desk, 'Qualify').click();
  await button(desk, 'Book visit').click();
  await submitDialog(desk, 'Book visit', { Day: addDays(istDay(await service.clock.now()), 1) });

  await desk.getByRole('link', { name: 'Live board' }).click();
  const offers = desk.getByRole('table', { name: 'Offers counting down' });
  await expect(sheetOf(asha)).toContainText('₹1,26,000');
  await expect(offers).toContainText(/Sample Asha.*Shown on the phone/);
  await expect(sheetOf(bala)).toBeHidden();
  await button(sheetOf(asha), 'Decline').click();
  await expect(placeInLine(asha, '2nd of 2')).toBeVisible();

  await expect(offers).toContainText('Sample Bala');
  await offers.getByRole('link').click();
  await button(sheetOf(bala), 'Accept').click();
  await expect(button(bala, 'Mark visit done')).toBeVisible();
  await expect(desk.getByRole('table', { name: 'Offers and skips' })).toContainText(
    /Sample AshaDeclined.*Sample BalaAccepted/,
  );
  await expect(placeInLine(asha, '1st of 2')).toBeVisible();
  await asha.getByRole('tab', { name: 'Leads' }).click();
  await expect(asha.getByText('No leads yet')).toBeVisible();
});
