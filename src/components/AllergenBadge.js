import { useTranslation } from 'react-i18next';

import Badge from './Badge';
import { allergenIcons } from '../theme/symbols';

export default function AllergenBadge({ allergen, isFlagged }) {
  const { t } = useTranslation();
  return (
    <Badge
      label={t(`allergens.${allergen}`)}
      icon={allergenIcons[allergen]}
      tone={isFlagged ? 'danger' : 'neutral'}
      isSolid={isFlagged}
    />
  );
}
