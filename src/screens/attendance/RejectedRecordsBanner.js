import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import Banner from '../../components/Banner';
import { useAttendanceSync } from '../../contexts/AttendanceSyncContext';

export default function RejectedRecordsBanner() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const count = useAttendanceSync().rejectedRecords.length;
  return count === 0 ? null : (
    <Banner
      icon="cloud-alert"
      tone="danger"
      title={t('attendance.rejected.count', { count })}
      actionLabel={t('attendance.rejected.review')}
      onPress={() => navigation.navigate('RejectedRecords')}
    />
  );
}
