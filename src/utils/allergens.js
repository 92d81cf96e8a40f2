import { capitalizeText } from './text';

export const ALLERGENS = [
  'gluten',
  'crustaceans',
  'egg',
  'fish',
  'peanut',
  'soy',
  'milk',
  'nuts',
  'celery',
  'mustard',
  'sesame',
  'sulphites',
  'lupin',
  'molluscs',
];

/** Returns the allergens of `dish` that `student` has declared. `student` may be undefined. */
export function listFlaggedAllergens(dish, student) {
  return dish.allergens.filter((allergen) => student?.allergens.includes(allergen));
}

/** Returns the dishes of `menuDay` in serving order, each with its course `kind`. */
export function listDishes(menuDay) {
  const courses = menuDay?.courses ?? [];
  return courses.flatMap(({ kind, dishes }) => dishes.map((dish) => ({ ...dish, kind })));
}

/** Returns `{allergen, dishNames}` for each of the student's allergens that `menuDay` contains. */
export function listConflicts(menuDay, student) {
  const dishes = listDishes(menuDay);
  return (student?.allergens ?? [])
    .map((allergen) => ({
      allergen,
      dishNames: dishes.filter((dish) => dish.allergens.includes(allergen)).map(({ name }) => name),
    }))
    .filter(({ dishNames }) => dishNames.length > 0);
}

export function hasConflict(menuDay, student) {
  return listConflicts(menuDay, student).length > 0;
}

export function formatAllergenNames(t, allergens) {
  return allergens.map((allergen) => t(`allergens.${allergen}`).toLowerCase()).join(', ');
}

export function describeAllergens(t, allergens) {
  return capitalizeText(formatAllergenNames(t, allergens)) || t('menus.noAllergens');
}

export function describeConflict(t, { allergen, dishNames }) {
  return `${t(`allergens.${allergen}`)}: ${dishNames.join(', ')}`;
}
