export const MACRONUTRIENTS = ['proteinG', 'fatG', 'carbsG'];
export const NUTRIENTS = ['kcal', ...MACRONUTRIENTS];
