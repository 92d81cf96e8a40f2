// Conversion between the API's menu day and the form's values, whose numbers are text.
import { NUTRIENTS } from '../../utils/nutrition';

const COURSE_KINDS = ['first', 'second', 'dessert', 'bread'];
const MAX_NUTRITION_VALUE = 10000;

function mapNutrients(getValue) {
  return Object.fromEntries(NUTRIENTS.map((nutrient) => [nutrient, getValue(nutrient)]));
}

/** Reads `12,5` and `12.5` alike. Returns null for blank text and NaN for any other text. */
export function parseNutritionValue(text) {
  const normalizedText = text.trim().replace(',', '.');
  if (normalizedText === '') {
    return null;
  }
  return /^\d*\.?\d*$/.test(normalizedText) ? Number(normalizedText) : NaN;
}

export function validateNutritionValue(text) {
  const value = parseNutritionValue(text);
  return Number.isNaN(value) || value > MAX_NUTRITION_VALUE ? 'invalid_number' : undefined;
}

export function buildDishValues(dish) {
  return {
    name: dish?.name ?? '',
    allergens: dish?.allergens ?? [],
    ...mapNutrients((nutrient) => String(dish?.[nutrient] ?? '')),
  };
}

export function isBlankDish(values) {
  return (
    values.allergens.length === 0 && ['name', ...NUTRIENTS].every((key) => !values[key].trim())
  );
}

export function buildMenuValues(menuDay) {
  return {
    expectedRevision: menuDay?.revision ?? null,
    dinnerSuggestion: menuDay?.dinnerSuggestion ?? '',
    courses: COURSE_KINDS.map((kind) => {
      const course = menuDay?.courses.find((candidate) => candidate.kind === kind);
      return { kind, dishes: course ? course.dishes.map(buildDishValues) : [buildDishValues()] };
    }),
  };
}

export function buildMenuRequest({ courses, ...fields }) {
  const parseDish = (dish) => ({
    ...dish,
    ...mapNutrients((nutrient) => parseNutritionValue(dish[nutrient])),
  });
  return {
    ...fields,
    courses: courses.map(({ kind, dishes }) => ({
      kind,
      dishes: dishes.filter((dish) => !isBlankDish(dish)).map(parseDish),
    })),
  };
}
