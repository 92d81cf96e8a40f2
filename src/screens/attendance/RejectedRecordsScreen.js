import { useTranslation } from 'react-i18next';

import SyncBadge from './SyncBadge';
import ActionBar from '../../components/ActionBar';
import AppText from '../../components/AppText';
import Button from '../../components/Button';
import EmptyState from '../../components/EmptyState';
import Header from '../../components/Header';
import IconButton from '../../components/IconButton';
import List from '../../components/List';
import RowCard from '../../components/RowCard';
import Screen from '../../components/Screen';
import { useAttendanceSync } from '../../contexts/AttendanceSyncContext';
import { useFeedback } from '../../contexts/FeedbackContext';
import { useFormatters } from '../../contexts/ProfileContext';
import { useAction } from '../../hooks/useAction';
import { getRecordKey } from '../../utils/attendanceQueue';
import { joinDetails } from '../../utils/text';

export default function RejectedRecordsScreen({ navigation }) {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const { requestConfirmation } = useFeedback();
  const { rejectedRecords, saveEdits, dismissRecords } = useAttendanceSync();

  const saveAgain = useAction(() => saveEdits(rejectedRecords));
  const dismiss = useAction(async (records) => {
    const isConfirmed = await requestConfirmation({
      title: t('attendance.rejected.dismissTitle', { count: records.length }),
      message: t('attendance.rejected.dismissMessage'),
      confirmLabel: t('attendance.rejected.dismiss'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await dismissRecords(records);
    }
  });

  return (
    <Screen>
      <Header title={t('attendance.rejected.title')} actions={<SyncBadge />} />
      <List
        data={rejectedRecords}
        keyExtractor={getRecordKey}
        emptyState={
          <EmptyState
            icon="cloud-check-outline"
            tone="success"
            title={t('attendance.rejected.empty')}
            message={t('attendance.rejected.emptyMessage')}
          >
            <Button label={t('common.done')} onPress={() => navigation.goBack()} />
          </EmptyState>
        }
        renderItem={({ item }) => (
          <RowCard
            stripeTone="danger"
            title={item.studentName}
            subtitle={joinDetails(formatDate(item.date), t(`attendance.states.${item.state}`))}
            trailing={
              <IconButton
                icon="trash-can-outline"
                label={`${t('attendance.rejected.dismiss')}: ${item.studentName}`}
                color="textSecondary"
                onPress={() => dismiss.run([item])}
              />
            }
          >
            <AppText variant="label" weight="medium" color="danger">
              {t([`attendance.rejections.${item.rejectionCode}`, 'errors.unknown'])}
            </AppText>
          </RowCard>
        )}
      />
      {rejectedRecords.length > 0 && (
        <ActionBar>
          <Button
            grow
            variant="secondary"
            label={t('attendance.rejected.dismissAll')}
            onPress={() => dismiss.run(rejectedRecords)}
          />
          <Button grow label={t('attendance.rejected.saveAgain')} onPress={saveAgain.run} />
        </ActionBar>
      )}
    </Screen>
  );
}
