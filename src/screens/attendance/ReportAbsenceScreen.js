import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import ReportedAbsences from './ReportedAbsences';
import AppText from '../../components/AppText';
import Card from '../../components/Card';
import Header from '../../components/Header';
import Screen from '../../components/Screen';
import ScrollContent from '../../components/ScrollContent';
import { useProfile, useToday } from '../../contexts/ProfileContext';
import DateRangeFields from '../../forms/fields/DateRangeFields';
import SubmitBar from '../../forms/SubmitBar';
import { useAbsencesQuery, useReportAbsence } from '../../hooks/absences';
import { useCalendarQuery } from '../../hooks/school';
import { useEditor } from '../../hooks/useEditor';
import { useFormSubmit } from '../../hooks/useFormSubmit';
import { useScreenQueries } from '../../hooks/useScreenQueries';
import { getAbsenceWindow } from '../../utils/absences';
import { isSchoolDay } from '../../utils/schoolDays';

export default function ReportAbsenceScreen({ route }) {
  const { studentId } = route.params;
  const { t } = useTranslation();
  const today = useToday();
  const child = useProfile().students.find(({ id }) => id === studentId);
  const calendarQuery = useCalendarQuery();
  const absencesQuery = useAbsencesQuery();
  const load = useScreenQueries(calendarQuery, absencesQuery);
  const reportAbsence = useReportAbsence();

  const calendar = calendarQuery.data;
  const firstDate = calendar?.schoolDays.find((date) => date >= today) ?? today;
  const form = useForm({ defaultValues: { startDate: firstDate, endDate: firstDate } });
  const closeEditor = useEditor(form);
  const submit = useFormSubmit(form, async (range) => {
    await reportAbsence({ studentId, ...range });
    closeEditor(t('absences.reported'));
  });
  const isSelectable = (date) =>
    date >= today && date <= getAbsenceWindow(today).endDate && isSchoolDay(calendar, date);

  return (
    <Screen>
      <Header title={t('absences.report')} subtitle={child?.name} />
      <ScrollContent load={load}>
        <Card>
          <AppText>{t('absences.instructions')}</AppText>
          <DateRangeFields form={form} isSelectable={isSelectable} />
        </Card>
        <ReportedAbsences studentId={studentId} calendar={calendar} absences={absencesQuery.data} />
      </ScrollContent>
      {load.status === 'ready' && (
        <SubmitBar form={form} submit={submit} label={t('absences.send')} />
      )}
    </Screen>
  );
}
