import { useTranslation } from 'react-i18next';

import { useProfile } from '../contexts/ProfileContext';
import { useServices } from '../contexts/ServicesContext';

/**
 * Returns a function that completes a created invitation and resolves to its confirmation text.
 * A server without mail returns the code, which the admin then shares from the phone.
 */
export function useInvitationDelivery() {
  const { t } = useTranslation();
  const { sharing } = useServices();
  const { school } = useProfile();
  return async ({ email, invitationCode }) => {
    if (!invitationCode) {
      return t('staff.invitationSent', { email });
    }
    await sharing.shareText(
      t('staff.invitationText', { school: school.name, code: invitationCode }),
    );
    return t('staff.invitationCreated');
  };
}
