import { StyleSheet, View } from 'react-native';

import AppText from './AppText';
import Icon from './Icon';
import Stack from './Stack';
import Touchable from './Touchable';
import { sizes, spacing } from '../theme/metrics';

/** A pressable row ends in a chevron unless `trailing` is given. `children` go under the text. */
export default function ListRow({ leading, title, subtitle, trailing, children, ...props }) {
  const Container = props.onPress ? Touchable : View;
  return (
    <Container style={styles.row} {...props}>
      {leading}
      <Stack gap="xs" grow>
        <View>
          <AppText weight="medium">{title}</AppText>
          {Boolean(subtitle) && (
            <AppText variant="label" color="textSecondary">
              {subtitle}
            </AppText>
          )}
        </View>
        {children}
      </Stack>
      {trailing ?? (props.onPress && <Icon name="chevron-right" />)}
    </Container>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.control,
    paddingVertical: spacing.xs,
  },
});
