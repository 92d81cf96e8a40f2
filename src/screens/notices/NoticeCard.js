import { useTranslation } from 'react-i18next';

import AppText from '../../components/AppText';
import Badge from '../../components/Badge';
import Card from '../../components/Card';
import Hint from '../../components/Hint';
import IconTile from '../../components/IconTile';
import Row from '../../components/Row';
import Stack from '../../components/Stack';
import { useFormatters } from '../../contexts/ProfileContext';
import { noticeSymbols } from '../../theme/symbols';
import { getNoticeBody, getNoticeTitle, getTargetLabel } from '../../utils/noticeText';

export default function NoticeCard({ notice }) {
  const { t } = useTranslation();
  const { formatDate, formatDateTime } = useFormatters();
  const body = getNoticeBody(t, notice, formatDate);
  return (
    <Card gap="lg">
      <Row align="flex-start">
        <IconTile {...noticeSymbols[notice.menuChange ? 'allergenAlert' : notice.type]} />
        <Stack gap="none" grow>
          <AppText role="heading" variant="heading" selectable>
            {getNoticeTitle(t, notice)}
          </AppText>
          <Hint>{formatDateTime(notice.sentAt)}</Hint>
        </Stack>
      </Row>
      {body !== '' && <AppText selectable>{body}</AppText>}
      <Row gap="sm" wrap>
        <Badge
          icon="account-outline"
          label={t('notices.from', { role: t(`common.roles.${notice.senderRole}`) })}
        />
        <Badge
          icon="arrow-right"
          label={t(notice.targetType === 'student' ? 'notices.about' : 'notices.to', {
            target: getTargetLabel(t, notice),
          })}
        />
      </Row>
    </Card>
  );
}
