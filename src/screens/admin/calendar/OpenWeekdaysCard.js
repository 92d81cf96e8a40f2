import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import Button from '../../../components/Button';
import Card from '../../../components/Card';
import Chip from '../../../components/Chip';
import Row from '../../../components/Row';
import SectionTitle from '../../../components/SectionTitle';
import { useFeedback } from '../../../contexts/FeedbackContext';
import { useFormatters, useToday } from '../../../contexts/ProfileContext';
import { useUpdateSchool } from '../../../hooks/school';
import { useAction } from '../../../hooks/useAction';
import { useDiscardPrompt } from '../../../hooks/useDiscardPrompt';
import { toggleItem } from '../../../utils/collections';
import { getWeekStart, shiftDate } from '../../../utils/dates';

const ISO_WEEKDAYS = [1, 2, 3, 4, 5, 6, 7];

export default function OpenWeekdaysCard({ openWeekdays }) {
  const { t } = useTranslation();
  const { showToast } = useFeedback();
  const { formatDate } = useFormatters();
  const monday = getWeekStart(useToday());
  const updateSchool = useUpdateSchool();
  const [editedWeekdays, setEditedWeekdays] = useState(null);
  const weekdays = editedWeekdays ?? openWeekdays;
  const hasEdits = weekdays.join() !== openWeekdays.join();
  useDiscardPrompt(hasEdits);

  const save = useAction(async () => {
    await updateSchool({ openWeekdays: weekdays });
    showToast(t('common.saved'));
  });

  return (
    <Card>
      <SectionTitle>{t('calendar.openWeekdays')}</SectionTitle>
      <Row gap="sm" wrap>
        {ISO_WEEKDAYS.map((weekday, index) => (
          <Chip
            key={weekday}
            role="checkbox"
            label={formatDate(shiftDate(monday, index), 'weekdayName')}
            isSelected={weekdays.includes(weekday)}
            onPress={() => setEditedWeekdays(toggleItem(weekdays, weekday).sort())}
          />
        ))}
      </Row>
      {hasEdits && (
        <Button
          label={t('common.save')}
          disabled={weekdays.length === 0}
          isBusy={save.isBusy}
          onPress={save.run}
        />
      )}
    </Card>
  );
}
