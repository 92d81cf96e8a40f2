import { StyleSheet, View } from 'react-native';

import Touchable from './Touchable';
import { useColors } from '../contexts/PreferencesContext';
import { radii, sizes } from '../theme/metrics';

export default function InputFrame({ hasError, isFocused, style, ...props }) {
  const colors = useColors();
  const Container = props.onPress ? Touchable : View;
  const highlightColor = (hasError && colors.danger) || (isFocused && colors.primary);
  return (
    <Container
      style={[
        styles.frame,
        { backgroundColor: colors.card, borderColor: highlightColor || colors.inputBorder },
        highlightColor && { boxShadow: `0 0 0 1px ${highlightColor}` },
        style,
      ]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  frame: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: sizes.control,
    borderWidth: 1,
    borderRadius: radii.card,
  },
});
