import { useTranslation } from 'react-i18next';

import ReportedAbsences from './ReportedAbsences';
import ActionBar from '../../components/ActionBar';
import Button from '../../components/Button';
import Header from '../../components/Header';
import HeaderStats from '../../components/HeaderStats';
import MonthCard from '../../components/MonthCard';
import MonthSwitcher from '../../components/MonthSwitcher';
import Screen from '../../components/Screen';
import ScrollContent from '../../components/ScrollContent';
import { useProfile } from '../../contexts/ProfileContext';
import { useAbsencesQuery } from '../../hooks/absences';
import { useStudentMonthQuery } from '../../hooks/attendance';
import { useCalendarQuery } from '../../hooks/school';
import { useScreenQueries } from '../../hooks/useScreenQueries';
import { useVisibleMonth } from '../../hooks/useVisibleMonth';
import { absenceReportSymbol, attendanceSymbols } from '../../theme/symbols';
import { hasAbsenceReport } from '../../utils/absences';
import { findByDate } from '../../utils/collections';

export default function ChildAttendanceScreen({ navigation, route }) {
  const { studentId } = route.params;
  const { t } = useTranslation();
  const child = useProfile().students.find(({ id }) => id === studentId);
  const [month, setMonth] = useVisibleMonth();
  const calendarQuery = useCalendarQuery();
  const recordsQuery = useStudentMonthQuery(studentId, month);
  const absencesQuery = useAbsencesQuery();
  const load = useScreenQueries(calendarQuery, recordsQuery, absencesQuery);

  const states = Object.keys(attendanceSymbols);
  const getStateMarker = (state) => ({
    ...attendanceSymbols[state],
    label: t(`attendance.states.${state}`),
  });
  const reportMarker = { ...absenceReportSymbol, label: t('absences.reported') };
  const countRecords = (state) =>
    recordsQuery.data?.filter((record) => record.state === state).length;

  function getCellProps(date) {
    const record = findByDate(recordsQuery.data, date);
    if (record) {
      return getStateMarker(record.state);
    }
    return hasAbsenceReport(absencesQuery.data, studentId, date) ? reportMarker : {};
  }

  return (
    <Screen>
      <Header title={t('attendance.title')} subtitle={child?.name}>
        <MonthSwitcher month={month} isInHeader onChange={setMonth} />
        <HeaderStats
          stats={states.map((state) => ({
            label: t(`attendance.states.${state}`),
            value: countRecords(state) ?? '–',
          }))}
        />
      </Header>
      <ScrollContent load={load}>
        <MonthCard
          month={month}
          legend={[...states.map(getStateMarker), reportMarker]}
          getCellProps={getCellProps}
        />
        <ReportedAbsences
          studentId={studentId}
          calendar={calendarQuery.data}
          absences={absencesQuery.data}
        />
      </ScrollContent>
      {child?.diningEnrolled && (
        <ActionBar>
          <Button
            grow
            icon={absenceReportSymbol.icon}
            label={t('absences.report')}
            onPress={() => navigation.navigate('ReportAbsence', { studentId })}
          />
        </ActionBar>
      )}
    </Screen>
  );
}
