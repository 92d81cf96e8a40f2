import { StyleSheet, View } from 'react-native';

import Icon from './Icon';
import { useColors } from '../contexts/PreferencesContext';
import { tones } from '../theme/colors';
import { radii, sizes } from '../theme/metrics';

export default function IconTile({ icon, tone = 'primary', isSolid }) {
  const colors = useColors();
  const { strong, soft } = tones[tone];
  return (
    <View style={[styles.tile, { backgroundColor: colors[isSolid ? strong : soft] }]}>
      <Icon name={icon} color={isSolid ? 'onPrimary' : strong} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    width: sizes.tile,
    height: sizes.tile,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.tile,
  },
});
