import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import ChipScroller from '../../components/ChipScroller';
import DatePickerSheet from '../../components/DatePickerSheet';
import HeaderChip from '../../components/HeaderChip';
import HeaderPanel from '../../components/HeaderPanel';
import Icon from '../../components/Icon';
import Row from '../../components/Row';
import { useFeedback } from '../../contexts/FeedbackContext';
import { useFormatters, useToday } from '../../contexts/ProfileContext';
import { radii } from '../../theme/metrics';
import { isSchoolDay, listMonitorDates } from '../../utils/schoolDays';

export default function DateChips({ calendar, date, hasEdits, onChange }) {
  const { showToast } = useFeedback();
  const { t } = useTranslation();
  const today = useToday();
  const { formatDate } = useFormatters();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const recentDates = listMonitorDates(calendar, today);
  const chipDates = [...new Set([date, ...recentDates, today])].sort();

  const getLabel = (chipDate) =>
    chipDate === today
      ? t('common.today')
      : formatDate(chipDate, recentDates.includes(chipDate) ? 'chip' : 'short');

  // iOS cannot show the discard dialog while the picker closes, so edits must be settled first.
  const openPicker = () =>
    hasEdits ? showToast(t('attendance.saveFirst'), 'warning') : setIsPickerOpen(true);

  return (
    <Row gap="sm">
      <ChipScroller>
        {chipDates.map((chipDate) => (
          <HeaderChip
            key={chipDate}
            label={getLabel(chipDate)}
            isSelected={chipDate === date}
            onPress={() => onChange(chipDate)}
          />
        ))}
      </ChipScroller>
      <HeaderPanel
        aria-label={t('attendance.chooseDate')}
        style={styles.pickerButton}
        onPress={openPicker}
      >
        <Icon name="calendar-month-outline" color="onHeader" />
      </HeaderPanel>
      {isPickerOpen && (
        <DatePickerSheet
          title={t('attendance.chooseDate')}
          value={date}
          isSelectable={(candidate) => candidate <= today && isSchoolDay(calendar, candidate)}
          onSelect={onChange}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  pickerButton: { padding: 0, borderRadius: radii.pill },
});
