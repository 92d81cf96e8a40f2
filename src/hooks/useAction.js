import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useFeedback } from '../contexts/FeedbackContext';
import { getErrorMessage } from '../utils/errorMessages';

/** Wraps an async tap handler: `run` ignores calls while busy and shows a failure as a toast. */
export function useAction(handler) {
  const { t } = useTranslation();
  const { showToast } = useFeedback();
  const [isBusy, setIsBusy] = useState(false);
  // State alone would let through a second tap that arrives before the next render.
  const isRunningRef = useRef(false);

  async function run(...args) {
    if (isRunningRef.current) {
      return;
    }
    isRunningRef.current = true;
    setIsBusy(true);
    try {
      await handler(...args);
    } catch (error) {
      showToast(getErrorMessage(t, error), 'danger');
    } finally {
      isRunningRef.current = false;
      setIsBusy(false);
    }
  }

  return { run, isBusy };
}
