import { useTranslation } from 'react-i18next';

import RejectedRecordsBanner from './RejectedRecordsBanner';
import Banner from '../../components/Banner';
import { useAttendanceSync } from '../../contexts/AttendanceSyncContext';
import { useIsOnline } from '../../hooks/deviceState';

export default function SyncBanners() {
  const { t } = useTranslation();
  const { pendingCount, startUpload } = useAttendanceSync();
  const isOnline = useIsOnline();
  return (
    <>
      {pendingCount > 0 && (
        <Banner
          icon={isOnline ? 'cloud-upload-outline' : 'cloud-off-outline'}
          tone="warning"
          title={t('attendance.unsyncedRecords', { count: pendingCount })}
          message={t(isOnline ? 'attendance.unsyncedOnline' : 'attendance.unsyncedOffline')}
          onPress={startUpload}
        />
      )}
      <RejectedRecordsBanner />
    </>
  );
}
