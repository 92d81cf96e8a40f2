import { formatInTimeZone } from 'date-fns-tz';

import { API_URL } from './addresses';

export async function callApi(method, path, { token, body } = {}) {
  const response = await fetch(`${API_URL}${path}`, {
    method,
    headers: { 'Content-Type': 'application/json', Authorization: `Bearer ${token}` },
    body: body && JSON.stringify(body),
  });
  if (!response.ok) {
    throw new Error(`${method} ${path} answered ${response.status}: ${await response.text()}`);
  }
  return response.json();
}

/** Runs the `mantel` command with `args` and returns its output. */
export function runCommand(...args) {
  return callApi('POST', '/fixtures/commands', { body: args });
}

/** Returns a time zone in which it is about noon, so that no test crosses the school's midnight. */
function getNoonTimeZone() {
  const hoursBehindUtc = new Date().getUTCHours() - 12;
  return `Etc/GMT${hoursBehindUtc < 0 ? '' : '+'}${hoursBehindUtc}`;
}

/** Creates a school that is open every day, with an admin, a monitor and the classroom 2A. */
export async function createSchool() {
  const timezone = getNoonTimeZone();
  const school = await callApi('POST', '/fixtures/schools', { body: { timezone } });
  const today = formatInTimeZone(new Date(), timezone, 'yyyy-MM-dd');

  const createUser = (role, name, students = []) =>
    callApi('POST', `/fixtures/schools/${school.id}/users`, {
      body: { role, name, studentIds: students.map(({ id }) => id) },
    });
  const admin = await createUser('admin', 'Elena Ruiz');
  const monitor = await createUser('monitor', 'Carmen Vidal');

  const callAsAdmin = (method, path, body) => callApi(method, path, { token: admin.token, body });
  const createClassroom = (name) =>
    callAsAdmin('POST', '/classrooms', { name, monitorIds: [monitor.id] });
  const classroom = await createClassroom('2A');

  return {
    ...school,
    today,
    admin,
    monitor,
    classroom,
    callAsAdmin,
    createClassroom,
    createParent: (students, name = 'Marta Gil') => createUser('parent', name, students),
    createStudent: (name, fields) =>
      callAsAdmin('POST', '/students', { name, classroomId: classroom.id, ...fields }),
    saveMenu: (date, dishesByKind) =>
      callAsAdmin('PUT', `/menus/${date}`, {
        courses: Object.entries(dishesByKind).map(([kind, dish]) => ({ kind, dishes: [dish] })),
      }),
    publishMonth: (date) => callAsAdmin('POST', '/menus/publish', { month: date.slice(0, 7) }),
    saveAttendance: (student, date, state) =>
      callAsAdmin('PUT', '/attendance', {
        records: [{ studentId: student.id, date, state, updatedAt: new Date().toISOString() }],
      }),
    async listAttendanceStates(date = today) {
      const { items } = await callAsAdmin('GET', `/attendance?startDate=${date}&endDate=${date}`);
      return Object.fromEntries(items.map(({ studentName, state }) => [studentName, state]));
    },
    unenrolSchool: () => runCommand('unenrol-school', `--code=${school.code}`),
  };
}
