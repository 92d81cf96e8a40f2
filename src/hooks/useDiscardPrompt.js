import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { useFeedback } from '../contexts/FeedbackContext';

/** Asks before the screen closes while `hasEdits`. `closeScreen` closes it without asking. */
export function useDiscardPrompt(hasEdits) {
  const { t } = useTranslation();
  const { requestConfirmation } = useFeedback();
  const navigation = useNavigation();
  const isClosingRef = useRef(false);

  const confirmDiscard = async () =>
    !hasEdits ||
    requestConfirmation({
      title: t('common.discard.title'),
      message: t('common.discard.message'),
      confirmLabel: t('common.discard.confirm'),
      cancelLabel: t('common.discard.cancel'),
      isDestructive: true,
    });

  usePreventRemove(hasEdits, async ({ data }) => {
    if (isClosingRef.current || (await confirmDiscard())) {
      navigation.dispatch(data.action);
    }
  });

  function closeScreen() {
    isClosingRef.current = true;
    // The user may have left already, while the save was in flight.
    if (navigation.isFocused()) {
      navigation.goBack();
    }
  }

  return { confirmDiscard, closeScreen };
}
