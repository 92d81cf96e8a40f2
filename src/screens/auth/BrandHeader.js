import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import AppText from '../../components/AppText';
import HeaderGradient from '../../components/HeaderGradient';
import Icon from '../../components/Icon';
import { useColors } from '../../contexts/PreferencesContext';
import { useIsKeyboardVisible } from '../../hooks/deviceState';
import { radii, sizes, spacing } from '../../theme/metrics';

/** Shrinks while the keyboard is open, so that the form and its button stay in view. */
export default function BrandHeader() {
  const { t } = useTranslation();
  const colors = useColors();
  const isCompact = useIsKeyboardVisible();
  return (
    <HeaderGradient style={styles.header}>
      {!isCompact && (
        <View style={styles.brand}>
          <View style={[styles.logo, { backgroundColor: colors.headerSelected }]}>
            <Icon name="silverware-fork-knife" size="xl" color="onHeaderSelected" />
          </View>
          <AppText role="heading" variant="brand" color="onHeader">
            Mantel
          </AppText>
          <AppText color="onHeader" centered>
            {t('auth.tagline')}
          </AppText>
        </View>
      )}
    </HeaderGradient>
  );
}

const styles = StyleSheet.create({
  // The negative margin lets the card below overlap the gradient.
  header: { paddingBottom: 2 * spacing.xxxl, marginBottom: -2 * spacing.xxxl },
  brand: {
    alignItems: 'center',
    gap: spacing.xs,
    paddingTop: spacing.xxl,
    paddingBottom: spacing.sm,
  },
  logo: {
    width: sizes.logo,
    height: sizes.logo,
    alignItems: 'center',
    justifyContent: 'center',
    marginBottom: spacing.sm,
    borderRadius: radii.header,
  },
});
