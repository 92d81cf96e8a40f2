import { html } from './html';
import { renderFigures, renderPage } from './page';
import { joinDetails } from '../utils/text';

function renderLetter(t, school, student) {
  return html`<section>
    <header>${joinDetails(school.name, student.classroomName)}</header>
    <h1>${t('letters.greeting', { name: student.name })}</h1>
    <p>${t('letters.introduction')}</p>
    ${renderFigures([
      [t('auth.schoolCode'), school.code],
      [t('auth.studentCode'), student.registrationCode],
    ])}
    <ol>
      <li>${t('letters.install')}</li>
      <li>${t('letters.openRegistration', { label: t('auth.openRegistration') })}</li>
      <li>${t('letters.enterCodes')}</li>
    </ol>
    <p>${t('letters.existingAccount', { label: t('profile.linkAnotherChild') })}</p>
    <small>${t('letters.privacy')}</small>
  </section>`;
}

export function renderRegistrationLetters(t, school, students) {
  return renderPage(
    t('letters.title'),
    students.map((student) => renderLetter(t, school, student)),
  );
}
