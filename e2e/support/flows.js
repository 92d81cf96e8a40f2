import { expect } from '@playwright/test';

import { callApi } from './school';

export async function registerParent(phone, { schoolCode, studentCode, email }) {
  await phone.tapButton('Register with your school’s codes');
  await phone.fillFields({
    'School code': schoolCode,
    'Student code': studentCode,
    'Your name': 'Marta Gil',
    Email: email ?? generateEmail(),
    Password: 'correct horse',
  });
  await phone.tapButton('Create account');
}

export function generateEmail() {
  return `${crypto.randomUUID()}@example.com`;
}

export function getLastWord(text) {
  return text.trim().split(/\s+/).at(-1);
}

export async function readMailedCode(email) {
  const findMail = async () =>
    (await callApi('GET', '/fixtures/mails')).find(({ to }) => to === email);
  await expect.poll(findMail).toBeDefined();
  return getLastWord((await findMail()).body);
}
