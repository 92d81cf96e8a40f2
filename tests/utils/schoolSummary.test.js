import { summarizeSchoolDay } from '../../src/utils/schoolSummary';
import { buildDish, buildMenuDay, buildStudent, CLASSROOM, TODAY } from '../support/builders';

const buildRecord = (studentId, state) => ({ studentId, classroomId: CLASSROOM.id, state });

const summary = summarizeSchoolDay(
  [CLASSROOM, { id: '2b', name: '2B' }, { id: '2c', name: '2C' }],
  {
    date: TODAY,
    queue: [],
    menuDay: buildMenuDay([buildDish('Yoghurt', ['milk'])]),
    students: [
      buildStudent('Absent', { allergens: ['milk'] }),
      buildStudent('Reported', { dietNote: 'Vegan' }),
      buildStudent('Reported but present', { allergens: ['milk'] }),
      buildStudent('Other allergy', { allergens: ['egg'] }),
      buildStudent('Not a diner', { diningEnrolled: false, dietNote: 'Vegan' }),
      buildStudent('Diet note', { classroomId: '2b', dietNote: 'No pork' }),
    ],
    records: [buildRecord('Absent', 'absent'), buildRecord('Reported but present', 'present')],
    absences: ['Reported', 'Reported but present'].map((studentId) => ({ studentId, date: TODAY })),
  },
);

it('counts a reported diner as absent until they are marked present', () => {
  expect(summary).toMatchObject({ expectedCount: 3, presentCount: 1, absentCount: 2 });
});

it('lists the expected diners with a conflict or a diet note for the kitchen', () => {
  expect(summary.kitchenRows.map((row) => row.student.name)).toEqual([
    'Reported but present',
    'Diet note',
  ]);
});

it('lists the classrooms that have diners and no attendance', () => {
  expect(summary.unmarkedClassrooms.map(({ name }) => name)).toEqual(['2B']);
});
