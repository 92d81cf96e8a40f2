import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import Card from '../../components/Card';
import Hint from '../../components/Hint';
import Icon from '../../components/Icon';
import InlineLoadState from '../../components/InlineLoadState';
import Row from '../../components/Row';
import SectionTitle from '../../components/SectionTitle';
import Stack from '../../components/Stack';
import { useFormatters, useToday } from '../../contexts/ProfileContext';
import { listDishes } from '../../utils/allergens';
import { findClosure } from '../../utils/schoolDays';
import DishSummaryRow from '../menus/DishSummaryRow';

export default function TodayMenuCard({ child, calendar, query }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const today = useToday();
  const { formatNumber } = useFormatters();
  const menuDay = query.data;

  if (menuDay === undefined) {
    return (
      <Card>
        <SectionTitle>{t('home.todayMenu')}</SectionTitle>
        <InlineLoadState query={query} />
      </Card>
    );
  }

  const closure = calendar && findClosure(calendar, today);
  const kcal = menuDay?.totals.kcal ?? null;
  return (
    <Card gap="sm" onPress={() => navigation.navigate('DayMenu', { date: today })}>
      <Row gap="xs">
        <SectionTitle grow>{t('home.todayMenu')}</SectionTitle>
        {kcal !== null && <Hint>{formatNumber(kcal, 'kcal')}</Hint>}
        <Icon name="chevron-right" />
      </Row>
      {menuDay ? (
        <Stack gap="none">
          {listDishes(menuDay).map((dish, index) => (
            <DishSummaryRow key={index} dish={dish} child={child} />
          ))}
        </Stack>
      ) : (
        <Hint>{closure?.name ?? t('menus.noMenu')}</Hint>
      )}
    </Card>
  );
}
