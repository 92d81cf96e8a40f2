import { createContext, use, useCallback, useMemo } from 'react';

import { useProfile } from './ProfileContext';
import { useAttendanceUpload } from '../hooks/useAttendanceUpload';
import { useLoadedState } from '../hooks/useLoadedState';
import { readQueue, updateQueue } from '../storage/attendanceQueue';
import { getServerTime } from '../storage/serverClock';
import { createQueuedRecord, mergeRecords, removeRejectedRecords } from '../utils/attendanceQueue';

const AttendanceSyncContext = createContext(null);

/** Provides the user's attendance queue. Every save is stored on the phone before any upload. */
export function AttendanceSyncProvider({ children }) {
  const userId = useProfile().id;
  const [queue, setQueue] = useLoadedState(useCallback(() => readQueue(userId), [userId]));
  const transformQueue = useCallback(
    async (transform) => setQueue(await updateQueue(userId, transform)),
    [userId, setQueue],
  );
  const startUpload = useAttendanceUpload(userId, transformQueue);

  const value = useMemo(
    () =>
      queue && {
        queue,
        pendingCount: queue.filter((record) => record.pendingSync).length,
        rejectedRecords: queue.filter((record) => !record.pendingSync),
        startUpload,
        async saveEdits(edits) {
          const records = edits.map((edit) => createQueuedRecord(edit, getServerTime()));
          await transformQueue((storedQueue) => mergeRecords(storedQueue, records));
          startUpload();
        },
        dismissRecords: (records) =>
          transformQueue((storedQueue) => removeRejectedRecords(storedQueue, records)),
      },
    [queue, startUpload, transformQueue],
  );

  return value ? <AttendanceSyncContext value={value}>{children}</AttendanceSyncContext> : null;
}

export function useAttendanceSync() {
  return use(AttendanceSyncContext);
}
