export function buildStudentOptions(students) {
  return students.map(({ id, name, classroomName }) => ({
    value: id,
    label: name,
    description: classroomName,
  }));
}

export function buildClassroomOptions(classrooms) {
  return classrooms.map(({ id, name }) => ({ value: id, label: name }));
}

/** Returns the whole school, with a null value, followed by each classroom. */
export function buildScopeOptions(t, classrooms) {
  return [{ value: null, label: t('common.wholeSchool') }, ...buildClassroomOptions(classrooms)];
}
