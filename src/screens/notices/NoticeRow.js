import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import AppText from '../../components/AppText';
import Hint from '../../components/Hint';
import IconTile from '../../components/IconTile';
import Stack from '../../components/Stack';
import Touchable from '../../components/Touchable';
import { useColors } from '../../contexts/PreferencesContext';
import { useFormatters, useProfile } from '../../contexts/ProfileContext';
import { radii, sizes, spacing } from '../../theme/metrics';
import { noticeSymbols } from '../../theme/symbols';
import { describeNotice, getNoticeBody, getNoticeTitle } from '../../utils/noticeText';

export default function NoticeRow({ notice, showsBody }) {
  const { t } = useTranslation();
  const colors = useColors();
  const navigation = useNavigation();
  const { role } = useProfile();
  const { formatDate, formatRecentInstant } = useFormatters();
  const isUnread = role === 'parent' && !notice.readAt;
  const body = getNoticeBody(t, notice, formatDate);
  return (
    <Touchable
      style={styles.row}
      onPress={() => navigation.navigate('NoticeDetail', { noticeId: notice.id })}
    >
      <IconTile {...noticeSymbols[notice.menuChange ? 'allergenAlert' : notice.type]} />
      <Stack gap="none" grow>
        <AppText weight={isUnread ? 'bold' : 'regular'} numberOfLines={2}>
          {getNoticeTitle(t, notice)}
        </AppText>
        {showsBody && body !== '' && <Hint numberOfLines={1}>{body}</Hint>}
        <AppText variant="caption" color="textSecondary" numberOfLines={2}>
          {describeNotice(t, notice, role)}
        </AppText>
        {role !== 'parent' && (
          <AppText variant="caption" color="primary">
            {t('notices.readBy', { readCount: notice.readCount, count: notice.recipientCount })}
          </AppText>
        )}
      </Stack>
      <Stack gap="xs" style={styles.status}>
        <AppText variant="caption" color="textSecondary">
          {formatRecentInstant(notice.sentAt)}
        </AppText>
        {isUnread && (
          <View
            role="img"
            aria-label={t('notices.unread')}
            style={[styles.unreadDot, { backgroundColor: colors.primary }]}
          />
        )}
      </Stack>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingVertical: spacing.xs },
  status: { alignItems: 'flex-end' },
  unreadDot: { width: sizes.dot, height: sizes.dot, borderRadius: radii.pill },
});
