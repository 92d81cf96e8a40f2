import { useTranslation } from 'react-i18next';

import DishCard from './DishCard';
import Button from '../../components/Button';
import EmptyState from '../../components/EmptyState';
import Header from '../../components/Header';
import HeaderStats from '../../components/HeaderStats';
import IconButton from '../../components/IconButton';
import IconTile from '../../components/IconTile';
import RowCard from '../../components/RowCard';
import Screen from '../../components/Screen';
import ScrollContent from '../../components/ScrollContent';
import { useFormatters } from '../../contexts/ProfileContext';
import { useSelectedChild } from '../../contexts/SelectedChildContext';
import { useMenuDayQuery } from '../../hooks/menus';
import { useCalendarQuery } from '../../hooks/school';
import { useDateParam } from '../../hooks/useDateParam';
import { useScreenQueries } from '../../hooks/useScreenQueries';
import { listDishes } from '../../utils/allergens';
import { MACRONUTRIENTS } from '../../utils/nutrition';
import {
  findClosure,
  findNextSchoolDay,
  findPreviousSchoolDay,
  isSchoolDay,
} from '../../utils/schoolDays';
import { getFirstName } from '../../utils/text';

export default function DayMenuScreen({ navigation }) {
  const { t } = useTranslation();
  const { formatDate, formatNumber } = useFormatters();
  const { child } = useSelectedChild();
  const date = useDateParam();
  const calendar = useCalendarQuery().data;
  const menuQuery = useMenuDayQuery(date);
  const load = useScreenQueries(menuQuery);

  const closure = calendar && findClosure(calendar, date);
  const isClosed = calendar && !isSchoolDay(calendar, date);
  const menuDay = menuQuery.data;
  const previousDate = calendar && findPreviousSchoolDay(calendar, date);
  const nextDate = calendar && findNextSchoolDay(calendar, date);

  return (
    <Screen>
      <Header
        title={formatDate(date)}
        subtitle={child ? t('menus.menuFor', { name: getFirstName(child.name) }) : t('menus.menu')}
        actions={
          <>
            <IconButton
              icon="chevron-left"
              label={t('menus.previousDay')}
              color="onHeader"
              disabled={!previousDate}
              onPress={() => navigation.setParams({ date: previousDate })}
            />
            <IconButton
              icon="chevron-right"
              label={t('menus.nextDay')}
              color="onHeader"
              disabled={!nextDate}
              onPress={() => navigation.setParams({ date: nextDate })}
            />
          </>
        }
      >
        {menuDay && (
          <HeaderStats
            stats={[
              { label: t('menus.nutrients.kcal'), value: formatNumber(menuDay.totals.kcal) },
              ...MACRONUTRIENTS.map((nutrient) => ({
                label: t(`menus.nutrients.${nutrient}`),
                value: formatNumber(menuDay.totals[nutrient], 'g'),
              })),
            ]}
          />
        )}
      </Header>
      <ScrollContent load={load}>
        {listDishes(menuDay).map((dish, index) => (
          <DishCard key={index} dish={dish} child={child} />
        ))}
        {Boolean(menuDay?.dinnerSuggestion) && (
          <RowCard
            leading={<IconTile icon="weather-night" tone="success" />}
            title={t('menus.dinnerSuggestion')}
            subtitle={menuDay.dinnerSuggestion}
          />
        )}
        {!menuDay && (
          <EmptyState
            icon={isClosed ? 'calendar-remove-outline' : 'silverware-clean'}
            title={closure?.name ?? t('menus.noMenu')}
            message={t(isClosed ? 'menus.closedMessage' : 'menus.noMenuMessage')}
          >
            {nextDate && (
              <Button
                variant="secondary"
                label={t('menus.seeDate', { date: formatDate(nextDate, 'short') })}
                onPress={() => navigation.setParams({ date: nextDate })}
              />
            )}
          </EmptyState>
        )}
      </ScrollContent>
    </Screen>
  );
}
