export const TODAY = '2027-02-08';
export const NOW = '2027-02-08T12:00:00.000Z';

export const CALENDAR = {
  startDate: '2027-02-01',
  endDate: '2027-02-28',
  schoolDays: ['01', '02', '03', '04', '05', '08', '09', '10'].map((day) => `2027-02-${day}`),
  openWeekdays: [1, 2, 3, 4, 5],
  closures: [{ id: 'closure', name: 'Carnival', startDate: '2027-02-11', endDate: '2027-02-12' }],
};

export const CLASSROOM = { id: 'classroom-2a', name: '2A', monitorIds: [] };

export function buildStudent(name, fields) {
  return {
    id: name,
    name,
    classroomId: CLASSROOM.id,
    classroomName: CLASSROOM.name,
    diningEnrolled: true,
    allergens: [],
    dietNote: '',
    parentIds: [],
    ...fields,
  };
}

export const HUGO = buildStudent('Hugo Castro');
export const LUCIA = buildStudent('Lucía Castro', { allergens: ['milk'] });

export function buildProfile(role, fields) {
  return {
    id: role,
    role,
    name: 'Marta Gil',
    email: `${role}@example.com`,
    locale: 'en',
    notificationsOn: true,
    school: { id: 'school', name: 'CEIP Los Olivos', timezone: 'Europe/Madrid', code: 'OLIVOS' },
    students: role === 'parent' ? [LUCIA] : [],
    classrooms: role === 'monitor' ? [CLASSROOM] : [],
    ...fields,
  };
}

const UNKNOWN_NUTRITION = { kcal: null, proteinG: null, fatG: null, carbsG: null };

export function buildDish(name, allergens = [], nutrition = {}) {
  return { name, allergens, ...UNKNOWN_NUTRITION, ...nutrition };
}

export function buildMenuDay(dishes, fields) {
  return {
    date: TODAY,
    status: 'published',
    courses: [{ kind: 'dessert', dishes }],
    totals: UNKNOWN_NUTRITION,
    ...fields,
  };
}

export function buildNotice(title, fields) {
  return {
    id: title.replaceAll(' ', '-'),
    type: 'school',
    targetType: 'school',
    targetName: 'CEIP Los Olivos',
    category: null,
    title,
    body: 'Bring a cap.',
    senderId: 'admin',
    senderRole: 'admin',
    sentAt: NOW,
    readAt: null,
    ...fields,
  };
}
