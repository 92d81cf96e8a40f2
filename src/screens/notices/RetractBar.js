import { useTranslation } from 'react-i18next';

import ActionBar from '../../components/ActionBar';
import Button from '../../components/Button';
import { useRetractNotice } from '../../hooks/notices';
import { useConfirmedAction } from '../../hooks/useConfirmedAction';
import { useCountdown } from '../../hooks/useCountdown';

const RETRACTION_WINDOW_MS = 10 * 60000;

export default function RetractBar({ notice }) {
  const { t } = useTranslation();
  const retractNotice = useRetractNotice();
  const timeLeft = useCountdown(Date.parse(notice.sentAt) + RETRACTION_WINDOW_MS);
  const retract = useConfirmedAction(
    {
      title: t('notices.retractTitle'),
      message: t('notices.retractMessage'),
      confirmLabel: t('notices.retract'),
    },
    () => retractNotice(notice.id),
  );
  return timeLeft === null ? null : (
    <ActionBar>
      <Button
        grow
        variant="secondary"
        icon="undo-variant"
        label={t('notices.retractWithin', { timeLeft })}
        isBusy={retract.isBusy}
        onPress={retract.run}
      />
    </ActionBar>
  );
}
