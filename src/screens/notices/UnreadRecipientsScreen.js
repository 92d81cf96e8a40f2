import { useTranslation } from 'react-i18next';

import Avatar from '../../components/Avatar';
import EmptyState from '../../components/EmptyState';
import Header from '../../components/Header';
import List from '../../components/List';
import RowCard from '../../components/RowCard';
import Screen from '../../components/Screen';
import { useRecipientsQuery } from '../../hooks/notices';
import { useScreenQueries } from '../../hooks/useScreenQueries';

export default function UnreadRecipientsScreen({ route }) {
  const { t } = useTranslation();
  const query = useRecipientsQuery(route.params.noticeId);
  const load = useScreenQueries(query);
  return (
    <Screen>
      <Header title={t('notices.unreadRecipients')} />
      <List
        load={load}
        data={query.data?.filter(({ readAt }) => readAt === null)}
        emptyState={
          <EmptyState
            icon="email-check-outline"
            tone="success"
            title={t('notices.allRead')}
            message={t('notices.allReadMessage')}
          />
        }
        renderItem={({ item, index }) => (
          <RowCard leading={<Avatar name={item.name} colorIndex={index} />} title={item.name} />
        )}
      />
    </Screen>
  );
}
