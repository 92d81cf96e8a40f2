import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import Icon from '../../components/Icon';
import Row from '../../components/Row';
import Touchable from '../../components/Touchable';
import { useColors } from '../../contexts/PreferencesContext';
import { opacities, radii } from '../../theme/metrics';
import { attendanceSymbols } from '../../theme/symbols';

export default function StateToggle({ studentName, value, disabled, onChange }) {
  const { t } = useTranslation();
  const colors = useColors();
  return (
    <Row
      role="radiogroup"
      gap="none"
      style={[styles.segment, { backgroundColor: colors.muted }, disabled && styles.disabled]}
    >
      {Object.entries(attendanceSymbols).map(([state, { icon, tone }]) => (
        <Touchable
          key={state}
          role="radio"
          aria-label={`${studentName}: ${t(`attendance.states.${state}`)}`}
          aria-checked={state === value}
          disabled={disabled}
          style={[styles.segment, state === value && { backgroundColor: colors[tone] }]}
          onPress={() => onChange(state)}
        >
          <Icon name={icon} color={state === value ? 'onPrimary' : 'textSecondary'} />
        </Touchable>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  segment: { alignItems: 'center', borderRadius: radii.tile },
  disabled: { opacity: opacities.disabled },
});
