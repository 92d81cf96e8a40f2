import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import AppText from './AppText';
import HeaderPanel from './HeaderPanel';
import IconButton from './IconButton';
import Row from './Row';
import { useFormatters } from '../contexts/ProfileContext';
import { shiftMonth } from '../utils/dates';

export default function MonthSwitcher({ month, isInHeader, onChange }) {
  const { t } = useTranslation();
  const { formatMonth } = useFormatters();
  const Container = isInHeader ? HeaderPanel : Row;
  const color = isInHeader ? 'onHeader' : 'text';
  return (
    <Container style={styles.container}>
      <IconButton
        icon="chevron-left"
        label={t('common.previousMonth')}
        color={color}
        onPress={() => onChange(shiftMonth(month, -1))}
      />
      <AppText aria-live="polite" variant="subheading" color={color} centered grow>
        {formatMonth(month)}
      </AppText>
      <IconButton
        icon="chevron-right"
        label={t('common.nextMonth')}
        color={color}
        onPress={() => onChange(shiftMonth(month, 1))}
      />
    </Container>
  );
}

const styles = StyleSheet.create({
  container: { padding: 0 },
});
