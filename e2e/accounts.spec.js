import { expect, test } from './support/fixtures';
import { generateEmail, getLastWord, readMailedCode, registerParent } from './support/flows';
import { runCommand } from './support/school';

async function acceptInvitation(phone, code, name) {
  await phone.tapButton('I have a staff invitation');
  await phone.fillFields({ 'Invitation code': code, 'Your name': name, Password: 'correct horse' });
  await phone.tapButton('Create account');
}

test('a new school gets from its first invitation to a registered parent', async ({
  openPhone,
}) => {
  const schoolCode = crypto.randomUUID().slice(0, 6).toUpperCase();
  const output = await runCommand(
    'create-school',
    '--name=CEIP El Pinar',
    `--code=${schoolCode}`,
    '--timezone=Europe/Madrid',
    `--admin-email=${generateEmail()}`,
  );
  const adminPhone = await openPhone();
  await acceptInvitation(adminPhone, getLastWord(output), 'Elena Ruiz');

  await adminPhone.tapButton(/^Classrooms/);
  await adminPhone.tapButton('Add classroom');
  await adminPhone.fillFields({ Name: '2A' });
  await adminPhone.tapButton('Save');
  await expect(adminPhone.getText('No monitor')).toBeVisible();
  await adminPhone.tapButton('Back');

  await adminPhone.tapButton(/^Students/);
  await adminPhone.tapButton('Add student');
  await adminPhone.fillFields({ 'Full name': 'Lucía Castro' });
  await adminPhone.selectOption('Classroom', '2A');
  await adminPhone.tapButton('Save');
  const studentCode = await adminPhone.getText(/^[A-Z0-9]{8}$/).textContent();
  await adminPhone.tapButton('Back');
  await adminPhone.tapButton('Back');

  const monitorEmail = generateEmail();
  await adminPhone.tapButton(/^Staff/);
  await adminPhone.tapButton('Invite staff');
  await adminPhone.fillFields({ Email: monitorEmail });
  await adminPhone.tapButton('Send invitation');
  const monitorPhone = await openPhone();
  await acceptInvitation(monitorPhone, await readMailedCode(monitorEmail), 'Carmen Vidal');
  await expect(monitorPhone.getText('Ask your school to assign you a group')).toBeVisible();

  const parentPhone = await openPhone();
  await registerParent(parentPhone, { schoolCode, studentCode });
  await expect(parentPhone.getControl('radio', 'Lucía')).toBeVisible();
});

test('a forgotten password is reset with the mailed code', async ({ school, openPhone }) => {
  const { email } = await school.createParent([]);
  const phone = await openPhone();
  await phone.tapButton('Forgot your password?');
  await phone.fillFields({ Email: email });
  await phone.tapButton('Send code');

  const code = await readMailedCode(email);
  await phone.fillFields({ 'Code from the email': code, 'New password': 'another horse' });
  await phone.tapButton('Save and sign in');

  await expect(phone.getText('Hello, Marta')).toBeVisible();
});

test('a parent without children links one', async ({ school, openPhone }) => {
  const student = await school.createStudent('Hugo Castro');
  const phone = await openPhone({ user: await school.createParent([]) });

  await phone.tapButton('Link a child');
  await phone.fillFields({ 'Student code': student.registrationCode });
  await phone.tapButton('Link');

  await expect(phone.getControl('radio', 'Hugo')).toBeVisible();
});

test('role isolation refuses a link to the menu editor on a cold start', async ({
  school,
  openPhone,
}) => {
  const parent = await school.createParent([await school.createStudent('Lucía Castro')]);

  const phone = await openPhone({ user: parent, path: `/menus/${school.today}/edit` });

  await expect(phone.getText('Your account doesn’t have access to that.')).toBeVisible();
  await expect(phone.getText('Hello, Marta')).toBeVisible();
});
