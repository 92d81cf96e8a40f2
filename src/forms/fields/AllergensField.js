import { useTranslation } from 'react-i18next';

import { useField } from './useField';
import Chip from '../../components/Chip';
import Field from '../../components/Field';
import Row from '../../components/Row';
import { allergenIcons } from '../../theme/symbols';
import { ALLERGENS } from '../../utils/allergens';
import { toggleItem } from '../../utils/collections';

export default function AllergensField({ form, name }) {
  const { t } = useTranslation();
  const { value, error, onChange } = useField(form, name);
  return (
    <Field label={t('common.allergens')} error={error}>
      <Row gap="sm" wrap>
        {ALLERGENS.map((allergen) => (
          <Chip
            key={allergen}
            role="checkbox"
            label={t(`allergens.${allergen}`)}
            icon={allergenIcons[allergen]}
            isSelected={value.includes(allergen)}
            onPress={() => onChange(toggleItem(value, allergen))}
          />
        ))}
      </Row>
    </Field>
  );
}
