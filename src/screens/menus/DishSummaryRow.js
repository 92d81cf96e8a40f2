import { StyleSheet } from 'react-native';

import DishAllergenBadges from './DishAllergenBadges';
import AppText from '../../components/AppText';
import Icon from '../../components/Icon';
import Row from '../../components/Row';
import { useColors } from '../../contexts/PreferencesContext';
import { radii, spacing } from '../../theme/metrics';
import { listFlaggedAllergens } from '../../utils/allergens';

export default function DishSummaryRow({ dish, child }) {
  const colors = useColors();
  const flaggedAllergens = listFlaggedAllergens(dish, child);
  const isFlagged = flaggedAllergens.length > 0;
  return (
    <Row
      gap="xs"
      justify="space-between"
      wrap
      style={[styles.row, isFlagged && { backgroundColor: colors.dangerSoft }]}
    >
      <Row gap="xs" style={styles.group}>
        {isFlagged && <Icon name="alert" size="sm" color="danger" />}
        <AppText weight={isFlagged ? 'bold' : 'regular'} color={isFlagged ? 'danger' : 'text'}>
          {dish.name}
        </AppText>
      </Row>
      <Row gap="xs" wrap style={styles.group}>
        <DishAllergenBadges dish={dish} flaggedAllergens={flaggedAllergens} />
      </Row>
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { marginHorizontal: -spacing.sm, padding: spacing.sm, borderRadius: radii.badge },
  group: { maxWidth: '100%' },
});
