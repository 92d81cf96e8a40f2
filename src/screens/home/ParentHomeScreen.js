import { useTranslation } from 'react-i18next';

import AttendanceStatusPanel from './AttendanceStatusPanel';
import LatestNoticesCard from './LatestNoticesCard';
import NoChildrenState from './NoChildrenState';
import TodayMenuCard from './TodayMenuCard';
import Button from '../../components/Button';
import ChildSelector from '../../components/ChildSelector';
import Screen from '../../components/Screen';
import ScrollContent from '../../components/ScrollContent';
import TabHeader from '../../components/TabHeader';
import { useFormatters, useProfile, useToday } from '../../contexts/ProfileContext';
import { useSelectedChild } from '../../contexts/SelectedChildContext';
import { useAbsencesQuery } from '../../hooks/absences';
import { useAttendanceDayQuery } from '../../hooks/attendance';
import { useMenuDayQuery } from '../../hooks/menus';
import { useNoticesQuery } from '../../hooks/notices';
import { useProfileQuery } from '../../hooks/profile';
import { useCalendarQuery } from '../../hooks/school';
import { useScreenQueries } from '../../hooks/useScreenQueries';
import { absenceReportSymbol } from '../../theme/symbols';
import { getFirstName, joinDetails } from '../../utils/text';

export default function ParentHomeScreen({ navigation }) {
  const { t } = useTranslation();
  const profile = useProfile();
  const today = useToday();
  const { formatDate } = useFormatters();
  const { child } = useSelectedChild();
  const calendar = useCalendarQuery().data;
  const menuQuery = useMenuDayQuery(today);
  const attendanceQuery = useAttendanceDayQuery(today);
  const noticesQuery = useNoticesQuery();
  const absencesQuery = useAbsencesQuery();
  const load = useScreenQueries(
    useProfileQuery(),
    menuQuery,
    attendanceQuery,
    absencesQuery,
    noticesQuery,
  );

  return (
    <Screen>
      <TabHeader
        overline={joinDetails(formatDate(today), profile.school.name)}
        title={t('home.greeting', { name: getFirstName(profile.name) })}
      >
        {child && (
          <>
            <ChildSelector menuDay={menuQuery.data} />
            <AttendanceStatusPanel
              child={child}
              calendar={calendar}
              absences={absencesQuery.data ?? []}
              query={attendanceQuery}
            />
          </>
        )}
      </TabHeader>
      {/* Each card shows its own loading state. */}
      <ScrollContent load={{ ...load, status: 'ready' }}>
        {child ? (
          <>
            <TodayMenuCard child={child} calendar={calendar} query={menuQuery} />
            <LatestNoticesCard query={noticesQuery} />
            {child.diningEnrolled && (
              <Button
                variant="secondary"
                icon={absenceReportSymbol.icon}
                label={t('absences.report')}
                onPress={() => navigation.navigate('ReportAbsence', { studentId: child.id })}
              />
            )}
          </>
        ) : (
          <NoChildrenState />
        )}
      </ScrollContent>
    </Screen>
  );
}
