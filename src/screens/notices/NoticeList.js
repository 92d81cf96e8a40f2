import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';

import NoticeRow from './NoticeRow';
import Card from '../../components/Card';
import ChipScroller from '../../components/ChipScroller';
import EmptyState from '../../components/EmptyState';
import HeaderChip from '../../components/HeaderChip';
import List from '../../components/List';
import TabHeader from '../../components/TabHeader';
import { useColors } from '../../contexts/PreferencesContext';
import { useProfile } from '../../contexts/ProfileContext';
import { useNoticesQuery } from '../../hooks/notices';
import { useScreenQueries } from '../../hooks/useScreenQueries';
import { spacing } from '../../theme/metrics';

const FILTERS = ['all', 'dining', 'school'];

/** The header, type filter and paged list that the inbox and the sent notices share. */
export default function NoticeList({ title, banner, emptyMessage }) {
  const { t } = useTranslation();
  const colors = useColors();
  const hasBothTypes = useProfile().role !== 'monitor';
  const [type, setType] = useState('all');
  const query = useNoticesQuery(type);
  const load = useScreenQueries(query);
  return (
    <>
      <TabHeader title={title}>
        {hasBothTypes && (
          <ChipScroller>
            {FILTERS.map((filter) => (
              <HeaderChip
                key={filter}
                label={t(`notices.types.${filter}`)}
                isSelected={filter === type}
                onPress={() => setType(filter)}
              />
            ))}
          </ChipScroller>
        )}
      </TabHeader>
      <List
        key={type}
        load={load}
        data={query.data}
        header={banner}
        emptyState={
          <EmptyState icon="bell-outline" title={t('notices.empty')} message={emptyMessage} />
        }
        ListFooterComponent={
          query.isFetchingNextPage ? (
            <ActivityIndicator color={colors.primary} style={styles.pageIndicator} />
          ) : null
        }
        renderItem={({ item }) => (
          <Card isCompact>
            <NoticeRow notice={item} showsBody />
          </Card>
        )}
        onEndReached={() => query.hasNextPage && !query.isFetchingNextPage && query.fetchNextPage()}
      />
    </>
  );
}

const styles = StyleSheet.create({
  pageIndicator: { padding: spacing.lg },
});
