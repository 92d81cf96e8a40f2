import { hide as hideSplashScreen } from 'expo-splash-screen';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import Button from '../components/Button';
import EmptyState from '../components/EmptyState';
import StatusScreen from './auth/StatusScreen';

export default function CrashScreen({ onRestart }) {
  const { t } = useTranslation();
  useEffect(() => {
    hideSplashScreen();
  }, []);
  return (
    <StatusScreen>
      <EmptyState
        icon="alert-circle-outline"
        tone="danger"
        title={t('common.crash.title')}
        message={t('common.crash.message')}
      >
        <Button label={t('common.crash.restart')} onPress={onRestart} />
      </EmptyState>
    </StatusScreen>
  );
}
