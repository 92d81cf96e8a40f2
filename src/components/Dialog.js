import { useTranslation } from 'react-i18next';
import { Modal, ScrollView, StyleSheet, View } from 'react-native';

import AppText from './AppText';
import Button from './Button';
import Card from './Card';
import { useColors } from '../contexts/PreferencesContext';
import { radii, sizes, spacing } from '../theme/metrics';

/** `onClose` receives true if the user confirmed. `isInformative` omits the cancel button. */
export default function Dialog({
  title,
  message,
  confirmLabel,
  cancelLabel,
  isDestructive,
  isInformative,
  onClose,
}) {
  const { t } = useTranslation();
  const colors = useColors();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      onRequestClose={() => onClose(false)}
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
            label={confirmLabel ?? t('common.ok')}
            onPress={() => onClose(true)}
          />
          {!isInformative && (
            <Button
              variant="secondary"
              label={cancelLabel ?? t('common.cancel')}
              onPress={() => onClose(false)}
            />
          )}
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
