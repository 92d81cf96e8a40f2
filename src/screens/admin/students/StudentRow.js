import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import DietBadges from '../../../components/DietBadges';
import RowCard from '../../../components/RowCard';
import SelectionMark from '../../../components/SelectionMark';
import { joinDetails } from '../../../utils/text';

export default function StudentRow({ student, isSelecting, isSelected, onToggle }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const modeProps = isSelecting
    ? {
        role: 'checkbox',
        'aria-checked': isSelected,
        trailing: <SelectionMark role="checkbox" isSelected={isSelected} />,
        onPress: onToggle,
      }
    : {
        onPress: () => navigation.navigate('StudentEditor', { studentId: student.id }),
        onLongPress: onToggle,
      };
  return (
    <RowCard
      title={student.name}
      subtitle={joinDetails(
        student.classroomName,
        !student.diningEnrolled && t('students.notDiner'),
        t('students.parentCount', { count: student.parentIds.length }),
      )}
      {...modeProps}
    >
      <DietBadges student={student} />
    </RowCard>
  );
}
