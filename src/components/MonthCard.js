import { StyleSheet } from 'react-native';

import Badge from './Badge';
import Card from './Card';
import MonthGrid from './MonthGrid';
import Row from './Row';
import { spacing } from '../theme/metrics';

/** A month grid above its `legend`, an array of `{tone, icon, label}`. */
export default function MonthCard({ legend, ...gridProps }) {
  return (
    <Card style={styles.card}>
      <MonthGrid {...gridProps} />
      <Row gap="xs" wrap style={styles.legend}>
        {legend.map((marker) => (
          <Badge key={marker.label} {...marker} />
        ))}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingHorizontal: spacing.sm },
  legend: { paddingHorizontal: spacing.xs },
});
