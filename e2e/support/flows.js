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
