import { useMutation } from '@tanstack/react-query';
import { useCallback, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useCacheStoredRecords } from './attendance';
import { useResumeEffect } from './deviceState';
import { MAX_BATCH_SIZE, saveAttendance } from '../api/attendance';
import { useFeedback } from '../contexts/FeedbackContext';
import { useApiClient } from '../contexts/SessionContext';
import { readQueue } from '../storage/attendanceQueue';
import { measureClockOffset } from '../storage/serverClock';
import { applyUploadResults, listStoredRecords } from '../utils/attendanceQueue';

const MAX_RETRY_DELAY_MS = 60000;

/** Uploads the queue on mount, reconnect and foreground, and with backoff after a failure. */
export function useAttendanceUpload(userId, transformQueue) {
  const { t } = useTranslation();
  const { showToast } = useFeedback();
  const client = useApiClient();
  const cacheStoredRecords = useCacheStoredRecords();
  const [failureCount, setFailureCount] = useState(0);

  async function uploadBatch(records) {
    const { results } = await measureClockOffset(() => saveAttendance(client, records));
    await cacheStoredRecords(listStoredRecords(records, results));
    await transformQueue((queue) => applyUploadResults(queue, records, results));

    const supersededCount = results.filter(
      ({ status, state }, index) => status === 'superseded' && state !== records[index].state,
    ).length;
    if (supersededCount > 0) {
      showToast(t('attendance.superseded', { count: supersededCount }), 'warning');
    }
  }

  const { mutate } = useMutation({
    // Mutations with the same scope run one at a time.
    scope: { id: 'attendanceUpload' },
    async mutationFn() {
      const records = (await readQueue(userId)).filter((record) => record.pendingSync);
      for (let start = 0; start < records.length; start += MAX_BATCH_SIZE) {
        await uploadBatch(records.slice(start, start + MAX_BATCH_SIZE));
      }
    },
    onSuccess: () => setFailureCount(0),
    onError: () => setFailureCount((count) => count + 1),
  });
  const startUpload = useCallback(() => mutate(), [mutate]);

  useResumeEffect(startUpload);
  useEffect(() => {
    if (failureCount === 0) {
      return undefined;
    }
    const timer = setTimeout(startUpload, Math.min(1000 * 2 ** failureCount, MAX_RETRY_DELAY_MS));
    return () => clearTimeout(timer);
  }, [failureCount, startUpload]);

  return startUpload;
}
