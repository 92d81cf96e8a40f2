import { useTranslation } from 'react-i18next';

import Button from '../../components/Button';
import IconTile from '../../components/IconTile';
import RowCard from '../../components/RowCard';
import SectionTitle from '../../components/SectionTitle';
import { useFeedback } from '../../contexts/FeedbackContext';
import { useFormatters, useToday } from '../../contexts/ProfileContext';
import { useCancelAbsence } from '../../hooks/absences';
import { useAction } from '../../hooks/useAction';
import { absenceReportSymbol } from '../../theme/symbols';
import { groupConsecutiveDays } from '../../utils/absences';

/** The student's reports from today on, each with a button to cancel it. */
export default function ReportedAbsences({ studentId, calendar, absences }) {
  const { t } = useTranslation();
  const today = useToday();
  const { formatDateRange } = useFormatters();
  const { requestConfirmation, showToast } = useFeedback();
  const cancelAbsence = useCancelAbsence();
  const dates = absences
    .filter((absence) => absence.studentId === studentId && absence.date >= today)
    .map(({ date }) => date);

  const cancel = useAction(async (range) => {
    const isConfirmed = await requestConfirmation({
      title: t('absences.cancelTitle'),
      message: formatDateRange(range),
      confirmLabel: t('absences.cancel'),
      cancelLabel: t('common.keep'),
    });
    if (isConfirmed) {
      await cancelAbsence({ studentId, ...range });
      showToast(t('absences.cancelled'));
    }
  });

  return (
    <>
      {dates.length > 0 && <SectionTitle>{t('absences.upcoming')}</SectionTitle>}
      {groupConsecutiveDays(calendar, dates).map((range) => (
        <RowCard
          key={range.startDate}
          leading={<IconTile {...absenceReportSymbol} />}
          title={formatDateRange(range)}
          trailing={
            <Button
              variant="dangerLink"
              label={t('common.cancel')}
              onPress={() => cancel.run(range)}
            />
          }
        />
      ))}
    </>
  );
}
