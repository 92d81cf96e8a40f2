import { ScrollView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import LoadState from './LoadState';
import OutdatedBanner from './OutdatedBanner';
import PullToRefresh from './PullToRefresh';
import { useScrollToFocusedInput } from '../hooks/useScrollToFocusedInput';
import { spacing } from '../theme/metrics';

/** A screen's scrolling body. With `load`, it renders `children` only once the data is ready. */
export default function ScrollContent({ load, children }) {
  const insets = useSafeAreaInsets();
  const scrollProps = useScrollToFocusedInput();
  const isReady = !load || load.status === 'ready';
  return (
    <ScrollView
      {...scrollProps}
      keyboardShouldPersistTaps="handled"
      refreshControl={load && <PullToRefresh load={load} />}
      contentContainerStyle={[styles.content, { paddingBottom: insets.bottom + spacing.lg }]}
    >
      {isReady && load?.isOutdated && <OutdatedBanner load={load} />}
      {isReady ? children : <LoadState load={load} />}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: spacing.md, padding: spacing.lg },
});
