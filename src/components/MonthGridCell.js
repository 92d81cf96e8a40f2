import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import AppText from './AppText';
import Icon from './Icon';
import Touchable from './Touchable';
import { useColors } from '../contexts/PreferencesContext';
import { useFormatters, useToday } from '../contexts/ProfileContext';
import { tones } from '../theme/colors';
import { iconSizes, radii, spacing } from '../theme/metrics';

/** `label` states for screen readers what `tone` and `icon` show. */
export default function MonthGridCell({ date, tone, icon, label, onPress }) {
  const { t } = useTranslation();
  const colors = useColors();
  const { formatDate } = useFormatters();
  const isToday = date === useToday();
  const foreground = tone ? tones[tone].strong : 'textSecondary';
  return (
    <Touchable
      aria-label={[formatDate(date), isToday && t('common.today'), label]
        .filter(Boolean)
        .join(', ')}
      disabled={!onPress}
      style={styles.touchTarget}
      onPress={onPress}
    >
      <View
        style={[
          styles.cell,
          tone && { backgroundColor: colors[tones[tone].soft] },
          isToday && { borderColor: colors.primary },
        ]}
      >
        <AppText weight={tone ? 'bold' : 'regular'} color={foreground} isInFixedArea>
          {formatDate(date, 'day')}
        </AppText>
        <View style={styles.marker}>
          {icon && <Icon name={icon} size="xs" color={foreground} />}
        </View>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  touchTarget: { minWidth: 0, paddingTop: spacing.xs, paddingHorizontal: spacing.xs / 2 },
  cell: {
    alignItems: 'center',
    paddingVertical: spacing.xs / 2,
    borderWidth: 2,
    borderColor: 'transparent',
    borderRadius: radii.tile,
  },
  marker: { height: iconSizes.xs, justifyContent: 'center' },
});
