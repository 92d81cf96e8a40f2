import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';

import Banner from '../../../components/Banner';
import Button from '../../../components/Button';
import Hint from '../../../components/Hint';
import Sheet from '../../../components/Sheet';
import Stack from '../../../components/Stack';
import { buildMenuValues } from '../../../forms/menu/menuValues';
import { listDishes } from '../../../utils/allergens';
import DishCard from '../../menus/DishCard';

/** Shows another admin's version. The form can replace it only after an explicit choice. */
export default function MenuConflictSheet({ form, storedDay, onClose }) {
  const { t } = useTranslation();
  const storedValues = buildMenuValues(storedDay);

  function loadStoredVersion() {
    form.reset(storedValues);
    onClose();
  }

  function keepOwnVersion() {
    form.setValue('expectedRevision', storedValues.expectedRevision);
    onClose();
  }

  return (
    <Sheet title={t('menuAdmin.conflict.title')} onClose={onClose}>
      <ScrollView>
        <Stack gap="sm">
          <Banner
            icon="alert-outline"
            tone="warning"
            message={t(storedDay ? 'menuAdmin.conflict.message' : 'menuAdmin.conflict.deleted')}
          />
          {listDishes(storedDay).map((dish, index) => (
            <DishCard key={index} dish={dish} />
          ))}
          {Boolean(storedDay?.dinnerSuggestion) && <Hint>{storedDay.dinnerSuggestion}</Hint>}
        </Stack>
      </ScrollView>
      <Button label={t('menuAdmin.conflict.keepMine')} onPress={keepOwnVersion} />
      <Button
        variant="secondary"
        label={t('menuAdmin.conflict.useTheirs')}
        onPress={loadStoredVersion}
      />
    </Sheet>
  );
}
