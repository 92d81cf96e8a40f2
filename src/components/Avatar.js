import { StyleSheet, View } from 'react-native';

import AppText from './AppText';
import { useColors } from '../contexts/PreferencesContext';
import { radii, sizes } from '../theme/metrics';

export default function Avatar({ name, colorIndex = 0 }) {
  const { avatars } = useColors();
  const [initial] = name;
  return (
    <View
      aria-hidden
      style={[styles.avatar, { backgroundColor: avatars[colorIndex % avatars.length] }]}
    >
      <AppText variant="label" weight="bold" color="onAvatar" isInFixedArea>
        {initial.toUpperCase()}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  avatar: {
    width: sizes.avatar,
    height: sizes.avatar,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
});
