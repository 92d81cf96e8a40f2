import { screen } from '@testing-library/react-native';

import { buildStudent, CLASSROOM, HUGO, LUCIA } from '../support/builders';
import { failWith } from '../support/fakeServer';
import { fillFields, launchApp, tapButton, tapControl } from '../support/phone';

const UPDATE_ROUTE = `PATCH /students/${LUCIA.id}`;

function openStudents(routes) {
  return launchApp('admin', { url: 'mantel://students', routes });
}

async function openEditor(updateHandler = {}) {
  const phone = await openStudents({
    [`GET /students/${LUCIA.id}`]: {
      ...LUCIA,
      registrationCode: 'AB12CD34',
      archived: false,
      parents: [],
    },
    [UPDATE_ROUTE]: updateHandler,
  });
  await tapButton(/^Lucía/);
  return phone;
}

it('mounts only the visible rows of 2,000 students', async () => {
  const items = Array.from({ length: 2000 }, (_, index) => buildStudent(`Student ${index}`));

  await openStudents({ 'GET /students': { items } });

  expect(screen.getAllByText(/^Student \d+$/).length).toBeLessThan(40);
});

it('searches without case or accents', async () => {
  await openStudents();

  await fillFields({ Search: 'LUCIA' });

  expect(screen.getByText(/Castro$/)).toHaveTextContent('Lucía Castro');
});

it('moves the selected students to a classroom', async () => {
  const { server } = await openStudents({
    'GET /classrooms': { items: [CLASSROOM, { id: 'classroom-3a', name: '3A' }] },
    'PATCH /students': {},
  });
  await tapButton('Select students');
  await tapControl('checkbox', 'Select all');

  await tapButton('Move');
  await tapControl('radio', '3A');

  expect(server.listBodies('PATCH /students')).toMatchObject([
    { studentIds: [HUGO.id, LUCIA.id], changes: { classroomId: 'classroom-3a' } },
  ]);
});

it('sends only the edited fields', async () => {
  const { server } = await openEditor();

  await fillFields({ 'Diet note': 'No pork' });
  await tapButton('Save');

  expect(server.listBodies(UPDATE_ROUTE)).toEqual([{ dietNote: 'No pork' }]);
});

it('shows a field error from the server beside its field', async () => {
  await openEditor(
    failWith(422, 'regional_id_taken', { fieldErrors: { regionalId: 'regional_id_taken' } }),
  );

  await fillFields({ 'Regional ID': '0412345' });
  await tapButton('Save');

  expect(screen.getByRole('alert')).toHaveTextContent(/^Another student/);
});

it('prints a letter with both codes', async () => {
  const { services } = await openEditor();

  await tapButton('Print');

  expect(services.printer.printHtml).toHaveBeenCalledWith(
    expect.stringMatching(/OLIVOS.*AB12CD34/s),
  );
});
