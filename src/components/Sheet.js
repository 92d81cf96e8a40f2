import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, Modal, Pressable, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import AppText from './AppText';
import IconButton from './IconButton';
import Row from './Row';
import Stack from './Stack';
import { useColors } from '../contexts/PreferencesContext';
import { radii, spacing } from '../theme/metrics';

/** A bottom sheet that is open while it is mounted. */
export default function Sheet({ title, isFullHeight, onClose, children }) {
  const { t } = useTranslation();
  const colors = useColors();
  const insets = useSafeAreaInsets();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView
        behavior="padding"
        style={[
          styles.backdrop,
          { paddingTop: insets.top + spacing.xxxl, backgroundColor: colors.backdrop },
        ]}
      >
        <Pressable aria-hidden style={StyleSheet.absoluteFill} onPress={onClose} />
        <Stack
          gap="sm"
          grow={isFullHeight}
          style={[
            styles.sheet,
            { paddingBottom: insets.bottom + spacing.lg, backgroundColor: colors.card },
          ]}
        >
          <Row>
            <AppText role="heading" variant="heading" grow>
              {title}
            </AppText>
            <IconButton icon="close" label={t('common.close')} color="text" onPress={onClose} />
          </Row>
          {children}
        </Stack>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  backdrop: { flex: 1, justifyContent: 'flex-end' },
  sheet: {
    flexShrink: 1,
    padding: spacing.lg,
    borderTopLeftRadius: radii.header,
    borderTopRightRadius: radii.header,
  },
});
