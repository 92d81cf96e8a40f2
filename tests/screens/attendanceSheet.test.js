import { screen } from '@testing-library/react-native';

import StateToggle from '../../src/screens/attendance/StateToggle';
import { buildDish, buildMenuDay, HUGO, NOW, TODAY } from '../support/builders';
import { launchApp, tapButton, tapControl } from '../support/phone';

jest.mock('../../src/screens/attendance/StateToggle', () =>
  jest.fn(jest.requireActual('../../src/screens/attendance/StateToggle').default),
);

async function openSheet(routes) {
  const phone = await launchApp('monitor', { routes });
  await tapButton(/^2A/);
  return phone;
}

function listUploadedStates(server) {
  return server.storedRecords.map(({ studentId, state }) => [studentId, state]);
}

it('starts with every row unmarked', async () => {
  await openSheet();

  expect(screen.getAllByText('Not marked')).toHaveLength(2);
});

it('fills only unmarked rows with Mark all present', async () => {
  const { server } = await openSheet();
  await tapControl('radio', 'Hugo Castro: Absent');

  await tapButton('Mark all present');
  await tapButton('Save');

  expect(listUploadedStates(server)).toEqual([
    ['Hugo Castro', 'absent'],
    ['Lucía Castro', 'present'],
  ]);
});

it('saves only changed rows', async () => {
  const items = [{ studentId: HUGO.id, date: TODAY, state: 'present', updatedAt: NOW }];
  const { server } = await openSheet({ 'GET /attendance': { items } });

  await tapButton('Mark all present');
  await tapButton('Save');

  expect(listUploadedStates(server)).toEqual([['Lucía Castro', 'present']]);
});

it('re-renders one row for a toggle', async () => {
  await openSheet();
  StateToggle.mockClear();

  await tapControl('radio', 'Hugo Castro: Absent');

  expect(StateToggle.mock.calls.map(([props]) => props.studentName)).toEqual(['Hugo Castro']);
});

it('names the dish that conflicts with an allergen', async () => {
  await openSheet({ 'GET /menus': { items: [buildMenuDay([buildDish('Yoghurt', ['milk'])])] } });

  expect(screen.getByText('Milk: Yoghurt')).toBeOnTheScreen();
});

it('asks before a date change discards marks', async () => {
  await openSheet();
  await tapControl('radio', 'Hugo Castro: Absent');

  await tapControl('radio', 'Fri 5');
  await tapButton('Keep editing');

  expect(screen.getByRole('radio', { name: 'Hugo Castro: Absent' })).toBeChecked();
});

it('opens a never-opened sheet after an offline cold start the next morning', async () => {
  const { setOnline, restartApp } = await launchApp('monitor');
  await setOnline(false);
  await restartApp('2027-02-09T08:00:00Z');

  await tapButton(/^2A/);

  expect(screen.getByRole('radio', { name: 'Hugo Castro: Present' })).toBeEnabled();
});

it('tells a monitor without classrooms what to do', async () => {
  await launchApp('monitor', { profile: { classrooms: [] } });

  expect(screen.getByText('Ask your school to assign you a group')).toBeOnTheScreen();
});

it('lets a record that loads after Mark all present keep its state', async () => {
  const { server, returnToForeground } = await openSheet();
  await tapButton('Mark all present');
  server.storedRecords = [{ studentId: HUGO.id, date: TODAY, state: 'absent', updatedAt: NOW }];

  await returnToForeground();

  expect(screen.getByRole('radio', { name: 'Hugo Castro: Absent' })).toBeChecked();
});

it('moves to the new day when it was left open overnight', async () => {
  const { returnToForeground } = await openSheet();
  jest.setSystemTime(new Date('2027-02-09T12:00:00Z'));

  await returnToForeground();

  expect(screen.getByRole('radio', { name: 'Today' })).toBeChecked();
});
