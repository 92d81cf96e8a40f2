import { useTranslation } from 'react-i18next';

import AppText from '../../components/AppText';
import { useFormatters } from '../../contexts/ProfileContext';
import { MACRONUTRIENTS, NUTRIENTS } from '../../utils/nutrition';

export default function NutritionLine({ dish }) {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  if (NUTRIENTS.every((nutrient) => dish[nutrient] === null)) {
    return null;
  }
  return (
    <AppText variant="caption" weight="regular" color="textSecondary">
      <AppText variant="caption" weight="bold">{`${formatNumber(dish.kcal)} kcal`}</AppText>
      {MACRONUTRIENTS.map(
        (nutrient) =>
          ` · ${t(`menus.nutrients.${nutrient}`)}\u00a0${formatNumber(dish[nutrient], 'g')}`,
      )}
    </AppText>
  );
}
