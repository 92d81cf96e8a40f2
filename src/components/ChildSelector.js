import { useTranslation } from 'react-i18next';

import Avatar from './Avatar';
import ChipScroller from './ChipScroller';
import HeaderChip from './HeaderChip';
import Icon from './Icon';
import { useProfile } from '../contexts/ProfileContext';
import { useSelectedChild } from '../contexts/SelectedChildContext';
import { hasConflict } from '../utils/allergens';
import { getFirstName } from '../utils/text';

/** A child's chip shows a warning if `menuDay` contains one of their allergens. */
export default function ChildSelector({ menuDay }) {
  const { t } = useTranslation();
  const { students } = useProfile();
  const { child, selectChildId } = useSelectedChild();
  return (
    <ChipScroller>
      {students.map((student, index) => {
        const name = getFirstName(student.name);
        const isSelected = student.id === child.id;
        const isFlagged = hasConflict(menuDay, student);
        const warningColor = isSelected ? 'onHeaderSelectedDanger' : 'onHeaderWarning';
        return (
          <HeaderChip
            key={student.id}
            label={name}
            aria-label={isFlagged ? t('home.childHasAllergen', { name }) : name}
            isSelected={isSelected}
            leading={<Avatar name={name} colorIndex={index} />}
            trailing={isFlagged && <Icon name="alert" size="sm" color={warningColor} />}
            onPress={() => selectChildId(student.id)}
          />
        );
      })}
    </ChipScroller>
  );
}
