import { useTranslation } from 'react-i18next';

import StatusScreen from './StatusScreen';
import Button from '../../components/Button';
import EmptyState from '../../components/EmptyState';

/** Before sign-in it is a route with a way back. After sign-in, `children` are its actions. */
export default function NotEnrolledScreen({ navigation, children }) {
  const { t } = useTranslation();
  return (
    <StatusScreen>
      <EmptyState
        icon="school-outline"
        tone="warning"
        title={t('errors.school_not_enrolled')}
        message={t('auth.notEnrolledMessage')}
      >
        {children ?? <Button label={t('common.back')} onPress={() => navigation.goBack()} />}
      </EmptyState>
    </StatusScreen>
  );
}
