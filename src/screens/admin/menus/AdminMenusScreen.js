import { useTranslation } from 'react-i18next';

import PublishMonthButton from './PublishMonthButton';
import ActionBar from '../../../components/ActionBar';
import Button from '../../../components/Button';
import MonthCard from '../../../components/MonthCard';
import MonthSwitcher from '../../../components/MonthSwitcher';
import Row from '../../../components/Row';
import Screen from '../../../components/Screen';
import ScrollContent from '../../../components/ScrollContent';
import SectionTitle from '../../../components/SectionTitle';
import TabHeader from '../../../components/TabHeader';
import { useToday } from '../../../contexts/ProfileContext';
import { useMenuMonthQuery } from '../../../hooks/menus';
import { useCalendarQuery } from '../../../hooks/school';
import { useScreenQueries } from '../../../hooks/useScreenQueries';
import { useVisibleMonth } from '../../../hooks/useVisibleMonth';
import { closureSymbol, menuStatusSymbols } from '../../../theme/symbols';
import { findByDate } from '../../../utils/collections';
import { listMenuStatuses } from '../../../utils/menuStatuses';
import { findClosure } from '../../../utils/schoolDays';
import MenuDayRow from '../../menus/MenuDayRow';

export default function AdminMenusScreen({ navigation }) {
  const { t } = useTranslation();
  const today = useToday();
  const [month, setMonth] = useVisibleMonth();
  const calendarQuery = useCalendarQuery();
  const menusQuery = useMenuMonthQuery(month);
  const load = useScreenQueries(calendarQuery, menusQuery);
  const days =
    load.status === 'ready' ? listMenuStatuses(month, calendarQuery.data, menusQuery.data) : [];
  const upcomingDays = days.filter(({ date }) => date >= today);

  const getMarker = (status) => ({
    ...menuStatusSymbols[status],
    label: t(`menuAdmin.statuses.${status}`),
  });
  const closedMarker = { ...closureSymbol, label: t('menus.closedLabel') };
  const openEditor = (date) => navigation.navigate('MenuEditor', { date });

  function getCellProps(date) {
    const day = findByDate(days, date);
    if (day) {
      return { ...getMarker(day.status), onPress: () => openEditor(date) };
    }
    return findClosure(calendarQuery.data, date) && closedMarker;
  }

  return (
    <Screen>
      <TabHeader title={t('tabs.Menus')}>
        <MonthSwitcher month={month} isInHeader onChange={setMonth} />
      </TabHeader>
      <ScrollContent load={load}>
        <MonthCard
          month={month}
          legend={[...Object.keys(menuStatusSymbols).map(getMarker), closedMarker]}
          getCellProps={getCellProps}
        />
        <Row gap="sm" wrap>
          <Button
            grow
            variant="secondary"
            icon="content-copy"
            label={t('menuAdmin.copyWeek')}
            onPress={() => navigation.navigate('CopyWeek', { date: `${month}-01` })}
          />
          <Button
            grow
            variant="secondary"
            icon="file-import-outline"
            label={t('imports.import')}
            onPress={() => navigation.navigate('ImportMenus')}
          />
        </Row>
        {upcomingDays.length > 0 && <SectionTitle>{t('menus.comingUp')}</SectionTitle>}
        {upcomingDays.map(({ date, menuDay, status }) => (
          <MenuDayRow
            key={date}
            date={date}
            menuDay={menuDay}
            badge={status === 'draft' && getMarker(status)}
            onPress={() => openEditor(date)}
          />
        ))}
      </ScrollContent>
      <ActionBar isAboveTabBar>
        <PublishMonthButton month={month} days={days} />
      </ActionBar>
    </Screen>
  );
}
