import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import Button from '../../components/Button';
import Card from '../../components/Card';
import Hint from '../../components/Hint';
import InlineLoadState from '../../components/InlineLoadState';
import Row from '../../components/Row';
import SectionTitle from '../../components/SectionTitle';
import { spacing } from '../../theme/metrics';
import NoticeRow from '../notices/NoticeRow';

const NOTICE_COUNT = 3;

export default function LatestNoticesCard({ query }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const notices = query.data?.slice(0, NOTICE_COUNT);
  return (
    <Card gap="xs" style={styles.card}>
      <Row>
        <SectionTitle grow>{t('home.latestNotices')}</SectionTitle>
        <Button
          variant="link"
          label={t('home.seeAll')}
          onPress={() => navigation.navigate('Notices')}
        />
      </Row>
      {!notices && <InlineLoadState query={query} />}
      {notices?.length === 0 && <Hint>{t('notices.empty')}</Hint>}
      {notices?.map((notice) => (
        <NoticeRow key={notice.id} notice={notice} />
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingTop: spacing.xs },
});
