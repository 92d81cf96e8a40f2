import { useTranslation } from 'react-i18next';

import StudentEditor from './StudentEditor';
import Button from '../../../components/Button';
import EmptyState from '../../../components/EmptyState';
import Header from '../../../components/Header';
import Screen from '../../../components/Screen';
import ScrollContent from '../../../components/ScrollContent';
import { useClassroomsQuery } from '../../../hooks/classrooms';
import { useStudentQuery } from '../../../hooks/students';
import { useScreenQueries } from '../../../hooks/useScreenQueries';

export default function StudentEditorScreen({ navigation, route }) {
  const studentId = route.params?.studentId;
  const { t } = useTranslation();
  const studentQuery = useStudentQuery(studentId);
  const classroomsQuery = useClassroomsQuery();
  const load = useScreenQueries(studentQuery, classroomsQuery);
  const student = studentQuery.data;
  return (
    <Screen>
      <Header
        title={student?.name ?? t(studentId ? 'common.student' : 'students.new')}
        subtitle={student?.classroomName}
      />
      {load.status === 'ready' && classroomsQuery.data.length > 0 ? (
        <StudentEditor key={studentId} student={student} classrooms={classroomsQuery.data} />
      ) : (
        <ScrollContent load={load}>
          <EmptyState
            icon="google-classroom"
            title={t('classrooms.empty')}
            message={t('students.needsClassroom')}
          >
            <Button
              label={t('classrooms.add')}
              onPress={() => navigation.navigate('ClassroomEditor')}
            />
          </EmptyState>
        </ScrollContent>
      )}
    </Screen>
  );
}
