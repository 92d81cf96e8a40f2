import { useTranslation } from 'react-i18next';

import Button from '../../components/Button';
import { useDeleteAccount } from '../../hooks/profile';
import { useConfirmedAction } from '../../hooks/useConfirmedAction';

export default function DeleteAccountButton() {
  const { t } = useTranslation();
  const label = t('profile.deleteAccount');
  const deleteAccount = useConfirmedAction(
    { title: t('profile.deleteTitle'), message: t('profile.deleteMessage'), confirmLabel: label },
    useDeleteAccount(),
  );
  return (
    <Button
      variant="dangerLink"
      label={label}
      isBusy={deleteAccount.isBusy}
      onPress={deleteAccount.run}
    />
  );
}
