import { useTranslation } from 'react-i18next';

import AdminShortcuts from './AdminShortcuts';
import Banner from '../../components/Banner';
import IconTile from '../../components/IconTile';
import RowCard from '../../components/RowCard';
import Screen from '../../components/Screen';
import ScrollContent from '../../components/ScrollContent';
import TabHeader from '../../components/TabHeader';
import { useFormatters, useProfile, useToday } from '../../contexts/ProfileContext';
import { useOverviewQuery } from '../../hooks/school';
import { useScreenQueries } from '../../hooks/useScreenQueries';
import SyncBanners from '../attendance/SyncBanners';

export default function AdminHomeScreen({ navigation }) {
  const { t } = useTranslation();
  const { school } = useProfile();
  const today = useToday();
  const { formatDate } = useFormatters();
  const overviewQuery = useOverviewQuery();
  const load = useScreenQueries(overviewQuery);
  return (
    <Screen>
      <TabHeader overline={formatDate(today)} title={school.name} />
      <ScrollContent load={load}>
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
