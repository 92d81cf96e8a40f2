import { useTranslation } from 'react-i18next';
import { Modal, ScrollView, StyleSheet, View } from 'react-native';

import AppText from './AppText';
import Button from './Button';
import Card from './Card';
import { useColors } from '../contexts/PreferencesContext';
import { radii, sizes, spacing } from '../theme/metrics';

/** `onClose` receives true for confirm, false for cancel, and null for the system back action. */
export default function Dialog({
  title,
  message,
  confirmLabel,
  cancelLabel,
  isDestructive,
  onClose,
}) {
  const { t } = useTranslation();
  const colors = useColors();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      // iOS cannot present another modal while this one fades out.
      animationType="none"
      onRequestClose={() => onClose(null)}
    >
      <View style={[styles.backdrop, { backgroundColor: colors.backdrop }]}>
        <Card style={styles.card}>
          <AppText role="heading" variant="heading" style={styles.title}>
            {title}
          </AppText>
          <ScrollView>
            <AppText color="textSecondary">{message}</AppText>
          </ScrollView>
          <Button
            variant={isDestructive ? 'danger' : 'primary'}
            label={confirmLabel}
            onPress={() => onClose(true)}
          />

          <Button
            variant="secondary"
            label={cancelLabel ?? t('common.cancel')}
            onPress={() => onClose(false)}
          />
        </Card>
      </View>
    </Modal>
  );
}

const styles = StyleSheet.create({
  backdrop: { flex: 1, alignItems: 'center', justifyContent: 'center', padding: spacing.xxl },
  card: {
    width: '100%',
    maxWidth: sizes.dialogWidth,
    maxHeight: '85%',
    padding: spacing.xl,
    borderRadius: radii.header,
  },
  title: { flexShrink: 0 },
});
