import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';

import Button from '../../components/Button';
import PickerField from '../../components/PickerField';
import Sheet from '../../components/Sheet';
import { describeAllergens } from '../../utils/allergens';
import AllergensField from '../fields/AllergensField';

export default function DishAllergensField({ form, name, dish }) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <PickerField
        label={t('common.allergens')}
        valueLabel={describeAllergens(t, dish.allergens)}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Sheet title={dish.name} onClose={() => setIsOpen(false)}>
          <ScrollView>
            <AllergensField form={form} name={name} />
          </ScrollView>
          <Button label={t('common.done')} onPress={() => setIsOpen(false)} />
        </Sheet>
      )}
    </>
  );
}
