import { expect, test } from './support/fixtures';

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
