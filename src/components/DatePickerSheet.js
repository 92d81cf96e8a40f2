import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';

import MonthGrid from './MonthGrid';
import MonthSwitcher from './MonthSwitcher';
import Sheet from './Sheet';
import { useToday } from '../contexts/ProfileContext';
import { getMonth } from '../utils/dates';

export default function DatePickerSheet({ title, value, isSelectable, onSelect, onClose }) {
  const { t } = useTranslation();
  const today = useToday();
  const [month, setMonth] = useState(getMonth(value ?? today));

  function getCellProps(date) {
    if (!isSelectable(date)) {
      return {};
    }
    const appearance =
      date === value
        ? { tone: 'success', icon: 'check', label: t('common.selected') }
        : { tone: 'primary' };
    return {
      ...appearance,
      onPress() {
        onClose();
        onSelect(date);
      },
    };
  }

  return (
    <Sheet title={title} onClose={onClose}>
      <MonthSwitcher month={month} onChange={setMonth} />
      <ScrollView>
        <MonthGrid month={month} getCellProps={getCellProps} />
      </ScrollView>
    </Sheet>
  );
}
