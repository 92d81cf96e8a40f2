import { useAction } from './useAction';
import { useFeedback } from '../contexts/FeedbackContext';

/** Like `useAction`, but runs `handler` only after the user confirms a dialog of `dialogProps`. */
export function useConfirmedAction(dialogProps, handler) {
  const { requestConfirmation } = useFeedback();
  return useAction(async () => {
    if (await requestConfirmation({ isDestructive: true, ...dialogProps })) {
      await handler();
    }
  });
}
