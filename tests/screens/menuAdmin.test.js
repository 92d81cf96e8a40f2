import { screen } from '@testing-library/react-native';

import { buildDish, buildMenuDay, TODAY } from '../support/builders';
import { failWith } from '../support/fakeServer';
import { fillFields, launchApp, tapButton, tapControl } from '../support/phone';

const SAVE_ROUTE = `PUT /menus/${TODAY}`;
const PREVIEW_ROUTE = `POST /menus/${TODAY}/alert-preview`;
const FLAN = buildDish('Flan de huevo', ['egg', 'milk'], { kcal: 140.5 });

function openEditor(routes) {
  return launchApp('admin', {
    url: `mantel://menus/${TODAY}/edit`,
    routes: {
      'GET /menus/dishes': { items: [FLAN] },
      [PREVIEW_ROUTE]: { items: [] },
      [SAVE_ROUTE]: {},
      ...routes,
    },
  });
}

it('fills nutrition and allergens with one tap on a suggestion', async () => {
  const { server } = await openEditor();
  await fillFields({ Dessert: 'fla' });

  await tapButton(/^Flan de huevo/);
  await tapButton('Save');

  expect(server.listBodies(SAVE_ROUTE)[0].courses[2]).toEqual({ kind: 'dessert', dishes: [FLAN] });
});

it('removes one dish of a course and keeps the other', async () => {
  const { server } = await openEditor({
    'GET /menus': { items: [buildMenuDay([buildDish('Pear'), FLAN])] },
  });

  await tapButton('Dessert: Remove dish');
  await tapButton('Save');

  expect(server.listBodies(SAVE_ROUTE)[0].courses[2].dishes).toEqual([FLAN]);
});

it('says who will be notified before it saves', async () => {
  const { server } = await openEditor({
    [PREVIEW_ROUTE]: { items: [{ studentName: 'Lucía Castro', allergens: ['milk'] }] },
  });

  await tapButton('Save');

  expect(screen.getByText(/Lucía Castro \(milk\)/)).toBeOnTheScreen();
  expect(server.listBodies(SAVE_ROUTE)).toEqual([]);
});

describe('after a save from an outdated copy', () => {
  let server;

  beforeEach(async () => {
    const storedDay = buildMenuDay([FLAN], { revision: 'their-revision' });
    ({ server } = await openEditor({
      [SAVE_ROUTE]: failWith(409, 'menu_outdated', { storedDay }),
    }));
    await fillFields({ Dessert: 'Pear' });
    await tapButton('Save');
  });

  it('shows the other version', () => {
    expect(screen.getByText('Flan de huevo')).toBeOnTheScreen();
  });

  it('keeps the input', async () => {
    await tapButton('Close');

    expect(screen.getByLabelText('Dessert')).toHaveDisplayValue('Pear');
  });

  it.each([
    ['Close', null],
    ['Continue with my version', 'their-revision'],
  ])('after "%s", saves against the revision %s', async (buttonName, expectedRevision) => {
    await tapButton(buttonName);

    await tapButton('Save');

    expect(server.listBodies(SAVE_ROUTE)[1]).toMatchObject({ expectedRevision });
  });
});

it('lists the school days without a menu before publishing', async () => {
  const items = [buildMenuDay([FLAN], { status: 'draft' })];
  await launchApp('admin', { url: 'mantel://menus', routes: { 'GET /menus': { items } } });

  await tapButton('Publish month');

  expect(screen.getByText(/Mon 1, Tue 2, Wed 3, Thu 4, Fri 5, Tue 9, Wed 10/)).toBeOnTheScreen();
});

it('reports the drafts that a week copy kept', async () => {
  const copyWeek = ({ body }) =>
    body.replaceDrafts === false
      ? { copiedDates: [], skippedDays: [{ date: TODAY, reason: 'draft_kept' }] }
      : failWith(409, 'drafts_exist', { dates: [TODAY] })();
  await launchApp('admin', {
    url: `mantel://menus/${TODAY}/copy-week`,
    routes: { 'POST /menus/copy-week': copyWeek },
  });
  await tapButton(/^Week to copy/);
  await tapControl('radio', /^1 Feb/);
  await tapButton(/^Copy it to/);
  await tapControl('radio', /^8 Feb/);

  await tapButton('Copy');
  await tapButton('Keep the drafts');

  expect(screen.getByText('Monday 8 February: its draft was kept')).toBeOnTheScreen();
});

it('keeps input typed offline when the connection returns', async () => {
  const { server, setOnline } = await launchApp('admin', { url: 'mantel://menus' });
  await setOnline(false);
  await tapButton(/, Today, /);
  await fillFields({ Dessert: 'Pear' });
  server.routes['GET /menus'] = () => new Promise(() => {});

  await setOnline(true);

  expect(screen.getByLabelText('Dessert')).toHaveDisplayValue('Pear');
});
