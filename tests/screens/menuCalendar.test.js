import { screen } from '@testing-library/react-native';

import { buildDish, buildMenuDay, HUGO, LUCIA } from '../support/builders';
import { launchApp, tapControl } from '../support/phone';

beforeEach(() =>
  launchApp('parent', {
    url: 'mantel://menus',
    profile: { students: [LUCIA, HUGO] },
    routes: { 'GET /menus': { items: [buildMenuDay([buildDish('Yoghurt', ['milk'])])] } },
  }),
);

it('marks a day with an allergen of the selected child', () => {
  expect(screen.getByLabelText('Monday 8 February, Today, Allergen for Lucía')).toBeOnTheScreen();
});

it('recomputes the marks for another child', async () => {
  await tapControl('radio', 'Hugo');

  expect(screen.getByLabelText('Monday 8 February, Today, Menu published')).toBeOnTheScreen();
});

it('marks closures', () => {
  expect(screen.getByLabelText('Thursday 11 February, Closed')).toBeOnTheScreen();
});
