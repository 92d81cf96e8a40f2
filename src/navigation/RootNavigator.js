import { useIsRestoring } from '@tanstack/react-query';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { useEffect } from 'react';

import AuthNavigator from './AuthNavigator';
import SignedInNavigator from './SignedInNavigator';
import { useSession } from '../contexts/SessionContext';

export default function RootNavigator() {
  const { token } = useSession();
  const isRestoringCache = useIsRestoring();

  useEffect(() => {
    if (!isRestoringCache) {
      hideSplashScreen();
    }
  }, [isRestoringCache]);

  if (isRestoringCache) {
    return null;
  }
  return token ? <SignedInNavigator /> : <AuthNavigator />;
}
