// A scene opens the app as the role's demo user and brings it to one state. Scenes that change
// data, or that need none, use the empty `school` fixture instead of the demo school.
import { API_URL } from '../support/addresses';

export const LONG_NAME = 'María de los Ángeles Fernández de Córdoba y Etxeberria-Goikoetxea';

export async function createLongNameData(school) {
  const allergens = ['gluten', 'milk', 'egg', 'fish', 'crustaceans', 'molluscs', 'mustard'];
  await school.saveMenu(school.today, {
    first: { name: 'Crema de verduras ecológicas de temporada con picatostes', kcal: 120.5 },
    second: { name: 'Boquerones en tempura con lechuga y zanahoria rallada', allergens },
  });
  await school.publishMonth(school.today);
  return school.createStudent(LONG_NAME, {
    allergens: ['milk', 'crustaceans', 'nuts'],
    dietNote: 'Sin cerdo ni derivados, y la fruta siempre pelada',
  });
}

export const ANONYMOUS_SCENES = {
  'sign-in': ({ openApp }) => openApp(),
  registration: ({ openApp }) => openApp('/register'),
  async 'registration-errors'({ openApp, t }) {
    const phone = await openApp('/register');
    await phone.tapButton(t('auth.createAccount'));
  },
  invitation: ({ openApp }) => openApp('/invitation'),
  'forgot-password': ({ openApp }) => openApp('/forgot-password'),
  'reset-password': ({ openApp }) => openApp('/reset-password/marta@example.com/'),
  'not-enrolled': ({ openApp }) => openApp('/not-enrolled'),
};

export const PARENT_SCENES = {
  home: ({ openApp }) => openApp(),
  async 'home-empty'({ openApp, school }) {
    await openApp('/', { user: await school.createParent([]) });
  },
  async 'home-long-names'({ openApp, school }) {
    await openApp('/', { user: await school.createParent([await createLongNameData(school)]) });
  },
  async 'home-offline'({ openApp }) {
    const phone = await openApp();
    await phone.setOffline(true);
  },
  async 'day-menu'({ openApp, t }) {
    const phone = await openApp();
    await phone.getText(t('home.todayMenu')).click();
  },
  async 'day-menu-long-names'({ openApp, school }) {
    const user = await school.createParent([await createLongNameData(school)]);
    await openApp(`/menus/${school.today}`, { user });
  },
  async 'day-menu-empty'({ openApp, school }) {
    const user = await school.createParent([await school.createStudent(LONG_NAME)]);
    await openApp(`/menus/${school.today}`, { user });
  },
  inbox: ({ openApp }) => openApp('/notices', { push: { permission: 'denied' } }),
  async 'inbox-empty'({ openApp, school }) {
    await openApp('/notices', { user: await school.createParent([]) });
  },
  async notice({ openApp }) {
    const phone = await openApp('/notices');
    await phone.getText('Ya está el menú del mes').click();
  },
  profile: ({ openApp }) => openApp('/profile'),
  menus: ({ openApp }) => openApp('/menus'),
  'link-child': ({ openApp }) => openApp('/profile/link-child'),
  'change-password': ({ openApp }) => openApp('/profile/password'),
  async attendance({ openApp }) {
    const phone = await openApp();
    await phone.getText('2º A').click();
  },
  async 'report-absence'({ openApp, school, t }) {
    const phone = await openApp('/', {
      user: await school.createParent([await school.createStudent(LONG_NAME)]),
    });
    await phone.tapButton(t('absences.report'));
    await phone.tapButton(t('absences.send'));
    await phone.tapButton(t('absences.report'));
  },
  async loading({ openApp }) {
    const phone = await openApp();
    await phone.page.route(`${API_URL}/menus*`, () => {});
    await phone.restartApp('/menus/2025-03-04');
    await phone.page.getByRole('progressbar').waitFor();
  },
  async error({ openApp, t }) {
    const phone = await openApp();
    await phone.page.route(`${API_URL}/menus*`, (route) => route.abort());
    await phone.restartApp('/menus/2025-03-04');
    await phone.getText(t('common.loadFailed')).waitFor();
  },
};

async function saveAttendanceOffline({ openApp, t }) {
  const phone = await openApp();
  await phone.setOffline(true);
  await phone.tapButton(/^2º A/);
  for (const [index, state] of ['present', 'absent', 'excused'].entries()) {
    const name = `: ${t(`attendance.states.${state}`)}`;
    await phone.page.getByRole('radio', { name }).nth(index).click();
  }
  await phone.tapButton(t('common.save'));
  await phone.getText(t('attendance.savedOffline')).waitFor();
  await phone.getText(t('attendance.savedOffline')).waitFor({ state: 'hidden' });
  return phone;
}

export const MONITOR_SCENES = {
  home: ({ openApp }) => openApp(),
  async 'home-unsynced'(scene) {
    const phone = await saveAttendanceOffline(scene);
    await phone.tapButton(scene.t('common.back'));
  },
  'sheet-offline': saveAttendanceOffline,
  async 'sheet-long-names'({ openApp, school }) {
    await createLongNameData(school);
    await openApp(`/classrooms/${school.classroom.id}/attendance`, { user: school.monitor });
  },
  async 'sheet-date-picker'({ openApp, t }) {
    const phone = await openApp();
    await phone.tapButton(/^2º A/);
    await phone.tapButton(t('attendance.chooseDate'));
  },
  async 'dining-note'({ openApp, t }) {
    const phone = await openApp('/compose/dining-note');
    await phone.tapRadio(t('notices.categories.ate_little'));
  },
  async 'student-picker'({ openApp, t }) {
    const phone = await openApp('/compose/dining-note');
    await phone.getText(t('common.choose')).click();
  },
  async 'discard-dialog'({ openApp, t }) {
    const phone = await openApp('/compose/dining-note');
    await phone.tapRadio(t('notices.categories.ate_little'));
    await phone.tapButton(t('common.back'));
  },
  async 'rejected-records'({ openApp, school, t }) {
    const student = await school.createStudent(LONG_NAME);
    const phone = await openApp(`/classrooms/${school.classroom.id}/attendance`, {
      user: school.monitor,
    });
    await phone.setOffline(true);
    await phone.tapButton(t('attendance.markAllPresent'));
    await phone.tapButton(t('common.save'));
    await school.callAsAdmin('PATCH', `/students/${student.id}`, { diningEnrolled: false });
    await phone.setOffline(false);
    await phone.getText(t('attendance.rejected.review')).click();
  },
  async 'home-empty'({ openApp, school }) {
    await school.callAsAdmin('DELETE', `/classrooms/${school.classroom.id}`);
    await openApp('/', { user: school.monitor });
  },
  menus: ({ openApp }) => openApp('/menus'),
  profile: ({ openApp }) => openApp('/profile'),
  'sent-notices': ({ openApp }) => openApp('/notices'),
};
