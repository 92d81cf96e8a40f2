import { useTranslation } from 'react-i18next';

import ClassroomEditor from './ClassroomEditor';
import Header from '../../../components/Header';
import Screen from '../../../components/Screen';
import ScrollContent from '../../../components/ScrollContent';
import { useClassroomDetails } from '../../../hooks/useClassroomDetails';

export default function ClassroomEditorScreen({ route }) {
  const classroomId = route.params?.classroomId;
  const { t } = useTranslation();
  const { classrooms, staff, load } = useClassroomDetails();
  const classroom = classrooms.find(({ id }) => id === classroomId);
  return (
    <Screen>
      <Header
        title={classroom?.name ?? t(classroomId ? 'common.classroom' : 'classrooms.new')}
        subtitle={classroom && t('students.count', { count: classroom.students.length })}
      />
      {load.status === 'ready' ? (
        <ClassroomEditor classroom={classroom} staff={staff} />
      ) : (
        <ScrollContent load={load} />
      )}
    </Screen>
  );
}
