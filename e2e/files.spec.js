import { readFile } from 'node:fs/promises';

import { expect, test } from './support/fixtures';
import { getMonth, shiftMonth } from '../src/utils/dates';

test('export warns about a missing id, then produces the file and stores the run', async ({
  school,
  openPhone,
}) => {
  const month = shiftMonth(getMonth(school.today), -1);
  const monthSuffix = month.split('-').reverse().join('/');
  const studentWithId = await school.createStudent('Núñez; Ana', { regionalId: '0412345' });
  const studentWithoutId = await school.createStudent('=1+1');
  await school.saveAttendance(studentWithId, `${month}-01`, 'present');
  await school.saveAttendance(studentWithId, `${month}-28`, 'excused');
  await school.saveAttendance(studentWithoutId, `${month}-01`, 'absent');
  await school.saveAttendance(studentWithId, school.today, 'present');
  const phone = await openPhone({ user: school.admin });
  await phone.tapButton(/^Export/);
  await expect(phone.getText('1 student has no regional ID')).toBeVisible();
  await expect(phone.getText('=1+1 · 2A')).toBeVisible();

  const path = await phone.shareFile('Export anyway');

  expect((await readFile(path, 'utf8')).split('\r\n')).toEqual([
    '\ufeffcodigo_centro;id_regional;alumno;grupo;fecha;estado',
    `${school.code};;'=1+1;2A;01/${monthSuffix};ausente`,
    `${school.code};0412345;"Núñez; Ana";2A;01/${monthSuffix};presente`,
    `${school.code};0412345;"Núñez; Ana";2A;28/${monthSuffix};justificada`,
    '',
  ]);
  const { items } = await school.callAsAdmin('GET', '/exports');
  expect(items).toMatchObject([{ month, status: 'completed', rowCount: 3 }]);
});

test('a roster of 600 students is imported in five taps', async ({ school, openPhone }) => {
  const rows = Array.from({ length: 600 }, (_, index) => `Student ${index};Group ${index % 24}`);
  const phone = await openPhone({ user: school.admin });

  await phone.tapButton(/^Students/);
  await phone.tapButton('Import');
  await phone.pickFile('Choose a file', ['Name;Classroom', ...rows].join('\n'));
  await phone.tapButton('Confirm');

  await expect(phone.getText('600 students')).toBeVisible();
});

test('imported menus arrive as drafts in five taps', async ({ school, openPhone }) => {
  const nextMonth = shiftMonth(getMonth(school.today), 1);
  const phone = await openPhone({ user: school.admin });

  await phone.tapButton(/^Menus/);
  await phone.tapButton('Import');
  await phone.pickFile(
    'Choose a file',
    `Date,Course,Dish,Allergens\n${nextMonth}-02,Dessert,Flan,milk`,
  );
  await phone.tapButton('Confirm');

  await expect(phone.getControl('button', /day 2 \w+, Draft$/)).toBeVisible();
});

test('an import error names its row and column', async ({ school, openPhone }) => {
  const phone = await openPhone({ user: school.admin, path: '/import/students' });

  await phone.pickFile('Choose a file', 'Nombre;Grupo;Alergias\nAna Gil;2A;kiwi');

  await expect(phone.getText('Row 2 · Alergias')).toBeVisible();
  await expect(phone.getControl('button', 'Confirm')).toBeHidden();
});

const TEMPLATE_LABELS = {
  en: { share: 'Share a template', choose: 'Choose a file', confirm: 'Confirm' },
  es: { share: 'Compartir una plantilla', choose: 'Elegir un archivo', confirm: 'Confirmar' },
};

for (const kind of ['students', 'menus']) {
  for (const [locale, labels] of Object.entries(TEMPLATE_LABELS)) {
    test(`the ${locale} template for ${kind} is a valid import`, async ({ school, openPhone }) => {
      const phone = await openPhone({
        user: school.admin,
        path: `/import/${kind}`,
        contextOptions: { locale },
      });
      const template = await readFile(await phone.shareFile(labels.share));

      await phone.pickFile(labels.choose, template);

      await expect(phone.getControl('button', labels.confirm)).toBeVisible();
      await expect(phone.getText(/ignor/i)).toBeHidden();
    });
  }
}
