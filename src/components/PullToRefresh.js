import { RefreshControl } from 'react-native';

import { useColors } from '../contexts/PreferencesContext';

/** On Android, ScrollView passes itself and its style through `props`. */
export default function PullToRefresh({ load, ...props }) {
  const colors = useColors();
  return (
    <RefreshControl
      refreshing={load.isRefreshing}
      tintColor={colors.primary}
      colors={[colors.primary]}
      progressBackgroundColor={colors.card}
      onRefresh={load.refreshData}
      {...props}
    />
  );
}
