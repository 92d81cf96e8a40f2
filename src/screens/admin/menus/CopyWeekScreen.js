import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import Banner from '../../../components/Banner';
import Card from '../../../components/Card';
import Header from '../../../components/Header';
import Hint from '../../../components/Hint';
import Screen from '../../../components/Screen';
import ScrollContent from '../../../components/ScrollContent';
import { useFeedback } from '../../../contexts/FeedbackContext';
import { useFormatters } from '../../../contexts/ProfileContext';
import SelectField from '../../../forms/fields/SelectField';
import SubmitBar from '../../../forms/SubmitBar';
import { useCopyWeek } from '../../../hooks/menus';
import { useDateParam } from '../../../hooks/useDateParam';
import { useFormSubmit } from '../../../hooks/useFormSubmit';
import { getMonth, listMonthWeeks, shiftDate, shiftMonth } from '../../../utils/dates';

/** Returns the first date of each week that overlaps one of `months`. */
function listWeekStarts(...months) {
  return [...new Set(months.flatMap(listMonthWeeks).map(([monday]) => monday))];
}

export default function CopyWeekScreen({ navigation }) {
  const { t } = useTranslation();
  const { formatDate, formatDateRange } = useFormatters();
  const { requestConfirmation, showToast } = useFeedback();
  const copyWeek = useCopyWeek();
  const month = getMonth(useDateParam());
  const [result, setResult] = useState(null);
  const form = useForm({ defaultValues: { sourceWeekStart: null, targetWeekStart: null } });

  const buildOptions = (...months) =>
    listWeekStarts(...months).map((startDate) => ({
      value: startDate,
      label: formatDateRange({ startDate, endDate: shiftDate(startDate, 6) }),
    }));

  async function copyAfterAskingAboutDrafts(weeks) {
    try {
      return await copyWeek(weeks);
    } catch (error) {
      if (error.code !== 'drafts_exist') {
        throw error;
      }
      const replaceDrafts = await requestConfirmation({
        title: t('menuAdmin.replaceTitle'),
        message: error.body.dates.map((date) => formatDate(date)).join('\n'),
        confirmLabel: t('menuAdmin.replaceDrafts'),
        cancelLabel: t('menuAdmin.keepDrafts'),
        isDestructive: true,
      });
      return replaceDrafts === null ? null : copyWeek({ ...weeks, replaceDrafts });
    }
  }

  const submit = useFormSubmit(form, async (weeks) => {
    setResult(null);
    const response = await copyAfterAskingAboutDrafts(weeks);
    if (response?.copiedDates.length > 0 && response.skippedDays.length === 0) {
      showToast(t('menuAdmin.copied', { count: response.copiedDates.length }));
      navigation.goBack();
    } else {
      setResult(response);
    }
  });

  return (
    <Screen>
      <Header title={t('menuAdmin.copyWeek')} />
      <ScrollContent>
        {result && (
          <Banner
            icon="information-outline"
            tone="warning"
            title={t('menuAdmin.copied', { count: result.copiedDates.length })}
            message={
              result.skippedDays
                .map(
                  ({ date, reason }) =>
                    `${formatDate(date)}: ${t(`menuAdmin.skipReasons.${reason}`)}`,
                )
                .join('\n') || t('menuAdmin.emptySourceWeek')
            }
          />
        )}
        <Card>
          <SelectField
            form={form}
            name="sourceWeekStart"
            label={t('menuAdmin.sourceWeek')}
            options={buildOptions(shiftMonth(month, -1), month)}
          />
          <SelectField
            form={form}
            name="targetWeekStart"
            label={t('menuAdmin.targetWeek')}
            options={buildOptions(month, shiftMonth(month, 1))}
          />
        </Card>
        <Hint>{t('menuAdmin.copyHint')}</Hint>
      </ScrollContent>
      <SubmitBar form={form} submit={submit} label={t('menuAdmin.copy')} />
    </Screen>
  );
}
