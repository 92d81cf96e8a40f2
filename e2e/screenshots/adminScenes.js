import { createLongNameData, LONG_NAME } from './scenes';

/** Returns a scene that opens `path` and taps each of `texts`. */
function buildTapScene(path, ...texts) {
  return async ({ openApp, t }) => {
    const phone = await openApp(path);
    for (const text of texts) {
      await phone.getText(t(text)).first().click();
    }
  };
}

function buildImportScene(kind, lines) {
  return async ({ openApp, t }) => {
    const phone = await openApp(`/import/${kind}`);
    await phone.pickFile(t('imports.chooseFile'), lines.join('\n'));
  };
}

export const ADMIN_SCENES = {
  home: ({ openApp }) => openApp(),
  'home-empty': ({ openApp, school }) => openApp('/', { user: school.admin }),
  today: ({ openApp }) => openApp('/today'),
  students: ({ openApp }) => openApp('/students'),
  'students-empty': ({ openApp, school }) => openApp('/students', { user: school.admin }),
  async 'students-selection'({ openApp, t }) {
    const phone = await openApp('/students');
    await phone.tapButton(t('students.select'));
    await phone.page.getByRole('checkbox').nth(2).click();
  },
  async 'student-editor'({ openApp, school }) {
    const student = await createLongNameData(school);
    await school.createParent([student], LONG_NAME);
    await openApp(`/students/edit/${student.id}`, { user: school.admin });
  },
  'student-new': ({ openApp }) => openApp('/students/edit'),
  classrooms: ({ openApp }) => openApp('/classrooms'),
  'classroom-editor': buildTapScene('/classrooms', '2º A'),
  async staff({ openApp, school }) {
    await school.callAsAdmin('POST', '/invitations', {
      email: 'nuria@example.com',
      role: 'monitor',
    });
    await openApp('/staff', { user: school.admin });
  },
  'staff-invite': ({ openApp }) => openApp('/staff/invite'),
  'staff-editor': buildTapScene('/staff', 'Carmen Vidal Mora'),
  calendar: ({ openApp }) => openApp('/calendar'),
  'closure-editor': buildTapScene('/calendar', 'Fiestas locales'),
  menus: ({ openApp }) => openApp('/menus'),
  async 'menus-drafts'({ openApp, school }) {
    await school.saveMenu(school.today, { first: { name: 'Lentejas con verduras' } });
    await openApp('/menus', { user: school.admin });
  },
  'menu-editor': ({ openApp, school }) => openApp(`/menus/${school.today}/edit`),
  async 'menu-suggestions'({ openApp, t }) {
    const phone = await openApp('/menus/2025-03-04/edit');
    await phone.fillFields({ [t('menus.courses.first')]: 'con' });
  },
  async 'menu-conflict'({ openApp, school, t }) {
    const phone = await openApp(`/menus/${school.today}/edit`, { user: school.admin });
    await createLongNameData(school);
    await phone.tapButton(t('common.save'));
  },
  'copy-week': buildTapScene('/menus', 'menuAdmin.copyWeek'),
  notices: ({ openApp }) => openApp('/notices'),
  'school-notice': buildTapScene('/compose/school-notice', 'common.wholeSchool'),
  async notice({ openApp, school }) {
    await school.createParent([await school.createStudent(LONG_NAME)]);
    const notice = { type: 'school', targetType: 'school', title: LONG_NAME, body: LONG_NAME };
    const { id } = await school.callAsAdmin('POST', '/notices', notice);
    await openApp(`/notices/${id}`, { user: school.admin });
  },
  'unread-recipients': buildTapScene(
    '/notices',
    'Excursión a la granja',
    'notices.unreadRecipients',
  ),
  async export({ openApp, t }) {
    const phone = await openApp('/export');
    await phone.shareFile(t('exports.exportAnyway'));
  },
  'export-empty': ({ openApp, school }) => openApp('/export', { user: school.admin }),
  import: ({ openApp }) => openApp('/import/menus'),
  'import-preview': buildImportScene('students', [
    'Nombre;Grupo;Estado;Teléfono',
    'Iñaki Muñoz Peña;1º A;;',
    'Bruno Alonso Vega;2º B;;',
    'Inés Gil Soto;2º A;Trasladada;',
  ]),
  'import-errors': buildImportScene('menus', [
    'Fecha;Tipo;Plato;Alérgenos',
    '30/02/2027;Postre;Flan;3, 7',
  ]),
  'import-pdf': buildImportScene('menus', ['%PDF-1.7']),
};
