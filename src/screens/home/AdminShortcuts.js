import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import AppText from '../../components/AppText';
import Card from '../../components/Card';
import IconTile from '../../components/IconTile';
import Row from '../../components/Row';
import Stack from '../../components/Stack';
import { useFormatters } from '../../contexts/ProfileContext';
import { joinDetails } from '../../utils/text';

export default function AdminShortcuts({ overview }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatMonth, formatNumber, formatRecentInstant } = useFormatters();

  const shortcuts = [
    {
      routeName: 'Students',
      icon: 'account-school-outline',
      title: t('students.title'),
      summary: joinDetails(
        formatNumber(overview.studentCount),
        t('attendance.dinerCount', { count: overview.dinerCount }),
      ),
    },
    {
      routeName: 'Classrooms',
      icon: 'google-classroom',
      title: t('classrooms.title'),
      summary: t('classrooms.count', { count: overview.classroomCount }),
    },
    {
      routeName: 'Staff',
      icon: 'account-group-outline',
      title: t('staff.title'),
      summary: joinDetails(
        t('staff.count', { count: overview.staffCount }),
        overview.invitationCount > 0 &&
          t('staff.invitedCount', { count: overview.invitationCount }),
      ),
    },
    {
      routeName: 'Menus',
      icon: 'silverware-fork-knife',
      title: t('tabs.Menus'),
      summary:
        overview.draftDayCount > 0
          ? t('menuAdmin.draftCount', { count: overview.draftDayCount })
          : t('menuAdmin.publishedCount', { count: overview.publishedDayCount }),
    },
    {
      routeName: 'Notices',
      icon: 'bullhorn-outline',
      title: t('notices.title'),
      summary: overview.lastNoticeSentAt
        ? t('home.lastSent', { time: formatRecentInstant(overview.lastNoticeSentAt) })
        : t('notices.empty'),
    },
    {
      routeName: 'Export',
      icon: 'tray-arrow-up',
      title: t('exports.export'),
      summary: overview.lastExportedMonth
        ? t('exports.latest', { month: formatMonth(overview.lastExportedMonth) })
        : t('exports.subtitle'),
    },
  ];

  return (
    <Row align="stretch" wrap>
      {shortcuts.map(({ routeName, icon, title, summary }) => (
        <Card
          key={routeName}
          gap="sm"
          style={styles.card}
          onPress={() => navigation.navigate(routeName)}
        >
          <IconTile icon={icon} />
          <Stack gap="none" style={styles.text}>
            <AppText variant="subheading" isInFixedArea>
              {title}
            </AppText>
            <AppText variant="caption" color="textSecondary">
              {summary}
            </AppText>
          </Stack>
        </Card>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, flexBasis: '40%' },
  text: { flexGrow: 1 },
});
