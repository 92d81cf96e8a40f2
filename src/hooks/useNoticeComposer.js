import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useSendNotice } from './notices';
import { useEditor } from './useEditor';
import { useFormSubmit } from './useFormSubmit';

/** Returns the action that sends `buildRequest(values)` and closes the composer. */
export function useNoticeComposer(form, buildRequest) {
  const { t } = useTranslation();
  const sendNotice = useSendNotice();
  const closeEditor = useEditor(form);
  // A retry of the same content reuses its id, so the server stores it once. Edited content needs
  // a new id, or the server would answer with the earlier version and drop the edit.
  const [idsByContent] = useState(() => new Map());

  return useFormSubmit(form, async (values) => {
    const request = buildRequest(values);
    const content = JSON.stringify(request);
    if (!idsByContent.has(content)) {
      idsByContent.set(content, randomUUID());
    }
    const { recipientCount } = await sendNotice({ ...request, id: idsByContent.get(content) });
    closeEditor(
      t('notices.sent', { count: recipientCount }),
      recipientCount ? 'success' : 'warning',
    );
  });
}
