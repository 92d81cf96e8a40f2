import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';

import DishAllergensField from './DishAllergensField';
import { buildDishValues, isBlankDish, validateNutritionValue } from './menuValues';
import Icon from '../../components/Icon';
import IconButton from '../../components/IconButton';
import Row from '../../components/Row';
import RowCard from '../../components/RowCard';
import Stack from '../../components/Stack';
import { describeAllergens } from '../../utils/allergens';
import { NUTRIENTS } from '../../utils/nutrition';
import { matchesSearch } from '../../utils/text';
import TextField from '../fields/TextField';
import { validateName } from '../validators';

const MAX_SUGGESTION_COUNT = 3;

/** `label` tells this dish's controls from the other dishes' for screen readers. */
export default function DishFields({ form, name, label, knownDishes, onRemove }) {
  const { t } = useTranslation();
  const dish = useWatch({ control: form.control, name });
  // Suggestions show until the text is one that was loaded or picked.
  const [settledName, setSettledName] = useState(dish.name);
  const isTyping = dish.name.trim() !== '' && dish.name !== settledName;
  const suggestions = isTyping
    ? knownDishes
        .filter((known) => matchesSearch(known.name, dish.name))
        .slice(0, MAX_SUGGESTION_COUNT)
    : [];

  function applySuggestion(suggestion) {
    Object.entries(buildDishValues(suggestion)).forEach(([key, value]) =>
      form.setValue(`${name}.${key}`, value, { shouldDirty: true, shouldValidate: true }),
    );
    setSettledName(suggestion.name);
    Keyboard.dismiss();
  }

  return (
    <Stack gap="sm">
      <TextField
        form={form}
        name={`${name}.name`}
        label={t('menuAdmin.dish')}
        aria-label={label}
        placeholder={t('menuAdmin.dishPlaceholder')}
        validate={(text) => (isBlankDish(form.getValues(name)) ? undefined : validateName(text))}
        nextName={`${name}.kcal`}
        trailing={
          <IconButton
            icon="trash-can-outline"
            label={`${label}: ${t('menuAdmin.removeDish')}`}
            color="textSecondary"
            onPress={onRemove}
          />
        }
      />
      {suggestions.map((suggestion) => (
        <RowCard
          key={suggestion.name}
          tone="primary"
          title={suggestion.name}
          subtitle={describeAllergens(t, suggestion.allergens)}
          trailing={<Icon name="arrow-top-left" color="primary" />}
          onPress={() => applySuggestion(suggestion)}
        />
      ))}
      {!isBlankDish(dish) && (
        <>
          <DishAllergensField form={form} name={`${name}.allergens`} dish={dish} />
          <Row gap="sm" align="flex-start" wrap>
            {NUTRIENTS.map((nutrient, index) => (
              <View key={nutrient} style={styles.nutrient}>
                <TextField
                  form={form}
                  name={`${name}.${nutrient}`}
                  label={t(`menuAdmin.nutrients.${nutrient}`)}
                  aria-label={`${label}: ${t(`menuAdmin.nutrients.${nutrient}`)}`}
                  placeholder="–"
                  inputMode="decimal"
                  validate={validateNutritionValue}
                  nextName={NUTRIENTS[index + 1] && `${name}.${NUTRIENTS[index + 1]}`}
                />
              </View>
            ))}
          </Row>
        </>
      )}
    </Stack>
  );
}

const styles = StyleSheet.create({
  nutrient: { flexGrow: 1, flexBasis: '40%' },
});
