import { Switch } from 'react-native';

import ListRow from './ListRow';
import { useColors } from '../contexts/PreferencesContext';

export default function SwitchRow({ value, onChange, disabled, ...rowProps }) {
  const colors = useColors();
  return (
    <ListRow
      {...rowProps}
      trailing={
        <Switch
          aria-label={rowProps.title}
          value={value}
          disabled={disabled}
          trackColor={{ false: colors.inputBorder, true: colors.primary }}
          thumbColor={colors.onHeader}
          onValueChange={onChange}
        />
      }
    />
  );
}
