import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import Card from './Card';
import Row from './Row';
import Stack from './Stack';
import { useColors } from '../contexts/PreferencesContext';
import { radii, sizes, spacing } from '../theme/metrics';

export default function Skeleton({ rowCount = 4, isInCard }) {
  const { t } = useTranslation();
  const fill = { backgroundColor: useColors().muted };
  const Container = isInCard ? View : Card;
  return (
    <Stack accessible role="progressbar" aria-label={t('common.loading')}>
      {Array.from({ length: rowCount }, (_, index) => (
        <Container key={index}>
          <Row>
            <View style={[styles.tile, fill]} />
            <Stack gap="sm" grow>
              <View style={[styles.line, fill]} />
              <View style={[styles.line, styles.shortLine, fill]} />
            </Stack>
          </Row>
        </Container>
      ))}
    </Stack>
  );
}

const styles = StyleSheet.create({
  tile: { width: sizes.tile, height: sizes.tile, borderRadius: radii.tile },
  line: { width: '80%', height: spacing.md, borderRadius: radii.pill },
  shortLine: { width: '50%' },
});
