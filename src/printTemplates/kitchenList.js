import { html } from './html';
import { renderFigures, renderPage } from './page';
import { describeConflict } from '../utils/allergens';

function renderRow(t, { student, conflicts }) {
  return html`<tr>
    <td>${student.name}<br /><small>${student.classroomName}</small></td>
    <td>
      ${conflicts.map((conflict) => html`<div><b>${describeConflict(t, conflict)}</b></div>`)}
    </td>
    <td>${student.dietNote}</td>
  </tr>`;
}

export function renderKitchenList(t, { heading, summary, hasMenu }) {
  return renderPage(
    t('today.kitchenList'),
    html`<header>${heading}</header>
      <h1>${t('today.kitchenList')}</h1>
      ${renderFigures([
        [t('today.expected'), summary.expectedCount],
        [t('today.present'), summary.presentCount],
        [t('today.absent'), summary.absentCount],
      ])}
      ${hasMenu ? '' : html`<p><b>${t('today.noMenu')}</b></p>`}
      <table>
        <thead>
          <tr>
            <th>${t('common.student')}</th>
            <th>${t('today.mustNotEat')}</th>
            <th>${t('students.dietNote')}</th>
          </tr>
        </thead>
        ${summary.kitchenRows.map((row) => renderRow(t, row))}
      </table>`,
  );
}
