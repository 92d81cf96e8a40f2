import { FlashList } from '@shopify/flash-list';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import OutdatedBanner from './OutdatedBanner';
import PullToRefresh from './PullToRefresh';
import ScrollContent from './ScrollContent';
import Stack from './Stack';
import { spacing } from '../theme/metrics';

// By default FlashList keeps its position, which would hide a new first row above the viewport.
const POSITION_OPTIONS = { disabled: true };

function Separator() {
  return <View style={styles.separator} />;
}

/** A screen's virtualized body. Rows are recycled, so they must keep no state of their own. */
export default function List({ load, data, header, emptyState, ...listProps }) {
  const insets = useSafeAreaInsets();
  if ((load && load.status !== 'ready') || data.length === 0) {
    return (
      <ScrollContent load={load}>
        {header}
        {emptyState}
      </ScrollContent>
    );
  }
  return (
    <FlashList
      data={data}
      keyExtractor={(item) => item.id}
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={POSITION_OPTIONS}
      refreshControl={load && <PullToRefresh load={load} />}
      contentContainerStyle={{ padding: spacing.lg, paddingBottom: insets.bottom + spacing.lg }}
      ItemSeparatorComponent={Separator}
      ListHeaderComponent={
        <Stack>
          {load?.isOutdated && <OutdatedBanner load={load} />}
          {header}
          {/* Adds one gap above the first row, unless the header is empty. */}
          <View />
        </Stack>
      }
      {...listProps}
    />
  );
}

const styles = StyleSheet.create({
  separator: { height: spacing.sm },
});
