import { expect, test } from './support/fixtures';

test('dining note reaches both parents without a refresh', async ({ school, openPhone }) => {
  const student = await school.createStudent('Lucía Castro');
  const parentPhones = [
    await openPhone({ user: await school.createParent([student]) }),
    await openPhone({ user: await school.createParent([student], 'Javier Castro') }),
  ];
  await Promise.all(parentPhones.map((phone) => phone.waitUntilReachable()));
  const monitorPhone = await openPhone({ user: school.monitor });
  await monitorPhone.tapButton(/^2A/);

  await monitorPhone.tapButton(/^Lucía Castro/);
  await monitorPhone.tapRadio('Ate little');
  await monitorPhone.tapButton('Send');

  for (const phone of parentPhones) {
    await expect(phone.getText('Ate little')).toBeVisible();
    await expect(phone.getText('Dining · Monitor · Lucía')).toBeVisible();
    expect(phone.socketEvents).toContain('notice:new');
    await expect.poll(() => phone.listPushes()).toMatchObject([{ title: 'Mantel' }]);
  }
});

async function sendClassroomNotice(adminPhone) {
  await adminPhone.openTab('Notices');
  await adminPhone.tapButton('New notice');
  await adminPhone.selectOption('Classroom', '2A');
  await expect(adminPhone.getText('1 parent will get this.')).toBeVisible();
  await adminPhone.fillFields({ Title: 'Farm trip', Message: 'Bring a cap.' });
  await adminPhone.tapButton('Send');
}

test('classroom notice targeting reaches 2A and not 2B', async ({ school, openPhone }) => {
  const otherClassroom = await school.createClassroom('2B');
  const [phone2A, phone2B] = await Promise.all(
    [school.classroom, otherClassroom].map(async ({ id }) => {
      const student = await school.createStudent('Lucía Castro', { classroomId: id });
      const phone = await openPhone({ user: await school.createParent([student]) });
      await phone.waitUntilReachable();
      return phone;
    }),
  );

  await sendClassroomNotice(await openPhone({ user: school.admin }));

  await expect(phone2A.getText('School · Admin · 2A')).toBeVisible();
  await expect.poll(() => phone2A.listPushes()).toMatchObject([{ title: 'Farm trip' }]);
  expect(phone2A.socketEvents).toContain('notice:new');
  expect(phone2B.socketEvents).not.toContain('notice:new');
  expect(await phone2B.listPushes()).toEqual([]);
  await Promise.all([phone2B.page.waitForResponse('**/notices'), phone2B.openTab('Notices')]);
  await expect(phone2B.getText('No notices yet')).toBeVisible();
});

test('retracting a notice replaces it on the phone that has it open', async ({
  school,
  openPhone,
}) => {
  const parent = await school.createParent([await school.createStudent('Lucía Castro')]);
  const parentPhone = await openPhone({ user: parent });
  const adminPhone = await openPhone({ user: school.admin });
  await sendClassroomNotice(adminPhone);
  await parentPhone.tapButton(/^Farm trip/);

  await adminPhone.tapButton(/^Farm trip/);
  await adminPhone.tapButton(/^Retract/);
  await adminPhone.tapDialogButton('Retract');

  await expect(parentPhone.getText('This notice was retracted')).toBeVisible();
});
