import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import AppText from '../../components/AppText';
import HeaderPanel from '../../components/HeaderPanel';
import Icon from '../../components/Icon';
import Stack from '../../components/Stack';
import { useFormatters, useToday } from '../../contexts/ProfileContext';
import { hasAbsenceReport } from '../../utils/absences';
import { isSchoolDay } from '../../utils/schoolDays';
import { getFirstName, joinDetails } from '../../utils/text';

const ICONS_BY_STATUS = {
  present: { name: 'check-circle', color: 'onHeaderSuccess' },
  absent: { name: 'close-circle', color: 'onHeaderWarning' },
  excused: { name: 'file-document', color: 'onHeaderWarning' },
  notDiner: { name: 'home-outline', color: 'onHeader' },
  closed: { name: 'calendar-remove-outline', color: 'onHeader' },
  reported: { name: 'calendar-account-outline', color: 'onHeaderWarning' },
  unmarked: { name: 'clock-outline', color: 'onHeader' },
  loading: { name: 'dots-horizontal-circle-outline', color: 'onHeader' },
  unavailable: { name: 'cloud-off-outline', color: 'onHeader' },
};

export default function AttendanceStatusPanel({ child, calendar, absences, query }) {
  const navigation = useNavigation();
  const { t } = useTranslation();
  const today = useToday();
  const { formatTime } = useFormatters();
  const record = query.data?.find(({ studentId }) => studentId === child.id);

  function getStatus() {
    if (record) {
      return record.state;
    }
    if (!child.diningEnrolled) {
      return 'notDiner';
    }
    if (calendar && !isSchoolDay(calendar, today)) {
      return 'closed';
    }
    if (!query.data) {
      return query.isLoading ? 'loading' : 'unavailable';
    }
    return hasAbsenceReport(absences, child.id, today) ? 'reported' : 'unmarked';
  }

  const status = getStatus();
  return (
    <HeaderPanel onPress={() => navigation.navigate('ChildAttendance', { studentId: child.id })}>
      <Icon size="lg" {...ICONS_BY_STATUS[status]} />
      <Stack gap="none" grow>
        <AppText weight="bold" color="onHeader">
          {t(`home.status.${status}`, { name: getFirstName(child.name) })}
        </AppText>
        <AppText variant="label" color="onHeader" numberOfLines={2}>
          {joinDetails(
            child.classroomName,
            record && t('home.recordedAt', { time: formatTime(record.updatedAt) }),
          )}
        </AppText>
      </Stack>
      <Icon name="chevron-right" color="onHeader" />
    </HeaderPanel>
  );
}
