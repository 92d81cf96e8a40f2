import { useTranslation } from 'react-i18next';

import OpenWeekdaysCard from './OpenWeekdaysCard';
import ActionBar from '../../../components/ActionBar';
import Button from '../../../components/Button';
import Header from '../../../components/Header';
import Hint from '../../../components/Hint';
import IconTile from '../../../components/IconTile';
import RowCard from '../../../components/RowCard';
import Screen from '../../../components/Screen';
import ScrollContent from '../../../components/ScrollContent';
import SectionTitle from '../../../components/SectionTitle';
import { useFormatters, useToday } from '../../../contexts/ProfileContext';
import { useCalendarQuery } from '../../../hooks/school';
import { useScreenQueries } from '../../../hooks/useScreenQueries';

export default function SchoolCalendarScreen({ navigation }) {
  const { t } = useTranslation();
  const today = useToday();
  const { formatDateRange } = useFormatters();
  const calendarQuery = useCalendarQuery();
  const load = useScreenQueries(calendarQuery);
  const { closures = [], openWeekdays } = calendarQuery.data ?? {};
  const upcomingClosures = closures.filter(({ endDate }) => endDate >= today);
  const pastClosures = closures.filter(({ endDate }) => endDate < today).reverse();
  return (
    <Screen>
      <Header title={t('calendar.title')} subtitle={t('calendar.subtitle')} />
      <ScrollContent load={load}>
        <OpenWeekdaysCard openWeekdays={openWeekdays} />
        <SectionTitle>{t('calendar.closures')}</SectionTitle>
        {closures.length === 0 && <Hint>{t('calendar.noClosures')}</Hint>}
        {[...upcomingClosures, ...pastClosures].map((closure) => (
          <RowCard
            key={closure.id}
            leading={
              <IconTile
                icon="calendar-remove-outline"
                tone={closure.endDate < today ? 'neutral' : 'warning'}
              />
            }
            title={closure.name}
            subtitle={formatDateRange(closure)}
            onPress={() => navigation.navigate('ClosureEditor', { closureId: closure.id })}
          />
        ))}
      </ScrollContent>
      <ActionBar>
        <Button
          grow
          icon="plus"
          label={t('calendar.addClosure')}
          onPress={() => navigation.navigate('ClosureEditor')}
        />
      </ActionBar>
    </Screen>
  );
}
