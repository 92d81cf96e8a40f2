import { screen } from '@testing-library/react-native';

import { buildDish, buildMenuDay, buildNotice, HUGO, LUCIA, TODAY } from '../support/builders';
import { launchApp } from '../support/phone';

const routes = {
  'GET /menus': {
    items: [
      buildMenuDay([buildDish('Yoghurt', ['milk'])]),
      buildMenuDay([buildDish('Pear')], { date: '2027-02-09' }),
    ],
  },
};

it('warns on the chip of an unselected child with an allergen today', async () => {
  await launchApp('parent', { routes, profile: { students: [HUGO, LUCIA] } });

  expect(screen.getByRole('radio', { name: 'Lucía, allergen in today’s menu' })).not.toBeChecked();
});

it('shows only the latest three notices', async () => {
  const items = ['A', 'B', 'C', 'D'].map((letter) => buildNotice(`Notice ${letter}`));

  await launchApp('parent', { routes: { 'GET /notices': { items, nextCursor: null } } });

  expect(screen.getAllByText(/^Notice [A-D]$/)).toHaveLength(3);
});

it('refreshes the attendance status on foreground', async () => {
  const { server, returnToForeground } = await launchApp('parent');
  server.storedRecords = [
    { studentId: LUCIA.id, date: TODAY, state: 'present', updatedAt: '2027-02-08T11:40:00Z' },
  ];

  await returnToForeground();

  expect(screen.getByText('Lucía ate at the dining room')).toBeOnTheScreen();
  expect(screen.getByText('2A · recorded at 12:40')).toBeOnTheScreen();
});

it('moves to the new day of the school on foreground', async () => {
  const { returnToForeground } = await launchApp('parent', { routes });
  jest.setSystemTime(new Date('2027-02-08T23:30:00Z'));

  await returnToForeground();

  expect(screen.getByText('Pear')).toBeOnTheScreen();
});

it('renders the cached Home while no request has been answered', async () => {
  const { server, restartApp } = await launchApp('parent', { routes });
  Object.keys(server.routes).forEach((route) => {
    server.routes[route] = () => new Promise(() => {});
  });

  await restartApp();

  expect(screen.getByText('Yoghurt')).toBeOnTheScreen();
});
