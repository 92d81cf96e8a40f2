import { useTranslation } from 'react-i18next';

import AdminShortcuts from './AdminShortcuts';
import Banner from '../../components/Banner';
import HeaderStats from '../../components/HeaderStats';
import IconTile from '../../components/IconTile';
import RowCard from '../../components/RowCard';
import Screen from '../../components/Screen';
import ScrollContent from '../../components/ScrollContent';
import TabHeader from '../../components/TabHeader';
import { useFormatters, useProfile, useToday } from '../../contexts/ProfileContext';
import { useOverviewQuery } from '../../hooks/school';
import { useScreenQueries } from '../../hooks/useScreenQueries';
import { useTodaySummary } from '../../hooks/useTodaySummary';
import UnmarkedClassrooms from '../admin/today/UnmarkedClassrooms';
import SyncBanners from '../attendance/SyncBanners';

// The Today screen lists all of them.
const MAX_LISTED_CLASSROOM_COUNT = 3;

export default function AdminHomeScreen({ navigation }) {
  const { t } = useTranslation();
  const { school } = useProfile();
  const today = useToday();
  const { formatDate, formatNumber } = useFormatters();
  const overviewQuery = useOverviewQuery();
  const load = useScreenQueries(overviewQuery);
  const { summary, load: summaryLoad } = useTodaySummary();
  const isClosed = summaryLoad.status === 'ready' && !summary;
  const refreshData = () => Promise.all([load.refreshData(), summaryLoad.refreshData()]);
  return (
    <Screen>
      <TabHeader overline={formatDate(today)} title={school.name}>
        {!isClosed && (
          <HeaderStats
            stats={[
              { label: t('today.eating'), value: formatNumber(summary?.expectedCount ?? null) },
              { label: t('today.absent'), value: formatNumber(summary?.absentCount ?? null) },
              {
                label: t('attendance.allergyAlerts'),
                value: formatNumber(summary?.alertCount ?? null),
              },
            ]}
            onPress={() => navigation.navigate('Today')}
          />
        )}
      </TabHeader>
      <ScrollContent load={{ ...load, refreshData }}>
        {isClosed && <Banner icon="calendar-remove-outline" title={t('home.status.closed')} />}
        <SyncBanners />
        {overviewQuery.data?.studentCount === 0 && (
          <Banner
            icon="flag-outline"
            title={t('home.setUp')}
            message={t('home.setUpMessage')}
            onPress={() => navigation.navigate('Students')}
          />
        )}
        <AdminShortcuts overview={overviewQuery.data} />
        {summary && (
          <UnmarkedClassrooms
            classrooms={summary.unmarkedClassrooms.slice(0, MAX_LISTED_CLASSROOM_COUNT)}
          />
        )}
        {summary && (
          <RowCard
            leading={<IconTile icon="chef-hat" />}
            title={t('common.today')}
            subtitle={t('today.subtitle')}
            onPress={() => navigation.navigate('Today')}
          />
        )}
        <RowCard
          leading={<IconTile icon="calendar-edit" />}
          title={t('calendar.title')}
          subtitle={t('calendar.subtitle')}
          onPress={() => navigation.navigate('SchoolCalendar')}
        />
      </ScrollContent>
    </Screen>
  );
}
