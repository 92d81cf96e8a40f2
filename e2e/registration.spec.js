import { expect, test } from './support/fixtures';
import { generateEmail, registerParent } from './support/flows';
import { callApi } from './support/school';

test('registration shows the student with an empty inbox', async ({ school, openPhone }) => {
  const student = await school.createStudent('Lucía Castro');
  await callApi('PUT', `/fixtures/students/${student.id}/code/AB12CD34`);
  const phone = await openPhone();

  await registerParent(phone, { schoolCode: school.code, studentCode: 'AB12CD34' });

  await expect(phone.getControl('radio', 'Lucía')).toBeChecked();
  await expect(phone.getText('No notices yet')).toBeVisible();
});

test('bad code shows an inline error and creates no account', async ({ school, openPhone }) => {
  const email = generateEmail();
  const phone = await openPhone();

  await registerParent(phone, { schoolCode: school.code, studentCode: 'WRONG123', email });

  await expect(phone.getText('This code isn’t valid. Check it and try again.')).toBeVisible();
  const login = callApi('POST', '/auth/login', { body: { email, password: 'correct horse' } });
  await expect(login).rejects.toThrow('invalid_credentials');
});

test('unenrolled school shows the not-enrolled message', async ({ school, openPhone }) => {
  const student = await school.createStudent('Lucía Castro');
  await school.unenrolSchool();
  const phone = await openPhone();

  await registerParent(phone, { schoolCode: school.code, studentCode: student.registrationCode });

  await expect(phone.getText('Your school is not enrolled in the service')).toBeVisible();
});
