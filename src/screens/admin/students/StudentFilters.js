import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import ChipScroller from '../../../components/ChipScroller';
import HeaderChip from '../../../components/HeaderChip';
import Icon from '../../../components/Icon';
import PickerSheet from '../../../components/PickerSheet';
import SearchField from '../../../components/SearchField';
import { buildScopeOptions } from '../../../forms/options';

export default function StudentFilters({ filters, classrooms, onChange }) {
  const { t } = useTranslation();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const classroom = classrooms.find(({ id }) => id === filters.classroomId);
  return (
    <>
      <SearchField value={filters.search} onChangeText={(search) => onChange({ search })} />
      <ChipScroller>
        <HeaderChip
          role="button"
          aria-checked={undefined}
          label={classroom?.name ?? t('common.wholeSchool')}
          isSelected={Boolean(classroom)}
          trailing={
            <Icon
              name="chevron-down"
              size="sm"
              color={classroom ? 'onHeaderSelected' : 'onHeader'}
            />
          }
          onPress={() => setIsPickerOpen(true)}
        />
        <HeaderChip
          role="checkbox"
          label={t('students.archived')}
          isSelected={filters.archived}
          onPress={() => onChange({ archived: !filters.archived })}
        />
      </ChipScroller>
      {isPickerOpen && (
        <PickerSheet
          title={t('common.classroom')}
          options={buildScopeOptions(t, classrooms)}
          value={filters.classroomId}
          onSelect={(classroomId) => onChange({ classroomId })}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}
