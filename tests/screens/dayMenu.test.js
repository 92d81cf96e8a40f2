import { screen } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { buildDish, buildMenuDay } from '../support/builders';
import { launchApp, tapButton } from '../support/phone';

function openDayMenu(date, menuDays = []) {
  const routes = { 'GET /menus': { items: menuDays } };
  return launchApp('parent', { routes, url: `mantel://menus/${date}` });
}

it('flags only the dish with the allergen of the child', async () => {
  await openDayMenu('2027-02-08', [
    buildMenuDay([buildDish('Yoghurt', ['milk']), buildDish('Bread', ['gluten'])]),
  ]);

  expect(screen.getByText(/^Contains/)).toHaveTextContent('Contains milk, on Lucía’s allergy list');
});

it('says that a dish has no declared allergens', async () => {
  await openDayMenu('2027-02-08', [buildMenuDay([buildDish('Pear')])]);

  expect(screen.getByText('No allergens declared')).toBeOnTheScreen();
});

it('shows an unknown total as a dash', async () => {
  await openDayMenu('2027-02-08', [buildMenuDay([buildDish('Pear')])]);

  expect(screen.getByLabelText('kcal: –')).toBeOnTheScreen();
});

it('names the closure on a closed day', async () => {
  await openDayMenu('2027-02-11');

  expect(screen.getByText('Carnival')).toBeOnTheScreen();
});

it('skips the weekend when moving to the previous school day', async () => {
  await openDayMenu('2027-02-08');

  await tapButton('Previous school day');

  expect(screen.getByRole('heading', { name: 'Friday 5 February' })).toBeOnTheScreen();
});

it('shows a menu of the next month offline after a restart weeks later', async () => {
  const menuDay = buildMenuDay([buildDish('Pear')], { date: '2027-03-02' });
  const { setOnline, restartApp } = await openDayMenu('2027-02-08', [menuDay]);
  await setOnline(false);
  Linking.getInitialURL.mockResolvedValue('mantel://menus/2027-03-02');

  await restartApp('2027-03-02T08:00:00Z');

  expect(screen.getByText('Pear')).toBeOnTheScreen();
});

it('says that an uncached month is not available offline', async () => {
  const { setOnline, restartApp } = await launchApp('parent');
  await setOnline(false);
  Linking.getInitialURL.mockResolvedValue('mantel://menus/2027-04-06');

  await restartApp();

  expect(screen.getByText('Not available offline')).toBeOnTheScreen();
  expect(screen.queryByText('No menu published')).toBeNull();
});
