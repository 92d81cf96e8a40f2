import { useTranslation } from 'react-i18next';

import DishAllergenBadges from './DishAllergenBadges';
import NutritionLine from './NutritionLine';
import AppText from '../../components/AppText';
import Card from '../../components/Card';
import Hint from '../../components/Hint';
import IconTile from '../../components/IconTile';
import Row from '../../components/Row';
import Stack from '../../components/Stack';
import { courseIcons } from '../../theme/symbols';
import { formatAllergenNames, listFlaggedAllergens } from '../../utils/allergens';
import { getFirstName } from '../../utils/text';

export default function DishCard({ dish, child }) {
  const { t } = useTranslation();
  const flaggedAllergens = listFlaggedAllergens(dish, child);
  const isFlagged = flaggedAllergens.length > 0;
  const tone = isFlagged ? 'danger' : undefined;
  return (
    <Card accessible tone={tone} stripeTone={tone}>
      <Row align="flex-start">
        <IconTile
          icon={isFlagged ? 'alert' : courseIcons[dish.kind]}
          tone={tone}
          isSolid={isFlagged}
        />
        <Stack gap="xs" grow>
          <Stack gap="none">
            <AppText variant="caption" color="textSecondary">
              {t(`menus.courses.${dish.kind}`)}
            </AppText>
            <AppText variant="subheading">{dish.name}</AppText>
          </Stack>
          <NutritionLine dish={dish} />
          <Row gap="xs" wrap>
            {dish.allergens.length === 0 && <Hint>{t('menus.noAllergens')}</Hint>}
            <DishAllergenBadges dish={dish} flaggedAllergens={flaggedAllergens} />
          </Row>
          {isFlagged && (
            <AppText variant="label" weight="bold" color="danger">
              {t('menus.containsAllergen', {
                allergens: formatAllergenNames(t, flaggedAllergens),
                name: getFirstName(child.name),
              })}
            </AppText>
          )}
        </Stack>
      </Row>
    </Card>
  );
}
