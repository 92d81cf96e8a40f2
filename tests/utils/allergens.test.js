import * as fc from 'fast-check';

import openApi from '../../server/openapi.json';
import { ALLERGENS, hasConflict, listConflicts } from '../../src/utils/allergens';
import { buildDish, buildMenuDay, LUCIA } from '../support/builders';

it('lists the allergens of the API', () => {
  expect(ALLERGENS).toEqual(openApi.components.schemas.Allergen.enum);
});

it('names every dish that contains a declared allergen', () => {
  const dishes = [
    buildDish('Flan', ['egg', 'milk']),
    buildDish('Pear'),
    buildDish('Brie', ['milk']),
  ];

  expect(listConflicts(buildMenuDay(dishes), LUCIA)).toEqual([
    { allergen: 'milk', dishNames: ['Flan', 'Brie'] },
  ]);
});

it('reports a conflict exactly when the allergen sets intersect', () => {
  fc.assert(
    fc.property(fc.subarray(ALLERGENS), fc.subarray(ALLERGENS), (dishAllergens, allergens) => {
      const combined = [...dishAllergens, ...allergens];

      expect(hasConflict(buildMenuDay([buildDish('Stew', dishAllergens)]), { allergens })).toBe(
        new Set(combined).size < combined.length,
      );
    }),
  );
});
