import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import AppText from '../../components/AppText';
import Badge from '../../components/Badge';
import Row from '../../components/Row';
import RowCard from '../../components/RowCard';
import { useFormatters } from '../../contexts/ProfileContext';
import { sizes } from '../../theme/metrics';
import { listDishes } from '../../utils/allergens';
import { joinDetails } from '../../utils/text';

export default function MenuDayRow({ date, menuDay, badge, onPress }) {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const [mainDish, ...otherDishes] = listDishes(menuDay);
  const otherNames = otherDishes.filter(({ kind }) => kind !== 'bread').map(({ name }) => name);
  return (
    <RowCard
      leading={
        <View style={styles.date}>
          <AppText variant="caption" color="textSecondary">
            {formatDate(date, 'weekday')}
          </AppText>
          <AppText variant="heading">{formatDate(date, 'day')}</AppText>
        </View>
      }
      title={mainDish?.name ?? t('menuAdmin.addMenu')}
      subtitle={joinDetails(...otherNames)}
      onPress={onPress}
    >
      {badge && (
        <Row>
          <Badge {...badge} />
        </Row>
      )}
    </RowCard>
  );
}

const styles = StyleSheet.create({
  date: { minWidth: sizes.avatar, alignItems: 'center' },
});
