import { useTranslation } from 'react-i18next';

import AllergenBadge from './AllergenBadge';
import Badge from './Badge';
import Row from './Row';
import { describeConflict } from '../utils/allergens';

/** The student's allergens and diet note. An allergen in `conflicts` names its dishes. */
export default function DietBadges({ student, conflicts = [] }) {
  const { t } = useTranslation();
  const otherAllergens = student.allergens.filter(
    (allergen) => !conflicts.some((conflict) => conflict.allergen === allergen),
  );
  if (student.allergens.length === 0 && !student.dietNote) {
    return null;
  }
  return (
    <Row gap="xs" wrap>
      {conflicts.map((conflict) => (
        <Badge
          key={conflict.allergen}
          tone="danger"
          icon="alert"
          isSolid
          label={describeConflict(t, conflict)}
        />
      ))}
      {otherAllergens.map((allergen) => (
        <AllergenBadge key={allergen} allergen={allergen} />
      ))}
      {Boolean(student.dietNote) && (
        <Badge tone="primary" icon="food-variant" label={student.dietNote} />
      )}
    </Row>
  );
}
