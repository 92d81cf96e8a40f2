import { useCallback, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import AttendanceRow from './AttendanceRow';
import DateChips from './DateChips';
import RejectedRecordsBanner from './RejectedRecordsBanner';
import SyncBadge from './SyncBadge';
import ActionBar from '../../components/ActionBar';
import Banner from '../../components/Banner';
import Button from '../../components/Button';
import EmptyState from '../../components/EmptyState';
import Header from '../../components/Header';
import List from '../../components/List';
import Screen from '../../components/Screen';
import { useProfile, useToday } from '../../contexts/ProfileContext';
import { useClassroomsQuery } from '../../hooks/classrooms';
import { useAttendanceDay } from '../../hooks/useAttendanceDay';
import { useAttendanceDraft } from '../../hooks/useAttendanceDraft';
import { useDiscardPrompt } from '../../hooks/useDiscardPrompt';
import { buildAttendanceRows } from '../../utils/attendanceRows';
import { canEditAttendance, findClosure, isSchoolDay } from '../../utils/schoolDays';

export default function AttendanceSheetScreen({ navigation, route }) {
  const { classroomId } = route.params;
  const { t } = useTranslation();
  const { role } = useProfile();
  const today = useToday();
  const [date, setDate] = useState(today);
  const classroom = useClassroomsQuery().data?.find(({ id }) => id === classroomId);
  const { day, calendar, hasLoadedRecords, load } = useAttendanceDay(date);
  const rows = useMemo(() => buildAttendanceRows(classroomId, day), [classroomId, day]);
  const draft = useAttendanceDraft(rows, date);
  const { confirmDiscard } = useDiscardPrompt(draft.hasEdits);

  // A sheet that was left open overnight moves to the new day, unless it has unsaved marks.
  const [previousToday, setPreviousToday] = useState(today);
  if (today !== previousToday && !draft.hasEdits) {
    setPreviousToday(today);
    setDate(today);
    draft.clearStates();
  }

  const isOpen = load.status === 'ready' && isSchoolDay(calendar, date);
  const isEditable = isOpen && canEditAttendance({ role, calendar, today, date });
  const progress = { markedCount: draft.markedCount, dinerCount: rows.length };

  async function changeDate(newDate) {
    if (newDate !== date && (await confirmDiscard())) {
      draft.clearStates();
      setDate(newDate);
    }
  }

  const openDiningNote = useCallback(
    (studentId) => navigation.navigate('ComposeDiningNote', { studentId }),
    [navigation],
  );

  const emptyState = isOpen ? (
    <EmptyState
      icon="account-off-outline"
      title={t('attendance.noDiners')}
      message={t('attendance.noDinersMessage')}
    />
  ) : (
    <EmptyState
      icon="calendar-remove-outline"
      title={(calendar && findClosure(calendar, date)?.name) ?? t('menus.closed')}
      message={t('attendance.closedMessage')}
    />
  );

  return (
    <Screen>
      <Header
        title={classroom?.name ?? t('attendance.title')}
        subtitle={isOpen && t('attendance.progress', progress)}
        actions={<SyncBadge />}
      >
        {calendar && (
          <DateChips
            calendar={calendar}
            date={date}
            hasEdits={draft.hasEdits}
            onChange={changeDate}
          />
        )}
      </Header>
      <List
        load={load}
        data={isOpen ? rows : []}
        keyExtractor={(row) => row.student.id}
        emptyState={emptyState}
        header={
          <>
            <RejectedRecordsBanner />
            {isOpen && !isEditable && (
              <Banner
                icon="lock-outline"
                title={t('attendance.readOnly')}
                message={t('attendance.readOnlyMessage')}
              />
            )}
            {isOpen && !hasLoadedRecords && (
              <Banner icon="information-outline" message={t('attendance.recordsNotLoaded')} />
            )}
          </>
        }
        renderItem={({ item }) => (
          <AttendanceRow
            row={item}
            draftState={draft.states[item.student.id]}
            isEditable={isEditable}
            onChangeState={draft.setStudentState}
            onPressName={openDiningNote}
          />
        )}
      />
      {isEditable && rows.length > 0 && (
        <ActionBar>
          <Button
            grow
            variant="secondary"
            icon="check-all"
            label={t('attendance.markAllPresent')}
            onPress={draft.markAllPresent}
          />
          <Button
            grow
            label={t('common.save')}
            disabled={!draft.hasEdits}
            onPress={draft.save.run}
          />
        </ActionBar>
      )}
    </Screen>
  );
}
