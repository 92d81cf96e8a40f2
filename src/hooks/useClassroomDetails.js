import { useClassroomsQuery } from './classrooms';
import { useStaffQuery } from './staff';
import { useStudentsQuery } from './students';
import { useScreenQueries } from './useScreenQueries';

/** Loads the school's staff, and its classrooms with their `students` and `monitors`. */
export function useClassroomDetails() {
  const queries = [useClassroomsQuery(), useStudentsQuery(), useStaffQuery()];
  const [classrooms, students, staff] = queries.map((query) => query.data ?? []);
  return {
    load: useScreenQueries(...queries),
    staff,
    classrooms: classrooms.map((classroom) => ({
      ...classroom,
      students: students.filter(({ classroomId }) => classroomId === classroom.id),
      monitors: staff.filter(({ id }) => classroom.monitorIds.includes(id)),
    })),
  };
}
