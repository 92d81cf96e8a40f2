import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useIsOnline } from './deviceState';
import { useAction } from './useAction';
import { useAttendanceSync } from '../contexts/AttendanceSyncContext';
import { useFeedback } from '../contexts/FeedbackContext';
import { fillUnmarkedRows, listEdits } from '../utils/attendanceRows';

/** Holds a sheet's unsaved marks, keyed by student id, and saves the changed ones to the queue. */
export function useAttendanceDraft(rows, date) {
  const { t } = useTranslation();
  const { showToast } = useFeedback();
  const { saveEdits } = useAttendanceSync();
  const isOnline = useIsOnline();
  const [tappedStates, setTappedStates] = useState({});
  // The defaults are derived, so that they give way to records that load after the tap.
  const [isAllMarked, setIsAllMarked] = useState(false);
  const states = isAllMarked ? fillUnmarkedRows(rows, tappedStates) : tappedStates;
  const edits = listEdits(rows, states, date);

  const setStudentState = useCallback(
    (studentId, state) => setTappedStates((current) => ({ ...current, [studentId]: state })),
    [],
  );

  function clearStates() {
    setIsAllMarked(false);
    setTappedStates({});
  }

  const save = useAction(async () => {
    await saveEdits(edits);
    setIsAllMarked(false);
    // A mark that changed while the save was running stays in the draft.
    setTappedStates((current) =>
      Object.fromEntries(Object.entries(current).filter(([id, state]) => state !== states[id])),
    );
    showToast(t(isOnline ? 'attendance.saved' : 'attendance.savedOffline'));
  });

  return {
    states,
    hasEdits: edits.length > 0,
    markedCount: rows.filter((row) => states[row.student.id] ?? row.state).length,
    setStudentState,
    markAllPresent: () => setIsAllMarked(true),
    clearStates,
    save,
  };
}
