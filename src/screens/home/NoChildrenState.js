import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import Button from '../../components/Button';
import EmptyState from '../../components/EmptyState';

export default function NoChildrenState() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <EmptyState
      icon="account-child-outline"
      title={t('home.noChildren')}
      message={t('home.noChildrenMessage')}
    >
      <Button label={t('profile.linkChild')} onPress={() => navigation.navigate('LinkChild')} />
    </EmptyState>
  );
}
