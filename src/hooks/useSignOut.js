import { useTranslation } from 'react-i18next';

import { useAction } from './useAction';
import { useFeedback } from '../contexts/FeedbackContext';
import { useSession } from '../contexts/SessionContext';
import { readQueue } from '../storage/attendanceQueue';

/** Returns the sign-out action, which warns first if the attendance queue is not empty. */
export function useSignOut() {
  const { t } = useTranslation();
  const { requestConfirmation } = useFeedback();
  const { userId, endSession } = useSession();

  return useAction(async () => {
    const count = (await readQueue(userId)).length;
    const isConfirmed =
      count === 0 ||
      (await requestConfirmation({
        title: t('attendance.unsyncedRecords', { count }),
        message: t('profile.signOutWarning'),
        confirmLabel: t('profile.signOutAnyway'),
        isDestructive: true,
      }));
    if (isConfirmed) {
      await endSession();
    }
  });
}
