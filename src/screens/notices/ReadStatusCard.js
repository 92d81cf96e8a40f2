import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import Card from '../../components/Card';
import IconTile from '../../components/IconTile';
import ListRow from '../../components/ListRow';
import ProgressBar from '../../components/ProgressBar';
import SectionTitle from '../../components/SectionTitle';
import { useProfile } from '../../contexts/ProfileContext';

export default function ReadStatusCard({ notice }) {
  const { id: noticeId, readCount, recipientCount } = notice;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isAdmin = useProfile().role === 'admin';
  return (
    <Card>
      <SectionTitle>{t('notices.readBy', { readCount, count: recipientCount })}</SectionTitle>
      <ProgressBar value={readCount} total={recipientCount} />
      {isAdmin && readCount < recipientCount && (
        <ListRow
          leading={<IconTile icon="email-outline" tone="warning" />}
          title={t('notices.unreadRecipients')}
          onPress={() => navigation.navigate('UnreadRecipients', { noticeId })}
        />
      )}
    </Card>
  );
}
