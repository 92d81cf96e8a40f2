import { expect, test } from './support/fixtures';
import { shiftDate } from '../src/utils/dates';

test('attendance taken in three taps reaches the parent', async ({ school, openPhone }) => {
  const student = await school.createStudent('Lucía Castro');
  const monitorPhone = await openPhone({ user: school.monitor });

  await monitorPhone.tapButton(/^2A/);
  await monitorPhone.tapButton('Mark all present');
  await monitorPhone.tapButton('Save');

  await expect.poll(() => school.listAttendanceStates()).toEqual({ 'Lucía Castro': 'present' });
  const parentPhone = await openPhone({ user: await school.createParent([student]) });
  await expect(parentPhone.getText('Lucía ate at the dining room')).toBeVisible();
});

const THREE_ABSENCES = { 'Ana Gil': 'absent', 'Leo Rey': 'absent', 'Noa Sanz': 'absent' };

async function saveThreeAbsencesOffline(school, openPhone) {
  const names = Object.keys(THREE_ABSENCES);
  await Promise.all([...names, 'Sara Mora'].map((name) => school.createStudent(name)));
  const phone = await openPhone({ user: school.monitor });
  await phone.waitUntilCached('Sara Mora', 'schoolDays');
  await phone.setOffline(true);
  await phone.tapButton(/^2A/);
  for (const name of names) {
    await phone.tapRadio(`${name}: Absent`);
  }
  await phone.tapButton('Save');
  await expect(phone.getText('3 unsynced')).toBeVisible();
  return phone;
}

test('offline attendance uploads on reconnect', async ({ school, openPhone }) => {
  const phone = await saveThreeAbsencesOffline(school, openPhone);
  expect(await school.listAttendanceStates()).toEqual({});

  await phone.setOffline(false);

  await expect(phone.getText('3 unsynced')).toBeHidden();
  expect(await school.listAttendanceStates()).toEqual(THREE_ABSENCES);
});

test('offline attendance survives an app restart', async ({ school, openPhone }) => {
  const phone = await saveThreeAbsencesOffline(school, openPhone);
  await phone.restartApp();
  await expect(phone.getText('3 unsynced records')).toBeVisible();

  await phone.setOffline(false);

  await expect(phone.getText('3 unsynced records')).toBeHidden();
  expect(await school.listAttendanceStates()).toEqual(THREE_ABSENCES);
});

async function pickPastDate(phone, today, date) {
  await phone.tapButton('Choose a date');
  if (date.slice(0, 7) !== today.slice(0, 7)) {
    await phone.tapDialogButton('Previous month');
  }
  await phone.tapDialogButton(new RegExp(`day ${Number(date.slice(8))} `));
}

test('attendance date window makes a sheet of 5 days ago read-only', async ({
  school,
  openPhone,
}) => {
  await school.createStudent('Ana Gil');
  const phone = await openPhone({ user: school.monitor });
  await phone.tapButton(/^2A/);

  await pickPastDate(phone, school.today, shiftDate(school.today, -5));

  await expect(phone.getText('Read-only')).toBeVisible();
  await expect(phone.getControl('radio', 'Ana Gil: Absent')).toBeDisabled();
});

test('an admin corrects a sheet of 5 days ago', async ({ school, openPhone }) => {
  const date = shiftDate(school.today, -5);
  await school.createStudent('Ana Gil');
  const phone = await openPhone({ user: school.admin });
  await phone.tapButton(/^2A has no attendance yet/);
  await pickPastDate(phone, school.today, date);

  await phone.tapRadio('Ana Gil: Excused');
  await phone.tapButton('Save');

  await expect.poll(() => school.listAttendanceStates(date)).toEqual({ 'Ana Gil': 'excused' });
});

test('a reported absence becomes excused with Mark all present', async ({ school, openPhone }) => {
  const parent = await school.createParent([await school.createStudent('Ana Gil')]);
  const parentPhone = await openPhone({ user: parent });
  await parentPhone.tapButton('Report an absence');
  await parentPhone.tapButton('Tell the school');
  await expect(parentPhone.getText('Absence reported')).toBeVisible();
  const monitorPhone = await openPhone({ user: school.monitor });
  await monitorPhone.tapButton(/^2A/);
  await expect(monitorPhone.getText('Family reported an absence')).toBeVisible();

  await monitorPhone.tapButton('Mark all present');

  await expect(monitorPhone.getControl('radio', 'Ana Gil: Excused')).toBeChecked();
});
