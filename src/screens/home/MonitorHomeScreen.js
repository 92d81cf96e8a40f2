import { useTranslation } from 'react-i18next';

import Banner from '../../components/Banner';
import Button from '../../components/Button';
import EmptyState from '../../components/EmptyState';
import HeaderStats from '../../components/HeaderStats';
import Screen from '../../components/Screen';
import ScrollContent from '../../components/ScrollContent';
import SectionTitle from '../../components/SectionTitle';
import TabHeader from '../../components/TabHeader';
import { useFormatters, useProfile, useToday } from '../../contexts/ProfileContext';
import { useProfileQuery } from '../../hooks/profile';
import { useAttendanceDay } from '../../hooks/useAttendanceDay';
import { buildAttendanceRows, summarizeRows } from '../../utils/attendanceRows';
import { findClosure, isSchoolDay } from '../../utils/schoolDays';
import ClassroomCard from '../attendance/ClassroomCard';
import SyncBanners from '../attendance/SyncBanners';

export default function MonitorHomeScreen() {
  const { t } = useTranslation();
  const { school, classrooms } = useProfile();
  const today = useToday();
  const { formatDate, formatNumber } = useFormatters();
  const { day, calendar, load } = useAttendanceDay(today, useProfileQuery());

  const isClosed = Boolean(calendar) && !isSchoolDay(calendar, today);
  const classroomRows = classrooms.map(({ id }) => buildAttendanceRows(id, day));
  const totals = summarizeRows(classroomRows.flat());
  const formatTotal = (count) => formatNumber(load.status === 'ready' ? count : null);

  return (
    <Screen>
      <TabHeader overline={school.name} title={formatDate(today)}>
        {classrooms.length > 0 && !isClosed && (
          <HeaderStats
            stats={[
              { label: t('attendance.diners'), value: formatTotal(totals.dinerCount) },
              { label: t('attendance.marked'), value: formatTotal(totals.markedCount) },
              { label: t('attendance.allergyAlerts'), value: formatTotal(totals.alertCount) },
            ]}
          />
        )}
      </TabHeader>
      <ScrollContent load={load}>
        <SyncBanners />
        {isClosed && (
          <Banner
            icon="calendar-remove-outline"
            title={t('home.status.closed')}
            message={findClosure(calendar, today)?.name}
          />
        )}
        {classrooms.length === 0 ? (
          <EmptyState
            icon="google-classroom"
            title={t('home.noGroups')}
            message={t('home.noGroupsMessage')}
          >
            <Button
              label={t('common.checkAgain')}
              isBusy={load.isRefreshing}
              onPress={load.refreshData}
            />
          </EmptyState>
        ) : (
          <SectionTitle>{t('home.yourGroups')}</SectionTitle>
        )}
        {classrooms.map((classroom, index) => (
          <ClassroomCard
            key={classroom.id}
            classroom={classroom}
            summary={summarizeRows(classroomRows[index])}
            isClosed={isClosed}
          />
        ))}
      </ScrollContent>
    </Screen>
  );
}
