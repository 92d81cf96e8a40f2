import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { useFeedback } from '../contexts/FeedbackContext';

/** Receives every link that the role has no screen for, and returns to Home. */
export default function RefusedLinkScreen({ navigation }) {
  const { t } = useTranslation();
  const { showToast } = useFeedback();
  useEffect(() => {
    showToast(t('errors.forbidden'), 'warning');
    navigation.popTo('Tabs', { screen: 'Home' });
  }, [navigation, showToast, t]);
  return null;
}
