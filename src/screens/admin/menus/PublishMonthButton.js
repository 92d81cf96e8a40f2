import { useTranslation } from 'react-i18next';

import Button from '../../../components/Button';
import { useFeedback } from '../../../contexts/FeedbackContext';
import { useFormatters } from '../../../contexts/ProfileContext';
import { usePublishMonth } from '../../../hooks/menus';
import { useConfirmedAction } from '../../../hooks/useConfirmedAction';

export default function PublishMonthButton({ month, days }) {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const { showToast } = useFeedback();
  const publishMonth = usePublishMonth();
  const draftCount = days.filter(({ status }) => status === 'draft').length;
  const emptyDays = days.filter(({ status }) => status === 'empty');

  const publish = useConfirmedAction(
    {
      title: t('menuAdmin.publishTitle', { count: draftCount }),
      message: t('menuAdmin.publishMessage', {
        count: emptyDays.length,
        dates: emptyDays.map(({ date }) => formatDate(date, 'chip')).join(', '),
      }),
      confirmLabel: t('menuAdmin.publish'),
      isDestructive: false,
    },
    async () => {
      const { publishedDates } = await publishMonth(month);
      showToast(t('menuAdmin.publishedCount', { count: publishedDates.length }));
    },
  );

  return (
    <Button
      grow
      label={t('menuAdmin.publishMonth')}
      disabled={draftCount === 0}
      isBusy={publish.isBusy}
      onPress={publish.run}
    />
  );
}
