export function buildStudentOptions(students) {
  return students.map(({ id, name, classroomName }) => ({
    value: id,
    label: name,
    description: classroomName,
  }));
}
