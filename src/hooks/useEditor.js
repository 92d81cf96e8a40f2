import { useTranslation } from 'react-i18next';

import { useDiscardPrompt } from './useDiscardPrompt';
import { useFeedback } from '../contexts/FeedbackContext';

/**
 * Guards a screen's `form` against discarded edits. Returns the function to call after a save,
 * which confirms it with `message` and closes the screen.
 */
export function useEditor(form) {
  const { t } = useTranslation();
  const { showToast } = useFeedback();
  const { closeScreen } = useDiscardPrompt(form.formState.isDirty);
  return function closeEditor(message = t('common.saved'), tone) {
    showToast(message, tone);
    closeScreen();
  };
}
