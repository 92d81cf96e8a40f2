import { useTranslation } from 'react-i18next';

import Badge from '../../components/Badge';
import Touchable from '../../components/Touchable';
import { useAttendanceSync } from '../../contexts/AttendanceSyncContext';

export default function SyncBadge() {
  const { t } = useTranslation();
  const { pendingCount, startUpload } = useAttendanceSync();
  return pendingCount === 0 ? null : (
    <Touchable accessibilityHint={t('attendance.unsyncedOnline')} onPress={startUpload}>
      <Badge
        tone="warning"
        icon="cloud-upload-outline"
        label={t('attendance.unsynced', { count: pendingCount })}
      />
    </Touchable>
  );
}
