import FontAwesome6 from '@expo/vector-icons/FontAwesome6';
import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';

import { useColors } from '../contexts/PreferencesContext';
import { iconSizes } from '../theme/metrics';

const FONT_AWESOME_NAMES = ['shrimp', 'jar'];

/** A decorative icon. The control or text beside it carries the accessible name. */
export default function Icon({ name, size = 'md', color = 'textSecondary' }) {
  const colors = useColors();
  const IconSet = FONT_AWESOME_NAMES.includes(name) ? FontAwesome6 : MaterialCommunityIcons;
  return <IconSet aria-hidden name={name} size={iconSizes[size]} color={colors[color]} />;
}
