import { useTranslation } from 'react-i18next';

import Button from '../../../components/Button';
import IconTile from '../../../components/IconTile';
import Row from '../../../components/Row';
import RowCard from '../../../components/RowCard';
import { useFeedback } from '../../../contexts/FeedbackContext';
import { useFormatters } from '../../../contexts/ProfileContext';
import { useCancelInvitation, useResendInvitation } from '../../../hooks/staff';
import { useAction } from '../../../hooks/useAction';
import { useConfirmedAction } from '../../../hooks/useConfirmedAction';
import { useCountdown } from '../../../hooks/useCountdown';
import { useInvitationDelivery } from '../../../hooks/useInvitationDelivery';
import { joinDetails } from '../../../utils/text';

export default function InvitationCard({ invitation }) {
  const { id, email, role, expiresAt } = invitation;
  const { t } = useTranslation();
  const { showToast } = useFeedback();
  const { formatDateTime } = useFormatters();
  const resendInvitation = useResendInvitation();
  const cancelInvitation = useCancelInvitation();
  const deliverInvitation = useInvitationDelivery();
  const isExpired = useCountdown(Date.parse(expiresAt)) === null;

  const resend = useAction(async () =>
    showToast(await deliverInvitation(await resendInvitation(id))),
  );
  const cancel = useConfirmedAction(
    {
      title: t('staff.cancelTitle'),
      message: t('staff.cancelMessage', { email }),
      confirmLabel: t('staff.cancelInvitation'),
      cancelLabel: t('common.keep'),
    },
    () => cancelInvitation(id),
  );

  return (
    <RowCard
      leading={<IconTile icon="email-outline" tone={isExpired ? 'warning' : 'primary'} />}
      title={email}
      subtitle={joinDetails(
        t(`common.roles.${role}`),
        isExpired
          ? t('staff.expired')
          : t('staff.expires', { time: formatDateTime(expiresAt, 'short') }),
      )}
    >
      <Row gap="xl" wrap>
        <Button
          variant="link"
          label={t('staff.resend')}
          isBusy={resend.isBusy}
          onPress={resend.run}
        />
        <Button
          variant="dangerLink"
          label={t('common.cancel')}
          aria-label={t('staff.cancelInvitation')}
          onPress={cancel.run}
        />
      </Row>
    </RowCard>
  );
}
