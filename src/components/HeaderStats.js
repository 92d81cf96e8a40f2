import { StyleSheet } from 'react-native';

import AppText from './AppText';
import HeaderPanel from './HeaderPanel';
import Icon from './Icon';
import Stack from './Stack';
import { spacing } from '../theme/metrics';

/** `stats` is an array of `{label, value}`. */
export default function HeaderStats({ stats, onPress }) {
  return (
    <HeaderPanel style={styles.panel} onPress={onPress}>
      {stats.map(({ label, value }) => (
        <Stack key={label} gap="none" grow accessible aria-label={`${label}: ${value}`}>
          <AppText variant="heading" color="onHeader" centered>
            {value}
          </AppText>
          <AppText variant="caption" weight="regular" color="onHeader" centered>
            {label}
          </AppText>
        </Stack>
      ))}
      {onPress && (
        <Stack style={styles.chevron}>
          <Icon name="chevron-right" color="onHeader" />
        </Stack>
      )}
    </HeaderPanel>
  );
}

const styles = StyleSheet.create({
  panel: { alignItems: 'flex-start', gap: spacing.xs },
  chevron: { alignSelf: 'center' },
});
