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

/** With `isDuplex`, each letter gets a blank back, so that no sheet has two families' codes. */
export function renderRegistrationLetters(t, school, students, { isDuplex = false } = {}) {
  const blankPage = html`<section>&nbsp;</section>`;
  const letters = students.map((student) => renderLetter(t, school, student));
  return renderPage(
    t('letters.title'),
    isDuplex ? letters.flatMap((letter) => [letter, blankPage]).slice(0, -1) : letters,
  );
}
