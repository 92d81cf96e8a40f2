import { useState } from 'react';

import DatePickerSheet from '../../components/DatePickerSheet';
import PickerField from '../../components/PickerField';
import { useFormatters } from '../../contexts/ProfileContext';
import { validateRequired } from '../validators';
import { useField } from './useField';

export default function DateField({ form, name, label, isSelectable, onSelect }) {
  const { formatDate } = useFormatters();
  const { value, error, onChange } = useField(form, name, validateRequired);
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <PickerField
        label={label}
        icon="calendar-month-outline"
        valueLabel={value && formatDate(value)}
        error={error}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <DatePickerSheet
          title={label}
          value={value}
          isSelectable={isSelectable}
          onSelect={(date) => {
            onChange(date);
            onSelect?.(date);
          }}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
