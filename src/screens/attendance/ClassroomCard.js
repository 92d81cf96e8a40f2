import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import AppText from '../../components/AppText';
import Badge from '../../components/Badge';
import Card from '../../components/Card';
import Hint from '../../components/Hint';
import Icon from '../../components/Icon';
import ProgressBar from '../../components/ProgressBar';
import Row from '../../components/Row';
import RowCard from '../../components/RowCard';
import Stack from '../../components/Stack';

function getStatusBadge(t, { dinerCount, markedCount, pendingCount }) {
  if (pendingCount > 0) {
    const label = t('attendance.unsynced', { count: pendingCount });
    return { tone: 'warning', icon: 'cloud-upload-outline', label };
  }
  if (markedCount === dinerCount) {
    return { tone: 'success', icon: 'check', label: t('attendance.done') };
  }
  return { tone: 'primary', label: t('attendance.toDo') };
}

export default function ClassroomCard({ classroom, summary, isClosed }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { dinerCount, markedCount, alertCount } = summary;
  const openSheet = () => navigation.navigate('AttendanceSheet', { classroomId: classroom.id });

  if (isClosed || dinerCount === 0) {
    const subtitle = t('attendance.dinerCount', { count: dinerCount });
    return <RowCard title={classroom.name} subtitle={subtitle} onPress={openSheet} />;
  }

  const statusBadge = getStatusBadge(t, summary);
  return (
    <Card stripeTone={statusBadge.tone} gap="sm" onPress={openSheet}>
      <Row>
        <Stack gap="none" grow>
          <AppText variant="subheading">{classroom.name}</AppText>
          <Hint>{t('attendance.progress', { markedCount, dinerCount })}</Hint>
        </Stack>
        <Icon name="chevron-right" />
      </Row>
      <ProgressBar value={markedCount} total={dinerCount} />
      <Row gap="sm" wrap>
        <Badge {...statusBadge} />
        {alertCount > 0 && (
          <Badge
            tone="danger"
            icon="alert"
            label={t('attendance.alertCount', { count: alertCount })}
          />
        )}
      </Row>
    </Card>
  );
}
