import { useTranslation } from 'react-i18next';

import EmptyState from '../../components/EmptyState';

export default function NoChildrenState() {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon="account-child-outline"
      title={t('home.noChildren')}
      message={t('home.noChildrenMessage')}
    />
  );
}
