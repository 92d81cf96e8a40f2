import { useTranslation } from 'react-i18next';

import NoticeCard from './NoticeCard';
import ReadStatusCard from './ReadStatusCard';
import RetractBar from './RetractBar';
import Button from '../../components/Button';
import EmptyState from '../../components/EmptyState';
import Header from '../../components/Header';
import Screen from '../../components/Screen';
import ScrollContent from '../../components/ScrollContent';
import { useProfile } from '../../contexts/ProfileContext';
import { useNoticeQuery, useReadReceipt } from '../../hooks/notices';
import { useScreenQueries } from '../../hooks/useScreenQueries';

export default function NoticeDetailScreen({ navigation, route }) {
  const { noticeId } = route.params;
  const { t } = useTranslation();
  const profile = useProfile();
  const isParent = profile.role === 'parent';
  const query = useNoticeQuery(noticeId);
  const load = useScreenQueries(query);
  const isUnavailable = query.error?.status === 404;
  const notice = isUnavailable ? undefined : query.data;
  useReadReceipt(noticeId, isParent && notice?.readAt === null);

  return (
    <Screen>
      <Header
        title={t(notice?.type === 'dining' ? 'notices.diningNotice' : 'notices.schoolNotice')}
      />
      {isUnavailable ? (
        <ScrollContent>
          <EmptyState
            icon="bell-cancel-outline"
            title={t(`notices.unavailable.${query.error.code}.title`)}
            message={t(`notices.unavailable.${query.error.code}.message`)}
          >
            <Button label={t('common.close')} onPress={() => navigation.goBack()} />
          </EmptyState>
        </ScrollContent>
      ) : (
        <ScrollContent load={load}>
          <NoticeCard notice={notice} />
          {!isParent && <ReadStatusCard notice={notice} />}
        </ScrollContent>
      )}
      {notice?.senderId === profile.id && <RetractBar notice={notice} />}
    </Screen>
  );
}
