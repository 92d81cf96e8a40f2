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
