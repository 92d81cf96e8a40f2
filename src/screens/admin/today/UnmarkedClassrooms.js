import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import RowCard from '../../../components/RowCard';
import SectionTitle from '../../../components/SectionTitle';

export default function UnmarkedClassrooms({ classrooms }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <>
      {classrooms.length > 0 && <SectionTitle>{t('today.needsAttention')}</SectionTitle>}
      {classrooms.map(({ id, name, summary }) => (
        <RowCard
          key={id}
          stripeTone="warning"
          title={t('today.noAttendance', { name })}
          subtitle={t('attendance.dinerCount', { count: summary.dinerCount })}
          onPress={() => navigation.navigate('AttendanceSheet', { classroomId: id })}
        />
      ))}
    </>
  );
}
