import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import AppText from './AppText';
import HeaderGradient from './HeaderGradient';
import IconButton from './IconButton';
import Row from './Row';
import Stack from './Stack';
import { spacing } from '../theme/metrics';

/** The header of a stacked screen. */
export default function Header({ title, subtitle, actions, children }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <HeaderGradient>
      <Row gap="xs">
        <IconButton
          icon="arrow-left"
          label={t('common.back')}
          color="onHeader"
          style={styles.backButton}
          onPress={() => navigation.goBack()}
        />
        <Stack gap="none" grow>
          <AppText role="heading" variant="heading" color="onHeader" numberOfLines={2}>
            {title}
          </AppText>
          {Boolean(subtitle) && (
            <AppText variant="label" color="onHeader" numberOfLines={2}>
              {subtitle}
            </AppText>
          )}
        </Stack>
        <Row gap="none">{actions}</Row>
      </Row>
      {children}
    </HeaderGradient>
  );
}

const styles = StyleSheet.create({
  backButton: { marginLeft: -spacing.sm },
});
