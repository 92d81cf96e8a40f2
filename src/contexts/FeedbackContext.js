import { createContext, use, useEffect, useMemo, useState } from 'react';
import { Keyboard } from 'react-native';

import Dialog from '../components/Dialog';
import Toast from '../components/Toast';

const TOAST_DURATION_MS = 4000;

const FeedbackContext = createContext(null);

export function FeedbackProvider({ children }) {
  const [toast, setToast] = useState(null);
  const [dialog, setDialog] = useState(null);

  useEffect(() => {
    if (!toast) {
      return undefined;
    }
    const timer = setTimeout(() => setToast(null), TOAST_DURATION_MS);
    return () => clearTimeout(timer);
  }, [toast]);

  const value = useMemo(
    () => ({
      showToast: (message, tone = 'success') => setToast({ message, tone }),
      /** Shows a `Dialog` with `props` and resolves to true if the user confirms. */
      requestConfirmation(props) {
        Keyboard.dismiss();
        return new Promise((resolve) => setDialog({ props, resolve }));
      },
    }),
    [],
  );

  const closeDialog = (isConfirmed) => {
    setDialog(null);
    dialog.resolve(isConfirmed);
  };

  return (
    <FeedbackContext value={value}>
      {children}
      {toast && <Toast {...toast} />}
      {dialog && <Dialog {...dialog.props} onClose={closeDialog} />}
    </FeedbackContext>
  );
}

export function useFeedback() {
  return use(FeedbackContext);
}
