import { useTranslation } from 'react-i18next';

import MenuDayRow from './MenuDayRow';
import ChildSelector from '../../components/ChildSelector';
import Hint from '../../components/Hint';
import MonthCard from '../../components/MonthCard';
import MonthSwitcher from '../../components/MonthSwitcher';
import Screen from '../../components/Screen';
import ScrollContent from '../../components/ScrollContent';
import SectionTitle from '../../components/SectionTitle';
import TabHeader from '../../components/TabHeader';
import { useProfile, useToday } from '../../contexts/ProfileContext';
import { useSelectedChild } from '../../contexts/SelectedChildContext';
import { useMenuMonthQuery } from '../../hooks/menus';
import { useCalendarQuery } from '../../hooks/school';
import { useScreenQueries } from '../../hooks/useScreenQueries';
import { useVisibleMonth } from '../../hooks/useVisibleMonth';
import { closureSymbol } from '../../theme/symbols';
import { hasConflict } from '../../utils/allergens';
import { findByDate } from '../../utils/collections';
import { findClosure } from '../../utils/schoolDays';
import { getFirstName } from '../../utils/text';

const UPCOMING_DAY_COUNT = 5;

export default function MenuCalendarScreen({ navigation }) {
  const { t } = useTranslation();
  const { students } = useProfile();
  const today = useToday();
  const { child } = useSelectedChild();
  const [month, setMonth] = useVisibleMonth();
  const calendarQuery = useCalendarQuery();
  const menusQuery = useMenuMonthQuery(month);
  const load = useScreenQueries(calendarQuery, menusQuery);

  const calendar = calendarQuery.data;
  const menuDays =
    load.status === 'ready'
      ? menusQuery.data.filter(({ date }) => !findClosure(calendar, date))
      : [];
  const upcomingDays = menuDays.filter(({ date }) => date > today).slice(0, UPCOMING_DAY_COUNT);
  const openDay = (date) => navigation.navigate('DayMenu', { date });

  const markers = {
    published: { tone: 'success', icon: 'circle-medium', label: t('menus.published') },
    ...(child && {
      flagged: {
        tone: 'danger',
        icon: 'alert',
        label: t('menus.allergenFor', { name: getFirstName(child.name) }),
      },
    }),
    closed: { ...closureSymbol, label: t('menus.closedLabel') },
  };

  function getMarker(date) {
    const menuDay = findByDate(menuDays, date);
    if (menuDay) {
      return hasConflict(menuDay, child) ? markers.flagged : markers.published;
    }
    return findClosure(calendar, date) && markers.closed;
  }

  return (
    <Screen>
      <TabHeader title={t('tabs.Menus')}>
        {students.length > 1 && <ChildSelector />}
        <MonthSwitcher month={month} isInHeader onChange={setMonth} />
      </TabHeader>
      <ScrollContent load={load}>
        <MonthCard
          month={month}
          legend={Object.values(markers)}
          getCellProps={(date) => ({ ...getMarker(date), onPress: () => openDay(date) })}
        />
        {menuDays.length === 0 && <Hint centered>{t('menus.emptyMonth')}</Hint>}
        {upcomingDays.length > 0 && <SectionTitle>{t('menus.comingUp')}</SectionTitle>}
        {upcomingDays.map((menuDay) => (
          <MenuDayRow
            key={menuDay.date}
            date={menuDay.date}
            menuDay={menuDay}
            badge={hasConflict(menuDay, child) && markers.flagged}
            onPress={() => openDay(menuDay.date)}
          />
        ))}
      </ScrollContent>
    </Screen>
  );
}
